import {
  createDraftCycle,
  createEmptyCycle,
  createSealedCycle,
} from '../../dev/scenarios/sampleCycles';
import { createFakeStorage } from '../../dev/storage.fake';
import {
  cloneDevice,
  createBackupBytes,
  createDevice,
  createEntry,
  createPhoto,
  readBackupBytes,
  readDevice,
  readPhotoFiles,
  restoreBackupBytes,
} from '../../test/backupDevice';
import { readStores } from '../../test/readStores';
import { listInterruptedStates, launchStores } from '../../test/storeHarness';
import { MAX_BOARD_ITEMS } from '../constants/limits';
import { createSequence } from '../domain/arrays';
import { formatKey } from '../storage/keys';
import { restoreBackup } from './restoreBackup';

const LATER = '2026-12-30T07:00:00.000Z';

const PHOTO_ENTRIES = createSequence(3).map((number) =>
  createEntry(`entry-${number}`, {
    photos: createSequence(4).map((index) => createPhoto(`photo-${number}-${index}`)),
  }),
);

async function restoreFrom(sourceData, target, settings?) {
  await restoreBackupBytes(
    target,
    await createBackupBytes(await createDevice(sourceData, settings)),
  );
  return readStores(target);
}

test('3 entries with 12 photos arrive on an empty install with equal bytes', async () => {
  const source = await createDevice({ entries: PHOTO_ENTRIES });
  const target = await createDevice();

  await restoreBackupBytes(target, await createBackupBytes(source));

  expect(target.photos.getStoredIds()).toHaveLength(12);
  expect(await readDevice(target)).toEqual(await readDevice(source));
});

test('an older backup with 2 entries removes none of the 10 on the device', async () => {
  const entries = createSequence(10).map((number) => createEntry(`entry-${number}`));

  const result = await restoreFrom(
    { entries: entries.slice(0, 2) },
    await createDevice({ entries }),
  );

  expect(result.entries).toEqual(entries);
});

test('the newer text stands and the older becomes a journal entry', async () => {
  const target = await createDevice({ entries: [createEntry('a', { text: 'Alt' })] });

  const { entries } = await restoreFrom(
    { entries: [createEntry('a', { text: 'Neu', date: '2027-01-02', updatedAt: LATER })] },
    target,
  );

  expect(entries.map(({ text }) => text)).toEqual(['Neu', 'Eintrag (frühere Fassung)\n\nAlt']);
});

test('a cycle fresh from onboarding takes the choices of the backup', async () => {
  const choices = { startDay: 25, nightOneMonth: 'mar' };
  const target = await createDevice({ cycles: [{ ...createEmptyCycle(2027), updatedAt: LATER }] });

  const { cycles } = await restoreFrom(
    { cycles: [{ ...createDraftCycle(2027, 2), ...choices }] },
    target,
  );

  expect(cycles).toMatchObject([choices]);
});

describe('a backup of 2027 on a phone whose onboarding has started 2028', () => {
  const SEALED = createSealedCycle(2027, () => 0);
  const JANUARY = '2027-01-12T12:00';
  const ARCHIVED = { year: 2027, archivedAt: expect.any(String) };

  async function createNewPhone(time: string, cycle = createEmptyCycle(2028)) {
    const target = await createDevice({ cycles: [cycle] });
    target.clock.now = () => new Date(time);
    return target;
  }

  test('replaces the empty cycle before October', async () => {
    const { cycles } = await restoreFrom({ cycles: [SEALED] }, await createNewPhone(JANUARY));

    expect(cycles).toEqual([SEALED]);
  });

  test('gives the same result when it is repeated after the first write', async () => {
    const target = await createNewPhone(JANUARY);
    const interruptedTarget = cloneDevice(target);
    await restoreFrom({ cycles: [SEALED] }, target);
    const [, valuesAfterRemoval] = listInterruptedStates(
      interruptedTarget.storage.values,
      target.storage.writes.filter(({ key }) => key.includes('cycle/')),
    );
    interruptedTarget.storage = createFakeStorage(valuesAfterRemoval);

    const { cycles } = await restoreFrom({ cycles: [SEALED] }, interruptedTarget);

    expect(cycles).toEqual([SEALED]);
  });

  test('goes to the archive from October', async () => {
    const target = await createNewPhone('2027-10-01T12:00');

    const { cycles } = await restoreFrom({ cycles: [SEALED] }, target);

    expect(cycles).toMatchObject([{ year: 2028 }, ARCHIVED]);
  });

  test('goes to the archive if the newer cycle holds a draft', async () => {
    const target = await createNewPhone(JANUARY, createDraftCycle(2028, 1));

    const { cycles } = await restoreFrom({ cycles: [SEALED] }, target);

    expect(cycles).toMatchObject([createDraftCycle(2028, 1), ARCHIVED]);
  });

  test('leaves the empty cycle if it holds only an archived one', async () => {
    const source = await createDevice({ cycles: [SEALED, createEmptyCycle(2028)] });
    const target = await createNewPhone(JANUARY);

    await restoreBackupBytes(target, await createBackupBytes(source, { year: 2027 }));

    expect((await readStores(target)).cycles).toMatchObject([{ year: 2028 }, ARCHIVED]);
  });
});

