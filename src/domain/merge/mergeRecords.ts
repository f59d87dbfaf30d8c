import type { BoardItem } from '../../types/board';
import type { CardNote } from '../../types/cardNote';
import type { JournalEntry } from '../../types/journal';
import { DEFAULT_SETTINGS, type Settings } from '../../types/settings';
import {
  createConflictEntry,
  isTextLost,
  mergeById,
  type MergeResult,
  orderByUpdate,
  resolveNotes,
} from './conflicts';

/** A losing version with its own text or photos joins the result as an entry of its own. */
export function mergeJournalEntries(
  first: readonly JournalEntry[],
  second: readonly JournalEntry[],
): JournalEntry[] {
  const conflictEntries: JournalEntry[] = [];
  const entries = mergeById(first, second, (entry, otherEntry) => {
    const [newer, older] = orderByUpdate(entry, otherEntry);
    const photos = older.photos.filter(({ id }) => !newer.photos.some((photo) => photo.id === id));
    if (photos.length > 0 || isTextLost(newer.text, older.text)) {
      const { id, text } = createConflictEntry(older, { id: older.id, label: 'Eintrag' });
      conflictEntries.push({ ...older, id, text, photos });
    }
    return newer;
  });
  return mergeById(entries, conflictEntries, (existing) => existing);
}

export function mergeCardNotes(
  first: readonly CardNote[],
  second: readonly CardNote[],
): MergeResult<CardNote[]> {
  const conflictEntries: JournalEntry[] = [];
  const value = mergeById(first, second, (note, otherNote) => {
    const location = { id: note.id, label: `Gedanke zu Karte ${note.cardId}` };
    return resolveNotes(note, otherNote, location, conflictEntries);
  });
  return { value, conflictEntries };
}

export function mergeBoardItems(
  first: readonly BoardItem[],
  second: readonly BoardItem[],
): MergeResult<BoardItem[]> {
  const conflictEntries: JournalEntry[] = [];
  const value = mergeById(first, second, (item, otherItem) => {
    if (item.kind !== 'word' || otherItem.kind !== 'word') return orderByUpdate(item, otherItem)[0];
    const location = { id: item.id, label: 'Wort auf dem Visionboard' };
    return resolveNotes(item, otherItem, location, conflictEntries);
  });
  return { value, conflictEntries };
}

/**
 * A copy written while the other was unreadable starts from the defaults, so a default never
 * replaces a choice. That also keeps the purchase and the app lock. Otherwise the newer stands.
 */
export function mergeSettings(first: Settings, second: Settings): Settings {
  const [newer, older] = orderByUpdate(first, second);
  const choices = Object.entries(newer).filter(
    ([name, value]) => value !== DEFAULT_SETTINGS[name as keyof Settings],
  );
  return { ...older, ...Object.fromEntries(choices) };
}
