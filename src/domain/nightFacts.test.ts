import { findMainNight, getNightFacts, getUncoveredMainNightDate } from './nightFacts';
import { NIGHT_NUMBERS } from './season';

test('date, month and moon follow from the choices', () => {
  expect(getNightFacts({ year: 2027, startDay: 24, nightOneMonth: 'mar' }, 1)).toMatchObject({
    date: '2026-12-24',
    month: 3,
    monthName: { oldName: 'Lenzing' },
    moonPhase: 4,
  });
});

test.each([
  [24, ['1 christmas', '8 newYearsEve']],
  [25, ['7 newYearsEve', '12 perchta']],
] as const)('with start day %i the main nights are %j', (startDay, expected) => {
  const mainNights = NIGHT_NUMBERS.flatMap((night) => {
    const { mainNight } = getNightFacts({ year: 2027, startDay, nightOneMonth: 'jan' }, night);
    return mainNight ? `${night} ${mainNight.id}` : [];
  });

  expect(mainNights).toEqual(expected);
});

test.each([
  [24, 'Perchtennacht'],
  [25, 'Christnacht'],
] as const)('start day %i misses %s', (startDay, expected) => {
  expect(findMainNight(getUncoveredMainNightDate({ year: 2027, startDay }))?.name).toBe(expected);
});
