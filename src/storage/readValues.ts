import * as v from 'valibot';
import type { KeyValueStorage } from '../services/storage';
import { migrateData, type Migration, MIGRATIONS } from './migrations';
import type { Partition } from './partitions';
import { listManifestKeys } from './valueParts';

/** Stands for a lost part. It is invalid anywhere in JSON, so the other parts never pass as whole. */
const MISSING_PART = '\0';

async function readKeys(
  storage: KeyValueStorage,
  keys: readonly string[],
): Promise<Map<string, string | null>> {
  if (keys.length === 0) return new Map();
  try {
    return new Map(await storage.multiGet(keys));
  } catch {
    if (keys.length === 1) return new Map();
    // One unreadable value rejects the whole batch, so read each key alone.
    const results = await Promise.all(keys.map((key) => readKeys(storage, [key])));
    return new Map(results.flatMap((result) => [...result]));
  }
}

/**
 * Returns the raw value of each key that could be read, with its parts joined. A key that failed is
 * absent. Parts that are not among `knownPartKeys` take a second round trip.
 */
export async function readRawValues(
  storage: KeyValueStorage,
  keys: readonly string[],
  knownPartKeys: readonly string[] = [],
): Promise<Map<string, string | null>> {
  const rawValues = await readKeys(storage, [...keys, ...knownPartKeys]);
  for (const key of keys) {
    const partKeys = listManifestKeys(key, rawValues.get(key) ?? null);
    if (partKeys.length === 0) continue;
    const hasAllParts = partKeys.every((partKey) => rawValues.has(partKey));
    const parts = hasAllParts ? rawValues : await readKeys(storage, partKeys);
    if (partKeys.every((partKey) => parts.has(partKey))) {
      rawValues.set(key, partKeys.map((partKey) => parts.get(partKey) ?? MISSING_PART).join(''));
    } else {
      rawValues.delete(key);
    }
  }
  return rawValues;
}

/** Parses, migrates and validates `json`. Returns null if any of the three fails. */
export function decodeValue<Value>(
  partition: Partition<Value>,
  json: string,
  version: number,
  migrations: readonly Migration[] = MIGRATIONS,
): Value | null {
  try {
    const data = migrateData(partition.name, JSON.parse(json), version, migrations);
    return v.parse(partition.schema, data);
  } catch {
    return null;
  }
}
