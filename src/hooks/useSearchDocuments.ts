import { useDeferredValue, useEffect, useMemo } from 'react';
import { useStores } from '../contexts/AppContext';
import { collectSearchDocuments, type SearchDocument } from '../domain/search/documents';
import type { MonthlyState } from '../stores/monthlyStore';
import { useStoreWhileFocused } from './useStoreWhileFocused';

function listLoadedRecords<Item>({ monthKeys, recordsByMonth }: MonthlyState<Item>): Item[] {
  return monthKeys.flatMap((monthKey) => recordsByMonth[monthKey] ?? []);
}

function isFullyLoaded<Item>({ monthKeys, recordsByMonth }: MonthlyState<Item>): boolean {
  return monthKeys.every((monthKey) => monthKey in recordsByMonth);
}

/** Loads all that the user has written. The newest months are searchable while older ones load. */
export function useSearchDocuments(): { documents: SearchDocument[]; isLoading: boolean } {
  const stores = useStores();
  // Deferred, so that a keystroke goes ahead of normalizing the months that have just loaded.
  const journal = useDeferredValue(useStoreWhileFocused(stores.journal));
  const cardNotes = useDeferredValue(useStoreWhileFocused(stores.cardNotes));
  const { cycles, isArchiveLoaded } = useStoreWhileFocused(stores.cycles);

  useEffect(() => {
    void stores.journal.getState().loadAll();
    void stores.cardNotes.getState().loadAll();
    void stores.cycles.getState().loadArchive();
  }, [stores]);

  return useMemo(
    () => ({
      documents: collectSearchDocuments({
        entries: listLoadedRecords(journal),
        cardNotes: listLoadedRecords(cardNotes),
        cycles,
      }),
      isLoading: !isFullyLoaded(journal) || !isFullyLoaded(cardNotes) || !isArchiveLoaded,
    }),
    [journal, cardNotes, cycles, isArchiveLoaded],
  );
}
