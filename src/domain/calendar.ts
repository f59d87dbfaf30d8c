import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** The local calendar date of `instant`, as `yyyy-MM-dd`. */
export function toDateString(instant: Date): string {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Local midnight at the start of `date`. */
export function parseDate(date: string): Date {
  return parseISO(date);
}

export function shiftDate(date: string, dayCount: number): string {
  return toDateString(addDays(parseDate(date), dayCount));
}

/** The `yyyy-MM` part of `date`. */
export function getMonthKey(date: string): string {
  return date.slice(0, 7);
}

export function createMonthKey(year: number, month: number): string {
  return `${year}-${String(month).padStart(2, '0')}`;
}

/** Orders date strings, month keys or ISO instants from newest to oldest. */
export function compareDescending(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? 1 : -1;
}
