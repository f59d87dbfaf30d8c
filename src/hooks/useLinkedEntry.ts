import { useEffect, useState } from 'react';
import * as v from 'valibot';
import { useStores } from '../contexts/AppContext';
import { getMonthKey } from '../domain/calendar';
import { entryDateSchema } from '../domain/entryEdits';
import type { JournalEntry } from '../types/journal';

type LinkedEntry = JournalEntry | 'loading' | 'missing';

/** The entry that a route names, as it was when the screen opened. It loads only that month. */
export function useLinkedEntry(id: string, date: string): LinkedEntry {
  const { journal } = useStores();
  const findResult = (): { id: string; entry: LinkedEntry } => ({
    id,
    entry: journal.getState().findRecord(id) ?? 'loading',
  });
  const [result, setResult] = useState(findResult);
  if (result.id !== id) setResult(findResult());
  const isLoading = result.entry === 'loading';

  useEffect(() => {
    if (!isLoading) return undefined;
    let isCurrent = true;
    const { loadMonths, findRecord } = journal.getState();
    void loadMonths(v.is(entryDateSchema, date) ? [getMonthKey(date)] : []).then(() => {
      if (isCurrent) setResult({ id, entry: findRecord(id) ?? 'missing' });
    });
    return () => {
      isCurrent = false;
    };
  }, [journal, id, date, isLoading]);

  return result.entry;
}
