import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import Toast from 'react-native-toast-message';
import { useStore } from 'zustand';
import { MAX_BOARD_ITEMS } from '../constants/limits';
import { useStores } from '../contexts/AppContext';
import type { TileContent } from '../domain/board';
import type { BoardState } from '../stores/boardStore';
import type { BoardItem } from '../types/board';
import { useAppStateChange } from './useAppStateChange';
import { useBackButton } from './useBackButton';

export const BOARD_LIMIT_MESSAGE = `Dein Visionboard fasst höchstens ${MAX_BOARD_ITEMS} Kacheln. Lösche eine, um Platz zu schaffen.`;

export interface BoardEditor extends Pick<BoardState, 'items' | 'updateItem' | 'removeItem'> {
  selectedItem: BoardItem | undefined;
  canUndo: boolean;
  /** Brings the tile to the front. Null ends the selection. */
  selectItem(id: string | null): void;
  /** Selects the last of the new tiles. */
  addItems(contents: readonly TileContent[]): void;
  sendToBack(id: string): void;
  undoRemoval(): void;
}

export function showBoardLimitMessage(): void {
  Toast.show({ type: 'info', text1: BOARD_LIMIT_MESSAGE });
}

/** The board with its selection. Undo lasts until the screen or the app is left. */
export function useBoardEditor(): BoardEditor {
  const board = useStore(useStores().board);
  const { items, loadItems, bringToFront, finalizeRemovals } = board;
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedItem = items?.find(({ id }) => id === selectedId);

  useEffect(() => {
    void loadItems();
  }, [loadItems]);

  useFocusEffect(useCallback(() => finalizeRemovals, [finalizeRemovals]));
  // The system can end an app in the background, which would leave the files behind for good.
  useAppStateChange((status) => {
    if (status === 'background') finalizeRemovals();
  });
  useBackButton(selectedItem !== undefined, () => setSelectedId(null));

  const selectItem = useCallback(
    (id: string | null) => {
      if (id !== null) bringToFront(id);
      setSelectedId(id);
    },
    [bringToFront],
  );

  return {
    items,
    selectedItem,
    canUndo: board.removals.length > 0,
    selectItem,
    updateItem: board.updateItem,
    addItems(contents) {
      const addedItems = board.addItems(contents);
      setSelectedId(addedItems.at(-1)?.id ?? null);
      if (addedItems.length < contents.length) showBoardLimitMessage();
    },
    sendToBack(id) {
      board.sendToBack(id);
      setSelectedId(null);
    },
    removeItem(id) {
      board.removeItem(id);
      setSelectedId(null);
    },
    undoRemoval() {
      if (!board.undoRemoval()) showBoardLimitMessage();
    },
  };
}
