import type { Cycle } from '../types/cycle';
import { getMonthKey, toDateString } from './calendar';
import { getCycleMonthKey } from './monthMapping';
import { isNightOpen, NIGHT_NUMBERS } from './season';

/** What the rules depend on besides the cycle. */
export interface AccessContext {
  now: Date;
  unlocked: boolean;
}

export interface NightAccess {
  isOpen: boolean;
  /** Ritual, task, questions, share card and night sheet need the purchase. */
  needsPurchase: boolean;
  /** Story, lore and archetype. */
  canReadStory: boolean;
  /** Releasing and closing, which are free. */
  canAct: boolean;
  /** Checkoffs and answers. */
  canWrite: boolean;
}

export function getNightAccess(cycle: Cycle, night: number, context: AccessContext): NightAccess {
  const isOpen = isNightOpen(cycle, night, context.now);
  const needsPurchase = night > 1 && !context.unlocked;
  // An action on any other number would store a cycle that its schema rejects.
  const canAct = isOpen && cycle.archivedAt === null && NIGHT_NUMBERS.includes(night);
  return {
    isOpen,
    needsPurchase,
    canReadStory: isOpen || !needsPurchase,
    canAct,
    canWrite: canAct && !needsPurchase,
  };
}

export function canWriteTransition(cycle: Cycle, { unlocked }: AccessContext): boolean {
  return unlocked && cycle.archivedAt === null;
}

/** In an archived cycle, a month's note stays editable until that month has ended. */
export function canWriteMonthNote(cycle: Cycle, month: number, context: AccessContext): boolean {
  if (!Number.isInteger(month) || month < 1 || month > 12) return false;
  const hasMonthEnded = getCycleMonthKey(cycle, month) < getMonthKey(toDateString(context.now));
  return context.unlocked && (cycle.archivedAt === null || !hasMonthEnded);
}
