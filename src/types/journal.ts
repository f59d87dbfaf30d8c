import * as v from 'valibot';
import { photoSchema } from './photo';
import { dateSchema, instantSchema, nightNumberSchema } from './record';

export const ENTRY_TYPES = ['thought', 'dream', 'encounter', 'observation'] as const;

/** An entry's cycle is not stored: it follows from `date`. */
export const journalEntrySchema = v.object({
  id: v.string(),
  date: dateSchema,
  type: v.picklist(ENTRY_TYPES),
  night: v.nullable(nightNumberSchema),
  text: v.string(),
  photos: v.array(photoSchema),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export type EntryType = (typeof ENTRY_TYPES)[number];
export type JournalEntry = v.InferOutput<typeof journalEntrySchema>;
