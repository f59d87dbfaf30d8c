import type { StoreApi } from 'zustand/vanilla';
import { getMonthKey } from '../domain/calendar';
import type { Services } from '../services/services';
import { CYCLE_FAMILY, SETTINGS_PARTITION } from '../storage/partitions';
import { createRepository } from '../storage/repository';
import { createWriteQueue, type WriteQueue } from '../storage/writeQueue';
import type { Cycle } from '../types/cycle';
import type { JournalEntry } from '../types/journal';
import { DEFAULT_SETTINGS, type Settings } from '../types/settings';
import { type BoardState, createBoardStore } from './boardStore';
import { type CardNoteState, createCardNoteStore } from './cardNoteStore';
import { createCycleActions, type CycleActions } from './cycleActions';
import { createCycleStore, type CycleStoreState, STARTUP_CYCLE_COUNT } from './cycleStore';
import { createJournalStore, type JournalState } from './journalStore';
import { createPendingEdits, type PendingEdits } from './pendingEdits';
import { createSettingsStore, type SettingsState } from './settingsStore';
import { createStorageStatusStore, type StorageStatusState } from './storageStatusStore';
import type { StoreContext } from './storeContext';
import { createTemporaryFiles, type TemporaryFiles } from './temporaryFiles';
import { createTimeStore, type TimeState } from './timeStore';

export interface Stores extends Pick<StoreContext, 'removePhotosAfterSave'> {
  time: StoreApi<TimeState>;
  storageStatus: StoreApi<StorageStatusState>;
  settings: StoreApi<SettingsState>;
  cycles: StoreApi<CycleStoreState>;
  journal: StoreApi<JournalState>;
  cardNotes: StoreApi<CardNoteState>;
  board: StoreApi<BoardState>;
  pendingEdits: PendingEdits;
  temporaryFiles: TemporaryFiles;
  writeQueue: WriteQueue;
  getCycleActions(year: number): CycleActions;
  /** Loads the settings and the newest cycles in two round trips. All else loads on demand. */
  hydrate(): Promise<void>;
}

export type StoreServices = Pick<Services, 'clock' | 'random' | 'storage'> & {
  photos: Pick<Services['photos'], 'remove'>;
};

export function createStores({ clock, random, storage, photos }: StoreServices): Stores {
  const storageStatus = createStorageStatusStore();
  const writeQueue = createWriteQueue((saveState) => storageStatus.setState({ saveState }));
  const repository = createRepository({
    storage,
    queue: writeQueue,
    onUnreadable: (value) =>
      storageStatus.setState((state) => ({ unreadableValues: [...state.unreadableValues, value] })),
    onConflicts: saveConflictEntries,
  });

  /** An interrupted merge is repeated, and must not overwrite an entry that it has added before. */
  async function saveConflictEntries(entries: readonly JournalEntry[]): Promise<void> {
    const { loadMonths, findRecord, saveRecords } = journal.getState();
    await loadMonths([...new Set(entries.map(({ date }) => getMonthKey(date)))]);
    await saveRecords(entries.filter(({ id }) => !findRecord(id)));
  }

  function removePhotosAfterSave(droppedPhotos: readonly { id: string }[]): void {
    if (droppedPhotos.length === 0) return;
    writeQueue
      .waitUntilSaved()
      .then(() => photos.remove(droppedPhotos.map(({ id }) => id)))
      // A file that cannot be deleted only takes up space: no record refers to it any more.
      .catch(() => undefined);
  }

  const context: StoreContext = { clock, random, repository, removePhotosAfterSave };
  const settings = createSettingsStore(context);
  const cycles = createCycleStore(context);
  const journal = createJournalStore(context);
  const cardNotes = createCardNoteStore(context);

  async function hydrate(): Promise<void> {
    await repository.open();
    journal.getState().hydrate();
    cardNotes.getState().hydrate();
    const newestYears = repository.listSuffixes(CYCLE_FAMILY.prefix).slice(0, STARTUP_CYCLE_COUNT);
    const [storedSettings, ...newestCycles] = await repository.load<[Settings, ...Cycle[]]>([
      SETTINGS_PARTITION,
      ...newestYears.map(CYCLE_FAMILY.getPartition),
    ]);
    const areSettingsUnreadable = storageStatus
      .getState()
      .unreadableValues.some(({ name }) => name === SETTINGS_PARTITION.name);
    // Unreadable settings may have had the lock on, so it stays on until the user switches it off.
    settings.setState({
      settings: storedSettings ?? { ...DEFAULT_SETTINGS, appLock: areSettingsUnreadable },
    });
    cycles.getState().hydrate(newestCycles.filter((cycle) => cycle !== null));
    // Without the newest cycle, an older one may be current, and onboarding must not replace it.
    if (!newestCycles[0]) await cycles.getState().loadArchive();
  }

  return {
    time: createTimeStore(clock),
    storageStatus,
    settings,
    cycles,
    journal,
    cardNotes,
    board: createBoardStore(context),
    pendingEdits: createPendingEdits(),
    temporaryFiles: createTemporaryFiles(),
    writeQueue,
    removePhotosAfterSave,
    getCycleActions: (year) => createCycleActions(context, { cycles, settings }, year),
    hydrate,
  };
}
