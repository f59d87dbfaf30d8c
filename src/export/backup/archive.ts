import type { FileReader, FileSystem } from '../../services/fileSystem';
import { BackupError } from './backupError';
import { MANIFEST_PATH } from './format';
import { assertWithinLimit, type BackupLimits } from './limits';
import { readZipDirectory, type ZipEntry } from './zipDirectory';
import { readZipEntry } from './zipEntry';

/** Returns the verified bytes at `path`, which is relative to the manifest's directory. */
export type ReadFile = (path: string) => Uint8Array;

/** Directories, and what macOS and Windows add when they pack one. */
const IGNORED_PATH_PATTERN = /\/$|(^|\/)(__MACOSX\/|\._|\.DS_Store$|Thumbs\.db$|desktop\.ini$)/;

function sumSizes(entries: readonly ZipEntry[]): number {
  return entries.reduce((sum, { size }) => sum + size, 0);
}

function indexEntries(reader: FileReader, limits: BackupLimits): Map<string, ZipEntry> {
  if (reader.size === 0) throw new BackupError('empty', 'The file has a size of 0');
  assertWithinLimit(limits, 'archiveSize', reader.size);

  const allEntries = readZipDirectory(reader).filter(
    ({ path }) => !IGNORED_PATH_PATTERN.test(path),
  );
  const manifest = allEntries.find(({ path }) => `/${path}`.endsWith(`/${MANIFEST_PATH}`));
  if (!manifest) throw new BackupError('foreign', `The archive has no ${MANIFEST_PATH}`);
  const rootPath = manifest.path.slice(0, -MANIFEST_PATH.length);
  const entries = allEntries.filter(({ path }) => path.startsWith(rootPath));

  assertWithinLimit(limits, 'fileCount', entries.length);
  assertWithinLimit(limits, 'archiveSize', sumSizes(entries));
  assertWithinLimit(
    limits,
    'jsonSize',
    sumSizes(entries.filter(({ path }) => path.endsWith('.json'))),
  );
  for (const { size, compressedSize } of entries) {
    assertWithinLimit(limits, 'entrySize', Math.max(size, compressedSize));
  }
  return new Map(entries.map((entry) => [entry.path.slice(rootPath.length), entry]));
}

/** Opens the backup at `uri` for the duration of `read`, after checking it against `limits`. */
export async function readArchive<Result>(
  fileSystem: Pick<FileSystem, 'openReader'>,
  uri: string,
  limits: BackupLimits,
  read: (readFile: ReadFile) => Promise<Result>,
): Promise<Result> {
  const reader = fileSystem.openReader(uri);
  try {
    const entriesByPath = indexEntries(reader, limits);
    return await read((path) => {
      const entry = entriesByPath.get(path);
      if (!entry) throw new BackupError('damaged', `The archive lacks the entry "${path}"`);
      return readZipEntry(reader, entry);
    });
  } finally {
    reader.close();
  }
}
