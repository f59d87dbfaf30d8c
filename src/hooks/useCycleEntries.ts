import { getSeasonDateRange } from '../domain/season';
import type { JournalEntry } from '../types/journal';
import { useJournalEntries } from './useJournalEntries';

/** The entries that belong to the cycle of `year`, newest first, or null while they load. */
export function useSeasonEntries(year: number): JournalEntry[] | null {
  const { firstDate, lastDate } = getSeasonDateRange(year);
  return useJournalEntries(firstDate, lastDate);
}

/** The entries of the month `monthKey`, newest first, or null while they load. */
export function useMonthEntries(monthKey: string): JournalEntry[] | null {
  // Dates compare as strings, so day 31 bounds a shorter month too.
  return useJournalEntries(`${monthKey}-01`, `${monthKey}-31`);
}
