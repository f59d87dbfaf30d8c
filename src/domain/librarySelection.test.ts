import { LIBRARY } from '../content/library';
import { TOPIC_IMAGES } from '../content/topicImages';
import {
  EMPTY_LIBRARY_FILTER,
  type LibraryFilter,
  ORIGINS,
  selectLibraryRows,
} from './librarySelection';

function selectEntries(filter: Partial<LibraryFilter>) {
  return selectLibraryRows({ ...EMPTY_LIBRARY_FILTER, ...filter }).flatMap((row) =>
    row.kind === 'entry' ? [row.entry] : [],
  );
}

test('an empty filter selects every entry', () => {
  expect(selectEntries({})).toEqual(LIBRARY.flatMap(({ entries }) => entries));
});

test.each(ORIGINS)('selects only entries of the origin %s', (origin) => {
  expect(new Set(selectEntries({ origin }).map((entry) => entry.origin))).toEqual(
    new Set([origin]),
  );
});

test.each(LIBRARY)('selects the entries of the topic $topic', ({ topic, entries }) => {
  expect(selectEntries({ topic })).toEqual(entries);
});

test('finds words of text and region in any order and spelling', () => {
  const entries = selectEntries({ query: 'tirol  RAEUCHERGEFAESS' });

  expect(entries.map(({ id }) => id)).toEqual(['household-procession']);
});

test('treats a pattern in the query as text', () => {
  expect(selectEntries({ query: '.*' })).toEqual([]);
});

test('heads the matches with their topic and leaves out the other topics', () => {
  const rows = selectLibraryRows({ ...EMPTY_LIBRARY_FILTER, query: 'Tirol Räuchergefäß' });

  expect(rows.filter(({ kind }) => kind === 'topic')).toEqual([
    { kind: 'topic', topic: 'Räuchern', entryCount: 1 },
  ]);
});

test('every topic has an image', () => {
  expect(Object.keys(TOPIC_IMAGES)).toEqual(LIBRARY.map(({ topic }) => topic));
});
