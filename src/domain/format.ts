import { NIGHT_ORDINALS } from '../content/labels';
import { MONTH_NAMES } from '../content/months';
import type { MonthName, Source } from '../types/content';
import { getItem } from './arrays';
import { parseDate, toDateString } from './calendar';

const WEEKDAY_NAMES = [
  'Sonntag',
  'Montag',
  'Dienstag',
  'Mittwoch',
  'Donnerstag',
  'Freitag',
  'Samstag',
];

/** `month` counts from 1. */
export function getMonthName(month: number): MonthName {
  return getItem(MONTH_NAMES, month - 1);
}

function formatMonthOfDate(date: string): string {
  return getMonthName(Number(date.slice(5, 7))).name;
}

export function getDayOfMonth(date: string): number {
  return Number(date.slice(8, 10));
}

/** "Samstag" */
export function formatWeekday(date: string): string {
  return getItem(WEEKDAY_NAMES, parseDate(date).getDay());
}

/** "26. Dezember" */
export function formatDay(date: string): string {
  return `${getDayOfMonth(date)}. ${formatMonthOfDate(date)}`;
}

/** "26. Dez." */
export function formatShortDay(date: string): string {
  const monthName = formatMonthOfDate(date);
  const shortName = monthName.length > 4 ? `${monthName.slice(0, 3)}.` : monthName;
  return `${getDayOfMonth(date)}. ${shortName}`;
}

/** "ab 18:00" on `date` itself, otherwise "ab 26. Dez." */
export function formatOpening(date: string, now: Date): string {
  return `ab ${date === toDateString(now) ? '18:00' : formatShortDay(date)}`;
}

/** "Samstag, 26. Dezember" */
export function formatWeekdayAndDay(date: string): string {
  return `${formatWeekday(date)}, ${formatDay(date)}`;
}

/** "26. Dezember 2026" */
export function formatFullDate(date: string): string {
  return `${formatDay(date)} ${date.slice(0, 4)}`;
}

/** "Dezember 2026", for a `yyyy-MM` key. */
export function formatMonthKey(monthKey: string): string {
  return `${formatMonthOfDate(monthKey)} ${monthKey.slice(0, 4)}`;
}

/** "2026/27", for the cycle of 2027. */
export function formatSeason(year: number): string {
  return `${year - 1}/${String(year).slice(2)}`;
}

/** "Dritte Nacht" */
export function formatNight(night: number): string {
  return `${getItem(NIGHT_ORDINALS, night - 1)} Nacht`;
}

/** "Brüder Grimm, Deutsche Sagen, 1816" */
export function formatSource({ author, title, year }: Source): string {
  return [author, title, year].filter(Boolean).join(', ');
}

/** "dritten", as in "Zur dritten Nacht". */
export function formatInflectedOrdinal(night: number): string {
  return `${getItem(NIGHT_ORDINALS, night - 1).toLowerCase()}n`;
}
