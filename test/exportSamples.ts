import { createEmptyCycle } from '../dev/scenarios/sampleCycles';
import { getChapter } from '../src/content/chapters';
import { getItem } from '../src/domain/arrays';
import { setAnswer } from '../src/domain/nightEntries';
import type { Cycle } from '../src/types/cycle';

/** After the season of the samples, which is 2026/27. */
export const AFTER_SEASON = new Date(2027, 0, 7, 12);

/** Answers the first questions of each night in `answersByNight`. */
export function createAnsweredCycle(answersByNight: Record<number, string[]>): Cycle {
  let cycle = createEmptyCycle(2027);
  for (const [key, answers] of Object.entries(answersByNight)) {
    const night = Number(key);
    for (const [index, text] of answers.entries()) {
      const questionId = getItem(getChapter(night).questions, index).id;
      cycle = setAnswer(cycle, { night, questionId, text }, { now: AFTER_SEASON, unlocked: true });
    }
  }
  return cycle;
}
