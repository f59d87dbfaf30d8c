export type BackupErrorCode =
  | 'empty'
  | 'truncated'
  | 'foreign'
  | 'damaged'
  | 'unsupported'
  | 'newerVersion'
  | 'tooLarge'
  | 'cancelled';

export class BackupError extends Error {
  readonly code: BackupErrorCode;

  constructor(code: BackupErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

/** Returns null for any other error, such as a failure of the file system. */
export function getBackupErrorCode(error: unknown): BackupErrorCode | null {
  return error instanceof BackupError ? error.code : null;
}
