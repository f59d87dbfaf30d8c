import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useStores } from '../contexts/AppContext';
import type { CycleActions } from '../stores/cycleActions';
import { selectCurrentCycle } from '../stores/cycleStore';
import type { Cycle } from '../types/cycle';
import { useStoreWhileFocused } from './useStoreWhileFocused';

function requireCycle(cycle: Cycle | null): Cycle {
  if (!cycle) throw new Error('A screen behind onboarding rendered without a current cycle');
  return cycle;
}

/** For the screens behind onboarding, which exist only while a cycle is current. */
export function useCurrentCycle(): Cycle {
  return requireCycle(useStore(useStores().cycles, selectCurrentCycle));
}

/**
 * For the tabs, which lie beneath every editor and would otherwise render on each autosave. A
 * screen with an `AutosaveField` uses `useCurrentCycle`, since the field must see its own save.
 */
export function useCurrentCycleWhileFocused(): Cycle {
  return requireCycle(selectCurrentCycle(useStoreWhileFocused(useStores().cycles)));
}

/** All cycles, newest first. It loads the archive, and returns null until that is done. */
export function useAllCycles(): readonly Cycle[] | null {
  const store = useStores().cycles;
  useEffect(() => void store.getState().loadArchive(), [store]);
  return useStore(store, ({ cycles, isArchiveLoaded }) => (isArchiveLoaded ? cycles : null));
}

export function useCycleActions(year: number): CycleActions {
  const stores = useStores();
  return useMemo(() => stores.getCycleActions(year), [stores, year]);
}
