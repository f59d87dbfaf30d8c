import type { Cycle } from '../../types/cycle';
import { isCycleEmpty } from '../backupData';
import { reconcileArchiveState } from '../cycleLifecycle';
import { canStartNextCycle } from '../season';
import { countWrittenDrafts } from '../wishes';
import type { MergeResult } from './conflicts';
import { mergeCycles } from './mergeCycles';

/** What a restore changes beyond adding, for the user to know before confirming. */
interface RestoreEffects {
  /** The year of the current cycle of either side that goes to the archive, or null. */
  archivedYear: number | null;
  replacesDrafts: boolean;
}

function getNewestYear(cycles: readonly Cycle[]): number {
  return Math.max(...cycles.map(({ year }) => year));
}

function findCycle(cycles: readonly Cycle[], year: number): Cycle | undefined {
  return cycles.find((cycle) => cycle.year === year);
}

/**
 * From 7 January, onboarding on a new phone creates the cycle of the coming December. While that
 * cycle is empty, it must not archive the backup's current one, which runs until October.
 */
function excludePrematureCycle(
  storedCycles: readonly Cycle[],
  restoredCycles: readonly Cycle[],
  now: Date,
): readonly Cycle[] {
  const restored = findCycle(restoredCycles, getNewestYear(restoredCycles));
  if (restored?.archivedAt !== null || canStartNextCycle(restored.year, now)) return storedCycles;
  const laterCycles = storedCycles.filter(({ year }) => year > restored.year);
  if (!laterCycles.every(isCycleEmpty)) return storedCycles;
  return storedCycles.filter((cycle) => !laterCycles.includes(cycle));
}

function mergeCycleVersions(
  stored: Cycle,
  restored: Cycle,
  newestYear: number,
): MergeResult<Cycle> {
  const { value, conflictEntries } = mergeCycles(stored, restored);
  const { startDay, nightOneMonth, checklist } = restored;
  // A cycle fresh from onboarding is the newer one, but the backup's texts depend on its choices.
  let cycle = isCycleEmpty(stored) ? { ...value, startDay, nightOneMonth, checklist } : value;
  if (stored.archivedAt !== null && stored.year < newestYear) {
    // Keeps the time of archiving, which every further restore would otherwise renew.
    cycle = reconcileArchiveState(cycle, newestYear, new Date(stored.archivedAt));
  }
  return { value: cycle, conflictEntries };
}

/** The cycles after a restore. A stored cycle that the backup lacks keeps its identity. */
export function mergeCycleLists(
  storedCycles: readonly Cycle[],
  restoredCycles: readonly Cycle[],
  now: Date,
): MergeResult<Cycle[]> {
  const keptCycles = excludePrematureCycle(storedCycles, restoredCycles, now);
  const newestYear = getNewestYear([...keptCycles, ...restoredCycles]);
  const results = restoredCycles.map((restored) => {
    const stored = findCycle(keptCycles, restored.year);
    return stored
      ? mergeCycleVersions(stored, restored, newestYear)
      : { value: restored, conflictEntries: [] };
  });
  const otherCycles = keptCycles.filter(({ year }) => !findCycle(restoredCycles, year));
  return {
    value: [...otherCycles, ...results.map(({ value }) => value)],
    conflictEntries: results.flatMap(({ conflictEntries }) => conflictEntries),
  };
}

export function getRestoreEffects(
  storedCycles: readonly Cycle[],
  restoredCycles: readonly Cycle[],
  now: Date,
): RestoreEffects {
  const mergedCycles = mergeCycleLists(storedCycles, restoredCycles, now).value;
  const newestYear = getNewestYear(mergedCycles);
  const archivedCycle = mergedCycles.find(
    ({ year, archivedAt }) => archivedAt === null && year < newestYear,
  );
  return {
    archivedYear: archivedCycle?.year ?? null,
    replacesDrafts: storedCycles.some(
      ({ year, wishes }) =>
        wishes.status === 'draft' &&
        countWrittenDrafts(wishes.drafts) > 0 &&
        findCycle(restoredCycles, year)?.wishes.status === 'sealed',
    ),
  };
}