test('a fresh install takes the theme, but not the lock, the reminders or the unlock', async () => {
  const flags = { appLock: true, remind9: true, remind18: true, unlocked: true };

  const { settings } = await restoreFrom({}, await createDevice(), { ...flags, theme: 'dark' });

  expect(settings).toMatchObject({
    theme: 'dark',
    appLock: false,
    remind9: false,
    remind18: false,
    unlocked: false,
  });
});

test('a fresh install keeps its own lock and unlock', async () => {
  const target = await createDevice({}, { appLock: true, unlocked: true });

  const { settings } = await restoreFrom({}, target);

  expect(settings).toMatchObject({ appLock: true, unlocked: true });
});

test('an install in use keeps its settings', async () => {
  const target = await createDevice({ entries: [createEntry('a')] }, { theme: 'light' });

  const { settings } = await restoreFrom({}, target, { theme: 'dark' });

  expect(settings.theme).toBe('light');
});

test('two full boards keep every tile', async () => {
  const createBoard = (prefix) =>
    createSequence(MAX_BOARD_ITEMS).map((number) => ({
      ...{ id: prefix + number, kind: 'word', text: 'Weite', style: 'gold' },
      ...{ x: 0.5, y: 0.5, scale: 1, rotation: 0, updatedAt: LATER },
    }));

  const { board } = await restoreFrom(
    { board: createBoard('a') },
    await createDevice({ board: createBoard('b') }),
  );

  expect(board).toHaveLength(2 * MAX_BOARD_ITEMS);
});

test('every photo file exists before the first record is written', async () => {
  const target = await createDevice();
  const { setItem } = target.storage;
  const fileCounts = [];
  target.storage.setItem = (key, value) => {
    fileCounts.push(readPhotoFiles(target).size);
    return setItem(key, value);
  };

  await restoreFrom({ entries: PHOTO_ENTRIES }, target);

  expect(fileCounts[0]).toBe(24);
});

test('a disk that fills up during the photos leaves no record and no file', async () => {
  const target = await createDevice();
  const { writeBytes } = target.photos;
  target.photos.writeBytes = async (...parameters) => {
    if (readPhotoFiles(target).size === 5) throw new Error('disk full');
    await writeBytes(...parameters);
  };

  await expect(restoreFrom({ entries: PHOTO_ENTRIES }, target)).rejects.toThrow('disk full');

  expect(await readDevice(target)).toEqual(await readDevice(await createDevice()));
});

test('a cancelled restore leaves no record and no file', async () => {
  const target = await createDevice();
  const bytes = await createBackupBytes(await createDevice({ entries: PHOTO_ENTRIES }));
  const backup = await readBackupBytes(target, bytes);

  await expect(
    restoreBackup(await launchStores(target), target, backup, { signal: AbortSignal.abort() }),
  ).rejects.toMatchObject({ code: 'cancelled' });

  expect(await readDevice(target)).toEqual(await readDevice(await createDevice()));
});

test('a photo file that is missing on the device is restored', async () => {
  const target = await createDevice({ entries: PHOTO_ENTRIES });
  await target.photos.remove(['photo-1-1']);

  await restoreFrom({ entries: PHOTO_ENTRIES }, target);

  expect(target.photos.exists('photo-1-1', 'full')).toBe(true);
});

test('a damaged month is restored beside its bytes', async () => {
  const key = formatKey('journal/2026-12');
  const target = await createDevice();
  target.storage.values.set(key, '[{"id":');

  const { entries } = await restoreFrom({ entries: [createEntry('a')] }, target);

  expect(entries).toHaveLength(1);
  expect(target.storage.values.get(key)).toBe('[{"id":');
});
