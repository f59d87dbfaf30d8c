import { createEmptyCycle } from '../../dev/scenarios/sampleCycles';
import { findCycleMonth } from './cycleMonths';

test.each([
  ['jan', '2026-12', undefined],
  ['jan', '2027-01', 1],
  ['jan', '2027-12', 12],
  ['jan', '2028-01', undefined],
  ['mar', '2027-02', undefined],
  ['mar', '2027-03', 1],
  ['mar', '2028-01', 11],
  ['mar', '2028-02', 12],
  ['mar', '2028-03', undefined],
] as const)('cycle 2027 with mapping %s maps %s to night %s', (nightOneMonth, monthKey, night) => {
  const cycle = { ...createEmptyCycle(2027), nightOneMonth };

  expect(findCycleMonth(cycle, monthKey)?.night).toBe(night);
});
