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

/** Resolves once the waiting writes have succeeded, or one of them has failed. */
export function waitForWriteAttempt(store: StoreApi<StorageStatusState>): Promise<void> {
  return new Promise((resolve) => {
    const check = (): void => {
      if (store.getState().saveState === 'saving') return;
      unsubscribe();
      resolve();
    };
    const unsubscribe = store.subscribe(check);
    check();
  });
}
