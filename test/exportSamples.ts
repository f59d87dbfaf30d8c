import { createEmptyCycle } from '../dev/scenarios/sampleCycles';
import { getChapter } from '../src/content/chapters';
import { getItem } from '../src/domain/arrays';
import { setAnswer } from '../src/domain/nightEntries';
import type { Cycle } from '../src/types/cycle';
import type { JournalEntry } from '../src/types/journal';

/** After the season of the samples, which is 2026/27. */
export const AFTER_SEASON = new Date(2027, 0, 7, 12);

/** Answers the first questions of each night in `answersByNight`. */
export function createAnsweredCycle(answersByNight: Record<number, string[]>): Cycle {
  let cycle = createEmptyCycle(2027);
  for (const [key, answers] of Object.entries(answersByNight)) {
    const night = Number(key);
    for (const [index, text] of answers.entries()) {
      const questionId = getItem(getChapter(night).questions, index).id;
      cycle = setAnswer(cycle, { night, questionId, text }, { now: AFTER_SEASON, unlocked: true });
    }
  }
  return cycle;
}

export function createEntry(
  fields: Pick<JournalEntry, 'text'> & Partial<JournalEntry>,
): JournalEntry {
  return {
    id: `entry-${fields.text}`,
    date: '2026-12-26',
    type: 'dream',
    night: null,
    photos: [],
    createdAt: AFTER_SEASON.toISOString(),
    updatedAt: AFTER_SEASON.toISOString(),
    ...fields,
  };
}
