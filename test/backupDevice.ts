import type { ScenarioData } from '../dev/scenarios/scenarios';
import { seedStorage } from '../dev/scenarios/seedStorage';
import { createFakeServices, type FakeServices } from '../dev/services.fake';
import { createFakeStorage } from '../dev/storage.fake';
import { listPhotoIds } from '../src/domain/backupData';
import { readBackup } from '../src/export/backup/readBackup';
import { PHOTO_VARIANTS } from '../src/services/fileNames';
import { createBackup } from '../src/stores/createBackup';
import { restoreBackup } from '../src/stores/restoreBackup';
import type { JournalEntry } from '../src/types/journal';
import type { Settings } from '../src/types/settings';
import { createTestEntry } from './createTestEntry';
import { readStores } from './readStores';
import { launchStores } from './storeHarness';

export const BACKUP_TIME = '2027-01-05T20:00:00.000Z';

export function createEntry(id: string, fields: Partial<JournalEntry> = {}): JournalEntry {
  return createTestEntry('2026-12-27', { id, type: 'dream', text: `Text ${id}`, ...fields });
}

export function createPhoto(id: string) {
  return { id, width: 4, height: 3 };
}

/** Fake services on a stopped clock that hold `data`, with distinct bytes in each photo file. */
export async function createDevice(data: ScenarioData = {}, settings?: Partial<Settings>) {
  const device = createFakeServices();
  device.clock.now = () => new Date(BACKUP_TIME);
  await seedStorage(device, data, settings);
  for (const photoId of listPhotoIds(await readStores(device))) {
    for (const variant of PHOTO_VARIANTS) {
      await device.photos.writeBytes(photoId, variant, Buffer.from(`${photoId} ${variant}`));
    }
  }
  device.storage.writes.length = 0;
  return device;
}

/** A second device with the storage and the photos of `device`. */
export function cloneDevice(device: FakeServices): FakeServices {
  const storage = createFakeStorage(new Map(device.storage.values));
  const clone = { ...createFakeServices(), clock: device.clock, storage };
  readPhotoFiles(device).forEach((base64, name) => clone.photos.files.set(name, base64));
  return clone;
}

export function readPhotoFiles({ photos }: FakeServices) {
  return new Map([...photos.files.keys()].map((name) => [name, photos.files.get(name)]));
}

/** The records and photo files that a restart would find, in a stable order. */
export async function readDevice(device: FakeServices) {
  const { cycles, entries, cardNotes, board } = await readStores(device);
  const sortById = (records) => [...records].sort((a, b) => a.id.localeCompare(b.id));
  return {
    cycles,
    entries: sortById(entries),
    cardNotes: sortById(cardNotes),
    board,
    photoFiles: readPhotoFiles(device),
  };
}

export async function createBackupBytes(
  device: FakeServices,
  options?: Parameters<typeof createBackup>[2],
): Promise<Uint8Array> {
  const { uri } = await createBackup(await launchStores(device), device, options);
  return device.fileSystem.files.get(uri);
}

export async function readBackupBytes(
  device: FakeServices,
  bytes: Uint8Array,
  options?: Parameters<typeof readBackup>[2],
) {
  device.fileSystem.fileToPick = { name: 'backup.zip', bytes };
  const { uri } = await device.fileSystem.pickFile();
  return readBackup(device.fileSystem, uri, options);
}

/** Starts the app's stores on `device` and restores `bytes`. */
export async function restoreBackupBytes(device: FakeServices, bytes: Uint8Array) {
  const backup = await readBackupBytes(device, bytes);
  await restoreBackup(await launchStores(device), device, backup);
}
