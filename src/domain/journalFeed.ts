import type { EntryType, JournalEntry } from '../types/journal';
import { selectEntriesOfType } from './entrySelection';

/** An entry, or the `yyyy-MM` key that heads the entries of a month. */
export type FeedItem = JournalEntry | string;

interface JournalFeed {
  items: FeedItem[];
  entryCount: number;
  /** The month that must be loaded before the feed can continue. */
  missingMonthKey: string | null;
}

interface JournalMonths {
  /** Newest first. */
  monthKeys: readonly string[];
  recordsByMonth: Readonly<Record<string, readonly JournalEntry[]>>;
}

/** The newest `maxEntryCount` entries of `type`. It visits no month beyond them. */
export function buildJournalFeed(
  { monthKeys, recordsByMonth }: JournalMonths,
  type: EntryType | null,
  maxEntryCount: number,
): JournalFeed {
  const items: FeedItem[] = [];
  let entryCount = 0;
  for (const monthKey of monthKeys) {
    if (entryCount >= maxEntryCount) break;
    const monthEntries = recordsByMonth[monthKey];
    if (!monthEntries) return { items, entryCount, missingMonthKey: monthKey };
    const entries = selectEntriesOfType(monthEntries, type).slice(0, maxEntryCount - entryCount);
    if (entries.length > 0) items.push(monthKey, ...entries);
    entryCount += entries.length;
  }
  return { items, entryCount, missingMonthKey: null };
}
