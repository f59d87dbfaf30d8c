import type { Directory, File } from 'expo-file-system';

export function ensureDirectory(directory: Directory): void {
  directory.create({ intermediates: true, idempotent: true });
}

/** The library's `delete` throws for a missing file or directory. */
export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
