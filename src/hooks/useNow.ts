import { useStore } from 'zustand';
import { useStores } from '../contexts/AppContext';

/** The time for rules and labels. It advances on the full hour; timestamps use the clock. */
export function useNow(): Date {
  return useStore(useStores().time, ({ now }) => now);
}
