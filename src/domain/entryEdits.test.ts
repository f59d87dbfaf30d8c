import { createTestEntry } from '../../test/createTestEntry';
import { createEntry, isEntryEmpty, setEntryDate } from './entryEdits';

const SCHEDULE = { year: 2027, startDay: 24 } as const;

const createEntryAt = (now: string, preset?: object) =>
  createEntry('id', preset, SCHEDULE, new Date(now));

describe('createEntry', () => {
  test.each([
    ['2026-12-24T17:59', '2026-12-24', null],
    ['2026-12-24T18:00', '2026-12-24', 1],
    ['2026-12-27T07:00', '2026-12-27', 3],
    ['2027-01-01T00:30', '2027-01-01', 8],
    ['2027-01-05T18:00', '2027-01-05', null],
  ])('at %s gives the date %s and the night %s', (now, date, night) => {
    expect(createEntryAt(now)).toMatchObject({ date, night });
  });

  test('dates an entry for an earlier night to the evening of that night', () => {
    expect(createEntryAt('2026-12-30T20:00', { night: 2 })).toMatchObject({
      date: '2026-12-25',
      night: 2,
    });
  });

  test('assigns a dream of an earlier date to the evening before', () => {
    expect(createEntryAt('2026-12-30T20:00', { type: 'dream', date: '2026-12-27' }).night).toBe(3);
  });

  test('records no night outside the season', () => {
    expect(createEntryAt('2027-03-01T20:00', { date: '2027-02-01', night: 3 }).night).toBeNull();
  });

  test.each([
    { type: 'poem' },
    { date: '2026-02-31' },
    { date: '0001-01-01' },
    { date: '2030-01-01' },
    { night: 13 },
    { night: NaN },
  ])('ignores the invalid preset %j', (preset) => {
    expect(createEntryAt('2026-12-27T07:00', preset)).toEqual(createEntryAt('2026-12-27T07:00'));
  });
});

describe('setEntryDate', () => {
  const entry = createTestEntry('2026-12-27', { night: 3 });

  test('keeps a night that spans the new date', () => {
    expect(setEntryDate(entry, '2026-12-26', SCHEDULE).night).toBe(3);
  });

  test('takes the night of the new date otherwise', () => {
    expect(setEntryDate(entry, '2026-12-31', SCHEDULE).night).toBe(8);
  });

  test.each(['2026-12-20', '2027-01-07', '2025-12-27'])('drops the night on %s', (date) => {
    expect(setEntryDate(entry, date, SCHEDULE).night).toBeNull();
  });

  test('keeps the night within an earlier season', () => {
    const earlierEntry = createTestEntry('2025-12-27', { night: 3 });

    expect(setEntryDate(earlierEntry, '2025-12-26', SCHEDULE).night).toBe(3);
  });
});

describe('isEntryEmpty', () => {
  test('counts whitespace as empty', () => {
    expect(isEntryEmpty(createTestEntry('2027-01-01', { text: ' \n' }))).toBe(true);
  });

  test('counts a photo as content', () => {
    const photos = [{ id: 'photo', width: 4, height: 3 }];

    expect(isEntryEmpty(createTestEntry('2027-01-01', { text: '', photos }))).toBe(false);
  });
});
