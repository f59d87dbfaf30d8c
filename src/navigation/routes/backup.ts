import { BackupScreen } from '../../screens/BackupScreen';
import { RecoveryScreen } from '../../screens/RecoveryScreen';
import { RestoreScreen } from '../../screens/RestoreScreen';
import type { StackRoute } from '../route';

export type BackupParams = { Backup: undefined; Restore: undefined; Recovery: undefined };

export const BACKUP_ROUTES: readonly StackRoute[] = [
  { name: 'Backup', component: BackupScreen, path: 'backup' },
  { name: 'Restore', component: RestoreScreen, path: 'restore', isAvailableWithoutCycle: true },
  { name: 'Recovery', component: RecoveryScreen, path: 'recovery', isAvailableWithoutCycle: true },
];
