import { createStore, type StoreApi } from 'zustand/vanilla';
import { compareDescending, getMonthKey } from '../domain/calendar';
import { mergeById } from '../domain/merge/conflicts';
import type { PartitionFamily } from '../storage/partitions';
import type { Repository } from '../storage/repository';

interface DatedRecord {
  id: string;
  date: string;
  updatedAt: string;
}

/** Dated records that are stored, loaded and saved one month at a time. */
export interface MonthlyState<Item> {
  /** The `yyyy-MM` of every month with stored records, loaded or not, newest first. */
  monthKeys: readonly string[];
  /** The loaded months. A month's array keeps its identity until one of its records changes. */
  recordsByMonth: Readonly<Record<string, readonly Item[]>>;
  /** Reads the month keys. Start-up calls it once the repository is open. */
  hydrate(): void;
  loadMonths(monthKeys: readonly string[]): Promise<void>;
  /** Loads every month and returns all records, newest first. */
  loadAll(): Promise<Item[]>;
  findRecord(id: string): Item | undefined;
  /** Adds or replaces by id, and moves a loaded record whose month has changed. */
  saveRecords(records: readonly Item[]): Promise<void>;
  /** Removes loaded records, and those whose save is still waiting for its month. */
  removeRecords(ids: readonly string[]): void;
}

interface MonthlyStoreOptions<Item> {
  repository: Repository;
  family: PartitionFamily<Item[]>;
  /** The order within a month. */
  compareRecords(first: Item, second: Item): number;
  /** Called after the writes are enqueued, with the replaced or removed versions. */
  onChange?(previousRecords: readonly Item[], savedRecords: readonly Item[]): void;
}

/** Between two batches the JavaScript thread is free to handle input. */
const MONTHS_PER_BATCH = 12;

