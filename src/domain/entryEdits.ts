import * as v from 'valibot';
import { ENTRY_TYPES, type EntryType, type JournalEntry } from '../types/journal';
import { dateSchema, nightNumberSchema } from '../types/record';
import { parseDate, shiftDate, toDateString } from './calendar';
import {
  getCurrentNight,
  getNightDate,
  getSeasonDateRange,
  getSeasonYear,
  NIGHT_NUMBERS,
  type Schedule,
} from './season';
import { isBlank } from './text';

export const EARLIEST_ENTRY_DATE = '1900-01-01';

export const entryDateSchema = v.pipe(
  dateSchema,
  v.check((date) => date >= EARLIEST_ENTRY_DATE),
);

/** The parameters can come from a link, so an invalid one counts as absent. */
const presetSchema = v.object({
  type: v.fallback(v.optional(v.picklist(ENTRY_TYPES)), undefined),
  date: v.fallback(v.optional(entryDateSchema), undefined),
  night: v.fallback(v.optional(nightNumberSchema), undefined),
});

export function isEntryEmpty({ text, photos }: JournalEntry): boolean {
  return isBlank(text) && photos.length === 0;
}

/** The year of the cycle that an entry of `date` belongs to, or null outside a season. */
export function findSeasonYear(date: string): number | null {
  const year = getSeasonYear(parseDate(date));
  return date >= getSeasonDateRange(year).firstDate ? year : null;
}

/** A dream belongs to the evening before `date`, any other entry to the evening of `date`. */
function findDefaultNight(schedule: Schedule, date: string, type: EntryType): number | null {
  const eveningDate = type === 'dream' ? shiftDate(date, -1) : date;
  return NIGHT_NUMBERS.find((night) => getNightDate(schedule, night) === eveningDate) ?? null;
}

/** An empty entry for today and the current night, unless `preset` names others. */
export function createEntry(
  id: string,
  preset: object | undefined,
  schedule: Schedule,
  now: Date,
): JournalEntry {
  const {
    type = 'thought',
    date: presetDate,
    night: presetNight,
  } = v.parse(presetSchema, { ...preset });
  const today = toDateString(now);
  const currentNight = getCurrentNight(schedule, now);
  const isForOtherNight = presetNight !== undefined && presetNight !== currentNight;
  const requestedDate =
    presetDate ?? (isForOtherNight ? getNightDate(schedule, presetNight) : today);
  const date = requestedDate > today ? today : requestedDate;
  const defaultNight = date === today ? currentNight : findDefaultNight(schedule, date, type);
  return {
    id,
    date,
    type,
    night: findSeasonYear(date) === null ? null : (presetNight ?? defaultNight),
    text: '',
    photos: [],
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  };
}

/** The entry keeps its night if that night spans `date`, and otherwise takes the night of `date`. */
export function setEntryDate(entry: JournalEntry, date: string, schedule: Schedule): JournalEntry {
  if (date === entry.date) return entry;
  const { night, type } = entry;
  const seasonYear = findSeasonYear(date);
  if (seasonYear !== schedule.year) {
    // `schedule` says nothing about the evenings of another season.
    const isSameSeason = seasonYear !== null && seasonYear === findSeasonYear(entry.date);
    return { ...entry, date, night: isSameSeason ? night : null };
  }
  const keepsNight =
    night !== null &&
    [getNightDate(schedule, night), getNightDate(schedule, night + 1)].includes(date);
  return { ...entry, date, night: keepsNight ? night : findDefaultNight(schedule, date, type) };
}
