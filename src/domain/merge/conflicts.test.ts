import type { JournalEntry } from '../../types/journal';
import { isTextLost, mergeById, mergeByKey, orderByUpdate, resolveNotes } from './conflicts';

const OLDER = { text: 'Alt', updatedAt: '2026-12-31T23:30:00.000Z' };
const NEWER = { text: 'Neu', updatedAt: '2027-01-02T10:00:00.000Z' };
const LOCATION = { id: 'field', label: 'Feld' };

test('on a tie the first version counts as newer', () => {
  expect(orderByUpdate(OLDER, { ...OLDER, text: 'Anders' })[0]).toBe(OLDER);
});

test.each([
  ['Neu', 'Alt', true],
  ['', 'Alt', true],
  ['Alt und mehr', 'Alt ', false],
  ['Neu', ' ', false],
])('when %j replaces %j, text is lost: %s', (winningText, losingText, expected) => {
  expect(isTextLost(winningText, losingText)).toBe(expected);
});

test('the newer note stands, and the older becomes an entry of its local date', () => {
  const entries: JournalEntry[] = [];

  expect(resolveNotes(OLDER, NEWER, LOCATION, entries)).toBe(NEWER);
  expect(entries).toMatchObject([{ date: '2027-01-01', text: 'Feld (frühere Fassung)\n\nAlt' }]);
});

test('the conflict entry does not depend on the order of the arguments', () => {
  const entries: JournalEntry[] = [];

  resolveNotes(OLDER, NEWER, LOCATION, entries);
  resolveNotes(NEWER, OLDER, LOCATION, entries);

  expect(entries[1]).toEqual(entries[0]);
});

test('mergeById resolves only shared ids', () => {
  const merged = mergeById([{ id: 'a' }, { id: 'b' }], [{ id: 'b' }, { id: 'c' }], () => ({
    id: 'resolved',
  }));

  expect(merged.map(({ id }) => id)).toEqual(['a', 'resolved', 'c']);
});

test('mergeByKey resolves only shared keys', () => {
  expect(mergeByKey({ a: 1, b: 2 }, { b: 3, c: 4 }, (first, second) => first + second)).toEqual({
    a: 1,
    b: 5,
    c: 4,
  });
});
