import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useStores } from '../contexts/AppContext';
import type { CycleActions } from '../stores/cycleActions';
import { selectCurrentCycle } from '../stores/cycleStore';
import type { Cycle } from '../types/cycle';

/** For the screens behind onboarding, which exist only while a cycle is current. */
export function useCurrentCycle(): Cycle {
  const cycle = useStore(useStores().cycles, selectCurrentCycle);
  if (!cycle) throw new Error('useCurrentCycle was called without a current cycle');
  return cycle;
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
