import type { Cycle, DraftWishes, NightEntry, SealedWishes, Wishes } from '../../types/cycle';
import type { JournalEntry } from '../../types/journal';
import type { Note } from '../../types/record';
import { getItem } from '../arrays';
import { formatNight, formatSeason, getMonthName } from '../format';
import { isDraftErased, isDraftUnrelated } from '../sealedDrafts';
import { isBlank } from '../text';
import {
  createConflictEntry,
  mergeById,
  mergeByKey,
  type MergeResult,
  type NoteLocation,
  orderByUpdate,
  resolveNotes,
} from './conflicts';

/** Collects the conflicts of one cycle's merge. */
interface MergeContext {
  year: number;
  conflictEntries: JournalEntry[];
}

function locateNote({ year }: MergeContext, fieldId: string, fieldLabel: string): NoteLocation {
  return { id: `${year}-${fieldId}`, label: `${fieldLabel}, Rauhnächte ${formatSeason(year)}` };
}

function mergeOptionalNotes(
  first: Note | null,
  second: Note | null,
  location: NoteLocation,
  context: MergeContext,
): Note | null {
  if (!first || !second) return first ?? second;
  return resolveNotes(first, second, location, context.conflictEntries);
}

/** Sealing ranks first, then the release count, then the opened thirteenth wish. */
function getWishProgress(wishes: Wishes): number {
  if (wishes.status === 'draft') return 0;
  return 1 + 2 * wishes.releases.length + (wishes.thirteenth.openedAt === null ? 0 : 1);
}

/** Returns `[leading, trailing]`: the cycle that is further along comes first. */
function orderByProgress(first: Cycle, second: Cycle): [Cycle, Cycle] {
  const lead =
    getWishProgress(first.wishes) - getWishProgress(second.wishes) ||
    Object.keys(first.nights).length - Object.keys(second.nights).length;
  if (lead === 0) return orderByUpdate(first, second);
  return lead > 0 ? [first, second] : [second, first];
}

function locateDraft(context: MergeContext, index: number): NoteLocation {
  return locateNote(context, `wish-${index + 1}`, `Wunsch ${index + 1}`);
}

function mergeDrafts(first: DraftWishes, second: DraftWishes, context: MergeContext): DraftWishes {
  const drafts = first.drafts.map((draft, index) => {
    const otherDraft = getItem(second.drafts, index);
    return (
      [draft, otherDraft].find(isDraftErased) ??
      resolveNotes(draft, otherDraft, locateDraft(context, index), context.conflictEntries)
    );
  });
  const years = [first, second].flatMap(({ carriedFromYear }) => carriedFromYear ?? []);
  if (years.length === 0) return { status: 'draft', drafts };
  return { status: 'draft', carriedFromYear: Math.min(...years), drafts };
}

/** Only unrelated drafts go to the journal. The others would reveal what is sealed. */
function replaceDrafts(
  { drafts }: DraftWishes,
  sealed: SealedWishes,
  context: MergeContext,
): SealedWishes {
  drafts.forEach((draft, index) => {
    if (isBlank(draft.text) || !isDraftUnrelated(draft, sealed)) return;
    context.conflictEntries.push(createConflictEntry(draft, locateDraft(context, index)));
  });
  return sealed;
}

function mergeSealedWishes(
  leading: SealedWishes,
  trailing: SealedWishes,
  context: MergeContext,
): SealedWishes {
  const location = locateNote(context, 'thirteenth', 'Notiz zum dreizehnten Wunsch');
  const trailingNote = trailing.thirteenth.note;
  if (leading.sealedAt !== trailing.sealedAt) {
    if (trailingNote && !isBlank(trailingNote.text)) {
      context.conflictEntries.push(createConflictEntry(trailingNote, location));
    }
    return leading;
  }
  return {
    ...leading,
    thirteenth: {
      encodedText: leading.thirteenth.encodedText,
      openedAt: leading.thirteenth.openedAt ?? trailing.thirteenth.openedAt,
      note: mergeOptionalNotes(leading.thirteenth.note, trailingNote, location, context),
    },
  };
}

function mergeWishes(leading: Wishes, trailing: Wishes, context: MergeContext): Wishes {
  if (leading.status === 'draft') {
    return trailing.status === 'draft'
      ? mergeDrafts(leading, trailing, context)
      : replaceDrafts(leading, trailing, context);
  }
  return trailing.status === 'draft'
    ? replaceDrafts(trailing, leading, context)
    : mergeSealedWishes(leading, trailing, context);
}

function mergeNightEntries(
  first: NightEntry,
  second: NightEntry,
  night: number,
  context: MergeContext,
): NightEntry {
  const [newer, older] = orderByUpdate(first, second);
  const closedEntry = newer.closedAt === null ? older : newer;
  return {
    ritualDone: newer.ritualDone || older.ritualDone,
    taskDone: newer.taskDone || older.taskDone,
    answers: mergeByKey(newer.answers, older.answers, (answer, otherAnswer, questionId) => {
      const location = locateNote(context, questionId, `Antwort, ${formatNight(night)}`);
      return resolveNotes(answer, otherAnswer, location, context.conflictEntries);
    }),
    closedAt: closedEntry.closedAt,
    closedLate: closedEntry.closedLate,
    updatedAt: newer.updatedAt,
  };
}

/** Merges two versions of one year. It never unseals a wish or lowers the release count. */
export function mergeCycles(first: Cycle, second: Cycle): MergeResult<Cycle> {
  const [leading, trailing] = orderByProgress(first, second);
  const context: MergeContext = { year: leading.year, conflictEntries: [] };
  const value: Cycle = {
    ...leading,
    archivedAt: trailing.archivedAt === null ? null : leading.archivedAt,
    wishes: mergeWishes(leading.wishes, trailing.wishes, context),
    nights: mergeByKey(leading.nights, trailing.nights, (entry, otherEntry, night) =>
      mergeNightEntries(entry, otherEntry, Number(night), context),
    ),
    monthNotes: mergeByKey(leading.monthNotes, trailing.monthNotes, (note, otherNote, month) => {
      const label = `Monatsnotiz ${getMonthName(Number(month)).name}`;
      const location = locateNote(context, `month-${month}`, label);
      return resolveNotes(note, otherNote, location, context.conflictEntries);
    }),
    transition: mergeOptionalNotes(
      leading.transition,
      trailing.transition,
      locateNote(context, 'transition', 'Dein Übergang'),
      context,
    ),
    checklist: mergeById(
      leading.checklist,
      trailing.checklist,
      (item, otherItem) => orderByUpdate(item, otherItem)[0],
    ),
    updatedAt: orderByUpdate(first, second)[0].updatedAt,
  };
  return { value, conflictEntries: context.conflictEntries };
}
