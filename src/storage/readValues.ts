import * as v from 'valibot';
import type { KeyValueStorage } from '../services/storage';
import { migrateData } from './migrations';
import type { Partition } from './partitions';

/** Returns the raw value of each key that could be read. A key that failed is absent. */
export async function readRawValues(
  storage: KeyValueStorage,
  keys: readonly string[],
): Promise<Map<string, string | null>> {
  if (keys.length === 0) return new Map();
  try {
    return new Map(await storage.multiGet(keys));
  } catch {
    if (keys.length === 1) return new Map();
    // One unreadable value rejects the whole batch, so read each key alone.
    const results = await Promise.all(keys.map((key) => readRawValues(storage, [key])));
    return new Map(results.flatMap((result) => [...result]));
  }
}

/** Parses, migrates and validates `json`. Returns null if any of the three fails. */
export function decodeValue<Value>(
  partition: Partition<Value>,
  json: string,
  version: number,
): Value | null {
  try {
    return v.parse(partition.schema, migrateData(partition.name, JSON.parse(json), version));
  } catch {
    return null;
  }
}
