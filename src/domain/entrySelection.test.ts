import { createTestEntry } from '../../test/createTestEntry';
import { selectEntriesBetween, selectNightEntries } from './entrySelection';

test('selectEntriesBetween includes both bounds', () => {
  const entries = ['2027-02-01', '2027-01-31', '2027-01-01', '2026-12-31'].map((date) =>
    createTestEntry(date),
  );

  expect(selectEntriesBetween(entries, '2027-01-01', '2027-01-31')).toEqual(entries.slice(1, 3));
});

test('selectNightEntries takes the recorded night of one season', () => {
  const nextMorning = createTestEntry('2026-12-27', { night: 3 });
  const entries = [
    nextMorning,
    createTestEntry('2026-12-26', { night: 2 }),
    createTestEntry('2025-12-26', { night: 3 }),
  ];

  expect(selectNightEntries(entries, { year: 2027 }, 3)).toEqual([nextMorning]);
});
