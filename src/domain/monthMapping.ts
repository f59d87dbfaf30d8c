import type { Cycle } from '../types/cycle';
import { createMonthKey } from './calendar';

type Mapping = Pick<Cycle, 'year' | 'nightOneMonth'>;

const FIRST_MONTHS = { jan: 1, mar: 3 };

/** The month, from 1 to 12, that `night` stands for. */
export function getMonthOfNight({ nightOneMonth }: Mapping, night: number): number {
  return ((FIRST_MONTHS[nightOneMonth] + night - 2) % 12) + 1;
}

export function getNightOfMonth({ nightOneMonth }: Mapping, month: number): number {
  return ((month - FIRST_MONTHS[nightOneMonth] + 12) % 12) + 1;
}

/** The `yyyy-MM` of a cycle's `month`. With March first, January and February lie a year later. */
export function getCycleMonthKey({ year, nightOneMonth }: Mapping, month: number): string {
  return createMonthKey(month < FIRST_MONTHS[nightOneMonth] ? year + 1 : year, month);
}
