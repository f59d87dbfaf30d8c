import { createStore, type StoreApi } from 'zustand/vanilla';
import type { UnreadableValue } from '../storage/repository';
import type { SaveState } from '../storage/writeQueue';

export interface StorageStatusState {
  saveState: SaveState;
  unreadableValues: readonly UnreadableValue[];
}

export function createStorageStatusStore(): StoreApi<StorageStatusState> {
  return createStore<StorageStatusState>(() => ({ saveState: 'saved', unreadableValues: [] }));
}
