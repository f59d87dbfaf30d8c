import { useEffect, useState } from 'react';
import { useServices, useStores } from '../contexts/AppContext';
import { getBackupErrorCode } from '../export/backup/backupError';
import type { Manifest } from '../export/backup/format';
import type { TaskOptions } from '../export/backup/processFiles';
import { createBackup } from '../stores/createBackup';
import { type CancellableTask, useCancellableTask } from './useCancellableTask';

export type CreationOutcome =
  | { status: 'shared'; manifest: Manifest }
  | { status: 'cancelled' | 'writeFailed' | 'shareFailed' | 'yearTooLarge' };

interface BackupCreation extends Omit<CancellableTask, 'run'> {
  outcome: CreationOutcome | null;
  /** The years shared so far, once the data has proved too large for one file. Otherwise null. */
  sharedYears: readonly number[] | null;
  /** Writes the backup of everything, or of `year`, and opens the share sheet. */
  create(year?: number): void;
}

/** `years` are all years with data: a split backup counts as made once each has been shared. */
export function useBackupCreation(years: readonly number[]): BackupCreation {
  const services = useServices();
  const stores = useStores();
  const { run, ...task } = useCancellableTask();
  const [outcome, setOutcome] = useState<CreationOutcome | null>(null);
  const [sharedYears, setSharedYears] = useState<readonly number[] | null>(null);

  // The receiving app may still read one year's file while the next one is written.
  const isSplit = sharedYears !== null;
  useEffect(() => (isSplit ? stores.temporaryFiles.retain() : undefined), [isSplit, stores]);

  function recordShared({ createdAt, year }: Manifest): void {
    if (year !== null) {
      const updatedYears = [...(sharedYears ?? []), year];
      setSharedYears(updatedYears);
      if (years.some((candidate) => !updatedYears.includes(candidate))) return;
    }
    stores.settings.getState().updateSettings({ lastBackupAt: createdAt });
  }

  async function createAndShare(options: TaskOptions, year?: number): Promise<void> {
    setOutcome(null);
    let failureStatus: 'writeFailed' | 'shareFailed' = 'writeFailed';
    try {
      await stores.temporaryFiles.runExport(services.fileSystem, async () => {
        const { uri, manifest } = await createBackup(stores, services, { ...options, year });
        options.onProgress?.(1);
        failureStatus = 'shareFailed';
        await services.sharing.shareFile(uri, { mimeType: 'application/zip', title: 'Sicherung' });
        recordShared(manifest);
        setOutcome({ status: 'shared', manifest });
      });
    } catch (error) {
      const code = getBackupErrorCode(error);
      if (code === 'cancelled') setOutcome({ status: 'cancelled' });
      else if (code !== 'tooLarge') setOutcome({ status: failureStatus });
      else if (year === undefined) setSharedYears([]);
      else setOutcome({ status: 'yearTooLarge' });
    }
  }

  return {
    ...task,
    outcome,
    sharedYears,
    create: (year) => void run((options) => createAndShare(options, year)),
  };
}
