import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices, useStores } from '../contexts/AppContext';
import { getMonthKey } from '../domain/calendar';
import { createNote } from '../domain/note';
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
      notes: monthKeys.flatMap((monthKey) => recordsByMonth[monthKey] ?? []),
      isComplete: monthKeys.every((monthKey) => monthKey in recordsByMonth),
    }),
    [monthKeys, recordsByMonth],
  );
}

/** Whether all stored notes of the month of `date` are in memory. */
export function useIsCardNoteMonthLoaded(date: string): boolean {
  const monthKey = getMonthKey(date);
  return useStore(
    useStores().cardNotes,
    ({ monthKeys, recordsByMonth }) => monthKey in recordsByMonth || !monthKeys.includes(monthKey),
  );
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
