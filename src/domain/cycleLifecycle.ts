import { WISH_COUNT } from '../constants/limits';
import { DEFAULT_CHECKLIST } from '../content/preparation';
import type { Cycle, CycleChoices, DraftWishes } from '../types/cycle';
import { NEVER_UPDATED } from '../types/record';
import { isDraftErased } from './sealedDrafts';
import { getSeasonYear } from './season';
import { countWrittenDrafts, openThirteenthWish } from './wishes';

function createDraftWishes(previous?: Cycle): DraftWishes {
  const previousWishes = previous?.wishes.status === 'draft' ? previous.wishes : undefined;
  const drafts = Array.from({ length: WISH_COUNT }, (_, index) => {
    const draft = previousWishes?.drafts[index];
    return draft && !isDraftErased(draft) ? draft : { text: '', updatedAt: NEVER_UPDATED };
  });
  if (countWrittenDrafts(drafts) === 0) return { status: 'draft', drafts };
  const carriedFromYear = previousWishes?.carriedFromYear ?? previous?.year;
  return { status: 'draft', carriedFromYear, drafts };
}

/** Creates the cycle of the season at `now`. Unsealed drafts of `previous` carry over. */
export function createCycle(choices: CycleChoices, now: Date, previous?: Cycle): Cycle {
  return {
    year: getSeasonYear(now),
    startDay: choices.startDay,
    nightOneMonth: choices.nightOneMonth,
    archivedAt: null,
    wishes: createDraftWishes(previous),
    nights: {},
    monthNotes: {},
    transition: null,
    checklist: DEFAULT_CHECKLIST.map((item) => ({
      ...item,
      done: false,
      updatedAt: NEVER_UPDATED,
    })),
    updatedAt: now.toISOString(),
  };
}

/**
 * Archives a cycle that has a successor, and makes the newest current again if its season has not
 * ended. Returns the unchanged `cycle` if its archive state is right.
 */
export function reconcileArchiveState(cycle: Cycle, newestYear: number, now: Date): Cycle {
  const isArchived = cycle.archivedAt !== null;
  if (cycle.year < newestYear && !isArchived) {
    return openThirteenthWish({ ...cycle, archivedAt: now.toISOString() }, now);
  }
  if (cycle.year === newestYear && isArchived && cycle.year >= getSeasonYear(now)) {
    return { ...cycle, archivedAt: null };
  }
  return cycle;
}
