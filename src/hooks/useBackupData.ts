import { useEffect, useState } from 'react';
import Toast from 'react-native-toast-message';
import { useStores } from '../contexts/AppContext';
import { loadBackupData } from '../stores/createBackup';
import type { BackupData } from '../types/backup';

/**
 * A snapshot of all stored data, or null while it loads. The screen must show unreadable values
 * itself, because their toast is hidden.
 */
export function useBackupData(): BackupData | null {
  const stores = useStores();
  const [data, setData] = useState<BackupData | null>(null);
  useEffect(() => void loadBackupData(stores).then(setData), [stores]);
  useEffect(() => {
    if (data) Toast.hide();
  }, [data]);
  return data;
}
