import * as v from 'valibot';
import { instantSchema, nightNumberSchema, noteSchema } from './record';

/** A night or a month as an object key. */
const oneToTwelveKeySchema = v.pipe(v.string(), v.regex(/^([1-9]|1[0-2])$/));

const releaseSchema = v.object({
  night: nightNumberSchema,
  mode: v.picklist(['tear', 'burn']),
  releasedAt: instantSchema,
});

/** The oldest cycle whose unsealed drafts were carried over into these wishes, if there is one. */
const carriedFromYearSchema = v.optional(v.number());

const draftWishesSchema = v.object({
  status: v.literal('draft'),
  carriedFromYear: carriedFromYearSchema,
  drafts: v.pipe(v.array(noteSchema), v.length(13)),
});

/** Bytes as hexadecimal digits; see `domain/wishEncoding`. */
const encodedTextSchema = v.pipe(v.string(), v.regex(/^[0-9a-f]*$/));

const sealedWishesSchema = v.object({
  status: v.literal('sealed'),
  carriedFromYear: carriedFromYearSchema,
  sealedAt: instantSchema,
  /** The wishes still to be released. The thirteenth is kept apart, so no release can take it. */
  unreleased: v.array(encodedTextSchema),
  releases: v.array(releaseSchema),
  thirteenth: v.object({
    encodedText: encodedTextSchema,
    openedAt: v.nullable(instantSchema),
    note: v.nullable(noteSchema),
  }),
});

const nightEntrySchema = v.object({
  ritualDone: v.boolean(),
  taskDone: v.boolean(),
  /** By question id. */
  answers: v.record(v.string(), noteSchema),
  closedAt: v.nullable(instantSchema),
  closedLate: v.boolean(),
  updatedAt: instantSchema,
});

const checklistItemSchema = v.object({
  id: v.string(),
  label: v.string(),
  done: v.boolean(),
  updatedAt: instantSchema,
});

export const cycleSchema = v.object({
  /** The year of the cycle's January. It identifies the cycle. */
  year: v.pipe(v.number(), v.integer(), v.minValue(1000), v.maxValue(9999)),
  /** The day in December on whose evening night 1 opens. */
  startDay: v.picklist([24, 25]),
  nightOneMonth: v.picklist(['jan', 'mar']),
  archivedAt: v.nullable(instantSchema),
  wishes: v.pipe(
    v.variant('status', [draftWishesSchema, sealedWishesSchema]),
    v.check(
      (wishes) =>
        wishes.status === 'draft' || wishes.unreleased.length + wishes.releases.length === 12,
    ),
  ),
  /** By night number. A night is present from its first action on. */
  nights: v.record(oneToTwelveKeySchema, nightEntrySchema),
  /** By month number. */
  monthNotes: v.record(oneToTwelveKeySchema, noteSchema),
  transition: v.nullable(noteSchema),
  checklist: v.array(checklistItemSchema),
  updatedAt: instantSchema,
});

export type Cycle = v.InferOutput<typeof cycleSchema>;
export type CycleChoices = Pick<Cycle, 'startDay' | 'nightOneMonth'>;
export type CycleState = 'preparation' | 'active' | 'reflection' | 'archived';
export type Wishes = Cycle['wishes'];
export type DraftWishes = v.InferOutput<typeof draftWishesSchema>;
export type SealedWishes = v.InferOutput<typeof sealedWishesSchema>;
export type Release = v.InferOutput<typeof releaseSchema>;
export type ReleaseMode = Release['mode'];
export type NightEntry = v.InferOutput<typeof nightEntrySchema>;
export type ChecklistItem = v.InferOutput<typeof checklistItemSchema>;
