import { WISH_COUNT } from '../../src/constants/limits';
import { getChapter } from '../../src/content/chapters';
import { createSequence } from '../../src/domain/arrays';
import { setMonthNote, setTransition } from '../../src/domain/cycleEdits';
import { createCycle } from '../../src/domain/cycleLifecycle';
import { closeNight, setAnswer, setCheckoff } from '../../src/domain/nightEntries';
import { getNightOpeningTime } from '../../src/domain/season';
import { type RandomSource, releaseWish, sealWishes, setWishDraft } from '../../src/domain/wishes';
import type { Cycle } from '../../src/types/cycle';
import { createSampleText } from './sampleText';

function getPreparationTime(year: number): Date {
  return new Date(year - 1, 0, 8);
}

/** Starts on 24 December, with night 1 standing for January. */
export function createEmptyCycle(year: number): Cycle {
  return createCycle({ startDay: 24, nightOneMonth: 'jan' }, getPreparationTime(year));
}

/** Holds the drafts "Testwunsch 1" to "Testwunsch `draftCount`". */
export function createDraftCycle(year: number, draftCount: number): Cycle {
  return createSequence(draftCount).reduce(
    (cycle, number) =>
      setWishDraft(cycle, number - 1, `Testwunsch ${number}`, getPreparationTime(year)),
    createEmptyCycle(year),
  );
}

export function createSealedCycle(year: number, random: RandomSource): Cycle {
  return sealWishes(createDraftCycle(year, WISH_COUNT), getPreparationTime(year), random);
}

function fillNight(cycle: Cycle, night: number, random: RandomSource): Cycle {
  const context = { now: getNightOpeningTime(cycle, night), unlocked: true };
  let filled = releaseWish(cycle, { night, mode: night % 4 ? 'tear' : 'burn' }, context, random);
  filled = setCheckoff(filled, { night, checkoff: 'ritualDone', isDone: true }, context);
  filled = setCheckoff(filled, { night, checkoff: 'taskDone', isDone: night % 3 > 0 }, context);
  for (const { id: questionId } of getChapter(night).questions) {
    filled = setAnswer(filled, { night, questionId, text: createSampleText(random, 2) }, context);
  }
  return closeNight(filled, night, context);
}

/** Nights 1 to `nightCount` are answered, released and closed. */
export function createFilledCycle(year: number, nightCount: number, random: RandomSource): Cycle {
  return createSequence(nightCount).reduce(
    (cycle, night) => fillNight(cycle, night, random),
    createSealedCycle(year, random),
  );
}

/** All twelve nights, the transition text and a note for each month that has begun at `now`. */
export function createCompleteCycle(year: number, now: Date, random: RandomSource): Cycle {
  const context = { now: new Date(year, 0, 5), unlocked: true };
  const cycle = setTransition(
    createFilledCycle(year, 12, random),
    createSampleText(random, 3),
    context,
  );
  return createSequence(12)
    .filter((month) => new Date(year, month - 1, 1) <= now)
    .reduce(
      (noted, month) => setMonthNote(noted, { month, text: createSampleText(random, 2) }, context),
      cycle,
    );
}
