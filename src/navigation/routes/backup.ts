import type { StackRoute } from '../route';

export type BackupParams = { Backup: undefined; Restore: undefined; Recovery: undefined };

export const BACKUP_ROUTES: readonly StackRoute[] = [];
