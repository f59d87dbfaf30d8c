import { getMonthWeeks, shiftMonthKey } from './monthGrid';

test('a month that starts on Sunday has six empty cells first', () => {
  expect(getMonthWeeks('2026-11')[0]).toEqual([null, null, null, null, null, null, '2026-11-01']);
});

test('a February of 28 days that starts on Monday has four weeks', () => {
  expect(getMonthWeeks('2027-02')).toHaveLength(4);
});

test('a leap year has 29 February', () => {
  expect(getMonthWeeks('2028-02').flat()).toContain('2028-02-29');
});

test('shiftMonthKey crosses the turn of the year', () => {
  expect(shiftMonthKey('2027-01', -1)).toBe('2026-12');
});
