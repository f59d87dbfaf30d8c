import { LIBRARY } from '../content/library';
import type { LoreEntry, Origin } from '../types/content';
import { formatSource } from './format';
import { containsTerm, normalizeText, parseQuery, type SearchTerm } from './search/matching';

export const ORIGINS: readonly Origin[] = ['custom', 'symbol', 'modern'];

/** Null and the empty query match every entry. */
export interface LibraryFilter {
  query: string;
  origin: Origin | null;
  topic: string | null;
}

export type LibraryRow =
  { kind: 'topic'; topic: string; entryCount: number } | { kind: 'entry'; entry: LoreEntry };

export const EMPTY_LIBRARY_FILTER: LibraryFilter = { query: '', origin: null, topic: null };

function matchesTerms(entry: LoreEntry, topic: string, terms: readonly SearchTerm[]): boolean {
  if (terms.length === 0) return true;
  const { title, text, region, sources } = entry;
  const normalized = normalizeText(
    [topic, title, text, region, ...sources.map(formatSource)].join(' '),
  );
  return terms.every((term) => containsTerm(normalized, term));
}

/** Each topic that has a matching entry, followed by those entries. */
export function selectLibraryRows(filter: LibraryFilter): LibraryRow[] {
  const terms = parseQuery(filter.query);
  return LIBRARY.flatMap(({ topic, entries }): LibraryRow[] => {
    if (filter.topic !== null && filter.topic !== topic) return [];
    const matches = entries
      .filter(({ origin }) => filter.origin === null || origin === filter.origin)
      .filter((entry) => matchesTerms(entry, topic, terms));
    if (matches.length === 0) return [];
    return [
      { kind: 'topic', topic, entryCount: matches.length },
      ...matches.map((entry) => ({ kind: 'entry' as const, entry })),
    ];
  });
}
