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

interface RestoreServices {
  clock: Services['clock'];
  fileSystem: Pick<Services['fileSystem'], 'openReader'>;
  photos: Pick<Services['photos'], 'exists' | 'writeBytes' | 'remove'>;
}

export interface RestoreResult {
  /** The number of losing versions that this restore has added to the journal. */
  conflictCount: number;
}

/** Writes the files that the merged records will name. A failure removes the new photos again. */
async function writePhotos(
  { clock, fileSystem, photos }: RestoreServices,
  stored: BackupData,
  backup: Backup,
  options: TaskOptions,
): Promise<void> {
  const mergedIds = new Set(listPhotoIds(mergeBackup(stored, backup.data, clock.now())));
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

/** Returns `items` without `excluded`, compared by identity. */
function excludeItems<Item>(items: readonly Item[], excluded: readonly Item[]): Item[] {
  const excludedItems = new Set(excluded);
  return items.filter((item) => !excludedItems.has(item));
}

async function saveEntries(
  stores: Stores,
  storedEntries: readonly JournalEntry[],
  mergedEntries: readonly JournalEntry[],
): Promise<void> {
  const journal = stores.journal.getState();
  const changedEntries = excludeItems(mergedEntries, storedEntries);
  const addedEntries = changedEntries.filter(({ id }) => !journal.findRecord(id));
  // The added entries include the losing versions, so they are stored before anything is replaced.
  await journal.saveRecords(addedEntries);

  // A save deletes the photos that it drops, unless another entry of the same save names them.
  const replacedEntries = excludeItems(storedEntries, mergedEntries);
  const photoIds = new Set(replacedEntries.flatMap(({ photos }) => photos.map(({ id }) => id)));
  const photoOwners = mergedEntries.filter(({ photos }) =>
    photos.some(({ id }) => photoIds.has(id)),
  );
  const replacingEntries = excludeItems(changedEntries, addedEntries);
  await journal.saveRecords([...new Set([...replacingEntries, ...photoOwners])]);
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
  await saveEntries(stores, stored.entries, merged.entries);
  await stores.cardNotes.getState().saveRecords(excludeItems(merged.cardNotes, stored.cardNotes));
  if (excludeItems(merged.board, stored.board).length > 0) {
    stores.board.getState().saveItems([...merged.board]);
  }
  const removedYears = stored.cycles
    .map(({ year }) => year)
    .filter((year) => !merged.cycles.some((cycle) => cycle.year === year));
  // Last, since a current cycle ends onboarding, from where an interrupted restore is repeated.
  stores.cycles.getState().saveCycles(excludeItems(merged.cycles, stored.cycles), removedYears);
}

/** The entries that neither side had hold the versions that lost a conflict. */
function countConflictEntries(
  stored: BackupData,
  restored: BackupData,
  merged: BackupData,
): number {
  const knownIds = new Set([...stored.entries, ...restored.entries].map(({ id }) => id));
  return merged.entries.filter(({ id }) => !knownIds.has(id)).length;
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
): Promise<RestoreResult> {
  await writePhotos(services, await loadBackupData(stores), backup, options);
  // Writing the photos can take minutes, so the merge starts from the state after it.
  const stored = await loadBackupData(stores);
  const merged = mergeBackup(stored, backup.data, services.clock.now());
  await saveMergedData(stores, stored, merged);
  await stores.writeQueue.waitUntilSaved();
  return { conflictCount: countConflictEntries(stored, backup.data, merged) };
}
