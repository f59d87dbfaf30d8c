import { useEffect, useMemo, useState } from 'react';
import { useStores } from '../contexts/AppContext';
import { buildJournalFeed, type FeedItem } from '../domain/journalFeed';
import type { EntryType } from '../types/journal';
import { useStoreWhileFocused } from './useStoreWhileFocused';

interface PagedFeed {
  items: FeedItem[];
  isLoading: boolean;
  loadNextPage(): void;
}

/** Enough entries to fill the tallest phone twice. */
const PAGE_SIZE = 20;

/** The newest entries of `type`, which loads one month after another until a page is full. */
export function useJournalFeed(type: EntryType | null): PagedFeed {
  const { journal } = useStores();
  const journalState = useStoreWhileFocused(journal);
  const [maxEntryCount, setMaxEntryCount] = useState(PAGE_SIZE);
  const { items, entryCount, missingMonthKey } = useMemo(
    () => buildJournalFeed(journalState, type, maxEntryCount),
    [journalState, type, maxEntryCount],
  );

  useEffect(() => {
    if (missingMonthKey !== null) void journal.getState().loadMonths([missingMonthKey]);
  }, [journal, missingMonthKey]);

  return {
    items,
    isLoading: missingMonthKey !== null,
    loadNextPage() {
      if (entryCount === maxEntryCount) setMaxEntryCount(maxEntryCount + PAGE_SIZE);
    },
  };
}
