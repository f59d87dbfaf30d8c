import {
  createDraftCycle,
  createEmptyCycle,
  createSealedCycle,
} from '../../dev/scenarios/sampleCycles';
import { readStores } from '../../test/readStores';
import { createStoreServices, flushPromises, launchStores } from '../../test/storeHarness';
import { formatKey } from '../storage/keys';
import type { Cycle } from '../types/cycle';
import { selectCurrentCycle } from './cycleStore';

const CHOICES = { startDay: 24, nightOneMonth: 'jan' } as const;
const OCTOBER = '2027-10-01T12:00';
const NIGHT_THREE = '2026-12-26T19:00';
const SEALED = createSealedCycle(2027, () => 0);

const archiveCycle = (cycle: Cycle) => ({
  ...cycle,
  archivedAt: `${cycle.year}-10-01T10:00:00.000Z`,
});

async function setUpCycles(time: string, storedCycles: Cycle[], unreadableYear?: number) {
  const services = createStoreServices(
    time,
    new Map(storedCycles.map((cycle) => [formatKey(`cycle/${cycle.year}`), JSON.stringify(cycle)])),
  );
  if (unreadableYear) services.storage.failingReadKeys.add(formatKey(`cycle/${unreadableYear}`));
  const stores = await launchStores(services);
  async function readCycles() {
    await flushPromises();
    return (await readStores(services)).cycles;
  }
  const getCurrentYear = () => selectCurrentCycle(stores.cycles.getState())?.year;
  return { ...services, stores, cycles: stores.cycles.getState(), readCycles, getCurrentYear };
}

test('start-up loads only the two newest cycles, in two round trips and without a write', async () => {
  const { cycles, storage } = await setUpCycles(NIGHT_THREE, [
    archiveCycle(createEmptyCycle(2025)),
    archiveCycle(createEmptyCycle(2026)),
    SEALED,
  ]);

  expect(cycles).toMatchObject({ cycles: [SEALED, { year: 2026 }], isArchiveLoaded: false });
  expect(storage.reads).toEqual([[], [formatKey('cycle/2027'), formatKey('cycle/2026')]]);
  expect(storage.writes).toEqual([]);
});

test('the first cycle can start on any date', async () => {
  const { cycles, getCurrentYear } = await setUpCycles('2027-01-07T00:00', []);

  cycles.startCycle(CHOICES);

  expect(getCurrentYear()).toBe(2028);
});

test('the next cycle cannot start before 1 October', async () => {
  const { cycles, readCycles } = await setUpCycles('2027-09-30T23:59', [SEALED]);

  cycles.startCycle(CHOICES);

  expect(await readCycles()).toEqual([SEALED]);
});

test('the next cycle is stored before its predecessor is archived, once for a double tap', async () => {
  const { cycles, storage } = await setUpCycles(OCTOBER, [SEALED]);

  cycles.startCycle(CHOICES);
  cycles.startCycle(CHOICES);
  await flushPromises();

  expect(storage.writes.map(({ key }) => key)).toEqual([
    formatKey('cycle/2028'),
    formatKey('cycle/2027'),
  ]);
});

test('loading the archive completes an interrupted archiving', async () => {
  const { readCycles } = await setUpCycles(OCTOBER, [SEALED, createEmptyCycle(2028)]);

  expect((await readCycles()).map(({ archivedAt }) => archivedAt !== null)).toEqual([false, true]);
});

test('sealing drafts that were carried over leaves their text nowhere in storage', async () => {
  const { stores, storage } = await setUpCycles(OCTOBER, [
    archiveCycle(createDraftCycle(2027, 13)),
    createDraftCycle(2028, 13),
  ]);

  stores.getCycleActions(2028).sealWishes();
  await flushPromises();

  expect([...storage.values.values()].join()).not.toContain('Testwunsch');
});

test('sealing a carried-over draft after an edit leaves its first version nowhere in storage', async () => {
  const { cycles, stores, storage } = await setUpCycles(OCTOBER, [createDraftCycle(2027, 13)]);
  cycles.startCycle(CHOICES);
  const actions = stores.getCycleActions(2028);

  actions.setWishDraft(0, 'Testwunsch 1!');
  actions.sealWishes();
  await flushPromises();

  expect([...storage.values.values()].join()).not.toContain('Testwunsch');
});

test('a double release writes the key of its cycle once, and no other', async () => {
  const { stores, storage } = await setUpCycles(NIGHT_THREE, [SEALED]);
  const actions = stores.getCycleActions(2027);

  const results = [actions.releaseWish(3, 'tear'), actions.releaseWish(3, 'tear')];
  await flushPromises();

  expect(results).toEqual([true, false]);
  expect(storage.writes.map(({ key }) => key)).toEqual([formatKey('cycle/2027')]);
});

test.each([
  [NIGHT_THREE, 2027],
  [OCTOBER, undefined],
])('after deleting the current cycle at %s, the current year is %s', async (time, expected) => {
  const { cycles, getCurrentYear } = await setUpCycles(time, [
    archiveCycle(SEALED),
    createEmptyCycle(2028),
  ]);

  await cycles.removeCycle(2028);

  expect(getCurrentYear()).toBe(expected);
});

test('deleting a cycle sets hasRemovedCycle', async () => {
  const { cycles, stores } = await setUpCycles(NIGHT_THREE, [SEALED]);

  await cycles.removeCycle(2027);

  expect([cycles.hasRemovedCycle, stores.cycles.getState().hasRemovedCycle]).toEqual([false, true]);
});

test('an autosave that runs after the deletion does not bring the cycle back', async () => {
  const { cycles, stores, readCycles } = await setUpCycles(NIGHT_THREE, [SEALED]);
  const actions = stores.getCycleActions(2027);
  stores.pendingEdits.register(() => actions.setAnswer(1, 'night1-1', 'Spät'));

  await cycles.removeCycle(2027);
  stores.pendingEdits.flushAll();

  expect(await readCycles()).toEqual([]);
});

test('an autosave that runs during the deletion does not bring the cycle back', async () => {
  const { cycles, stores, readCycles } = await setUpCycles(NIGHT_THREE, [SEALED]);

  const removal = cycles.removeCycle(2027);
  stores.getCycleActions(2027).setAnswer(1, 'night1-1', 'Spät');
  await removal;

  expect(await readCycles()).toEqual([]);
});

describe('while the newest cycle is unreadable', () => {
  test('the older ones load and stay archived', async () => {
    const older = archiveCycle(createEmptyCycle(2026));

    const { cycles } = await setUpCycles(NIGHT_THREE, [older, SEALED], 2027);

    expect(cycles.cycles).toEqual([older]);
  });

  test('an older cycle whose season runs is current, and onboarding cannot replace it', async () => {
    const { cycles, stores } = await setUpCycles(
      NIGHT_THREE,
      [archiveCycle(SEALED), createEmptyCycle(2028)],
      2028,
    );

    cycles.startCycle(CHOICES);

    expect(selectCurrentCycle(stores.cycles.getState())).toEqual(SEALED);
  });

  test('what the user writes merges with it once it is readable', async () => {
    const { cycles, stores, readCycles } = await setUpCycles(NIGHT_THREE, [SEALED], 2027);

    cycles.startCycle(CHOICES);
    stores.getCycleActions(2027).setAnswer(1, 'night1-1', 'Trotzdem');

    expect(await readCycles()).toMatchObject([
      { wishes: SEALED.wishes, nights: { 1: { answers: { 'night1-1': { text: 'Trotzdem' } } } } },
    ]);
  });
});
