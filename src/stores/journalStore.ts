import type { StoreApi } from 'zustand/vanilla';
import { compareDescending } from '../domain/calendar';
import { JOURNAL_FAMILY } from '../storage/partitions';
import type { JournalEntry } from '../types/journal';
import { createMonthlyStore, type MonthlyState } from './monthlyStore';
import type { StoreContext } from './storeContext';

export type JournalState = MonthlyState<JournalEntry>;

/** Deletes the files of photos that a save or removal has dropped. */
export function createJournalStore(context: StoreContext): StoreApi<JournalState> {
  return createMonthlyStore<JournalEntry>({
    repository: context.repository,
    family: JOURNAL_FAMILY,
    compareRecords: (first, second) =>
      compareDescending(first.date, second.date) ||
      compareDescending(first.createdAt, second.createdAt),
    onChange(previousEntries, savedEntries) {
      const keptIds = new Set(savedEntries.flatMap(({ photos }) => photos.map(({ id }) => id)));
      const previousPhotos = previousEntries.flatMap(({ photos }) => photos);
      context.removePhotosAfterSave(previousPhotos.filter(({ id }) => !keptIds.has(id)));
    },
  });
}
