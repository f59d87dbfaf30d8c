import {
  compareDescending,
  createMonthKey,
  getMonthKey,
  parseDate,
  shiftDate,
  toDateString,
} from './calendar';

test('an instant gives its local date, not its UTC date', () => {
  expect(toDateString(new Date('2026-12-31T23:30Z'))).toBe('2027-01-01');
});

test('a date parses to local midnight', () => {
  expect(parseDate('2027-01-01')).toEqual(new Date(2027, 0, 1));
});

test.each([
  ['2027-01-01', -1, '2026-12-31'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-03-28', 1, '2027-03-29'],
  ['2027-10-31', 1, '2027-11-01'],
])('%s shifted by %i is %s', (date, dayCount, expected) => {
  expect(shiftDate(date, dayCount)).toBe(expected);
});

test('a created month key equals that of a date in the month', () => {
  expect(createMonthKey(2027, 3)).toBe(getMonthKey('2027-03-31'));
});

test('compareDescending sorts the newest first', () => {
  expect(['2026-12', '2027-10', '2027-02'].sort(compareDescending)).toEqual([
    '2027-10',
    '2027-02',
    '2026-12',
  ]);
});
