import { createFilledCycle } from '../dev/scenarios/sampleCycles';
import { seedStorage } from '../dev/scenarios/seedStorage';
import { createFakeServices } from '../dev/services.fake';
import { createSequence } from '../src/domain/arrays';
import { createMonthKey } from '../src/domain/calendar';
import { selectEntriesBetween } from '../src/domain/entrySelection';
import { setAnswer } from '../src/domain/nightEntries';
import { getNightDate, getSeasonDateRange, NIGHT_NUMBERS } from '../src/domain/season';
import { readBackup } from '../src/export/backup/readBackup';
import { createBackup } from '../src/stores/createBackup';
import type { Stores } from '../src/stores/createStores';
import { restoreBackup } from '../src/stores/restoreBackup';
import type { JournalEntry } from '../src/types/journal';
import { createJournalEntry, launchStores } from './storeHarness';

/** One thing that the user does at the local `time`. Repeating it must change nothing. */
export interface HistoryStep {
  label: string;
  time: string;
  run(stores: Stores): unknown;
}

const CHOICES = { startDay: 24, nightOneMonth: 'jan' } as const;

function createSteps(time: string, runs: Record<string, HistoryStep['run']>): HistoryStep[] {
  return Object.entries(runs).map(([label, run]) => ({ label: `${time} ${label}`, time, run }));
}

function saveEntry(entry: JournalEntry): HistoryStep['run'] {
  return async ({ journal }) => {
    await journal.getState().loadAll();
    await journal.getState().saveRecords([entry]);
  };
}

function createPreparationSteps(year: number) {
  const time = `${year - 1}-12-01T12:00`;
  return [
    ...createSteps(time, {
      'start the cycle': ({ cycles }) => cycles.getState().startCycle(CHOICES),
    }),
    ...createSequence(13).flatMap((number) =>
      createSteps(time, {
        [`write wish ${number}`]: (stores) =>
          stores.getCycleActions(year).setWishDraft(number - 1, `Geheim ${year} ${number}`),
      }),
    ),
    ...createSteps(time, { seal: (stores) => stores.getCycleActions(year).sealWishes() }),
  ];
}

function createNightSteps(year: number, night: number) {
  const date = getNightDate({ year, ...CHOICES }, night);
  const photos = [{ id: `photo-${date}`, width: 4, height: 3 }];
  const note = {
    id: `note-${date}`,
    cardId: night,
    date,
    text: 'Gedanke',
    updatedAt: `${date}T18:00:00.000Z`,
  };
  return createSteps(`${date}T19:00`, {
    release: (stores) => stores.getCycleActions(year).releaseWish(night, 'tear'),
    'check off': (stores) => stores.getCycleActions(year).setCheckoff(night, 'ritualDone', true),
    answer: (stores) =>
      stores.getCycleActions(year).setAnswer(night, `night${night}-1`, `Antwort ${date}`),
    close: (stores) => stores.getCycleActions(year).closeNight(night),
    'write a dream': saveEntry(createJournalEntry(`dream-${date}`, date, { night, photos })),
    'write a card note': ({ cardNotes }) => cardNotes.getState().saveRecords([note]),
  });
}

function createMonthSteps(year: number, month: number) {
  const monthKey = createMonthKey(year, month);
  const photos = [{ id: `photo-${monthKey}`, width: 4, height: 3 }];
  const entry = createJournalEntry(`entry-${monthKey}`, `${monthKey}-10`, { photos });
  const updatedAt = `${monthKey}-15T11:00:00.000Z`;
  const moved = {
    ...entry,
    date: `${createMonthKey(year, month === 1 ? 2 : month - 1)}-20`,
    updatedAt,
  };
  const tile = {
    id: 'tile',
    kind: 'word',
    text: monthKey,
    style: 'gold',
    x: 0.5,
    y: 0.5,
    scale: 1,
    rotation: 0,
    updatedAt,
  } as const;
  return createSteps(`${monthKey}-15T12:00`, {
    'write the month note': (stores) => stores.getCycleActions(year).setMonthNote(month, monthKey),
    'write an entry': saveEntry(entry),
    'move it to another month': saveEntry(moved),
    'remove its photo': saveEntry({
      ...moved,
      photos: [],
      updatedAt: `${monthKey}-15T11:01:00.000Z`,
    }),
    'change the board': async ({ board }) => {
      await board.getState().loadItems();
      board.getState().saveItems([tile]);
    },
  });
}

function createYearSteps(year: number, monthCount: number) {
  return [
    ...createPreparationSteps(year),
    ...NIGHT_NUMBERS.flatMap((night) => createNightSteps(year, night)),
    ...createSteps(`${year}-01-07T09:00`, {
      'open the thirteenth wish': (stores) => stores.getCycleActions(year).openThirteenthWish(),
    }),
    ...createSequence(monthCount).flatMap((month) => createMonthSteps(year, month)),
  ];
}

async function deleteCycle({ journal, cycles }: Stores, year: number) {
  const { firstDate, lastDate } = getSeasonDateRange(year);
  const entries = selectEntriesBetween(await journal.getState().loadAll(), firstDate, lastDate);
  journal.getState().removeRecords(entries.map(({ id }) => id));
  await cycles.getState().removeCycle(year);
}

/** From a second phone: an unknown cycle, an answer in conflict, and an entry that has moved. */
async function createRestoreRun(): Promise<HistoryStep['run']> {
  const services = createFakeServices();
  const context = { now: new Date('2028-02-01T12:00'), unlocked: true };
  const answer = { night: 1, questionId: 'night1-1', text: 'Vom zweiten Telefon' };
  await seedStorage(services, {
    cycles: [
      createFilledCycle(2026, 1, () => 0),
      setAnswer(
        createFilledCycle(2028, 0, () => 0),
        answer,
        context,
      ),
    ],
    entries: [
      createJournalEntry('restored', '2026-06-01'),
      createJournalEntry('entry-2027-05', '2027-08-03', { text: 'Anders' }),
    ],
  });
  const { uri } = await createBackup(await launchStores(services), services);
  const backup = await readBackup(services.fileSystem, uri);
  return (stores) => restoreBackup(stores, services, backup);
}

/** Three seasons with the months between them. */
export async function createSampleHistory(): Promise<HistoryStep[]> {
  return [
    ...createSteps('2026-11-30T12:00', {
      buy: ({ settings }) => settings.getState().updateSettings({ unlocked: true }),
    }),
    ...createYearSteps(2027, 11),
    ...createYearSteps(2028, 6),
    ...createSteps('2028-11-20T12:00', {
      'delete a cycle': (stores) => deleteCycle(stores, 2027),
      'restore a backup': await createRestoreRun(),
    }),
    ...createYearSteps(2029, 1),
  ];
}
