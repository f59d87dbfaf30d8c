import type { BoardItem } from './board';
import type { CardNote } from './cardNote';
import type { Cycle } from './cycle';
import type { JournalEntry } from './journal';
import type { Settings } from './settings';

/** Everything that the app stores, apart from the photo files. */
export interface BackupData {
  settings: Settings;
  cycles: readonly Cycle[];
  entries: readonly JournalEntry[];
  cardNotes: readonly CardNote[];
  board: readonly BoardItem[];
}
