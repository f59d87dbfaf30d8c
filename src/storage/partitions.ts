import * as v from 'valibot';
import type { MergeResult } from '../domain/merge/conflicts';
import { mergeCycles } from '../domain/merge/mergeCycles';
import {
  mergeBoardItems,
  mergeCardNotes,
  mergeJournalEntries,
  mergeSettings,
} from '../domain/merge/mergeRecords';
import { type BoardItem, boardItemSchema } from '../types/board';
import { type CardNote, cardNoteSchema } from '../types/cardNote';
import { type Cycle, cycleSchema } from '../types/cycle';
import { type JournalEntry, journalEntrySchema } from '../types/journal';
import { type Settings, settingsSchema } from '../types/settings';

/** A value that is stored under one key and written as a whole. */
export interface Partition<Value> {
  name: string;
  schema: v.GenericSchema<unknown, Value>;
  merge(first: Value, second: Value): MergeResult<Value>;
}

/** Partitions of one kind, named `prefix` plus a year or a month. */
export interface PartitionFamily<Value> {
  prefix: string;
  getPartition(suffix: string): Partition<Value>;
}

function createMonthlyFamily<Item extends { date: string }>(
  prefix: string,
  itemSchema: v.GenericSchema<unknown, Item>,
  merge: Partition<Item[]>['merge'],
): PartitionFamily<Item[]> {
  return {
    prefix,
    getPartition: (monthKey) => ({
      name: prefix + monthKey,
      schema: v.pipe(
        v.array(itemSchema),
        v.everyItem((item: Item) => item.date.startsWith(monthKey)),
      ),
      merge,
    }),
  };
}

export const SETTINGS_PARTITION: Partition<Settings> = {
  name: 'settings',
  schema: settingsSchema,
  merge: (first, second) => ({ value: mergeSettings(first, second), conflictEntries: [] }),
};

export const BOARD_PARTITION: Partition<BoardItem[]> = {
  name: 'board',
  schema: v.array(boardItemSchema),
  merge: mergeBoardItems,
};

export const CYCLE_FAMILY: PartitionFamily<Cycle> = {
  prefix: 'cycle/',
  getPartition: (year) => ({
    name: CYCLE_FAMILY.prefix + year,
    schema: v.pipe(
      cycleSchema,
      v.check((cycle) => String(cycle.year) === year),
    ),
    merge: mergeCycles,
  }),
};

export const JOURNAL_FAMILY = createMonthlyFamily<JournalEntry>(
  'journal/',
  journalEntrySchema,
  (first, second) => ({ value: mergeJournalEntries(first, second), conflictEntries: [] }),
);

export const CARD_NOTE_FAMILY = createMonthlyFamily<CardNote>(
  'cardNotes/',
  cardNoteSchema,
  mergeCardNotes,
);
