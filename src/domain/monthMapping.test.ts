import { getCycleMonthKey, getMonthOfNight, getNightOfMonth } from './monthMapping';
import { NIGHT_NUMBERS } from './season';

const JANUARY_FIRST = { year: 2027, nightOneMonth: 'jan' } as const;
const MARCH_FIRST = { year: 2027, nightOneMonth: 'mar' } as const;

test('with January first, night n stands for month n', () => {
  expect(NIGHT_NUMBERS.map((night) => getMonthOfNight(JANUARY_FIRST, night))).toEqual(
    NIGHT_NUMBERS,
  );
});

test('with March first, nights 11 and 12 stand for January and February', () => {
  expect(NIGHT_NUMBERS.map((night) => getMonthOfNight(MARCH_FIRST, night))).toEqual([
    3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 1, 2,
  ]);
});

test.each([JANUARY_FIRST, MARCH_FIRST])(
  'getNightOfMonth inverts the mapping $nightOneMonth',
  (mapping) => {
    const months = NIGHT_NUMBERS.map((night) => getMonthOfNight(mapping, night));

    expect(months.map((month) => getNightOfMonth(mapping, month))).toEqual(NIGHT_NUMBERS);
  },
);

test.each([
  ['2027-01', JANUARY_FIRST, 1],
  ['2027-03', MARCH_FIRST, 3],
  ['2028-02', MARCH_FIRST, 2],
])('the month key is %s for %j and month %i', (expected, mapping, month) => {
  expect(getCycleMonthKey(mapping, month)).toBe(expected);
});
