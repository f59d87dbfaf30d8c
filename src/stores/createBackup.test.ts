import { strFromU8, unzipSync } from 'fflate';
import { createEmptyCycle, createSealedCycle } from '../../dev/scenarios/sampleCycles';
import {
  createBackupBytes,
  createDevice,
  createEntry,
  createPhoto,
  readBackupBytes,
  readDevice,
  restoreBackupBytes,
} from '../../test/backupDevice';
import { createSequence } from '../domain/arrays';
import { BACKUP_LIMITS } from '../export/backup/limits';
import { formatKey } from '../storage/keys';

const PHOTO_ENTRY = createEntry('a', { photos: [createPhoto('p')] });

function createPhotoEntries(count: number) {
  return createSequence(count).map((number) =>
    createEntry(`entry-${number}`, { photos: [createPhoto(`photo-${number}`)] }),
  );
}

test('writes one JSON entry per partition and both variants of a photo', async () => {
  const device = await createDevice({ cycles: [createEmptyCycle(2027)], entries: [PHOTO_ENTRY] });

  expect(Object.keys(unzipSync(await createBackupBytes(device)))).toEqual([
    'data/settings.json',
    'data/board.json',
    'data/cycle/2027.json',
    'data/journal/2026-12.json',
    'photos/p.jpg',
    'photos/p.thumbnail.jpg',
    'zwoelfnacht.json',
  ]);
});

test('sealed wishes stay encoded', async () => {
  const device = await createDevice({ cycles: [createSealedCycle(2027, () => 0.5)] });

  expect(strFromU8(await createBackupBytes(device), true)).not.toContain('Testwunsch');
});

test('the unlock is not in the backup', async () => {
  const device = await createDevice({}, { unlocked: true, unlockTxnId: 'txn-1' });

  const { data } = await readBackupBytes(device, await createBackupBytes(device));

  expect(data.settings).toMatchObject({ unlocked: false, unlockTxnId: null });
});

test('a missing photo is noted, and its entry still restores', async () => {
  const device = await createDevice({ entries: [PHOTO_ENTRY] });
  await device.photos.remove(['p']);

  const { manifest, data } = await readBackupBytes(device, await createBackupBytes(device));

  expect(manifest.missingPhotoPaths).toEqual(['photos/p.jpg', 'photos/p.thumbnail.jpg']);
  expect(data.entries).toEqual([PHOTO_ENTRY]);
});

test('an unreadable value is noted', async () => {
  const device = await createDevice();
  device.storage.values.set(formatKey('journal/2020-01'), '[{');

  const { manifest } = await readBackupBytes(device, await createBackupBytes(device));

  expect(manifest.unreadableValueCount).toBe(1);
});

test('each photo is written out before the next is read', async () => {
  const device = await createDevice({ entries: createPhotoEntries(50) });
  const photoBytes = new Uint8Array(1000);
  let heldSize = 0;
  let maxHeldSize = 0;
  device.photos.readBytes = async () => {
    heldSize += photoBytes.length;
    maxHeldSize = Math.max(maxHeldSize, heldSize);
    return photoBytes;
  };
  const write = (chunk) => (heldSize -= chunk === photoBytes ? chunk.length : 0);
  device.fileSystem.openTemporaryWriter = () => ({ uri: '', write, close: () => undefined });

  await createBackupBytes(device);

  expect(maxHeldSize).toBe(photoBytes.length);
});

test('cancelling at the first progress report leaves no file and no open handle', async () => {
  const device = await createDevice({ entries: createPhotoEntries(100) });
  const controller = new AbortController();

  await expect(
    createBackupBytes(device, { signal: controller.signal, onProgress: () => controller.abort() }),
  ).rejects.toMatchObject({ code: 'cancelled' });

  expect(device.fileSystem).toMatchObject({ files: new Map(), openHandleCount: 0 });
});

test.each(Object.keys(BACKUP_LIMITS))('writes no backup beyond the limit %s', async (name) => {
  const device = await createDevice({ entries: [PHOTO_ENTRY] });

  await expect(
    createBackupBytes(device, { limits: { ...BACKUP_LIMITS, [name]: 5 } }),
  ).rejects.toMatchObject({ code: 'tooLarge' });

  expect(device.fileSystem.files.size).toBe(0);
});

test.each([[[2026, 2027]], [[2027, 2026]]])(
  'the backups of the years %j together restore everything',
  async (years) => {
    const source = await createDevice({
      cycles: [createEmptyCycle(2026), createEmptyCycle(2027)],
      entries: [PHOTO_ENTRY, createEntry('b', { date: '2027-01-01' })],
    });
    const target = await createDevice();

    for (const year of years)
      await restoreBackupBytes(target, await createBackupBytes(source, { year }));

    expect(await readDevice(target)).toEqual(await readDevice(source));
  },
);
