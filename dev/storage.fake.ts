import type { KeyValueStorage } from '../src/services/storage';

export interface FakeStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** The keys of each read, with an empty list for `getAllKeys`. */
  reads: (readonly string[])[];
  /** Each successful write; a removal has the value null. */
  writes: { key: string; value: string | null }[];
  /** How many of the coming writes reject. */
  failingWriteCount: number;
  /** A read that includes one of these keys rejects. */
  failingReadKeys: Set<string>;
  readDelayMs: number;
}

/** Android cannot read a value that is larger in UTF-8. */
const MAX_READABLE_BYTES = 2_000_000;

function isTooLarge(value: string): boolean {
  // A UTF-16 unit takes at most three bytes, which spares most values the encoding.
  return (
    value.length * 3 > MAX_READABLE_BYTES &&
    new TextEncoder().encode(value).length > MAX_READABLE_BYTES
  );
}

export function createFakeStorage(values = new Map<string, string>()): FakeStorage {
  async function recordRead(keys: readonly string[]): Promise<void> {
    storage.reads.push(keys);
    if (storage.readDelayMs > 0) {
      await new Promise((resolve) => setTimeout(resolve, storage.readDelayMs));
    }
  }

  async function write(key: string, value: string | null): Promise<void> {
    if (storage.failingWriteCount > 0) {
      storage.failingWriteCount -= 1;
      throw new Error('database or disk is full');
    }
    if (value === null) values.delete(key);
    else values.set(key, value);
    storage.writes.push({ key, value });
  }

  const storage: FakeStorage = {
    values,
    reads: [],
    writes: [],
    failingWriteCount: 0,
    failingReadKeys: new Set(),
    readDelayMs: 0,
    async getAllKeys() {
      await recordRead([]);
      return [...values.keys()];
    },
    async multiGet(keys) {
      await recordRead(keys);
      return keys.map((key) => {
        const value = values.get(key) ?? null;
        if (storage.failingReadKeys.has(key) || isTooLarge(value ?? '')) {
          throw new Error(`The value of key "${key}" cannot be read`);
        }
        return [key, value];
      });
    },
    setItem: write,
    removeItem: (key) => write(key, null),
  };
  return storage;
}
