import { createFakeStorage } from '../../dev/storage.fake';
import { openRepository, WORDS_PARTITION } from '../../test/openRepository';
import { listInterruptedStates } from '../../test/storeHarness';

const KEY = 'zwoelfnacht:v1:words';
const COPY_KEY = `${KEY}:1`;
const NEWER_KEY = 'zwoelfnacht:v2:words';

const createStorage = (values: Record<string, string> = {}) =>
  createFakeStorage(new Map(Object.entries(values)));

test('a saved value loads after a restart', async () => {
  const storage = createStorage();

  await (await openRepository(storage)).saveWords(['eins']);

  expect((await openRepository(storage)).words).toEqual(['eins']);
});

test('loading an intact value writes nothing', async () => {
  const storage = createStorage({ [KEY]: '["eins"]', libraryKey: '{' });

  await openRepository(storage);

  expect(storage.writes).toEqual([]);
});

test('suffixes are listed once each, newest first', async () => {
  const storage = createStorage({
    'zwoelfnacht:v1:cycle/2026': '',
    'zwoelfnacht:v1:cycle/2027': '',
    'zwoelfnacht:v1:cycle/2027:1': '',
  });

  expect((await openRepository(storage)).repository.listSuffixes('cycle/')).toEqual([
    '2027',
    '2026',
  ]);
});

test('a stored partition cannot be written before it is loaded', async () => {
  const { repository } = await openRepository(createStorage({ 'zwoelfnacht:v1:other': '[]' }));

  expect(() => repository.save({ ...WORDS_PARTITION, name: 'other' }, [])).toThrow(
    'must be loaded',
  );
});

describe.each([
  { fault: 'truncated JSON', key: KEY, json: '["ei', reason: 'damaged' },
  { fault: 'an empty string', key: KEY, json: '', reason: 'damaged' },
  { fault: 'a value against its schema', key: KEY, json: '[1]', reason: 'damaged' },
  { fault: 'a value whose read rejects', key: KEY, json: '["eins"]', reason: 'readFailed' },
  { fault: 'a newer version', key: NEWER_KEY, json: '["eins"]', reason: 'newerVersion' },
])('$fault', ({ key, json, reason }) => {
  function createFaultyStorage() {
    const storage = createStorage({ [key]: json });
    if (reason === 'readFailed') storage.failingReadKeys.add(key);
    return storage;
  }

  test('is reported once, also when start-up is repeated', async () => {
    const { repository, unreadableValues } = await openRepository(createFaultyStorage());

    await repository.open();

    expect(unreadableValues).toMatchObject([{ key, name: 'words', reason }]);
  });

  test('keeps its bytes through a save and a removal', async () => {
    const storage = createFaultyStorage();
    const { saveWords, removeWords } = await openRepository(storage);

    await saveWords(['zwei']);
    await removeWords();

    expect([...storage.values]).toEqual([[key, json]]);
  });

  test('lets the user go on writing', async () => {
    const storage = createFaultyStorage();

    await (await openRepository(storage)).saveWords(['zwei']);

    expect((await openRepository(storage)).words).toEqual(['zwei']);
  });
});

test('a rejected read does not affect the other keys of its batch', async () => {
  const storage = createStorage({ [KEY]: '["eins"]', [COPY_KEY]: '["zwei"]' });
  storage.failingReadKeys.add(KEY);

  expect((await openRepository(storage)).words).toEqual(['zwei']);
});

test('a damaged copy is not overwritten either', async () => {
  const storage = createStorage({ [KEY]: '{', [COPY_KEY]: '[' });

  await (await openRepository(storage)).saveWords(['drei']);

  expect([...storage.values.values()]).toEqual(['{', '[', '["drei"]']);
});

test('a value that is readable again merges with its copy into one key', async () => {
  const storage = createStorage({ [KEY]: '["eins"]', [COPY_KEY]: '["zwei"]' });

  await openRepository(storage);

  expect([...storage.values]).toEqual([[KEY, '["eins","zwei"]']]);
});

test('a merge of copies loses nothing wherever it is interrupted', async () => {
  const storage = createStorage({ [KEY]: '["eins"]', [COPY_KEY]: '["zwei"]' });
  const initialValues = new Map(storage.values);
  await openRepository(storage);

  for (const values of listInterruptedStates(initialValues, storage.writes)) {
    expect((await openRepository(createFakeStorage(values))).words).toEqual(['eins', 'zwei']);
  }
});
