import { BackupError } from './backupError';

/** Writer and reader enforce the same limits. Sizes are in bytes. */
export const BACKUP_LIMITS = {
  /** The ZIP file, and also the sum of its unpacked entries. */
  archiveSize: 3_000_000_000,
  fileCount: 50_000,
  /** One unpacked entry. */
  entrySize: 20_000_000,
  /** The sum of the JSON entries, which a restore holds in memory together. */
  jsonSize: 100_000_000,
};

export type BackupLimits = typeof BACKUP_LIMITS;

export function assertWithinLimit(
  limits: BackupLimits,
  name: keyof BackupLimits,
  value: number,
): void {
  if (value > limits[name]) {
    throw new BackupError('tooLarge', `${name} ${value} exceeds the limit of ${limits[name]}`);
  }
}
