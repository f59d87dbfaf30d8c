import { createFakeRandom } from '../dev/random.fake';
import { createFakeStorage, type FakeStorage } from '../dev/storage.fake';
import { createStores, type StoreServices } from '../src/stores/createStores';
import type { JournalEntry } from '../src/types/journal';
import { createTestEntry } from './createTestEntry';

/** What the stores need, on a stopped clock at the local `time`. */
export function createStoreServices(time: string, values?: Map<string, string>) {
  let now = new Date(time);
  const removedPhotoIds: string[] = [];
  return {
    storage: createFakeStorage(values),
    random: createFakeRandom(),
    clock: {
      now: () => now,
      setNow(nextTime: string | number) {
        now = new Date(nextTime);
      },
    },
    photos: {
      removedPhotoIds,
      remove: async (photoIds: readonly string[]) => void removedPhotoIds.push(...photoIds),
    },
  };
}

export async function launchStores(services: StoreServices) {
  const stores = createStores(services);
  await stores.hydrate();
  return stores;
}

/** Lets every promise settle that does not wait for a timer. It needs real timers. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

export function createJournalEntry(
  id: string,
  date: string,
  fields: Partial<JournalEntry> = {},
): JournalEntry {
  return createTestEntry(date, { id, ...fields });
}

/** What storage holds if the app ends before the first of `writes`, and after each of them. */
export function listInterruptedStates(
  initialValues: Map<string, string>,
  writes: FakeStorage['writes'],
) {
  const values = new Map(initialValues);
  const states = [new Map(values)];
  for (const { key, value } of writes) {
    if (value === null) values.delete(key);
    else values.set(key, value);
    states.push(new Map(values));
  }
  return states;
}
