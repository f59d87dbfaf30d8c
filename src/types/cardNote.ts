import * as v from 'valibot';
import { dateSchema, noteSchema } from './record';

export const cardNoteSchema = v.object({
  id: v.string(),
  cardId: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(64)),
  date: dateSchema,
  ...noteSchema.entries,
});

export type CardNote = v.InferOutput<typeof cardNoteSchema>;
