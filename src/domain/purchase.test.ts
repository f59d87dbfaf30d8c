import { createEmptyCycle } from '../../dev/scenarios/sampleCycles';
import { getSeasonNote, parsePaidFeature } from './purchase';

const CYCLE = createEmptyCycle(2027);

test('keeps a known feature', () => {
  expect(parsePaidFeature('pdf')).toBe('pdf');
});

test.each(['', 'unknown', 'constructor'])('reads the feature "%s" as nights', (value) => {
  expect(parsePaidFeature(value)).toBe('nights');
});

test('names the chosen start evening during the preparation', () => {
  const note = getSeasonNote({ ...CYCLE, startDay: 25 }, new Date('2026-11-01T12:00'));

  expect(note).toContain('ab dem 25. Dezember 2026');
});

test.each([
  ['jan', 'Januar 2027'],
  ['mar', 'März 2027'],
] as const)('names the first month page for the mapping %s', (nightOneMonth, expectedMonth) => {
  const note = getSeasonNote({ ...CYCLE, nightOneMonth }, new Date('2026-01-11T12:00'));

  expect(note).toContain(`Monatsseiten beginnen im ${expectedMonth}`);
});

test('names the next season from 7 January', () => {
  expect(getSeasonNote(CYCLE, new Date('2027-01-07T00:00'))).toContain('24. Dezember 2027');
});

test.each(['2026-12-24T18:00', '2027-01-06T23:59', '2027-12-28T12:00'])(
  'has no season note at %s, while nights run',
  (now) => {
    expect(getSeasonNote(CYCLE, new Date(now))).toBeNull();
  },
);
