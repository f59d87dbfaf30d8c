import * as v from 'valibot';

/** A calendar date as `yyyy-MM-dd`. It never shifts with the time zone. */
export const dateSchema = v.pipe(v.string(), v.isoDate());

/** An instant as written by `Date.toISOString`, so that string order is time order. */
export const instantSchema = v.pipe(v.string(), v.isoTimestamp());

export const nightNumberSchema = v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(12));

/** A free text of the user. Editors limit its length; storage never does. */
export const noteSchema = v.object({ text: v.string(), updatedAt: instantSchema });

export type Note = v.InferOutput<typeof noteSchema>;

/** The `updatedAt` of a default value, so that any change by the user is newer. */
export const NEVER_UPDATED = new Date(0).toISOString();
