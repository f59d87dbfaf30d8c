import * as v from 'valibot';
import type { KeyValueStorage } from '../src/services/storage';
import type { Migration } from '../src/storage/migrations';
import type { Partition } from '../src/storage/partitions';
import { createRepository, type UnreadableValue } from '../src/storage/repository';
import { createWriteQueue } from '../src/storage/writeQueue';

/** A list of words, which merges as a union. */
export const WORDS_PARTITION: Partition<string[]> = {
  name: 'words',
  schema: v.array(v.string()),
  merge: (first, second) => ({ value: [...new Set([...first, ...second])], conflictEntries: [] }),
};

/** One launch of the repository on `storage`, with `WORDS_PARTITION` loaded. */
export async function openRepository(storage: KeyValueStorage, migrations: Migration[] = []) {
  const unreadableValues: UnreadableValue[] = [];
  const queue = createWriteQueue(() => undefined);
  const repository = createRepository({
    storage,
    queue,
    migrations,
    onUnreadable: (value) => unreadableValues.push(value),
    onConflicts: async () => undefined,
  });
  await repository.open();
  const [words] = await repository.load<[string[]]>([WORDS_PARTITION]);
  await queue.waitUntilSaved();

  function saveWords(nextWords: string[]) {
    repository.save(WORDS_PARTITION, nextWords);
    return queue.waitUntilSaved();
  }

  function removeWords() {
    repository.remove(WORDS_PARTITION);
    return queue.waitUntilSaved();
  }

  return { repository, words, unreadableValues, saveWords, removeWords };
}
