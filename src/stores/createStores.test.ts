import { createSealedCycle } from '../../dev/scenarios/sampleCycles';
import { seedStorage } from '../../dev/scenarios/seedStorage';
import { readStores } from '../../test/readStores';
import {
  createJournalEntry,
  createStoreServices,
  flushPromises,
  launchStores,
} from '../../test/storeHarness';
import { createSequence } from '../domain/arrays';
import { shiftDate } from '../domain/calendar';
import { getAnswer } from '../domain/nightEntries';
import { formatKey } from '../storage/keys';
import { createStores } from './createStores';

const SEALED = createSealedCycle(2027, () => 0);
const ENTRY = createJournalEntry('a', '2026-12-25');

async function createSeededServices() {
  const { storage } = createStoreServices('2026-12-26T19:00');
  await seedStorage(
    createStoreServices('2026-12-25T19:00', storage.values),
    { cycles: [SEALED], entries: [ENTRY] },
    { unlocked: true, theme: 'dark' },
  );
  return createStoreServices('2026-12-26T19:00', storage.values);
}

afterEach(() => jest.useRealTimers());

test.each([
  ['over a year', 365, 'a'],
  ['in one month', 28, 'a'],
  ['in one month, with three bytes a character', 28, '夢'],
])(
  '600 entries of 5,000 characters %s all load after a restart',
  async (_, dayCount, character) => {
    const services = createStoreServices('2027-12-31T12:00');
    const text = character.repeat(5000);
    const entries = createSequence(600).map((number) =>
      createJournalEntry(`entry-${number}`, shiftDate('2027-01-01', number % dayCount), { text }),
    );

    await seedStorage(services, { entries });

    expect((await readStores(services)).entries.filter((entry) => entry.text === text).length).toBe(
      600,
    );
  },
);

test('a cycle above 2 MB loads at start-up in two round trips', async () => {
  const services = await createSeededServices();
  const actions = (await launchStores(services)).getCycleActions(2027);
  createSequence(36).forEach((number) =>
    actions.setAnswer(1, `question-${number}`, '夢'.repeat(30_000)),
  );
  await flushPromises();
  services.storage.reads.length = 0;

  const { cycles } = (await launchStores(services)).cycles.getState();

  expect(cycles.map((cycle) => getAnswer(cycle, 1, 'question-36').length)).toEqual([30_000]);
  expect(services.storage.reads).toHaveLength(2);
});

describe('when a write rejects', () => {
  async function setUpFailedAnswer() {
    const services = await createSeededServices();
    const stores = await launchStores(services);
    jest.useFakeTimers();
    services.storage.failingWriteCount = 1;
    stores.getCycleActions(2027).setAnswer(1, 'night1-1', 'Bleibt');
    await jest.advanceTimersByTimeAsync(0);
    return { services, stores };
  }

  test('the failure is reported and the text stays in memory', async () => {
    const { stores } = await setUpFailedAnswer();

    expect(stores.storageStatus.getState().saveState).toBe('failing');
    expect(getAnswer(stores.cycles.getState().cycles[0], 1, 'night1-1')).toBe('Bleibt');
  });

  test('the retry stores the text beside the older data', async () => {
    const { services } = await setUpFailedAnswer();

    await jest.runAllTimersAsync();

    const { cycles, entries } = await readStores(services);
    expect(getAnswer(cycles[0], 1, 'night1-1')).toBe('Bleibt');
    expect(entries).toEqual([ENTRY]);
  });

  test('a restart before the retry finds the last confirmed state', async () => {
    const { services } = await setUpFailedAnswer();

    expect(await readStores(services)).toMatchObject({ cycles: [SEALED], entries: [ENTRY] });
  });
});

test('with slow reads, no action writes before hydration', async () => {
  const services = await createSeededServices();
  jest.useFakeTimers();
  services.storage.readDelayMs = 500;
  const stores = createStores(services);
  const hydration = stores.hydrate();

  for (let roundTrip = 0; roundTrip < 2; roundTrip += 1) {
    expect(stores.getCycleActions(2027).releaseWish(1, 'tear')).toBe(false);
    expect(() => stores.cycles.getState().startCycle(SEALED)).toThrow('must be loaded');
    expect(() => stores.settings.getState().updateSettings({ haptics: false })).toThrow(
      'must be loaded',
    );
    await jest.advanceTimersByTimeAsync(500);
  }
  await hydration;

  expect(services.storage.writes).toEqual([]);
  expect(stores.cycles.getState().cycles).toEqual([SEALED]);
});

test('start-up can be repeated after the key listing has failed', async () => {
  const services = await createSeededServices();
  jest.spyOn(services.storage, 'getAllKeys').mockRejectedValueOnce(new Error('database is locked'));
  const stores = createStores(services);
  await expect(stores.hydrate()).rejects.toThrow('database is locked');

  await stores.hydrate();

  expect(stores.cycles.getState().cycles).toEqual([SEALED]);
});

describe('while the settings are unreadable', () => {
  async function setUpUnreadableSettings() {
    const services = await createSeededServices();
    services.storage.failingReadKeys.add(formatKey('settings'));
    const stores = await launchStores(services);
    stores.settings.getState().updateSettings({ cardSeed: 7 });
    await flushPromises();
    return { services, stores };
  }

  test('the cycle loads', async () => {
    const { stores } = await setUpUnreadableSettings();

    expect(stores.cycles.getState().cycles).toEqual([SEALED]);
  });

  test('the app lock stays on, also after another setting was saved', async () => {
    const { services } = await setUpUnreadableSettings();

    expect((await launchStores(services)).settings.getState().settings.appLock).toBe(true);
  });

  test('the purchase and the choices return once they are readable', async () => {
    const { services } = await setUpUnreadableSettings();

    expect((await readStores(services)).settings).toMatchObject({
      unlocked: true,
      theme: 'dark',
      cardSeed: 7,
    });
  });
});

describe('when two copies of a month of card notes conflict', () => {
  const NOTE = { id: 'n', cardId: 1, date: '2026-12-25', text: 'Alt', updatedAt: ENTRY.updatedAt };
  const COPIES = [
    [formatKey('cardNotes/2026-12'), JSON.stringify([NOTE])],
    [
      formatKey('cardNotes/2026-12', 1),
      JSON.stringify([{ ...NOTE, text: 'Neu', updatedAt: '2026-12-26T07:00:00.000Z' }]),
    ],
  ] as const;

  async function mergeCopies() {
    const services = createStoreServices('2026-12-26T19:00', new Map(COPIES));
    const stores = await launchStores(services);
    await stores.cardNotes.getState().loadAll();
    await flushPromises();
    return { services, journal: stores.journal.getState() };
  }

  test('the losing text is stored in the journal before its source is overwritten', async () => {
    const { services } = await mergeCopies();

    expect(services.storage.writes[0]).toEqual({
      key: formatKey('journal/2026-12'),
      value: expect.stringContaining('Alt'),
    });
  });

  test('a repeated merge keeps an edit of the conflict entry', async () => {
    const { services, journal } = await mergeCopies();
    const [conflictEntry] = await journal.loadAll();
    await journal.saveRecords([{ ...conflictEntry, text: 'Bearbeitet' }]);
    await flushPromises();
    COPIES.forEach(([key, json]) => services.storage.values.set(key, json));

    await (await launchStores(services)).cardNotes.getState().loadAll();
    await flushPromises();

    expect((await readStores(services)).entries).toMatchObject([{ text: 'Bearbeitet' }]);
  });
});
