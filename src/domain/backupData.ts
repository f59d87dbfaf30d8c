import type { BackupData } from '../types/backup';
import type { Cycle } from '../types/cycle';
import { NEVER_UPDATED } from '../types/record';
import type { Settings } from '../types/settings';
import { isBlank } from './text';

type PortableSettings = Pick<
  Settings,
  'theme' | 'haptics' | 'cardSeed' | 'cardTurnedOn' | 'lastBackupAt'
>;

/** The purchase, the app lock and the reminders belong to one installation, so they stay out. */
export function selectPortableSettings(settings: Settings): PortableSettings {
  const { theme, haptics, cardSeed, cardTurnedOn, lastBackupAt } = settings;
  return { theme, haptics, cardSeed, cardTurnedOn, lastBackupAt };
}

export function listPhotoIds({ entries, board }: BackupData): string[] {
  const photos = [
    ...entries.flatMap((entry) => entry.photos),
    ...board.flatMap((item) => (item.kind === 'image' ? [item.photo] : [])),
  ];
  return [...new Set(photos.map(({ id }) => id))];
}

function getRecordYear({ date }: { date: string }): number {
  return Number(date.slice(0, 4));
}

/** The years that hold data, newest first. */
export function listYears({ cycles, entries, cardNotes }: BackupData): number[] {
  const years = [
    ...cycles.map(({ year }) => year),
    ...[...entries, ...cardNotes].map(getRecordYear),
  ];
  return [...new Set(years)].sort((first, second) => second - first);
}

/** The data of one calendar year. The board has no date, so it goes with the newest year. */
export function selectYear(data: BackupData, year: number): BackupData {
  return {
    settings: data.settings,
    cycles: data.cycles.filter((cycle) => cycle.year === year),
    entries: data.entries.filter((entry) => getRecordYear(entry) === year),
    cardNotes: data.cardNotes.filter((note) => getRecordYear(note) === year),
    board: year === listYears(data)[0] ? data.board : [],
  };
}

/** Whether `cycle` holds nothing but the two choices of onboarding. */
export function isCycleEmpty({
  wishes,
  nights,
  monthNotes,
  transition,
  checklist,
}: Cycle): boolean {
  return (
    wishes.status === 'draft' &&
    wishes.drafts.every(({ text }) => isBlank(text)) &&
    Object.keys(nights).length === 0 &&
    Object.keys(monthNotes).length === 0 &&
    transition === null &&
    checklist.every(({ updatedAt }) => updatedAt === NEVER_UPDATED)
  );
}
