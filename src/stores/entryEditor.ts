import { createStore, type StoreApi } from 'zustand/vanilla';
import { MAX_PHOTOS_PER_ENTRY } from '../constants/limits';
import { isEntryEmpty } from '../domain/entryEdits';
import type { Clock } from '../services/clock';
import type { JournalEntry } from '../types/journal';
import type { Photo } from '../types/photo';
import type { Stores } from './createStores';

/** Edits one entry. The journal holds the entry for as long as it is not empty. */
export interface EntryEditor {
  /** The version that this editor has produced last. It stands in while the journal has none. */
  draft: StoreApi<JournalEntry>;
  updateEntry(transform: (entry: JournalEntry) => JournalEntry): Promise<void>;
  /** Deletes the files of the photos that the entry cannot take, and returns their count. */
  addPhotos(photos: readonly Photo[]): Promise<number>;
  deleteEntry(): Promise<void>;
}

export function createEntryEditor(
  { journal, removePhotosAfterSave }: Pick<Stores, 'journal' | 'removePhotosAfterSave'>,
  clock: Clock,
  initialEntry: JournalEntry,
): EntryEditor {
  const { id } = initialEntry;
  const { findRecord, saveRecords, removeRecords } = journal.getState();
  const draft = createStore<JournalEntry>(() => initialEntry);
  const getEntry = (): JournalEntry => findRecord(id) ?? draft.getState();
  let lastTask: Promise<unknown> = Promise.resolve();

  /** A save waits for its month to load, so without this a later edit could overtake it. */
  function runInOrder<Result>(task: () => Result | Promise<Result>): Promise<Result> {
    const result = lastTask.then(task);
    lastTask = result;
    return result;
  }

  async function saveEntry(entry: JournalEntry): Promise<void> {
    // `updatedAt` decides between two versions, so it rises even if the clock was set back.
    const updatedAtMs = Math.max(clock.now().getTime(), Date.parse(entry.updatedAt) + 1);
    const savedEntry = { ...entry, updatedAt: new Date(updatedAtMs).toISOString() };
    draft.setState(savedEntry, true);
    if (isEntryEmpty(savedEntry)) removeRecords([id]);
    else await saveRecords([savedEntry]);
  }

  return {
    draft,
    updateEntry: (transform) => runInOrder(() => saveEntry(transform(getEntry()))),
    addPhotos: (photos) =>
      runInOrder(async () => {
        const entry = getEntry();
        const isDeleted = !findRecord(id) && !isEntryEmpty(entry);
        const freeCount = isDeleted ? 0 : Math.max(MAX_PHOTOS_PER_ENTRY - entry.photos.length, 0);
        const rejectedPhotos = photos.slice(freeCount);
        removePhotosAfterSave(rejectedPhotos);
        if (freeCount > 0) {
          await saveEntry({ ...entry, photos: [...entry.photos, ...photos.slice(0, freeCount)] });
        }
        return rejectedPhotos.length;
      }),
    deleteEntry: () => runInOrder(() => removeRecords([id])),
  };
}
