import { useStore } from 'zustand';
import { useStores } from '../contexts/AppContext';
import type { UnreadableValue } from '../storage/repository';

/** The values that have failed to load so far. */
export function useUnreadableValues(): readonly UnreadableValue[] {
  return useStore(useStores().storageStatus, ({ unreadableValues }) => unreadableValues);
}
