import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useStores } from '../contexts/AppContext';
import { getMonthKey } from '../domain/calendar';
import { selectEntriesBetween } from '../domain/entrySelection';
import type { JournalEntry } from '../types/journal';

/**
 * The entries from `firstDate` to `lastDate`, newest first, or null while they load. It reads and
 * follows only the months of that range.
 */
export function useJournalEntries(firstDate: string, lastDate: string): JournalEntry[] | null {
  const { journal } = useStores();
  const monthKeys = useStore(
    journal,
    useShallow((state) =>
      state.monthKeys.filter(
        (key) => key >= getMonthKey(firstDate) && key <= getMonthKey(lastDate),
      ),
    ),
  );
  const months = useStore(
    journal,
    useShallow((state) => monthKeys.map((monthKey) => state.recordsByMonth[monthKey])),
  );

  useEffect(() => void journal.getState().loadMonths(monthKeys), [journal, monthKeys]);

  return useMemo(
    () =>
      months.every((entries) => entries !== undefined)
        ? selectEntriesBetween(months.flat(), firstDate, lastDate)
        : null,
    [months, firstDate, lastDate],
  );
}
