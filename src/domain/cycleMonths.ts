import type { Cycle } from '../types/cycle';
import { getCycleMonthKey, getMonthOfNight } from './monthMapping';
import { NIGHT_NUMBERS } from './season';

/** One of the twelve calendar months that a cycle's nights stand for. */
export interface CycleMonth {
  night: number;
  /** From 1 to 12. */
  month: number;
  /** `yyyy-MM` */
  monthKey: string;
}

export function getCycleMonth(cycle: Cycle, night: number): CycleMonth {
  const month = getMonthOfNight(cycle, night);
  return { night, month, monthKey: getCycleMonthKey(cycle, month) };
}

/** In calendar order, which is also the order of the nights. */
export function listCycleMonths(cycle: Cycle): CycleMonth[] {
  return NIGHT_NUMBERS.map((night) => getCycleMonth(cycle, night));
}

/** Undefined if `cycle` does not cover `monthKey`. */
export function findCycleMonth(cycle: Cycle, monthKey: string): CycleMonth | undefined {
  return listCycleMonths(cycle).find((cycleMonth) => cycleMonth.monthKey === monthKey);
}

export function getMonthNote(cycle: Cycle, month: number): string {
  return cycle.monthNotes[month]?.text ?? '';
}
