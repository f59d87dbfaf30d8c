import type { JournalEntry } from '../../types/journal';
import type { Note } from '../../types/record';
import { toDateString } from '../calendar';
import { isBlank } from '../text';

export interface MergeResult<Value> {
  value: Value;
  /** Texts that lost against a newer version, as entries for the journal. */
  conflictEntries: JournalEntry[];
}

/** Names the field that a note was written in. */
export interface NoteLocation {
  id: string;
  /** The first line of the conflict entry, for the user. */
  label: string;
}

/** Returns `[newer, older]`. On a tie `first` counts as newer. */
export function orderByUpdate<Item extends { updatedAt: string }>(
  first: Item,
  second: Item,
): [Item, Item] {
  return second.updatedAt > first.updatedAt ? [second, first] : [first, second];
}

export function isTextLost(winningText: string, losingText: string): boolean {
  return !isBlank(losingText) && !winningText.includes(losingText.trim());
}

/** The id depends only on the losing version, so that merging twice adds one entry. */
export function createConflictEntry(note: Note, location: NoteLocation): JournalEntry {
  return {
    id: `conflict-${location.id}-${Date.parse(note.updatedAt)}`,
    date: toDateString(new Date(note.updatedAt)),
    type: 'thought',
    night: null,
    text: `${location.label} (frühere Fassung)\n\n${note.text}`,
    photos: [],
    createdAt: note.updatedAt,
    updatedAt: note.updatedAt,
  };
}

/** Returns the newer note, and appends the older to `conflictEntries` if its text would be lost. */
export function resolveNotes<Item extends Note>(
  first: Item,
  second: Item,
  location: NoteLocation,
  conflictEntries: JournalEntry[],
): Item {
  const [newer, older] = orderByUpdate(first, second);
  if (isTextLost(newer.text, older.text)) {
    conflictEntries.push(createConflictEntry(older, location));
  }
  return newer;
}

/** The union of two lists. `resolve` decides between two items with the same id. */
export function mergeById<Item extends { id: string }>(
  first: readonly Item[],
  second: readonly Item[],
  resolve: (firstItem: Item, secondItem: Item) => Item,
): Item[] {
  const itemsById = new Map(first.map((item) => [item.id, item]));
  for (const item of second) {
    const existing = itemsById.get(item.id);
    itemsById.set(item.id, existing ? resolve(existing, item) : item);
  }
  return [...itemsById.values()];
}

/** The union of two records. `resolve` decides between two values with the same key. */
export function mergeByKey<Value>(
  first: Record<string, Value>,
  second: Record<string, Value>,
  resolve: (firstValue: Value, secondValue: Value, key: string) => Value,
): Record<string, Value> {
  const merged = { ...first };
  for (const [key, value] of Object.entries(second)) {
    const existing = first[key];
    merged[key] = existing ? resolve(existing, value, key) : value;
  }
  return merged;
}
