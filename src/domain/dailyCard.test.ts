import fc from 'fast-check';
import { createSequence } from './arrays';
import { shiftDate } from './calendar';
import { createCardSeed, getDailyCard } from './dailyCard';

function listCardIds(seed: number, startDate: string) {
  return createSequence(64).map((day) => getDailyCard(seed, shiftDate(startDate, day)).id);
}

test('repeats no card in any window of 64 days', () => {
  fc.assert(
    fc.property(fc.nat({ max: 2 ** 32 - 1 }), fc.nat({ max: 4000 }), (seed, dayOffset) => {
      expect(new Set(listCardIds(seed, shiftDate('2026-01-01', dayOffset))).size).toBe(64);
    }),
    { seed: 1, numRuns: 40 },
  );
});

test('keeps the card of a date across versions of the app', () => {
  expect(getDailyCard(12345, '2027-03-14').id).toBe(18);
});

test('orders the deck differently for different seeds', () => {
  expect(listCardIds(createCardSeed(0.1), '2027-01-01')).not.toEqual(
    listCardIds(createCardSeed(0.2), '2027-01-01'),
  );
});
