import type { KeyValueStorage } from '../services/storage';
import {
  formatManifest,
  formatPartKey,
  MAX_PART_LENGTH,
  parsePartKey,
  splitValue,
} from './valueParts';

/** Writes values of any size. Each call is atomic under interruption, and can be repeated. */
interface ValueWriter {
  /** The keys of the parts that may be stored for `key`, obsolete ones included. */
  listPartKeys(key: string): string[];
  writeValue(key: string, json: string): Promise<void>;
  removeValue(key: string): Promise<void>;
}

/** `storedKeys` are all keys in `storage`. Calls must not overlap. */
export function createValueWriter(
  storage: KeyValueStorage,
  storedKeys: readonly string[],
): ValueWriter {
  const partKeys = new Set(storedKeys.filter((key) => parsePartKey(key) !== null));
  let generation = Math.max(0, ...[...partKeys].map((key) => parsePartKey(key)?.generation ?? 0));

  const listPartKeys = (key: string): string[] =>
    [...partKeys].filter((partKey) => parsePartKey(partKey)?.key === key);

  async function removeParts(obsoleteKeys: readonly string[]): Promise<void> {
    for (const partKey of obsoleteKeys) {
      await storage.removeItem(partKey);
      partKeys.delete(partKey);
    }
  }

  /** Uses new keys, so the previous value stays whole until the returned manifest is stored. */
  async function writeParts(key: string, json: string): Promise<string> {
    generation += 1;
    const parts = splitValue(json);
    for (const [index, part] of parts.entries()) {
      const partKey = formatPartKey(key, generation, index);
      partKeys.add(partKey);
      await storage.setItem(partKey, part);
    }
    return formatManifest(generation, parts.length);
  }

  return {
    listPartKeys,
    async writeValue(key, json) {
      const obsoleteKeys = listPartKeys(key);
      const rawValue = json.length > MAX_PART_LENGTH ? await writeParts(key, json) : json;
      await storage.setItem(key, rawValue);
      await removeParts(obsoleteKeys);
    },
    async removeValue(key) {
      await storage.removeItem(key);
      await removeParts(listPartKeys(key));
    },
  };
}
