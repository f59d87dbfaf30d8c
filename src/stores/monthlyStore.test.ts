import { readStores } from '../../test/readStores';
import {
  createJournalEntry,
  createStoreServices,
  flushPromises,
  launchStores,
  listInterruptedStates,
} from '../../test/storeHarness';
import { formatKey } from '../storage/keys';
import type { JournalEntry } from '../types/journal';

const NOW = '2027-03-01T12:00';
const PHOTO = { id: 'photo', width: 4, height: 3 };
const JANUARY = createJournalEntry('a', '2027-01-10');
const MOVED = { ...JANUARY, date: '2027-02-10', updatedAt: '2027-02-11T07:00:00.000Z' };

/** Stores each of `entries` in a month of its own, and loads none. */
async function setUpJournal(...entries: JournalEntry[]) {
  const services = createStoreServices(
    NOW,
    new Map(
      entries.map((entry) => [
        formatKey(`journal/${entry.date.slice(0, 7)}`),
        JSON.stringify([entry]),
      ]),
    ),
  );
  const stores = await launchStores(services);
  async function readEntries() {
    await flushPromises();
    return (await readStores(services)).entries;
  }
  return { ...services, stores, journal: stores.journal.getState(), readEntries };
}

test('start-up lists the months without loading them', async () => {
  const { stores } = await setUpJournal(JANUARY, createJournalEntry('b', '2026-12-27'));

  expect(stores.journal.getState().monthKeys).toEqual(['2027-01', '2026-12']);
  expect(stores.journal.getState().recordsByMonth).toEqual({});
});

test('concurrent loads read a month once', async () => {
  const { journal, storage } = await setUpJournal(JANUARY);

  await Promise.all([journal.loadMonths(['2027-01']), journal.loadAll()]);

  expect(storage.reads.flat()).toEqual([formatKey('journal/2027-01')]);
});

test('a save into an unloaded month keeps its other records, newest first', async () => {
  const { journal, readEntries } = await setUpJournal(JANUARY);
  const added = createJournalEntry('b', '2027-01-20');

  await journal.saveRecords([added]);

  expect(await readEntries()).toEqual([added, JANUARY]);
});

test('a save writes only its own month', async () => {
  const { journal, storage } = await setUpJournal(JANUARY, createJournalEntry('b', '2026-12-27'));
  await journal.loadAll();

  await journal.saveRecords([{ ...JANUARY, text: 'Neu' }]);
  await flushPromises();

  expect(storage.writes.map(({ key }) => key)).toEqual([formatKey('journal/2027-01')]);
});

test('removing the last record of a month removes its key', async () => {
  const { journal, storage, stores } = await setUpJournal(JANUARY);
  await journal.loadAll();

  journal.removeRecords(['a']);
  await flushPromises();

  expect(storage.values.size).toBe(0);
  expect(stores.journal.getState().monthKeys).toEqual([]);
});

test('a moved record exists exactly once wherever the move is interrupted', async () => {
  const { journal, storage } = await setUpJournal(JANUARY);
  const initialValues = new Map(storage.values);
  await journal.loadAll();

  await journal.saveRecords([MOVED]);
  await flushPromises();

  const results = await Promise.all(
    listInterruptedStates(initialValues, storage.writes).map((values) =>
      readStores(createStoreServices(NOW, values)),
    ),
  );
  expect(results.map(({ entries }) => entries)).toEqual([[JANUARY], [MOVED], [MOVED]]);
});

test('editing the copy that an interrupted move left behind loses no text of the other', async () => {
  const { journal, readEntries } = await setUpJournal(JANUARY, { ...MOVED, text: 'Im Februar' });
  await journal.loadMonths(['2027-01']);

  await journal.saveRecords([
    { ...JANUARY, text: 'Im Januar', updatedAt: '2027-03-01T07:00:00.000Z' },
  ]);

  expect((await readEntries()).map(({ text }) => text)).toEqual([
    'Eintrag (frühere Fassung)\n\nIm Februar',
    'Im Januar',
  ]);
});

test('a removal right after a save wins, and deletes the photos of that save', async () => {
  const { journal, photos, readEntries } = await setUpJournal();

  const save = journal.saveRecords([{ ...JANUARY, photos: [PHOTO] }]);
  journal.removeRecords(['a']);
  await save;

  expect(await readEntries()).toEqual([]);
  expect(photos.removedPhotoIds).toEqual(['photo']);
});

test('a save right after a removal wins', async () => {
  const { journal, readEntries } = await setUpJournal(JANUARY);
  await journal.loadAll();

  journal.removeRecords(['a']);
  await journal.saveRecords([JANUARY]);

  expect(await readEntries()).toEqual([JANUARY]);
});

test('a save that waits for its month does not undo a later save', async () => {
  const other = createJournalEntry('b', '2027-02-01');
  const { journal, storage, photos, readEntries } = await setUpJournal(JANUARY, other);
  await journal.loadMonths(['2027-01']);
  storage.readDelayMs = 1;
  const latest = { ...JANUARY, text: 'Zuletzt', photos: [PHOTO] };

  await Promise.all([
    journal.saveRecords([{ ...MOVED, photos: [PHOTO] }]),
    journal.saveRecords([latest]),
  ]);

  expect(await readEntries()).toEqual([other, latest]);
  expect(photos.removedPhotoIds).toEqual([]);
});

test('a photo file is deleted only after the removal of its entry is stored', async () => {
  const { journal, storage, photos, stores } = await setUpJournal({ ...JANUARY, photos: [PHOTO] });
  await journal.loadAll();
  storage.failingWriteCount = 1;

  journal.removeRecords(['a']);
  await flushPromises();
  expect(photos.removedPhotoIds).toEqual([]);

  stores.writeQueue.retryNow();
  await flushPromises();
  expect(photos.removedPhotoIds).toEqual(['photo']);
});
