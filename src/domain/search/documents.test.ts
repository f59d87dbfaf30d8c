import { createFakeRandom } from '../../../dev/random.fake';
import {
  createCompleteCycle,
  createDraftCycle,
  createSealedCycle,
} from '../../../dev/scenarios/sampleCycles';
import { createTestEntry } from '../../../test/createTestEntry';
import type { Cycle } from '../../types/cycle';
import { openThirteenthWish, readThirteenthWish, setThirteenthNote } from '../wishes';
import { collectSearchDocuments } from './documents';

const NOW = new Date('2027-02-10T12:00');
const NO_RECORDS = { entries: [], cardNotes: [], cycles: [] };
const random = createFakeRandom().getFraction;

const listTexts = (cycle: Cycle) =>
  collectSearchDocuments({ ...NO_RECORDS, cycles: [cycle] }).map(({ text }) => text);

test('covers every kind of text', () => {
  const openedCycle = openThirteenthWish(createCompleteCycle(2027, NOW, random), NOW);

  const documents = collectSearchDocuments({
    entries: [createTestEntry('2027-02-01')],
    cardNotes: [
      { id: 'note', cardId: 1, date: '2027-02-02', text: 'Heu', updatedAt: NOW.toISOString() },
    ],
    cycles: [setThirteenthNote(openedCycle, 'Im Mai', NOW)],
  });

  expect(new Set(documents.map(({ source }) => source.kind))).toEqual(
    new Set([
      'entry',
      'cardNote',
      'answer',
      'monthNote',
      'transition',
      'thirteenthWish',
      'thirteenthNote',
    ]),
  );
});

test('holds no sealed wish', () => {
  expect(listTexts(createSealedCycle(2027, random))).toEqual([]);
});

test('holds no draft of a wish', () => {
  expect(listTexts(createDraftCycle(2027, 13))).toEqual([]);
});

test('holds only the thirteenth wish once it is opened', () => {
  const cycle = openThirteenthWish(createSealedCycle(2027, random), NOW);

  expect(listTexts(cycle)).toEqual([readThirteenthWish(cycle)?.text]);
});

test('orders the documents from newest to oldest', () => {
  const entries = [createTestEntry('2027-01-01'), createTestEntry('2027-02-01')];

  const dates = collectSearchDocuments({ ...NO_RECORDS, entries }).map(({ date }) => date);

  expect(dates).toEqual(['2027-02-01', '2027-01-01']);
});

test('normalizes an unchanged record only once', () => {
  const records = { ...NO_RECORDS, entries: [createTestEntry('2027-01-01')] };

  expect(collectSearchDocuments(records)[0]).toBe(collectSearchDocuments(records)[0]);
});
