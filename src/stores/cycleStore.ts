import { createStore, type StoreApi } from 'zustand/vanilla';
import { createCycle, reconcileArchiveState } from '../domain/cycleLifecycle';
import { eraseSealedDrafts } from '../domain/sealedDrafts';
import { canStartNextCycle, getSeasonYear } from '../domain/season';
import { CYCLE_FAMILY } from '../storage/partitions';
import type { Cycle, CycleChoices } from '../types/cycle';
import type { StoreContext } from './storeContext';

/** The current cycle and its predecessor, which covers the month on Home until the new year. */
export const STARTUP_CYCLE_COUNT = 2;

export interface CycleStoreState {
  /** Newest first. Until `isArchiveLoaded`, the older ones are missing. */
  cycles: readonly Cycle[];
  isArchiveLoaded: boolean;
  /** Whether the user has deleted a cycle since the app started. It is not stored. */
  hasRemovedCycle: boolean;
  /** Takes the newest cycles, which start-up reads together with the settings. */
  hydrate(newestCycles: readonly Cycle[]): void;
  loadArchive(): Promise<void>;
  /** Starts the cycle of the season and archives its predecessor, if the rules allow it. */
  startCycle(choices: CycleChoices): void;
  /**
   * Stores each cycle in place of the one of its year, which must be loaded. The cycles of
   * `removedYears` go in the same update, so that no screen sees a state without a cycle.
   */
  saveCycles(cycles: readonly Cycle[], removedYears?: readonly number[]): void;
  removeCycle(year: number): Promise<void>;
}

/** Only the newest cycle can be current. */
export function selectCurrentCycle({ cycles }: CycleStoreState): Cycle | null {
  const [newest] = cycles;
  return newest?.archivedAt === null ? newest : null;
}

export function createCycleStore({ clock, repository }: StoreContext): StoreApi<CycleStoreState> {
  let archiveLoad: Promise<void> | undefined;
  const listStoredYears = (): string[] => repository.listSuffixes(CYCLE_FAMILY.prefix);

  return createStore<CycleStoreState>((set, get) => {
    /** Publishes `cycles`, and writes those in `changedCycles` and those that others affect. */
    function commit(cycles: readonly Cycle[], changedCycles: readonly Cycle[] = []): void {
      const newestYear = Math.max(...cycles.map(({ year }) => year));
      const reconciledCycles = [...cycles]
        .sort((first, second) => second.year - first.year)
        .map((cycle) => {
          const reconciled = eraseSealedDrafts(
            reconcileArchiveState(cycle, newestYear, clock.now()),
            cycles,
          );
          if (reconciled !== cycle || changedCycles.includes(cycle)) {
            repository.save(CYCLE_FAMILY.getPartition(String(cycle.year)), reconciled);
          }
          return reconciled;
        });
      set({ cycles: reconciledCycles });
    }

    async function readArchive(): Promise<void> {
      const olderYears = listStoredYears().slice(STARTUP_CYCLE_COUNT);
      const values = await repository.load<Cycle[]>(olderYears.map(CYCLE_FAMILY.getPartition));
      commit([...get().cycles, ...values.filter((cycle) => cycle !== null)]);
      set({ isArchiveLoaded: true });
    }

    return {
      cycles: [],
      isArchiveLoaded: false,
      hasRemovedCycle: false,
      hydrate(newestCycles) {
        commit(newestCycles);
        set({ isArchiveLoaded: listStoredYears().length <= STARTUP_CYCLE_COUNT });
      },
      loadArchive: () => (archiveLoad ??= readArchive()),
      startCycle(choices) {
        const now = clock.now();
        const current = selectCurrentCycle(get());
        if (current && !canStartNextCycle(current.year, now)) return;
        if (get().cycles.some(({ year }) => year === getSeasonYear(now))) return;
        get().saveCycles([createCycle(choices, now, get().cycles[0])]);
      },
      saveCycles(changedCycles, removedYears = []) {
        removedYears.forEach((year) => repository.remove(CYCLE_FAMILY.getPartition(String(year))));
        const changedYears = [...changedCycles.map(({ year }) => year), ...removedYears];
        const otherCycles = get().cycles.filter(({ year }) => !changedYears.includes(year));
        commit([...otherCycles, ...changedCycles], changedCycles);
      },
      async removeCycle(year) {
        await get().loadArchive();
        // Set first, because the removal can mount onboarding, which reads it.
        set({ hasRemovedCycle: true });
        get().saveCycles([], [year]);
      },
    };
  });
}
