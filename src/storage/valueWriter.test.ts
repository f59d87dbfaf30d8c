import { createFakeStorage } from '../../dev/storage.fake';
import { openRepository } from '../../test/openRepository';
import { listInterruptedStates } from '../../test/storeHarness';
import { readRawValues } from './readValues';
import { formatPartKey, MAX_PART_LENGTH, splitValue } from './valueParts';

const KEY = 'zwoelfnacht:v1:words';
const MIDDLE_PART_KEY = formatPartKey(KEY, 1, 1);

/** Each large value takes three parts, and three bytes for each of its characters. */
const VALUES = {
  small: ['klein'],
  large: ['夢'.repeat(2 * MAX_PART_LENGTH)],
  otherLarge: ['夜'.repeat(2 * MAX_PART_LENGTH)],
};

/** Compares by name, so that a failure does not print megabytes. */
async function readValueName(values: Map<string, string>) {
  const { words } = await openRepository(createFakeStorage(values));
  return Object.entries(VALUES).find(([, [word]]) => word === words?.[0])?.[0] ?? null;
}

async function createStorageWith(name: keyof typeof VALUES) {
  const storage = createFakeStorage();
  await (await openRepository(storage)).saveWords(VALUES[name]);
  return createFakeStorage(storage.values);
}

test('a surrogate pair is never split between two parts', () => {
  const [, secondPart] = splitValue(`${'a'.repeat(MAX_PART_LENGTH - 1)}🌙`);

  expect(secondPart).toBe('🌙');
});

test('a large value loads without an additional round trip', async () => {
  const storage = await createStorageWith('large');

  const { words } = await openRepository(storage);

  expect(words?.[0]).toHaveLength(2 * MAX_PART_LENGTH);
  expect(storage.reads).toHaveLength(2);
});

test.each([
  ['small', 'large', 4],
  ['large', 'otherLarge', 4],
  ['large', 'small', 1],
] as const)(
  'replacing %s with %s is atomic and leaves %i keys',
  async (before, after, keyCount) => {
    const storage = await createStorageWith(before);
    const initialValues = new Map(storage.values);

    await (await openRepository(storage)).saveWords(VALUES[after]);

    const states = listInterruptedStates(initialValues, storage.writes);
    expect([...new Set(await Promise.all(states.map(readValueName)))]).toEqual([before, after]);
    expect(storage.values.size).toBe(keyCount);
  },
);

test('the next start completes an interrupted removal', async () => {
  const storage = await createStorageWith('large');
  const initialValues = new Map(storage.values);

  await (await openRepository(storage)).removeWords();

  for (const values of listInterruptedStates(initialValues, storage.writes).slice(1)) {
    await openRepository(createFakeStorage(values));
    expect([...values.keys()]).toEqual([]);
  }
});

test('the retry of a failed write leaves no obsolete part', async () => {
  const storage = await createStorageWith('large');
  const { saveWords } = await openRepository(storage);
  storage.failingWriteCount = 1;

  void saveWords(VALUES.otherLarge);
  await saveWords(VALUES.otherLarge);

  expect(await readValueName(storage.values)).toBe('otherLarge');
  expect(storage.values.size).toBe(4);
});

test('a missing part makes the value damaged, not shorter', async () => {
  const storage = await createStorageWith('large');
  storage.values.delete(MIDDLE_PART_KEY);

  expect((await openRepository(storage)).unreadableValues).toMatchObject([
    { key: KEY, reason: 'damaged' },
  ]);
});

test('a value with a part whose read rejects survives a save', async () => {
  const storage = await createStorageWith('large');
  storage.failingReadKeys.add(MIDDLE_PART_KEY);
  const { unreadableValues, saveWords } = await openRepository(storage);

  await saveWords(VALUES.small);

  expect(unreadableValues).toMatchObject([{ key: KEY, reason: 'readFailed' }]);
  expect(await readValueName(storage.values)).toBe('large');
});

test('the raw value of a key includes its parts', async () => {
  const rawValues = await readRawValues(await createStorageWith('large'), [KEY]);

  expect(rawValues.get(KEY)).toHaveLength(JSON.stringify(VALUES.large).length);
});
