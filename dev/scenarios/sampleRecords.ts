import { parseDate, shiftDate, toDateString } from '../../src/domain/calendar';
import { getCurrentNight, getSeasonYear } from '../../src/domain/season';
import type { RandomSource } from '../../src/domain/wishes';
import type { BoardItem, WordStyle } from '../../src/types/board';
import type { CardNote } from '../../src/types/cardNote';
import { ENTRY_TYPES, type JournalEntry } from '../../src/types/journal';
import type { Photo } from '../../src/types/photo';
import { createSampleText, pickItem } from './sampleText';

export interface SampleContext {
  now: Date;
  random: RandomSource;
  createPhoto(): Photo;
}

/** The number of photos of the newest entries. Older entries have none. */
const PHOTO_COUNTS = [0, 2, 0, 0, 1, 0, 0, 4, 0, 0, 0, 0, 1];

/** `entryCount` entries, spread evenly over the `dayCount` days up to today. */
export function createSampleEntries(
  entryCount: number,
  dayCount: number,
  { now, random, createPhoto }: SampleContext,
): JournalEntry[] {
  const today = toDateString(now);
  return Array.from({ length: entryCount }, (_, index) => {
    const date = shiftDate(today, -Math.floor((index * dayCount) / entryCount));
    const writtenAt = parseDate(date);
    return {
      id: `sample-entry-${index}`,
      date,
      type: pickItem(ENTRY_TYPES, random),
      night: getCurrentNight({ year: getSeasonYear(writtenAt), startDay: 24 }, writtenAt),
      text: createSampleText(random, 8),
      photos: Array.from({ length: PHOTO_COUNTS[index] ?? 0 }, createPhoto),
      createdAt: writtenAt.toISOString(),
      updatedAt: writtenAt.toISOString(),
    };
  });
}

/** One note every fourth day, before today. */
export function createSampleCardNotes(
  noteCount: number,
  { now, random }: SampleContext,
): CardNote[] {
  return Array.from({ length: noteCount }, (_, index) => {
    const date = shiftDate(toDateString(now), -4 * (index + 1));
    return {
      id: `sample-note-${index}`,
      cardId: ((index * 5) % 20) + (Math.floor(index / 8) % 45) + 1,
      date,
      text: createSampleText(random, 2),
      updatedAt: parseDate(date).toISOString(),
    };
  });
}

export function createSampleBoard({ now, createPhoto }: SampleContext): BoardItem[] {
  const base = { scale: 1, updatedAt: now.toISOString() };
  const createImage = (id: string, x: number, y: number, rotation: number): BoardItem => ({
    ...base,
    ...{ id, x, y, rotation, kind: 'image', photo: createPhoto() },
  });
  const createWord = (text: string, style: WordStyle, x: number, y: number): BoardItem => ({
    ...base,
    ...{ id: `sample-word-${style}`, x, y, rotation: (x - 0.5) / 3, kind: 'word', text, style },
  });
  return [
    createImage('sample-image-1', 0.32, 0.22, -0.08),
    createImage('sample-image-2', 0.66, 0.6, 0.06),
    createWord('Weite', 'gold', 0.72, 0.27),
    createWord('Mehr draußen sein', 'paper', 0.36, 0.44),
    createWord('Langsam', 'sage', 0.25, 0.74),
    createWord('Ans Meer', 'plain', 0.62, 0.87),
  ];
}
