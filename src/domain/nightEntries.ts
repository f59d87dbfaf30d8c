// Each action returns the unchanged `cycle` when the rules refuse it.
import type { Cycle, NightEntry } from '../types/cycle';
import { NEVER_UPDATED } from '../types/record';
import { type AccessContext, getNightAccess } from './access';
import { createNote } from './note';
import { getNightOpeningTime } from './season';

export type Checkoff = 'ritualDone' | 'taskDone';

const EMPTY_ENTRY: NightEntry = {
  ritualDone: false,
  taskDone: false,
  answers: {},
  closedAt: null,
  closedLate: false,
  updatedAt: NEVER_UPDATED,
};

export function getNightEntry(cycle: Cycle, night: number): NightEntry {
  return cycle.nights[night] ?? EMPTY_ENTRY;
}

export function isNightClosed(cycle: Cycle, night: number): boolean {
  return getNightEntry(cycle, night).closedAt !== null;
}

export function getAnswer(cycle: Cycle, night: number, questionId: string): string {
  return getNightEntry(cycle, night).answers[questionId]?.text ?? '';
}

function patchEntry(cycle: Cycle, night: number, patch: Partial<NightEntry>, now: Date): Cycle {
  const entry = { ...getNightEntry(cycle, night), ...patch, updatedAt: now.toISOString() };
  return { ...cycle, nights: { ...cycle.nights, [night]: entry } };
}

export function setCheckoff(
  cycle: Cycle,
  { night, checkoff, isDone }: { night: number; checkoff: Checkoff; isDone: boolean },
  context: AccessContext,
): Cycle {
  if (!getNightAccess(cycle, night, context).canWrite) return cycle;
  return patchEntry(cycle, night, { [checkoff]: isDone }, context.now);
}

export function setAnswer(
  cycle: Cycle,
  { night, questionId, text }: { night: number; questionId: string; text: string },
  context: AccessContext,
): Cycle {
  if (!getNightAccess(cycle, night, context).canWrite) return cycle;
  const { answers } = getNightEntry(cycle, night);
  const patch = { answers: { ...answers, [questionId]: createNote(text, context.now) } };
  return patchEntry(cycle, night, patch, context.now);
}

export function closeNight(cycle: Cycle, night: number, context: AccessContext): Cycle {
  const { now } = context;
  if (isNightClosed(cycle, night) || !getNightAccess(cycle, night, context).canAct) return cycle;
  const closedLate = now > getNightOpeningTime(cycle, night + 1);
  return patchEntry(cycle, night, { closedAt: now.toISOString(), closedLate }, now);
}
