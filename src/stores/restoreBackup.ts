import { listPhotoIds, selectPortableSettings } from '../domain/backupData';
import { mergeBackup } from '../domain/merge/mergeBackup';
import { readArchive } from '../export/backup/archive';
import { BACKUP_LIMITS } from '../export/backup/limits';
import { processFiles, type TaskOptions } from '../export/backup/processFiles';
import type { Backup } from '../export/backup/readBackup';
import type { Services } from '../services/services';
import type { BackupData } from '../types/backup';
import type { JournalEntry } from '../types/journal';
import { loadBackupData } from './createBackup';
import type { Stores } from './createStores';

export interface RestoreServices {
  fileSystem: Pick<Services['fileSystem'], 'openReader'>;
  photos: Pick<Services['photos'], 'exists' | 'writeBytes' | 'remove'>;
}

/** Writes the files that the merged records will name. A failure removes the new photos again. */
async function writePhotos(
  { fileSystem, photos }: RestoreServices,
  stored: BackupData,
  backup: Backup,
  options: TaskOptions,
): Promise<void> {
  const mergedIds = new Set(listPhotoIds(mergeBackup(stored, backup.data)));
  const files = backup.photoFiles.filter(({ photoId }) => mergedIds.has(photoId));
  const storedIds = new Set(listPhotoIds(stored));
  const addedIds = new Set<string>();
  try {
    await readArchive(fileSystem, backup.uri, BACKUP_LIMITS, (readFile) =>
      processFiles(files, options, async ({ photoId, variant, path }) => {
        if (photos.exists(photoId, variant)) return 0;
        if (!storedIds.has(photoId)) addedIds.add(photoId);
        const bytes = readFile(path);
        await photos.writeBytes(photoId, variant, bytes);
        return bytes.length;
      }),
    );
  } catch (error) {
    await photos.remove([...addedIds]);
    throw error;
  }
}

/** The items of `merged` that are not, by identity, among `stored`. */
function listChanges<Item>(stored: readonly Item[], merged: readonly Item[]): Item[] {
  const storedItems = new Set(stored);
  return merged.filter((item) => !storedItems.has(item));
}

async function saveEntries(stores: Stores, changedEntries: JournalEntry[]): Promise<void> {
  const journal = stores.journal.getState();
  const addedEntries = changedEntries.filter(({ id }) => !journal.findRecord(id));
  const replacingEntries = listChanges(addedEntries, changedEntries);
  // The added entries include the losing versions, so they are stored before anything is replaced.
  await journal.saveRecords(addedEntries);
  if (replacingEntries.length === 0) return;
  // A save deletes the photos that it drops, unless another entry of the same save names them.
  const entriesWithPhotos = addedEntries.filter(({ photos }) => photos.length > 0);
  await journal.saveRecords([...replacingEntries, ...entriesWithPhotos]);
}

async function saveMergedData(
  stores: Stores,
  stored: BackupData,
  merged: BackupData,
): Promise<void> {
  // First, since only an installation without other data takes the backup's settings.
  if (merged.settings !== stored.settings) {
    stores.settings.getState().updateSettings(selectPortableSettings(merged.settings));
  }
  await saveEntries(stores, listChanges(stored.entries, merged.entries));
  await stores.cardNotes.getState().saveRecords(listChanges(stored.cardNotes, merged.cardNotes));
  if (listChanges(stored.board, merged.board).length > 0) {
    stores.board.getState().saveItems([...merged.board]);
  }
  // Last, since a current cycle ends onboarding, from where an interrupted restore is repeated.
  stores.cycles.getState().saveCycles(listChanges(stored.cycles, merged.cycles));
}

/**
 * Merges `backup`, from `readBackup`, into the stores, and resolves once all of it is stored. After
 * a rejection no record has changed. Repeating it, also after an interruption, gives the same result.
 */
export async function restoreBackup(
  stores: Stores,
  services: RestoreServices,
  backup: Backup,
  options: TaskOptions = {},
): Promise<void> {
  await writePhotos(services, await loadBackupData(stores), backup, options);
  // Writing the photos can take minutes, so the merge starts from the state after it.
  const stored = await loadBackupData(stores);
  await saveMergedData(stores, stored, mergeBackup(stored, backup.data));
  await stores.writeQueue.waitUntilSaved();
}
