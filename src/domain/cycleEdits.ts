// Each action returns the unchanged `cycle` when the rules refuse it.
import type { ChecklistItem, Cycle } from '../types/cycle';
import { type AccessContext, canWriteMonthNote, canWriteTransition } from './access';
import { createNote } from './note';
import { getCycleState } from './season';

export function canChangeStartDay(cycle: Cycle, now: Date): boolean {
  return getCycleState(cycle, now) === 'preparation';
}

export function setStartDay(cycle: Cycle, startDay: Cycle['startDay'], now: Date): Cycle {
  return canChangeStartDay(cycle, now) ? { ...cycle, startDay } : cycle;
}

export function setNightOneMonth(cycle: Cycle, nightOneMonth: Cycle['nightOneMonth']): Cycle {
  return cycle.archivedAt === null ? { ...cycle, nightOneMonth } : cycle;
}

export function setTransition(cycle: Cycle, text: string, context: AccessContext): Cycle {
  if (!canWriteTransition(cycle, context)) return cycle;
  return { ...cycle, transition: createNote(text, context.now) };
}

export function setMonthNote(
  cycle: Cycle,
  { month, text }: { month: number; text: string },
  context: AccessContext,
): Cycle {
  if (!canWriteMonthNote(cycle, month, context)) return cycle;
  return { ...cycle, monthNotes: { ...cycle.monthNotes, [month]: createNote(text, context.now) } };
}

/** Replaces the item with the same id, or appends it. */
export function saveChecklistItem(
  cycle: Cycle,
  item: Omit<ChecklistItem, 'updatedAt'>,
  now: Date,
): Cycle {
  if (cycle.archivedAt !== null) return cycle;
  const savedItem = { ...item, updatedAt: now.toISOString() };
  const checklist = cycle.checklist.some(({ id }) => id === item.id)
    ? cycle.checklist.map((existing) => (existing.id === item.id ? savedItem : existing))
    : [...cycle.checklist, savedItem];
  return { ...cycle, checklist };
}

export function removeChecklistItem(cycle: Cycle, itemId: string): Cycle {
  if (cycle.archivedAt !== null) return cycle;
  return { ...cycle, checklist: cycle.checklist.filter(({ id }) => id !== itemId) };
}
