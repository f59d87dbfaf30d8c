import * as v from 'valibot';
import { photoSchema } from './photo';
import { instantSchema } from './record';

export const WORD_STYLES = ['paper', 'sage', 'gold', 'plain'] as const;

const tileEntries = {
  id: v.string(),
  /** The tile's centre, as a fraction of the canvas width. */
  x: v.number(),
  /** The tile's centre, as a fraction of the canvas height. */
  y: v.number(),
  scale: v.number(),
  /** Clockwise, in radians. */
  rotation: v.number(),
  updatedAt: instantSchema,
};

export const boardItemSchema = v.variant('kind', [
  v.object({
    ...tileEntries,
    kind: v.literal('word'),
    text: v.string(),
    style: v.picklist(WORD_STYLES),
  }),
  v.object({ ...tileEntries, kind: v.literal('image'), photo: photoSchema }),
]);

export type WordStyle = (typeof WORD_STYLES)[number];
export type BoardItem = v.InferOutput<typeof boardItemSchema>;
