import {
  formatFullDate,
  formatInflectedOrdinal,
  formatMonthKey,
  formatNight,
  formatSeason,
  formatShortDay,
  formatWeekdayAndDay,
  getMonthName,
} from './format';

test('a day is named with its weekday', () => {
  expect(formatWeekdayAndDay('2026-12-26')).toBe('Samstag, 26. Dezember');
});

test('a full date has no leading zero', () => {
  expect(formatFullDate('2027-01-01')).toBe('1. Januar 2027');
});

test.each([
  ['2026-12-26', '26. Dez.'],
  ['2027-03-05', '5. März'],
])('the short form of %s is "%s"', (date, expected) => {
  expect(formatShortDay(date)).toBe(expected);
});

test('a month key is named with its year', () => {
  expect(formatMonthKey('2026-12')).toBe('Dezember 2026');
});

test('a season is named by both years', () => {
  expect(formatSeason(2030)).toBe('2029/30');
});

test('a night is named by its ordinal', () => {
  expect(formatNight(12)).toBe('Zwölfte Nacht');
  expect(formatInflectedOrdinal(3)).toBe('dritten');
});

test('a month outside 1 to 12 is a programming error', () => {
  expect(() => getMonthName(13)).toThrow(RangeError);
});
