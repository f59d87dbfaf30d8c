import { strFromU8 } from 'fflate';
import * as v from 'valibot';
import type { FileSystem } from '../../services/fileSystem';
import { FORMAT_VERSION } from '../../storage/migrations';
import {
  BOARD_PARTITION,
  CARD_NOTE_FAMILY,
  CYCLE_FAMILY,
  JOURNAL_FAMILY,
  type Partition,
  type PartitionFamily,
  SETTINGS_PARTITION,
} from '../../storage/partitions';
import { decodeValue } from '../../storage/readValues';
import type { BackupData } from '../../types/backup';
import { readArchive, type ReadFile } from './archive';
import { BackupError } from './backupError';
import {
  getPartitionPath,
  listPhotoFiles,
  type Manifest,
  MANIFEST_PATH,
  manifestHeaderSchema,
  manifestSchema,
  type PhotoFile,
} from './format';
import { BACKUP_LIMITS, type BackupLimits } from './limits';
import { processFiles, scaleProgress, type TaskOptions } from './processFiles';

/** A backup whose every entry has been verified. */
export interface Backup {
  uri: string;
  manifest: Manifest;
  data: BackupData;
  /** The photo files in the archive, whose bytes stay on disk. */
  photoFiles: readonly PhotoFile[];
}

/** The share of the progress that the JSON entries take. */
const JSON_PROGRESS_SHARE = 0.2;

function parseManifest<Schema extends v.GenericSchema>(
  schema: Schema,
  json: string,
): v.InferOutput<Schema> {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), json);
  if (!result.success) throw new BackupError('damaged', `${MANIFEST_PATH} fails its schema`);
  return result.output;
}

function readManifest(readFile: ReadFile): Manifest {
  // strFromU8 drops a byte order mark, as TextDecoder does.
  const json = strFromU8(readFile(MANIFEST_PATH));
  const { version } = parseManifest(manifestHeaderSchema, json);
  if (version > FORMAT_VERSION) {
    throw new BackupError('newerVersion', `version ${version} is above ${FORMAT_VERSION}`);
  }
  return parseManifest(manifestSchema, json);
}

async function readData(
  readFile: ReadFile,
  manifest: Manifest,
  options: TaskOptions,
): Promise<BackupData> {
  const partitionNames = [...new Set(manifest.partitionNames)];
  const unreadNames = new Set(partitionNames);

  function readPartition<Value>(partition: Partition<Value>): { value: Value; size: number } {
    unreadNames.delete(partition.name);
    const bytes = readFile(getPartitionPath(partition.name));
    const value = decodeValue(partition, strFromU8(bytes), manifest.version);
    if (value === null) {
      throw new BackupError('damaged', `Partition "${partition.name}" fails its schema`);
    }
    return { value, size: bytes.length };
  }

  async function readFamily<Value>(family: PartitionFamily<Value>): Promise<Value[]> {
    const names = partitionNames.filter((name) => name.startsWith(family.prefix));
    const values: Value[] = [];
    await processFiles(names, { signal: options.signal }, (name) => {
      const { value, size } = readPartition(family.getPartition(name.slice(family.prefix.length)));
      values.push(value);
      return size;
    });
    return values;
  }

  const data = {
    settings: readPartition(SETTINGS_PARTITION).value,
    board: readPartition(BOARD_PARTITION).value,
    cycles: await readFamily(CYCLE_FAMILY),
    entries: (await readFamily(JOURNAL_FAMILY)).flat(),
    cardNotes: (await readFamily(CARD_NOTE_FAMILY)).flat(),
  };
  const [unknownName] = unreadNames;
  if (unknownName !== undefined) {
    throw new BackupError('damaged', `Partition "${unknownName}" is unknown`);
  }
  return data;
}

/** Verifies the whole file and changes nothing. Rejects with a `BackupError` that names the cause. */
export function readBackup(
  fileSystem: Pick<FileSystem, 'openReader'>,
  uri: string,
  { limits = BACKUP_LIMITS, ...options }: TaskOptions & { limits?: BackupLimits } = {},
): Promise<Backup> {
  return readArchive(fileSystem, uri, limits, async (readFile) => {
    const manifest = readManifest(readFile);
    const data = await readData(readFile, manifest, options);
    const missingPaths = new Set(manifest.missingPhotoPaths);
    const photoFiles = listPhotoFiles(data).filter(({ path }) => !missingPaths.has(path));
    await processFiles(
      photoFiles,
      scaleProgress(options, JSON_PROGRESS_SHARE, 1),
      ({ path }) => readFile(path).length,
    );
    return { uri, manifest, data, photoFiles };
  });
}
