// Each function first hands the text that is still being typed to the stores.
import { getMonthKey } from '../domain/calendar';
import { selectEntriesBetween } from '../domain/entrySelection';
import type { CompleteExportData } from '../export/textExport';
import type { Cycle } from '../types/cycle';
import type { JournalEntry } from '../types/journal';
import type { Stores } from './createStores';

/** The cycle of `year`, which must be loaded. */
export function readExportCycle(stores: Stores, year: number): Cycle {
  stores.pendingEdits.flushAll();
  const cycle = stores.cycles.getState().cycles.find((candidate) => candidate.year === year);
  if (!cycle) throw new Error(`No cycle of year ${year} is loaded.`);
  return cycle;
}

/** Loads only the months of the range, and returns its entries from oldest to newest. */
export async function readExportEntries(
  { journal, pendingEdits }: Stores,
  { firstDate, lastDate }: { firstDate: string; lastDate: string },
): Promise<JournalEntry[]> {
  pendingEdits.flushAll();
  const monthKeys = journal
    .getState()
    .monthKeys.filter((key) => key >= getMonthKey(firstDate) && key <= getMonthKey(lastDate));
  await journal.getState().loadMonths(monthKeys);
  const { recordsByMonth } = journal.getState();
  const entries = monthKeys.flatMap((monthKey) => recordsByMonth[monthKey] ?? []);
  return selectEntriesBetween(entries, firstDate, lastDate).reverse();
}

export async function readCompleteExportData(stores: Stores): Promise<CompleteExportData> {
  stores.pendingEdits.flushAll();
  await stores.cycles.getState().loadArchive();
  return {
    cycles: [...stores.cycles.getState().cycles].reverse(),
    entries: (await stores.journal.getState().loadAll()).reverse(),
    cardNotes: (await stores.cardNotes.getState().loadAll()).reverse(),
    board: await stores.board.getState().loadItems(),
  };
}
