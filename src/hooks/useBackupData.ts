import { useEffect, useState } from 'react';
import { useStores } from '../contexts/AppContext';
import { loadBackupData } from '../stores/createBackup';
import type { BackupData } from '../types/backup';

/** A snapshot of all stored data, or null while it loads. */
export function useBackupData(): BackupData | null {
  const stores = useStores();
  const [data, setData] = useState<BackupData | null>(null);
  useEffect(() => void loadBackupData(stores).then(setData), [stores]);
  return data;
}
