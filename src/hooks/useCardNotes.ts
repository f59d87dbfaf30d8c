import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices, useStores } from '../contexts/AppContext';
import { getMonthKey } from '../domain/calendar';
import { createNote } from '../domain/note';
import { isFullyLoaded, isMonthLoaded, listLoadedRecords } from '../stores/monthlySelectors';
import type { CardNote } from '../types/cardNote';

interface CardNotes {
  /** The notes loaded so far, newest first. */
  notes: CardNote[];
  isComplete: boolean;
}

/** Loads every month in the background, because a card's notes can lie in any of them. */
export function useCardNotes(): CardNotes {
  const { cardNotes } = useStores();
  const monthKeys = useStore(cardNotes, (state) => state.monthKeys);
  const recordsByMonth = useStore(cardNotes, (state) => state.recordsByMonth);

  useEffect(() => {
    void cardNotes.getState().loadMonths(monthKeys);
  }, [cardNotes, monthKeys]);

  return useMemo(
    () => ({
      notes: listLoadedRecords({ monthKeys, recordsByMonth }),
      isComplete: isFullyLoaded({ monthKeys, recordsByMonth }),
    }),
    [monthKeys, recordsByMonth],
  );
}

/** Whether all stored notes of the month of `date` are in memory. */
export function useIsCardNoteMonthLoaded(date: string): boolean {
  return useStore(useStores().cardNotes, (state) => isMonthLoaded(state, getMonthKey(date)));
}

interface CardNoteActions {
  saveNote(note: Pick<CardNote, 'id' | 'cardId' | 'date'>, text: string): void;
  removeNote(id: string): void;
}

export function useCardNoteActions(): CardNoteActions {
  const { clock } = useServices();
  const { cardNotes } = useStores();
  return {
    saveNote: (note, text) =>
      void cardNotes.getState().saveRecords([{ ...note, ...createNote(text, clock.now()) }]),
    removeNote: (id) => cardNotes.getState().removeRecords([id]),
  };
}
