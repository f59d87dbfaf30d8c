import { getMoonPath, getMoonPhase } from './moon';

test.each([
  [2025, '01112222333344455'],
  [2026, '34444555566677770'],
  [2027, '66777000011112223'],
  [2028, '12222333444455556'],
])('the evenings from 21 December %i to 6 January have the phases %s', (year, expected) => {
  const phases = Array.from({ length: 17 }, (_, index) =>
    getMoonPhase(new Date(year, 11, 21 + index, 18)),
  );

  expect(phases.join('')).toBe(expected);
});

test('an instant before the reference new moon has a phase too', () => {
  expect(getMoonPhase(new Date('1999-12-22T18:00Z'))).toBe(4);
});

test.each([
  ['new moon retraces its limb', 0, 'M0 -10A10 10 0 0 1 0 10A10.00 10 0 0 0 0 -10Z'],
  ['first quarter is the right half', 2, 'M0 -10A10 10 0 0 1 0 10A0.00 10 0 0 0 0 -10Z'],
  ['full moon is the whole disc', 4, 'M0 -10A10 10 0 0 0 0 10A10.00 10 0 0 0 0 -10Z'],
  ['waning crescent lies on the left', 7, 'M0 -10A10 10 0 0 0 0 10A7.07 10 0 0 1 0 -10Z'],
] as const)('the path of the %s', (_, phase, expected) => {
  expect(getMoonPath(phase, 10)).toBe(expected);
});
