import type { StoreApi } from 'zustand/vanilla';
import { compareDescending } from '../domain/calendar';
import { CARD_NOTE_FAMILY } from '../storage/partitions';
import type { CardNote } from '../types/cardNote';
import { createMonthlyStore, type MonthlyState } from './monthlyStore';
import type { StoreContext } from './storeContext';

export type CardNoteState = MonthlyState<CardNote>;

export function createCardNoteStore({ repository }: StoreContext): StoreApi<CardNoteState> {
  return createMonthlyStore<CardNote>({
    repository,
    family: CARD_NOTE_FAMILY,
    compareRecords: (first, second) => compareDescending(first.date, second.date),
  });
}
