import type { CardNote } from '../../types/cardNote';
import type { Cycle } from '../../types/cycle';
import type { JournalEntry } from '../../types/journal';
import { compareDescending, toDateString } from '../calendar';
import { getCycleMonthKey } from '../monthMapping';
import { getNightDate, getSeasonEnd } from '../season';
import { readThirteenthWish } from '../wishes';
import { type NormalizedText, normalizeText } from './matching';

/** Where a text was written. */
type SearchSource =
  | { kind: 'entry'; entry: JournalEntry }
  | { kind: 'cardNote'; cardId: number }
  | { kind: 'answer'; year: number; night: number; questionId: string }
  | { kind: 'monthNote'; year: number; month: number }
  | { kind: 'transition' | 'thirteenthWish' | 'thirteenthNote'; year: number };

export interface SearchDocument {
  key: string;
  source: SearchSource;
  /** Orders the results. */
  date: string;
  text: string;
  normalized: NormalizedText;
}

interface SearchableRecords {
  entries: readonly JournalEntry[];
  cardNotes: readonly CardNote[];
  cycles: readonly Cycle[];
}

function createDocument(
  id: string,
  source: SearchSource,
  date: string,
  text: string,
): SearchDocument {
  return { key: `${source.kind}/${id}`, source, date, text, normalized: normalizeText(text) };
}

/** Records are immutable, so a record that is the same object still has the same text. */
function cacheByIdentity<Item extends object, Result>(
  compute: (item: Item) => Result,
): (item: Item) => Result {
  const results = new WeakMap<Item, Result>();
  return (item) => {
    const result = results.get(item) ?? compute(item);
    results.set(item, result);
    return result;
  };
}

const getEntryDocument = cacheByIdentity((entry: JournalEntry) =>
  createDocument(entry.id, { kind: 'entry', entry }, entry.date, entry.text),
);

const getCardNoteDocument = cacheByIdentity(({ id, cardId, date, text }: CardNote) =>
  createDocument(id, { kind: 'cardNote', cardId }, date, text),
);

const getCycleDocuments = cacheByIdentity((cycle: Cycle): SearchDocument[] => {
  const { year } = cycle;
  const answers = Object.entries(cycle.nights).flatMap(([nightKey, nightEntry]) =>
    Object.entries(nightEntry.answers).map(([questionId, { text }]) => {
      const night = Number(nightKey);
      const source = { kind: 'answer', year, night, questionId } as const;
      return createDocument(
        `${year}/${night}/${questionId}`,
        source,
        getNightDate(cycle, night),
        text,
      );
    }),
  );
  const monthNotes = Object.entries(cycle.monthNotes).map(([monthNumber, { text }]) => {
    const month = Number(monthNumber);
    const date = `${getCycleMonthKey(cycle, month)}-01`;
    return createDocument(`${year}/${month}`, { kind: 'monthNote', year, month }, date, text);
  });
  const thirteenthWish = readThirteenthWish(cycle);
  const seasonTexts = [
    ['transition', cycle.transition?.text],
    ['thirteenthWish', thirteenthWish?.text],
    ['thirteenthNote', thirteenthWish?.note],
  ] as const;
  const seasonEndDate = toDateString(getSeasonEnd(year));
  const seasonDocuments = seasonTexts.flatMap(([kind, text]) =>
    text ? createDocument(String(year), { kind, year }, seasonEndDate, text) : [],
  );
  return [...answers, ...monthNotes, ...seasonDocuments];
});

/** Everything that search covers, newest first. Only a new or changed record is normalized. */
export function collectSearchDocuments({
  entries,
  cardNotes,
  cycles,
}: SearchableRecords): SearchDocument[] {
  return [
    ...entries.map(getEntryDocument),
    ...cardNotes.map(getCardNoteDocument),
    ...cycles.flatMap(getCycleDocuments),
  ].sort((first, second) => compareDescending(first.date, second.date));
}
