import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { getISODay } from 'date-fns/getISODay';
import { createSequence } from './arrays';
import { getMonthKey, parseDate, toDateString } from './calendar';

export const DAYS_PER_WEEK = 7;
export const MONTHS_PER_YEAR = 12;

export function shiftMonthKey(monthKey: string, monthCount: number): string {
  return getMonthKey(toDateString(addMonths(parseDate(`${monthKey}-01`), monthCount)));
}

/** The dates of a month in weeks from Monday to Sunday. A day of another month is null. */
export function getMonthWeeks(monthKey: string): (string | null)[][] {
  const firstDay = parseDate(`${monthKey}-01`);
  const dayCount = getDaysInMonth(firstDay);
  const leadingCount = getISODay(firstDay) - 1;
  return createSequence(Math.ceil((leadingCount + dayCount) / DAYS_PER_WEEK)).map((week) =>
    createSequence(DAYS_PER_WEEK).map((weekday) => {
      const day = (week - 1) * DAYS_PER_WEEK + weekday - leadingCount;
      return day >= 1 && day <= dayCount ? `${monthKey}-${String(day).padStart(2, '0')}` : null;
    }),
  );
}
