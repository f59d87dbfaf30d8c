import { createStore, type StoreApi } from 'zustand/vanilla';
import { MAX_BOARD_ITEMS } from '../constants/limits';
import { createInitialTransform, type TileContent, type WordContent } from '../domain/board';
import type { TileTransform } from '../domain/boardGeometry';
import { BOARD_PARTITION } from '../storage/partitions';
import type { BoardItem } from '../types/board';
import type { StoreContext } from './storeContext';

/** Every action but `loadItems` needs a loaded board. */
export interface BoardState {
  /** From back to front. Null until loaded. */
  items: readonly BoardItem[] | null;
  /** The removals that can still be undone, oldest first. Their photo files still exist. */
  removals: readonly { item: BoardItem; index: number }[];
  loadItems(): Promise<readonly BoardItem[]>;
  /** Replaces the board. */
  saveItems(items: BoardItem[]): void;
  /** Returns the tiles that fit within the limit, and deletes the photo files of the others. */
  addItems(contents: readonly TileContent[]): BoardItem[];
  /** Also brings the tile to the front. */
  updateItem(id: string, patch: TileTransform | WordContent): void;
  bringToFront(id: string): void;
  sendToBack(id: string): void;
  removeItem(id: string): void;
  /** Returns false if the board is full. */
  undoRemoval(): boolean;
  /** Ends undo, and deletes the photo files of the removed tiles. */
  finalizeRemovals(): void;
}

export function createBoardStore({
  clock,
  random,
  repository,
  removePhotosAfterSave,
}: StoreContext): StoreApi<BoardState> {
  let boardLoad: Promise<void> | undefined;

  const removePhotoFiles = (contents: readonly TileContent[]): void =>
    removePhotosAfterSave(
      contents.flatMap((content) => (content.kind === 'image' ? content.photo : [])),
    );

  return createStore<BoardState>((set, get) => {
    const getItems = (): readonly BoardItem[] => get().items ?? [];

    /** Saves the result of `rearrange`, unless no tile has `id`. */
    function rearrangeItem(
      id: string,
      rearrange: (item: BoardItem, otherItems: BoardItem[]) => BoardItem[],
    ): void {
      const item = getItems().find((candidate) => candidate.id === id);
      const otherItems = getItems().filter((candidate) => candidate !== item);
      if (item) get().saveItems(rearrange(item, otherItems));
    }

    return {
      items: null,
      removals: [],
      async loadItems() {
        boardLoad ??= repository
          .load<[BoardItem[]]>([BOARD_PARTITION])
          .then(([items]) => set({ items: items ?? [] }));
        await boardLoad;
        return getItems();
      },
      saveItems(items) {
        repository.save(BOARD_PARTITION, items);
        set({ items });
      },
      addItems(contents) {
        const freeCount = Math.max(MAX_BOARD_ITEMS - getItems().length, 0);
        const addedItems: BoardItem[] = [];
        for (const content of contents.slice(0, freeCount)) {
          addedItems.push({
            ...content,
            ...createInitialTransform([...getItems(), ...addedItems], random.getFraction),
            id: random.createId(),
            updatedAt: clock.now().toISOString(),
          });
        }
        get().saveItems([...getItems(), ...addedItems]);
        removePhotoFiles(contents.slice(freeCount));
        return addedItems;
      },
      updateItem: (id, patch) =>
        rearrangeItem(id, (item, otherItems) => [
          ...otherItems,
          { ...item, ...patch, updatedAt: clock.now().toISOString() },
        ]),
      bringToFront(id) {
        if (getItems().at(-1)?.id === id) return;
        rearrangeItem(id, (item, otherItems) => [...otherItems, item]);
      },
      sendToBack: (id) => rearrangeItem(id, (item, otherItems) => [item, ...otherItems]),
      removeItem(id) {
        const index = getItems().findIndex((item) => item.id === id);
        const item = getItems()[index];
        if (!item) return;
        get().saveItems(getItems().filter((candidate) => candidate !== item));
        set({ removals: [...get().removals, { item, index }] });
      },
      undoRemoval() {
        if (getItems().length >= MAX_BOARD_ITEMS) return false;
        const removal = get().removals.at(-1);
        if (removal) {
          const { item, index } = removal;
          get().saveItems([...getItems().slice(0, index), item, ...getItems().slice(index)]);
          set({ removals: get().removals.slice(0, -1) });
        }
        return true;
      },
      finalizeRemovals() {
        removePhotoFiles(get().removals.map(({ item }) => item));
        set({ removals: [] });
      },
    };
  });
}
