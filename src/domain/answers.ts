import { getChapter } from '../content/chapters';
import type { Cycle } from '../types/cycle';
import { getAnswer } from './nightEntries';
import { NIGHT_NUMBERS } from './season';
import { isBlank } from './text';

export interface AnsweredQuestion {
  question: string;
  answer: string;
}

export interface EarlierAnswer {
  year: number;
  answer: string;
}

/** The questions of `night` with a non-blank answer, in the chapter's order. */
export function listAnsweredQuestions(cycle: Cycle, night: number): AnsweredQuestion[] {
  return getChapter(night)
    .questions.map(({ id, text }) => ({ question: text, answer: getAnswer(cycle, night, id) }))
    .filter(({ answer }) => !isBlank(answer));
}

export function countAnswers(cycle: Cycle): number {
  return NIGHT_NUMBERS.flatMap((night) => listAnsweredQuestions(cycle, night)).length;
}

/** The non-blank answers to one question from the cycles before `year`, in the order of `cycles`. */
export function listEarlierAnswers(
  cycles: readonly Cycle[],
  { year, night, questionId }: { year: number; night: number; questionId: string },
): EarlierAnswer[] {
  return cycles
    .filter((cycle) => cycle.year < year)
    .map((cycle) => ({ year: cycle.year, answer: getAnswer(cycle, night, questionId) }))
    .filter(({ answer }) => !isBlank(answer));
}
