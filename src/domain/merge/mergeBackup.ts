import type { BackupData } from '../../types/backup';
import type { Cycle } from '../../types/cycle';
import { isCycleEmpty, selectPortableSettings } from '../backupData';
import { reconcileArchiveState } from '../cycleLifecycle';
import { mergeById, type MergeResult } from './conflicts';
import { mergeCycles } from './mergeCycles';
import { mergeBoardItems, mergeCardNotes, mergeJournalEntries } from './mergeRecords';

function mergeCycleVersions(
  stored: Cycle,
  restored: Cycle,
  newestYear: number,
): MergeResult<Cycle> {
  const { value, conflictEntries } = mergeCycles(stored, restored);
  const { startDay, nightOneMonth, checklist } = restored;
  // A cycle fresh from onboarding is the newer one, but the backup's texts depend on its choices.
  let cycle = isCycleEmpty(stored) ? { ...value, startDay, nightOneMonth, checklist } : value;
  if (stored.archivedAt !== null && stored.year < newestYear) {
    // Keeps the time of archiving, which every further restore would otherwise renew.
    cycle = reconcileArchiveState(cycle, newestYear, new Date(stored.archivedAt));
  }
  return { value: cycle, conflictEntries };
}

function mergeCycleLists(
  storedCycles: readonly Cycle[],
  restoredCycles: readonly Cycle[],
): MergeResult<Cycle[]> {
  const newestYear = Math.max(...[...storedCycles, ...restoredCycles].map(({ year }) => year));
  const results = restoredCycles.map((restored) => {
    const stored = storedCycles.find(({ year }) => year === restored.year);
    return stored
      ? mergeCycleVersions(stored, restored, newestYear)
      : { value: restored, conflictEntries: [] };
  });
  const otherCycles = storedCycles.filter(({ year }) =>
    restoredCycles.every((restored) => restored.year !== year),
  );
  return {
    value: [...otherCycles, ...results.map(({ value }) => value)],
    conflictEntries: results.flatMap(({ conflictEntries }) => conflictEntries),
  };
}

/**
 * The state after restoring `backup` onto `stored`. Journal entries and card notes that stay as
 * they are keep their identity. The board may exceed its editor's limit: no tile is dropped.
 */
export function mergeBackup(stored: BackupData, backup: BackupData): BackupData {
  const cycles = mergeCycleLists(stored.cycles, backup.cycles);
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
