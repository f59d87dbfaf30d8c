import * as v from 'valibot';
import { instantSchema } from './record';

/** Everything that a widget shows. It holds no user text, and no `null`, which iOS cannot store. */
const widgetSnapshotSchema = v.object({
  /** Such as "Dritte Nacht". */
  overline: v.string(),
  /** Such as "Lenzing". */
  title: v.string(),
  /** What opens next and when, such as "Nacht 4 morgen ab 18:00". */
  detail: v.string(),
  /** The whole state in one line for the lock screen, such as "Nacht 3 · Lenzing". */
  summary: v.string(),
  /** At most five characters, such as "3/12". */
  badge: v.string(),
  openNightCount: v.number(),
  /** `phase` runs from 0 (new) over 4 (full) to 7. Absent in entries that last for weeks. */
  moon: v.optional(v.object({ phase: v.picklist([0, 1, 2, 3, 4, 5, 6, 7]), label: v.string() })),
  /** The deep link path that a tap opens. */
  path: v.string(),
});

/** In ascending order. An entry applies from `startsAt` until the next one starts. */
export const widgetTimelineSchema = v.array(
  v.object({ startsAt: instantSchema, snapshot: widgetSnapshotSchema }),
);

export type WidgetSnapshot = v.InferOutput<typeof widgetSnapshotSchema>;
export type WidgetTimeline = v.InferOutput<typeof widgetTimelineSchema>;
