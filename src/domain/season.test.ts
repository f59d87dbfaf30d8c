import { createEmptyCycle, createSealedCycle } from '../../dev/scenarios/sampleCycles';
import { closeNight } from './nightEntries';
import {
  canStartNextCycle,
  getComingNight,
  getCurrentNight,
  getCycleState,
  getDefaultStartDay,
  getFeaturedNight,
  getNightDate,
  getNightOpeningTime,
  getSeasonDateRange,
  getSeasonYear,
  isNightOpen,
} from './season';
import { releaseWish } from './wishes';

const CYCLE = createEmptyCycle(2027);
const NIGHT_THREE = { now: new Date('2026-12-26T19:00'), unlocked: false };
const BEFORE_SEASON = new Date('2026-12-01T12:00');

test.each([
  ['2026-12-31T23:59', 2027],
  ['2027-01-06T23:59', 2027],
  ['2027-01-07T00:00', 2028],
])('at %s the season year is %i', (time, expected) => {
  expect(getSeasonYear(new Date(time))).toBe(expected);
});

test('entries from 21 December to 6 January belong to the season', () => {
  expect(getSeasonDateRange(2027)).toEqual({ firstDate: '2026-12-21', lastDate: '2027-01-06' });
});

test.each([
  [24, 1, '2026-12-24'],
  [24, 9, '2027-01-01'],
  [24, 12, '2027-01-04'],
  [25, 12, '2027-01-05'],
] as const)('with start day %i, night %i opens on %s at 18:00', (startDay, night, date) => {
  const schedule = { year: 2027, startDay };

  expect(getNightDate(schedule, night)).toBe(date);
  expect(getNightOpeningTime(schedule, night)).toEqual(new Date(`${date}T18:00`));
});

test('a night opens at 18:00 sharp', () => {
  expect(isNightOpen(CYCLE, 1, new Date('2026-12-24T17:59:59.999'))).toBe(false);
  expect(isNightOpen(CYCLE, 1, new Date('2026-12-24T18:00'))).toBe(true);
});

test('a closed night stays open when the clock is set back, and no other does', () => {
  const cycle = closeNight(CYCLE, 3, NIGHT_THREE);

  expect([2, 3].map((night) => isNightOpen(cycle, night, BEFORE_SEASON))).toEqual([false, true]);
});

test('a night with a release stays open when the clock is set back', () => {
  const sealed = createSealedCycle(2027, () => 0);
  const cycle = releaseWish(sealed, { night: 3, mode: 'tear' }, NIGHT_THREE, () => 0);

  expect(isNightOpen(cycle, 3, BEFORE_SEASON)).toBe(true);
});

test.each([
  ['2026-12-24T17:59', 'preparation'],
  ['2026-12-24T18:00', 'active'],
  ['2027-01-06T23:59', 'active'],
  ['2027-01-07T00:00', 'reflection'],
  ['2030-01-01T00:00', 'reflection'],
])('at %s the cycle is in the state %s', (time, expected) => {
  expect(getCycleState(CYCLE, new Date(time))).toBe(expected);
});

test('an archived cycle is archived whatever the clock says', () => {
  const cycle = { ...CYCLE, archivedAt: '2027-10-01T10:00:00.000Z' };

  expect(getCycleState(cycle, BEFORE_SEASON)).toBe('archived');
});

test.each([
  { time: '2026-12-24T09:00', current: null, coming: 1, featured: 1 },
  { time: '2026-12-24T18:00', current: 1, coming: 2, featured: 1 },
  { time: '2026-12-25T00:30', current: 1, coming: 2, featured: 1 },
  { time: '2026-12-25T11:59', current: 1, coming: 2, featured: 1 },
  { time: '2026-12-25T12:00', current: 1, coming: 2, featured: 2 },
  { time: '2027-01-05T17:59', current: 12, coming: null, featured: 12 },
  { time: '2027-01-05T18:00', current: null, coming: null, featured: null },
])(
  'at $time night $current is current, $coming coming and $featured featured',
  ({ time, ...expected }) => {
    const now = new Date(time);

    expect({
      current: getCurrentNight(CYCLE, now),
      coming: getComingNight(CYCLE, now),
      featured: getFeaturedNight(CYCLE, now),
    }).toEqual(expected);
  },
);

test.each([
  ['2026-12-26T12:00', false],
  ['2027-09-30T23:59', false],
  ['2027-10-01T00:00', true],
  ['2028-01-06T23:59', true],
  ['2028-01-07T00:00', false],
  ['2029-10-01T00:00', true],
])('at %s, starting the cycle after 2027 is allowed: %s', (time, expected) => {
  expect(canStartNextCycle(2027, new Date(time))).toBe(expected);
});

test.each([
  ['2026-12-24T17:59', 24],
  ['2026-12-24T18:00', 25],
  ['2026-12-25T17:59', 25],
  ['2026-12-25T18:00', 24],
])('at %s the default start day is %i', (time, expected) => {
  expect(getDefaultStartDay(new Date(time))).toBe(expected);
});
