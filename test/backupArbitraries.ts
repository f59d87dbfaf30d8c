import fc from 'fast-check';
import { createEmptyCycle } from '../dev/scenarios/sampleCycles';
import { reconcileArchiveState } from '../src/domain/cycleLifecycle';
import { encodeWish } from '../src/domain/wishEncoding';
import { WORD_STYLES } from '../src/types/board';
import { ENTRY_TYPES } from '../src/types/journal';
import { BACKUP_TIME, createPhoto } from './backupDevice';

// Ids, dates and times come from small sets, so that two generated states collide often.
const date = fc.constantFrom('2025-12-31', '2026-01-01', '2026-12-24', '2027-01-03');
const instant = fc.constantFrom(...[1, 2, 3].map((day) => `2026-12-0${day}T23:30:00.000Z`));
const text = fc.oneof(fc.string({ unit: 'binary', maxLength: 12 }), fc.constant('🌙 "<b>"\n\\'));
const note = fc.record({ text, updatedAt: instant });
const optional = (arbitrary) => fc.option(arbitrary, { freq: 2 });
const byNumber = (arbitrary) => fc.dictionary(fc.constantFrom('1', '2', '12'), arbitrary);

function createRecords(prefix: string, fields) {
  const id = fc.constantFrom(...[1, 2, 3, 4].map((number) => `${prefix}-${number}`));
  return fc.uniqueArray(fc.record({ id, ...fields }), { selector: (record) => record.id });
}

const draftWishes = fc.record({
  status: fc.constant('draft'),
  drafts: fc.array(note, { minLength: 13, maxLength: 13 }),
});

const sealedWishes = fc
  .tuple(instant, fc.integer({ min: 0, max: 12 }), text, optional(note))
  .map(([sealedAt, releaseCount, wish, thirteenthNote]) => ({
    status: 'sealed',
    sealedAt,
    unreleased: Array.from({ length: 12 - releaseCount }, () => encodeWish(wish)),
    releases: Array.from({ length: releaseCount }, (_, index) => ({
      night: index + 1,
      mode: 'tear',
      releasedAt: sealedAt,
    })),
    thirteenth: {
      encodedText: encodeWish(wish),
      openedAt: thirteenthNote?.updatedAt ?? null,
      note: thirteenthNote,
    },
  }));

const cycle = fc
  .record({
    year: fc.constantFrom(2025, 2026, 2027),
    startDay: fc.constantFrom(24, 25),
    nightOneMonth: fc.constantFrom('jan', 'mar'),
    wishes: fc.oneof(draftWishes, sealedWishes),
    nights: byNumber(
      fc.record({
        ritualDone: fc.boolean(),
        taskDone: fc.boolean(),
        answers: fc.dictionary(fc.constantFrom('a', 'b'), note),
        closedAt: optional(instant),
        closedLate: fc.boolean(),
        updatedAt: instant,
      }),
    ).map((nights) =>
      // A question id is unique across all nights, and only a closed night can be late.
      Object.fromEntries(
        Object.entries(nights).map(([night, entry]) => {
          const answers = Object.entries(entry.answers).map(([id, answer]) => [night + id, answer]);
          const closedLate = entry.closedAt !== null && entry.closedLate;
          return [night, { ...entry, closedLate, answers: Object.fromEntries(answers) }];
        }),
      ),
    ),
    monthNotes: byNumber(note),
    transition: optional(note),
    updatedAt: instant,
  })
  .map((fields) => ({ ...createEmptyCycle(fields.year), ...fields }));

const cycles = fc.uniqueArray(cycle, { selector: ({ year }) => year }).map((list) => {
  const newestYear = Math.max(...list.map(({ year }) => year));
  return list.map((item) => reconcileArchiveState(item, newestYear, new Date(BACKUP_TIME)));
});

const entries = createRecords('entry', {
  date,
  type: fc.constantFrom(...ENTRY_TYPES),
  night: optional(fc.integer({ min: 1, max: 12 })),
  text,
  photos: fc.subarray(['a', 'b']),
  createdAt: instant,
  updatedAt: instant,
}).map((list) =>
  list.map((entry) => ({
    ...entry,
    photos: entry.photos.map((suffix) => createPhoto(`${entry.id}-${suffix}`)),
  })),
);

const cardNotes = createRecords('note', {
  cardId: fc.integer({ min: 1, max: 64 }),
  date,
  text,
  updatedAt: instant,
});

const fraction = fc.double({ min: 0.1, max: 1, noNaN: true });
const tileFields = { x: fraction, y: fraction, scale: fraction, rotation: fraction };
const words = createRecords('word', {
  ...tileFields,
  kind: fc.constant('word'),
  text,
  style: fc.constantFrom(...WORD_STYLES),
  updatedAt: instant,
});
const images = createRecords('image', { ...tileFields, updatedAt: instant }).map((list) =>
  list.map((item) => ({ ...item, kind: 'image', photo: createPhoto(item.id) })),
);
const board = fc.tuple(words, images).map((lists) => lists.flat());

/** Everything that a device can hold, in the form that `createDevice` takes. */
export const deviceDataArbitrary = fc.record({ cycles, entries, cardNotes, board });
