import type { BackupData } from '../../types/backup';
import { isCycleEmpty, selectPortableSettings } from '../backupData';
import { mergeById } from './conflicts';
import { mergeCycleLists } from './mergeCycleLists';
import { mergeBoardItems, mergeCardNotes, mergeJournalEntries } from './mergeRecords';

/**
 * The state after restoring `backup` onto `stored`. Journal entries and card notes that stay as
 * they are keep their identity. The board may exceed its editor's limit: no tile is dropped.
 */
export function mergeBackup(stored: BackupData, backup: BackupData, now: Date): BackupData {
  const cycles = mergeCycleLists(stored.cycles, backup.cycles, now);
  const cardNotes = mergeCardNotes(stored.cardNotes, backup.cardNotes);
  const board = mergeBoardItems(stored.board, backup.board);
  const isFreshInstall = stored.entries.length === 0 && stored.cycles.every(isCycleEmpty);
  return {
    settings: isFreshInstall
      ? { ...stored.settings, ...selectPortableSettings(backup.settings) }
      : stored.settings,
    cycles: cycles.value,
    // All months merge together, because an entry's date may differ between the two sides.
    entries: mergeById(
      mergeJournalEntries(stored.entries, backup.entries),
      [cycles, cardNotes, board].flatMap(({ conflictEntries }) => conflictEntries),
      (existing) => existing,
    ),
    cardNotes: cardNotes.value,
    board: board.value,
  };
}
