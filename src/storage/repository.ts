import { compareDescending } from '../domain/calendar';
import type { KeyValueStorage } from '../services/storage';
import type { JournalEntry } from '../types/journal';
import { formatKey, type ParsedKey, parseKey } from './keys';
import { type Migration, MIGRATIONS } from './migrations';
import type { Partition } from './partitions';
import { decodeValue, readRawValues } from './readValues';
import { parsePartKey } from './valueParts';
import { createValueWriter } from './valueWriter';
import type { WriteQueue } from './writeQueue';

export interface UnreadableValue extends ParsedKey {
  reason: 'readFailed' | 'damaged' | 'newerVersion';
}

export interface Repository {
  /** Lists the stored keys. Call it before anything else. */
  open(): Promise<void>;
  /** The years or months that were stored under `prefix` at `open`, newest first. */
  listSuffixes(prefix: string): string[];
  /** Reads all `partitions` in one round trip. One without a readable value gives null. */
  load<Values extends unknown[]>(partitions: {
    [Index in keyof Values]: Partition<Values[Index]>;
  }): Promise<{ [Index in keyof Values]: Values[Index] | null }>;
  save<Value>(partition: Partition<Value>, value: Value): void;
  remove(partition: Pick<Partition<unknown>, 'name'>): void;
}

interface RepositoryOptions {
  storage: KeyValueStorage;
  queue: WriteQueue;
  /** Their count determines the format version. */
  migrations?: readonly Migration[];
  onUnreadable(value: UnreadableValue): void;
  /** Must have enqueued `entries` when it resolves: their source is overwritten next. */
  onConflicts(entries: JournalEntry[]): Promise<void>;
}

/**
 * Maps partitions to keys. An unreadable value is never overwritten: its partition continues
 * under the next copy index, and the copies are merged if the value becomes readable again.
 */
export function createRepository(options: RepositoryOptions): Repository {
  const { storage, queue, migrations = MIGRATIONS } = options;
  const formatVersion = migrations.length + 1;
  const storedKeysByName = new Map<string, ParsedKey[]>();
  const unreadableKeys = new Set<string>();
  const loadedNames = new Set<string>();
  let writer = createValueWriter(storage, []);
  let isOpen = false;

  const getStoredKeys = (name: string): ParsedKey[] => storedKeysByName.get(name) ?? [];

  function reportUnreadable(parsedKey: ParsedKey, reason: UnreadableValue['reason']): void {
    if (unreadableKeys.has(parsedKey.key)) return;
    unreadableKeys.add(parsedKey.key);
    options.onUnreadable({ ...parsedKey, reason });
  }

  function getWritableKey(name: string): string {
    if (!isOpen || (getStoredKeys(name).length > 0 && !loadedNames.has(name))) {
      throw new Error(`Partition "${name}" must be loaded before it is written`);
    }
    let copyIndex = 0;
    while (unreadableKeys.has(formatKey(name, copyIndex, formatVersion))) copyIndex += 1;
    return formatKey(name, copyIndex, formatVersion);
  }

  function save<Value>(partition: Partition<Value>, value: Value): void {
    const key = getWritableKey(partition.name);
    queue.enqueue(key, () => writer.writeValue(key, JSON.stringify(value)));
  }

  function removeKey(key: string): void {
    queue.enqueue(key, () => writer.removeValue(key));
  }

  /** An interrupted write or removal can leave parts behind whose manifest does not exist. */
  function removeOrphanedParts(keys: readonly string[]): void {
    for (const key of new Set(keys.flatMap((partKey) => parsePartKey(partKey)?.key ?? []))) {
      if (parseKey(key)?.version === formatVersion && !keys.includes(key)) removeKey(key);
    }
  }

  async function resolvePartition<Value>(
    partition: Partition<Value>,
    rawValues: Map<string, string | null>,
  ): Promise<Value | null> {
    const readableKeys: string[] = [];
    let merged: Value | null = null;
    for (const parsedKey of getStoredKeys(partition.name)) {
      const json = rawValues.get(parsedKey.key);
      if (json === null) continue;
      const value =
        json === undefined ? null : decodeValue(partition, json, parsedKey.version, migrations);
      if (value === null) {
        reportUnreadable(parsedKey, json === undefined ? 'readFailed' : 'damaged');
        continue;
      }
      readableKeys.push(parsedKey.key);
      if (merged === null) {
        merged = value;
      } else {
        const result = partition.merge(merged, value);
        if (result.conflictEntries.length > 0) await options.onConflicts(result.conflictEntries);
        merged = result.value;
      }
    }
    loadedNames.add(partition.name);

    const obsoleteKeys = readableKeys.filter((key) => key !== getWritableKey(partition.name));
    if (merged !== null && obsoleteKeys.length > 0) {
      save(partition, merged);
      obsoleteKeys.forEach(removeKey);
    }
    return merged;
  }

  return {
    async open() {
      const keys = await storage.getAllKeys();
      storedKeysByName.clear();
      for (const parsedKey of [...keys].sort().map(parseKey)) {
        if (!parsedKey) continue;
        if (parsedKey.version > formatVersion) reportUnreadable(parsedKey, 'newerVersion');
        else storedKeysByName.set(parsedKey.name, [...getStoredKeys(parsedKey.name), parsedKey]);
      }
      writer = createValueWriter(storage, keys);
      removeOrphanedParts(keys);
      isOpen = true;
    },
    listSuffixes: (prefix) =>
      [...storedKeysByName.keys()]
        .filter((name) => name.startsWith(prefix))
        .map((name) => name.slice(prefix.length))
        .sort(compareDescending),
    async load<Values extends unknown[]>(partitions: Partition<unknown>[]) {
      const keys = partitions.flatMap(({ name }) => getStoredKeys(name).map(({ key }) => key));
      const rawValues = await readRawValues(storage, keys, keys.flatMap(writer.listPartKeys));
      const values = [];
      for (const partition of partitions) values.push(await resolvePartition(partition, rawValues));
      return values as { [Index in keyof Values]: Values[Index] | null };
    },
    save,
    remove: ({ name }) => removeKey(getWritableKey(name)),
  };
}
