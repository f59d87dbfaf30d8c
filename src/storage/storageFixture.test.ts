// The fixture is what version 1 left on a phone. Never change it: add a migration instead.
import fixture from '../../test/fixtures/storage-v1.json';
import { readStores } from '../../test/readStores';
import { createStoreServices } from '../../test/storeHarness';
import { getAnswer, getNightEntry } from '../domain/nightEntries';
import { findRelease, readThirteenthWish } from '../domain/wishes';

const readFixture = () =>
  readStores(createStoreServices('2026-12-02T12:00', new Map(Object.entries(fixture))));

test('the settings open with the purchase and the lock', async () => {
  expect((await readFixture()).settings).toMatchObject({
    theme: 'dark',
    remind18: true,
    unlocked: true,
    unlockTxnId: 'txn-1',
    appLock: true,
    cardSeed: 12345,
  });
});

test('the current cycle opens with its drafts and checklist', async () => {
  const [cycle] = (await readFixture()).cycles;

  expect(cycle).toMatchObject({ year: 2027, startDay: 24, archivedAt: null });
  expect(cycle.wishes).toHaveProperty('drafts.6.text', 'Wunsch 7 🌙');
  expect(cycle.checklist.at(-1)?.label).toBe('Beifuß');
});

test('the archived cycle opens with its nights and notes', async () => {
  const [, cycle] = (await readFixture()).cycles;

  expect(cycle).toMatchObject({
    year: 2026,
    startDay: 25,
    nightOneMonth: 'mar',
    archivedAt: expect.any(String),
    transition: { text: 'Vom Müssen zum Dürfen' },
    monthNotes: { 3: { text: 'Erste Knospen' } },
  });
  expect(getAnswer(cycle, 1, 'night1-1')).toBe('🌙 <3 & <b>x</b>\n\nZeile 2');
  expect(getNightEntry(cycle, 1)).toMatchObject({ ritualDone: true, closedLate: true });
});

test('the sealed wishes open with their releases and the thirteenth', async () => {
  const [, cycle] = (await readFixture()).cycles;

  expect([1, 2, 3].map((night) => findRelease(cycle, night)?.mode)).toEqual([
    'tear',
    'burn',
    undefined,
  ]);
  expect(readThirteenthWish(cycle)).toEqual({ text: 'Wunsch 4 🌙', note: 'Im Mai' });
});

test('the journal opens, including a month that is stored in parts', async () => {
  expect((await readFixture()).entries).toMatchObject([
    { type: 'observation', date: '2026-03-03', text: 'Ein Fuchs' },
    { type: 'encounter', date: '2026-03-02', text: 'Die Nachbarin' },
    { type: 'thought', date: '2026-01-01', text: 'Neujahr' },
    { type: 'dream', night: 1, text: 'Schnee im Zimmer', photos: [{ id: 'photo-1' }] },
  ]);
});

test('the card notes open from the copy beside a damaged value', async () => {
  expect((await readFixture()).cardNotes).toMatchObject([{ cardId: 64, text: 'Langsamer' }]);
});

test('the board opens with both kinds of tile', async () => {
  expect((await readFixture()).board).toMatchObject([
    { kind: 'word', text: 'Weite', style: 'gold', x: 0.7, scale: 1.5 },
    { kind: 'image', photo: { id: 'photo-2' } },
  ]);
});
