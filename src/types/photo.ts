import * as v from 'valibot';

export const photoSchema = v.object({
  /** The stem of the photo's file names. The pattern keeps it from naming a path. */
  id: v.pipe(v.string(), v.regex(/^[\w-]+$/)),
  width: v.number(),
  height: v.number(),
});

export type Photo = v.InferOutput<typeof photoSchema>;
