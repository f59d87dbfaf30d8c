import { strToU8, Zip, ZipPassThrough } from 'fflate';
import { selectPortableSettings } from '../../domain/backupData';
import { getMonthKey, toDateString } from '../../domain/calendar';
import type { FileWriter } from '../../services/fileSystem';
import type { Services } from '../../services/services';
import { FORMAT_VERSION } from '../../storage/migrations';
import {
  BOARD_PARTITION,
  CARD_NOTE_FAMILY,
  CYCLE_FAMILY,
  JOURNAL_FAMILY,
  type PartitionFamily,
  SETTINGS_PARTITION,
} from '../../storage/partitions';
import type { BackupData } from '../../types/backup';
import { DEFAULT_SETTINGS } from '../../types/settings';
import { getPartitionPath, listPhotoFiles, type Manifest, MANIFEST_PATH } from './format';
import { assertWithinLimit, BACKUP_LIMITS, type BackupLimits } from './limits';
import { processFiles, scaleProgress, type TaskOptions } from './processFiles';

export interface BackupServices {
  fileSystem: Pick<Services['fileSystem'], 'openTemporaryWriter' | 'deleteFile'>;
  photos: Pick<Services['photos'], 'readBytes'>;
}

export interface BackupFile {
  uri: string;
  manifest: Manifest;
}

type BackupDetails = Pick<Manifest, 'createdAt' | 'year' | 'unreadableValueCount'>;

export interface WriteOptions extends TaskOptions {
  limits?: BackupLimits;
}

/** A partition's name and value. */
type NamedValue = [string, unknown];

function groupByMonth<Item extends { date: string }>(
  family: PartitionFamily<Item[]>,
  records: readonly Item[],
): NamedValue[] {
  const recordsByName = new Map<string, Item[]>();
  for (const record of records) {
    const name = family.prefix + getMonthKey(record.date);
    const monthRecords = recordsByName.get(name) ?? [];
    monthRecords.push(record);
    recordsByName.set(name, monthRecords);
  }
  return [...recordsByName];
}

function listPartitions(data: BackupData, createdAt: string): NamedValue[] {
  const portableSettings = selectPortableSettings({ ...data.settings, lastBackupAt: createdAt });
  return [
    [SETTINGS_PARTITION.name, { ...DEFAULT_SETTINGS, ...portableSettings }],
    [BOARD_PARTITION.name, data.board],
    ...data.cycles.map((cycle): NamedValue => [CYCLE_FAMILY.prefix + cycle.year, cycle]),
    ...groupByMonth(JOURNAL_FAMILY, data.entries),
    ...groupByMonth(CARD_NOTE_FAMILY, data.cardNotes),
  ];
}

/** Streams uncompressed entries to `writer`. Both `add` functions return the entry's size. */
function createZipWriter(
  writer: FileWriter,
  limits: BackupLimits,
): {
  addFile(path: string, bytes: Uint8Array): number;
  addJson(path: string, value: unknown): number;
  end(): void;
} {
  let archiveSize = 0;
  let jsonSize = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    archiveSize += chunk.length;
    assertWithinLimit(limits, 'archiveSize', archiveSize);
    writer.write(chunk);
  });

  function addFile(path: string, bytes: Uint8Array): number {
    assertWithinLimit(limits, 'entrySize', bytes.length);
    const entry = new ZipPassThrough(path);
    zip.add(entry);
    entry.push(bytes, true);
    return bytes.length;
  }

  return {
    addFile,
    addJson(path, value) {
      const bytes = strToU8(JSON.stringify(value));
      jsonSize += bytes.length;
      assertWithinLimit(limits, 'jsonSize', jsonSize);
      return addFile(path, bytes);
    },
    end: () => zip.end(),
  };
}

async function writeEntries(
  writer: FileWriter,
  photos: BackupServices['photos'],
  { data, details }: { data: BackupData; details: BackupDetails },
  { limits = BACKUP_LIMITS, ...options }: WriteOptions,
): Promise<Manifest> {
  const partitions = listPartitions(data, details.createdAt);
  const photoFiles = listPhotoFiles(data);
  const fileCount = partitions.length + photoFiles.length + 1;
  assertWithinLimit(limits, 'fileCount', fileCount);

  const zip = createZipWriter(writer, limits);
  const jsonShare = partitions.length / fileCount;
  await processFiles(partitions, scaleProgress(options, 0, jsonShare), ([name, value]) =>
    zip.addJson(getPartitionPath(name), value),
  );

  const missingPhotoPaths: string[] = [];
  await processFiles(photoFiles, scaleProgress(options, jsonShare, 1), async (file) => {
    const bytes = await photos.readBytes(file.photoId, file.variant).catch(() => null);
    if (bytes) return zip.addFile(file.path, bytes);
    missingPhotoPaths.push(file.path);
    return 0;
  });

  const partitionNames = partitions.map(([name]) => name);
  const manifest = { version: FORMAT_VERSION, ...details, partitionNames, missingPhotoPaths };
  zip.addJson(MANIFEST_PATH, manifest);
  zip.end();
  return manifest;
}

function getFileName({ createdAt, year }: BackupDetails): string {
  const yearPart = year === null ? '' : `-Jahr-${year}`;
  return `Zwoelfnacht-Sicherung-${toDateString(new Date(createdAt))}${yearPart}.zip`;
}

/** Writes one ZIP, holding one photo in memory at a time. A failure leaves no file. */
export async function writeBackup(
  { fileSystem, photos }: BackupServices,
  data: BackupData,
  details: BackupDetails,
  options: WriteOptions = {},
): Promise<BackupFile> {
  const writer = fileSystem.openTemporaryWriter(getFileName(details));
  try {
    const manifest = await writeEntries(writer, photos, { data, details }, options).finally(() =>
      writer.close(),
    );
    return { uri: writer.uri, manifest };
  } catch (error) {
    await fileSystem.deleteFile(writer.uri);
    throw error;
  }
}
