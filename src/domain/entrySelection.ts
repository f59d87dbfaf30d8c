import type { Cycle } from '../types/cycle';
import type { EntryType, JournalEntry } from '../types/journal';
import { getSeasonDateRange } from './season';

/** Includes both `firstDate` and `lastDate`, and keeps the order of `entries`. */
export function selectEntriesBetween(
  entries: readonly JournalEntry[],
  firstDate: string,
  lastDate: string,
): JournalEntry[] {
  return entries.filter(({ date }) => date >= firstDate && date <= lastDate);
}

/** The entries of the cycle's season that record `night`, whatever their date within it. */
export function selectNightEntries(
  entries: readonly JournalEntry[],
  cycle: Pick<Cycle, 'year'>,
  night: number,
): JournalEntry[] {
  const { firstDate, lastDate } = getSeasonDateRange(cycle.year);
  return selectEntriesBetween(entries, firstDate, lastDate).filter(
    (entry) => entry.night === night,
  );
}

/** A `type` of null selects every entry. */
export function selectEntriesOfType(
  entries: readonly JournalEntry[],
  type: EntryType | null,
): readonly JournalEntry[] {
  return type === null ? entries : entries.filter((entry) => entry.type === type);
}
