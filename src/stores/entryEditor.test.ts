import { seedStorage } from '../../dev/scenarios/seedStorage';
import { createFakeServices } from '../../dev/services.fake';
import { createTestEntry } from '../../test/createTestEntry';
import { readStores } from '../../test/readStores';
import { createSequence } from '../domain/arrays';
import { shiftDate } from '../domain/calendar';
import { formatKey } from '../storage/keys';
import type { JournalEntry } from '../types/journal';
import { createStores } from './createStores';
import { createEntryEditor } from './entryEditor';

const ENTRY = createTestEntry('2027-03-10', { id: 'edited' });

const applyPatch = (patch: Partial<JournalEntry>) => (entry: JournalEntry) => ({
  ...entry,
  ...patch,
});

/** An editor on `ENTRY`, whose month alone is loaded. January holds another entry. */
async function openEditor(photoCount = 0) {
  const services = createFakeServices();
  services.clock.setNow('2027-03-10T20:00');
  const entry = {
    ...ENTRY,
    photos: createSequence(photoCount).map(services.photos.createSamplePhoto),
  };
  await seedStorage(services, { entries: [entry, createTestEntry('2027-01-20')] });
  const stores = createStores(services);
  await stores.hydrate();
  await stores.journal.getState().loadMonths(['2027-03']);
  services.storage.writes.length = 0;
  return {
    services,
    stores,
    editor: createEntryEditor(stores, services.clock, entry),
    /** The versions of `ENTRY` that a restart would load. */
    readVersions: async () =>
      (await readStores(services)).entries.filter(({ id }) => id === ENTRY.id),
  };
}

test('a save writes only the key of its month', async () => {
  const { services, stores, editor } = await openEditor();

  await editor.updateEntry(applyPatch({ text: 'Neu' }));
  await stores.writeQueue.waitUntilSaved();

  expect(services.storage.writes.map(({ key }) => key)).toEqual([formatKey('journal/2027-03')]);
});

test('edits apply in order while a month is loading', async () => {
  const { services, editor, readVersions } = await openEditor();
  services.storage.readDelayMs = 5;

  await Promise.all([
    editor.updateEntry(applyPatch({ date: '2027-01-05' })),
    editor.updateEntry(applyPatch({ date: '2027-03-01' })),
    editor.updateEntry(applyPatch({ text: 'Neu' })),
  ]);

  expect(await readVersions()).toMatchObject([{ date: '2027-03-01', text: 'Neu' }]);
});

test('a kill between the two writes of a move keeps the moved version, also with the clock set back', async () => {
  const { services, stores, editor, readVersions } = await openEditor();
  const sourceKey = formatKey('journal/2027-03');
  const sourceValue = services.storage.values.get(sourceKey) ?? '';
  services.clock.setNow('2027-03-01T08:00');

  await editor.updateEntry(applyPatch({ date: '2027-01-05' }));
  await stores.writeQueue.waitUntilSaved();
  services.storage.values.set(sourceKey, sourceValue);

  expect(await readVersions()).toMatchObject([{ date: '2027-01-05' }]);
});

test('a move to another month keeps the photo files', async () => {
  const { services, editor, readVersions } = await openEditor(2);

  await editor.updateEntry(applyPatch({ date: '2027-01-05' }));

  const [entry] = await readVersions();
  expect(services.photos.getStoredIds()).toEqual(entry?.photos.map(({ id }) => id));
});

test('an emptied entry returns with its date when the user types again', async () => {
  const { editor, readVersions } = await openEditor();

  await editor.updateEntry(applyPatch({ text: '' }));
  await editor.updateEntry(applyPatch({ text: 'Doch' }));

  expect(await readVersions()).toMatchObject([{ date: ENTRY.date, text: 'Doch' }]);
});

test('late photos keep the text that a second editor has saved meanwhile', async () => {
  const { services, stores, editor, readVersions } = await openEditor();
  const photos = [services.photos.createSamplePhoto()];
  await createEntryEditor(stores, services.clock, ENTRY).updateEntry(applyPatch({ text: 'Neu' }));

  await editor.addPhotos(photos);

  expect(await readVersions()).toMatchObject([{ text: 'Neu', photos }]);
});

test('late photos of a deleted entry leave neither an entry nor a file', async () => {
  const { services, editor, readVersions } = await openEditor();
  await editor.deleteEntry();

  await editor.addPhotos([services.photos.createSamplePhoto()]);

  expect(await readVersions()).toEqual([]);
  expect(services.photos.getStoredIds()).toEqual([]);
});

test('late photos beyond the limit leave no file', async () => {
  const { services, stores, editor } = await openEditor(3);

  await editor.addPhotos(createSequence(2).map(services.photos.createSamplePhoto));
  await stores.writeQueue.waitUntilSaved();

  expect(services.photos.getStoredIds()).toHaveLength(4);
});

test('four photos add less than 1 KB to the stored JSON', async () => {
  const { services, stores, editor } = await openEditor();
  const getStoredSize = () => [...services.storage.values.values()].join('').length;
  const sizeBefore = getStoredSize();

  await editor.addPhotos(createSequence(4).map(services.photos.createSamplePhoto));
  await stores.writeQueue.waitUntilSaved();

  expect(getStoredSize() - sizeBefore).toBeLessThan(1000);
});

test('600 entries of 5,000 characters within a year all load after a restart', async () => {
  const services = createFakeServices();
  const entries = createSequence(600).map((number) =>
    createTestEntry(shiftDate('2027-01-01', number % 365), {
      id: `entry-${number}`,
      text: 'ä'.repeat(5000),
    }),
  );

  await seedStorage(services, { entries });

  expect((await readStores(services)).entries).toHaveLength(600);
});
