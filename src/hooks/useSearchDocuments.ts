import { useDeferredValue, useEffect, useMemo } from 'react';
import { useStores } from '../contexts/AppContext';
import { collectSearchDocuments, type SearchDocument } from '../domain/search/documents';
import { isFullyLoaded, listLoadedRecords } from '../stores/monthlySelectors';
import { useStoreWhileFocused } from './useStoreWhileFocused';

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