export function createMonthlyStore<Item extends DatedRecord>({
  repository,
  family,
  compareRecords,
  onChange,
}: MonthlyStoreOptions<Item>): StoreApi<MonthlyState<Item>> {
  const recordsById = new Map<string, Item>();
  const monthLoads = new Map<string, Promise<void>>();
  // A save waits for its months to load. These numbers keep it from undoing a later call.
  const lastCallNumberById = new Map<string, number>();
  let callCount = 0;

  return createStore<MonthlyState<Item>>((set, get) => {
    const listMonthKeys = (records: readonly Item[]): string[] => [
      ...new Set(records.map(({ date }) => getMonthKey(date))),
    ];
    const findRecords = (ids: readonly string[]): Item[] =>
      ids.flatMap((id) => recordsById.get(id) ?? []);

    /** Replaces each month's records with the result of `transform`, and writes that month. */
    function writeMonths(
      monthKeys: readonly string[],
      transform: (records: readonly Item[], monthKey: string) => Item[],
    ): void {
      if (monthKeys.length === 0) return;
      const recordsByMonth = { ...get().recordsByMonth };
      let storedMonthKeys = get().monthKeys;
      for (const monthKey of monthKeys) {
        const records = transform(recordsByMonth[monthKey] ?? [], monthKey).sort(compareRecords);
        recordsByMonth[monthKey] = records;
        const wasStored = storedMonthKeys.includes(monthKey);
        if (records.length > 0) {
          repository.save(family.getPartition(monthKey), records);
          if (!wasStored) storedMonthKeys = [...storedMonthKeys, monthKey].sort(compareDescending);
        } else {
          repository.remove(family.getPartition(monthKey));
          if (wasStored) storedMonthKeys = storedMonthKeys.filter((key) => key !== monthKey);
        }
      }
      set({ recordsByMonth, monthKeys: storedMonthKeys });
    }

    function dropRecords(droppedRecords: readonly Item[]): void {
      const dropped = new Set(droppedRecords);
      writeMonths(listMonthKeys(droppedRecords), (records) =>
        records.filter((record) => !dropped.has(record)),
      );
    }

    /** Both versions may have been edited since the move, so text that would be lost is kept. */
    function replaceOutdatedRecord(outdated: Item): void {
      const monthKey = getMonthKey(outdated.date);
      const { value } = family.getPartition(monthKey).merge(findRecords([outdated.id]), [outdated]);
      const conflictRecords = value.filter(({ id }) => !recordsById.has(id));
      conflictRecords.forEach((record) => recordsById.set(record.id, record));
      writeMonths([monthKey], (records) => [
        ...records.filter((record) => record !== outdated),
        ...conflictRecords,
      ]);
    }

    async function readMonths(monthKeys: readonly string[]): Promise<void> {
      const values = await repository.load<Item[][]>(monthKeys.map(family.getPartition));
      const loadedMonths = monthKeys.map(
        (monthKey, index) => [monthKey, (values[index] ?? []).sort(compareRecords)] as const,
      );
      // An interrupted move leaves a record in two months. Its newer version stands.
      const outdatedRecords: Item[] = [];
      for (const record of loadedMonths.flatMap(([, records]) => records)) {
        const duplicate = recordsById.get(record.id);
        const isOutdated = duplicate !== undefined && duplicate.updatedAt >= record.updatedAt;
        if (duplicate) outdatedRecords.push(isOutdated ? record : duplicate);
        if (!isOutdated) recordsById.set(record.id, record);
      }
      set({ recordsByMonth: { ...get().recordsByMonth, ...Object.fromEntries(loadedMonths) } });
      outdatedRecords.forEach(replaceOutdatedRecord);
    }

    return {
      monthKeys: [],
      recordsByMonth: {},
      hydrate: () => set({ monthKeys: repository.listSuffixes(family.prefix) }),
      async loadMonths(monthKeys) {
        for (let start = 0; start < monthKeys.length; start += MONTHS_PER_BATCH) {
          const batch = monthKeys.slice(start, start + MONTHS_PER_BATCH);
          const missingMonthKeys = batch.filter((monthKey) => !monthLoads.has(monthKey));
          if (missingMonthKeys.length > 0) {
            const load = readMonths(missingMonthKeys);
            missingMonthKeys.forEach((monthKey) => monthLoads.set(monthKey, load));
          }
          await Promise.all(batch.map((monthKey) => monthLoads.get(monthKey)));
        }
      },
      async loadAll() {
        await get().loadMonths(get().monthKeys);
        const { monthKeys, recordsByMonth } = get();
        return monthKeys.flatMap((monthKey) => recordsByMonth[monthKey] ?? []);
      },
      findRecord: (id) => recordsById.get(id),
      async saveRecords(requestedRecords) {
        callCount += 1;
        const callNumber = callCount;
        await get().loadMonths(listMonthKeys(requestedRecords));
        const isSuperseded = ({ id }: Item): boolean =>
          (lastCallNumberById.get(id) ?? 0) > callNumber;
        const records = requestedRecords.filter((record) => !isSuperseded(record));
        const previousRecords = findRecords(records.map(({ id }) => id));
        for (const record of records) {
          recordsById.set(record.id, record);
          lastCallNumberById.set(record.id, callNumber);
        }
        writeMonths(listMonthKeys(records), (monthRecords, monthKey) =>
          mergeById(
            monthRecords,
            records.filter(({ date }) => date.startsWith(monthKey)),
            (_, saved) => saved,
          ),
        );
        // A record leaves its old month last, so an interruption cannot lose it.
        dropRecords(
          previousRecords.filter(
            ({ id, date }) => !recordsById.get(id)?.date.startsWith(getMonthKey(date)),
          ),
        );
        onChange?.(
          [...previousRecords, ...requestedRecords.filter(isSuperseded)],
          findRecords(requestedRecords.map(({ id }) => id)),
        );
      },
      removeRecords(ids) {
        const previousRecords = findRecords(ids);
        callCount += 1;
        for (const id of ids) {
          recordsById.delete(id);
          lastCallNumberById.set(id, callCount);
        }
        dropRecords(previousRecords);
        onChange?.(previousRecords, []);
      },
    };
  });
}
