import { createSequence } from '../../src/domain/arrays';
import { reconcileArchiveState } from '../../src/domain/cycleLifecycle';
import { getNightOpeningTime, getSeasonYear, NIGHT_NUMBERS } from '../../src/domain/season';
import type { BoardItem } from '../../src/types/board';
import type { CardNote } from '../../src/types/cardNote';
import type { Cycle } from '../../src/types/cycle';
import type { JournalEntry } from '../../src/types/journal';
import {
  createCompleteCycle,
  createDraftCycle,
  createEmptyCycle,
  createFilledCycle,
  createSealedCycle,
} from './sampleCycles';
import {
  createSampleBoard,
  createSampleCardNotes,
  createSampleEntries,
  type SampleContext,
} from './sampleRecords';

export interface ScenarioData {
  cycles?: Cycle[];
  entries?: JournalEntry[];
  cardNotes?: CardNote[];
  board?: BoardItem[];
}

/** The complete cycles up to the last season that has begun. */
function createPastCycles(cycleCount: number, { now, random }: SampleContext): Cycle[] {
  const seasonYear = getSeasonYear(now);
  const hasBegun = now >= getNightOpeningTime({ year: seasonYear, startDay: 24 }, 1);
  const newestYear = hasBegun ? seasonYear : seasonYear - 1;
  return createSequence(cycleCount).map((number) =>
    reconcileArchiveState(
      createCompleteCycle(newestYear - number + 1, now, random),
      newestYear,
      now,
    ),
  );
}

function createHistory(
  counts: { cycles: number; entries: number; days: number; cardNotes: number },
  context: SampleContext,
): ScenarioData {
  return {
    cycles: createPastCycles(counts.cycles, context),
    entries: createSampleEntries(counts.entries, counts.days, context),
    cardNotes: createSampleCardNotes(counts.cardNotes, context),
    board: createSampleBoard(context),
  };
}

function createMidSeason(context: SampleContext): ScenarioData {
  const schedule = { year: getSeasonYear(context.now), startDay: 24 } as const;
  // Every evening before today is done.
  const today = new Date(context.now).setHours(0, 0, 0, 0);
  const pastNightCount = NIGHT_NUMBERS.filter(
    (night) => getNightOpeningTime(schedule, night).getTime() < today,
  ).length;
  return {
    cycles: [createFilledCycle(schedule.year, pastNightCount, context.random)],
    entries: createSampleEntries(pastNightCount + 1, pastNightCount + 1, context),
  };
}

/** Each scenario is relative to the clock. */
export const SCENARIOS = {
  empty: () => ({}),
  preparation: ({ now }) => ({ cycles: [createEmptyCycle(getSeasonYear(now))] }),
  drafts: ({ now }) => ({ cycles: [createDraftCycle(getSeasonYear(now), 8)] }),
  sealed: ({ now, random }) => ({ cycles: [createSealedCycle(getSeasonYear(now), random)] }),
  midSeason: createMidSeason,
  reflection: (context) =>
    createHistory({ cycles: 1, entries: 24, days: 24, cardNotes: 8 }, context),
  archive: (context) =>
    createHistory({ cycles: 3, entries: 300, days: 900, cardNotes: 40 }, context),
  largeDataset: (context) =>
    createHistory({ cycles: 10, entries: 3650, days: 3650, cardNotes: 900 }, context),
} satisfies Record<string, (context: SampleContext) => ScenarioData>;

export type ScenarioName = keyof typeof SCENARIOS;

export const SCENARIO_NAMES = Object.keys(SCENARIOS) as ScenarioName[];
