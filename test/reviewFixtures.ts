import { getChapter } from '../src/content/chapters';
import { getItem } from '../src/domain/arrays';
import { setMonthNote } from '../src/domain/cycleEdits';
import { setAnswer } from '../src/domain/nightEntries';
import { getSeasonEnd } from '../src/domain/season';
import type { Cycle } from '../src/types/cycle';
import type { JournalEntry } from '../src/types/journal';
import { createTestEntry } from './createTestEntry';

function createContext(cycle: Cycle) {
  return { now: getSeasonEnd(cycle.year), unlocked: true };
}

export function getFirstQuestion(night: number) {
  return getItem(getChapter(night).questions, 0);
}

/** Answers the first question of `night`. */
export function addAnswer(cycle: Cycle, night: number, text: string) {
  const questionId = getFirstQuestion(night).id;
  return setAnswer(cycle, { night, questionId, text }, createContext(cycle));
}

export function addMonthNote(cycle: Cycle, month: number, text: string) {
  return setMonthNote(cycle, { month, text }, createContext(cycle));
}

/** An entry whose id equals its `text`. */
export function createEntry(
  date: string,
  text: string,
  overrides: Partial<JournalEntry> = {},
): JournalEntry {
  return createTestEntry(date, { id: text, text, ...overrides });
}
