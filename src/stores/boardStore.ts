import { createStore, type StoreApi } from 'zustand/vanilla';
import { BOARD_PARTITION } from '../storage/partitions';
import type { BoardItem } from '../types/board';
import type { StoreContext } from './storeContext';

export interface BoardState {
  /** From back to front. Null until loaded. */
  items: readonly BoardItem[] | null;
  loadItems(): Promise<readonly BoardItem[]>;
  /** Replaces the board, which must be loaded. */
  saveItems(items: BoardItem[]): void;
}

export function createBoardStore({ repository }: StoreContext): StoreApi<BoardState> {
  let boardLoad: Promise<void> | undefined;
  return createStore<BoardState>((set, get) => ({
    items: null,
    async loadItems() {
      boardLoad ??= repository
        .load<[BoardItem[]]>([BOARD_PARTITION])
        .then(([items]) => set({ items: items ?? [] }));
      await boardLoad;
      return get().items ?? [];
    },
    saveItems(items) {
      repository.save(BOARD_PARTITION, items);
      set({ items });
    },
  }));
}
