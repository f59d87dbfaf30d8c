import { createFakeStorage } from '../../dev/storage.fake';
import { openRepository } from '../../test/openRepository';
import { listInterruptedStates } from '../../test/storeHarness';
import type { Migration } from './migrations';

/** Version 1 stores a sentence, version 2 `{ words }` and version 3 the bare list. */
const MIGRATIONS: Migration[] = [
  (_, data) => ({ words: (data as string).split(' ') }),
  (_, data) => (data as { words: string[] }).words,
];
const VERSION_ONE = ['zwoelfnacht:v1:words', '"eins zwei"'] as const;
const VERSION_TWO = ['zwoelfnacht:v2:words', '{"words":["eins","zwei"]}'] as const;
const VERSION_THREE = ['zwoelfnacht:v3:words', '["eins","zwei"]'] as const;

test.each([VERSION_ONE, VERSION_TWO, VERSION_THREE])(
  '%s ends as the newest version alone',
  async (key, json) => {
    const storage = createFakeStorage(new Map([[key, json]]));

    await openRepository(storage, MIGRATIONS);

    expect([...storage.values]).toEqual([VERSION_THREE]);
  },
);

test('a migration loses nothing wherever it is interrupted', async () => {
  const storage = createFakeStorage(new Map([VERSION_ONE]));
  await openRepository(storage, MIGRATIONS);

  for (const values of listInterruptedStates(new Map([VERSION_ONE]), storage.writes)) {
    const { words } = await openRepository(createFakeStorage(values), MIGRATIONS);
    expect(words).toEqual(['eins', 'zwei']);
  }
});

test('a value whose migration throws is reported and keeps its bytes', async () => {
  const storage = createFakeStorage(new Map([['zwoelfnacht:v1:words', '7']]));

  const { unreadableValues } = await openRepository(storage, MIGRATIONS);

  expect(unreadableValues).toMatchObject([{ reason: 'damaged' }]);
  expect(storage.writes).toEqual([]);
});

test('what an older app version wrote meanwhile merges in after the update', async () => {
  const storage = createFakeStorage(new Map([VERSION_THREE, ['zwoelfnacht:v1:words', '"drei"']]));

  expect((await openRepository(storage, MIGRATIONS)).words).toEqual(['drei', 'eins', 'zwei']);
});
