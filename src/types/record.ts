import * as v from 'valibot';

const DAYS_PER_MONTH = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

/** Uses arithmetic, because it runs for every loaded record and `Date` is slow on Hermes. */
function isDayWithinMonth(date: string): boolean {
  const year = Number(date.slice(0, 4));
  const month = Number(date.slice(5, 7));
  const day = Number(date.slice(8));
  const isLeapYear = year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
  const dayCount = month === 2 && isLeapYear ? 29 : DAYS_PER_MONTH[month - 1];
  return dayCount !== undefined && day <= dayCount;
}

/** A calendar date as `yyyy-MM-dd`. It never shifts with the time zone. */
export const dateSchema = v.pipe(v.string(), v.isoDate(), v.check(isDayWithinMonth));

/** An instant as written by `Date.toISOString`, so that string order is time order. */
export const instantSchema = v.pipe(v.string(), v.isoTimestamp(), v.includes('T'), v.endsWith('Z'));

export const nightNumberSchema = v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(12));

/** A free text of the user. Editors limit its length; storage never does. */
export const noteSchema = v.object({ text: v.string(), updatedAt: instantSchema });

export type Note = v.InferOutput<typeof noteSchema>;

/** The `updatedAt` of a default value, so that any change by the user is newer. */
export const NEVER_UPDATED = new Date(0).toISOString();
