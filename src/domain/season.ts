import { NIGHT_COUNT } from '../constants/limits';
import type { Cycle, CycleState } from '../types/cycle';
import { createSequence } from './arrays';
import { toDateString } from './calendar';

/** All that a cycle's dates depend on. */
export type Schedule = Pick<Cycle, 'year' | 'startDay'>;

export const NIGHT_NUMBERS: readonly number[] = createSequence(NIGHT_COUNT);
export const OPENING_HOUR = 18;

/** From this hour on, Home leads with the coming night. */
const PREVIEW_HOUR = 12;
const DECEMBER = 11;
const OCTOBER = 9;

/** The running season up to 6 January, and the coming one from 7 January. */
export function getSeasonYear(now: Date): number {
  const year = now.getFullYear();
  return now < getSeasonEnd(year) ? year : year + 1;
}

/** 7 January 00:00, when the thirteenth wish opens. */
export function getSeasonEnd(year: number): Date {
  return new Date(year, 0, 7);
}

/** The first and last date on which a journal entry belongs to the cycle of `year`. */
export function getSeasonDateRange(year: number): { firstDate: string; lastDate: string } {
  return { firstDate: `${year - 1}-12-21`, lastDate: `${year}-01-06` };
}

/** 18:00 local time on the evening of `night`. Night 13 gives the end of night 12. */
export function getNightOpeningTime(schedule: Schedule, night: number): Date {
  return new Date(schedule.year - 1, DECEMBER, schedule.startDay + night - 1, OPENING_HOUR);
}

export function getNightDate(schedule: Schedule, night: number): string {
  return toDateString(getNightOpeningTime(schedule, night));
}

/** Whether a checkoff, answer, closing or release is stored for `night`. */
export function hasNightAction(cycle: Cycle, night: number): boolean {
  const hasRelease =
    cycle.wishes.status === 'sealed' &&
    cycle.wishes.releases.some((release) => release.night === night);
  return hasRelease || night in cycle.nights;
}

/** A night that holds an action stays open, so a clock that is set back locks nothing again. */
export function isNightOpen(cycle: Cycle, night: number, now: Date): boolean {
  return hasNightAction(cycle, night) || now >= getNightOpeningTime(cycle, night);
}

export function getCycleState(cycle: Cycle, now: Date): CycleState {
  if (cycle.archivedAt !== null) return 'archived';
  if (now >= getSeasonEnd(cycle.year)) return 'reflection';
  return NIGHT_NUMBERS.some((night) => isNightOpen(cycle, night, now)) ? 'active' : 'preparation';
}

/** The first night whose opening time lies ahead, or null after the twelfth has opened. */
export function getComingNight(schedule: Schedule, now: Date): number | null {
  return NIGHT_NUMBERS.find((night) => now < getNightOpeningTime(schedule, night)) ?? null;
}

/** The night that runs from its 18:00 to the next 18:00, or null outside the twelve. */
export function getCurrentNight(schedule: Schedule, now: Date): number | null {
  const night = NIGHT_NUMBERS.find(
    (candidate) => now < getNightOpeningTime(schedule, candidate + 1),
  );
  return night !== undefined && now >= getNightOpeningTime(schedule, night) ? night : null;
}

/** The night that Home leads with, or null once the twelfth night has ended. */
export function getFeaturedNight(schedule: Schedule, now: Date): number | null {
  const currentNight = getCurrentNight(schedule, now);
  const comingNight = getComingNight(schedule, now);
  const isAfternoon = now.getHours() >= PREVIEW_HOUR && now.getHours() < OPENING_HOUR;
  return isAfternoon ? (comingNight ?? currentNight) : (currentNight ?? comingNight);
}

/** From 1 October until the end of that season. */
export function canStartNextCycle(currentYear: number, now: Date): boolean {
  const seasonYear = getSeasonYear(now);
  return seasonYear > currentYear && now >= new Date(seasonYear - 1, OCTOBER, 1);
}

/** 25 December while only that start still allows sealing, otherwise 24 December. */
export function getDefaultStartDay(now: Date): Schedule['startDay'] {
  const year = getSeasonYear(now);
  return getCurrentNight({ year, startDay: 24 }, now) === 1 ? 25 : 24;
}
