import { useEffect, useState } from 'react';
import Toast from 'react-native-toast-message';
import { useServices, useStores } from '../contexts/AppContext';
import { type BackupErrorCode, getBackupErrorCode } from '../export/backup/backupError';
import type { TaskOptions } from '../export/backup/processFiles';
import { type Backup, readBackup } from '../export/backup/readBackup';
import { selectCurrentCycle } from '../stores/cycleStore';
import { restoreBackup, type RestoreResult } from '../stores/restoreBackup';
import { type CancellableTask, useCancellableTask } from './useCancellableTask';

export type RestoreFailure = BackupErrorCode | 'readFailed' | 'writeFailed';

interface Restore extends Omit<CancellableTask, 'run'> {
  /** The verified file, which waits for confirmation. */
  backup: Backup | null;
  failure: RestoreFailure | null;
  /** Null until `backup` is restored. */
  result: RestoreResult | null;
  pickBackup(): void;
  restore(backup: Backup): void;
}

export function useRestore(): Restore {
  const services = useServices();
  const stores = useStores();
  const { fileSystem } = services;
  const { run, ...task } = useCancellableTask();
  const [pickedUri, setPickedUri] = useState<string | null>(null);
  const [backup, setBackup] = useState<Backup | null>(null);
  const [failure, setFailure] = useState<RestoreFailure | null>(null);
  const [result, setResult] = useState<RestoreResult | null>(null);

  // The picked copy is a temporary file, which an export on another screen must not delete.
  useEffect(() => stores.temporaryFiles.retain(), [stores]);

  // The picked copy can be as large as all photos together. The next start deletes it otherwise.
  useEffect(() => {
    if (pickedUri === null) return undefined;
    return () => void fileSystem.deleteFile(pickedUri).catch(() => undefined);
  }, [fileSystem, pickedUri]);

  async function pickAndVerify(options: TaskOptions): Promise<void> {
    try {
      const file = await fileSystem.pickFile();
      if (!file) return;
      setPickedUri(file.uri);
      setBackup(null);
      setFailure(null);
      setResult(null);
      setBackup(await readBackup(fileSystem, file.uri, options));
    } catch (error) {
      setBackup(null);
      setFailure(getBackupErrorCode(error) ?? 'readFailed');
    }
  }

  async function mergeIntoStores(verifiedBackup: Backup, options: TaskOptions): Promise<void> {
    const startedInOnboarding = selectCurrentCycle(stores.cycles.getState()) === null;
    setFailure(null);
    try {
      setResult(await restoreBackup(stores, services, verifiedBackup, options));
      // A restored cycle ends onboarding, which closes the screen before it can say so.
      if (startedInOnboarding) {
        Toast.show({ type: 'success', text1: 'Deine Sicherung ist eingespielt.' });
      }
    } catch (error) {
      setFailure(getBackupErrorCode(error) ?? 'writeFailed');
    }
  }

  return {
    ...task,
    backup,
    failure,
    result,
    pickBackup: () => void run(pickAndVerify),
    restore: (verifiedBackup) => void run((options) => mergeIntoStores(verifiedBackup, options)),
  };
}
