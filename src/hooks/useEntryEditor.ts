import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useServices, useStores } from '../contexts/AppContext';
import { getMonthKey } from '../domain/calendar';
import { createEntryEditor, type EntryEditor } from '../stores/entryEditor';
import type { JournalEntry } from '../types/journal';

interface EntryEditing {
  entry: JournalEntry;
  /** False for an entry that is still empty. */
  isStored: boolean;
  editor: EntryEditor;
}

/** Reads `initialEntry` once, so the calling component needs the entry's id as its key. */
export function useEntryEditor(initialEntry: JournalEntry): EntryEditing {
  const stores = useStores();
  const { clock } = useServices();
  const [editor] = useState(() => createEntryEditor(stores, clock, initialEntry));
  const draft = useStore(editor.draft);
  const storedEntry = useStore(stores.journal, ({ findRecord }) => findRecord(draft.id));
  const monthKey = getMonthKey(draft.date);

  // With its month loaded, a save needs no read while the app is leaving the foreground.
  useEffect(() => void stores.journal.getState().loadMonths([monthKey]), [stores, monthKey]);

  return { entry: storedEntry ?? draft, isStored: storedEntry !== undefined, editor };
}
