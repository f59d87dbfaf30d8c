import { selectYear } from '../domain/backupData';
import {
  type BackupFile,
  type BackupServices,
  writeBackup,
  type WriteOptions,
} from '../export/backup/writeBackup';
import type { Services } from '../services/services';
import type { BackupData } from '../types/backup';
import type { Stores } from './createStores';

/** Loads every partition, which also finds every unreadable value. */
export async function loadBackupData(stores: Stores): Promise<BackupData> {
  stores.pendingEdits.flushAll();
  await stores.cycles.getState().loadArchive();
  const board = await stores.board.getState().loadItems();
  const cardNotes = await stores.cardNotes.getState().loadAll();
  // The journal comes last, because loading the others can add conflict entries to it.
  const entries = await stores.journal.getState().loadAll();
  const { settings } = stores.settings.getState();
  return { settings, cycles: stores.cycles.getState().cycles, entries, cardNotes, board };
}

/** Writes a backup of everything, or of `year` alone, to a temporary file. */
export async function createBackup(
  stores: Stores,
  services: BackupServices & Pick<Services, 'clock'>,
  { year, ...options }: WriteOptions & { year?: number } = {},
): Promise<BackupFile> {
  const data = await loadBackupData(stores);
  const details = {
    createdAt: services.clock.now().toISOString(),
    year: year ?? null,
    unreadableValueCount: stores.storageStatus.getState().unreadableValues.length,
  };
  return writeBackup(
    services,
    year === undefined ? data : selectYear(data, year),
    details,
    options,
  );
}
