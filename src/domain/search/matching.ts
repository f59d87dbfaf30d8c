/** A text in lower case without accents and quotation marks, in both spellings of its umlauts. */
export interface NormalizedText {
  /** "Grüße" gives "grusse". */
  plain: string;
  /** "Grüße" gives "gruesse". */
  expanded: string;
}

export interface SearchTerm {
  /** Null for a word typed with an umlaut, so that "schön" does not match "schon". */
  plain: string | null;
  /** Null without an umlaut in either spelling, so that "er" does not match "Tür" as "tuer". */
  expanded: string | null;
}

/** Quotation marks, apostrophes, soft hyphens and zero-width spaces. */
const IGNORED_CHARACTERS = /["'`´„“”‚‘’ʼ«»‹›\u00AD\u200B]/g;
/** Typed between words, or added by the keyboard after two spaces. */
const TRAILING_PUNCTUATION = /[.,;:!?]$/;
const DASHES = /[\u2010-\u2015]/g;
const COMBINING_MARKS = /[\u0300-\u036F]/g;
const DECOMPOSED_UMLAUTS = /([aou])\u0308/g;

export function normalizeText(text: string): NormalizedText {
  const decomposed = text
    .replace(IGNORED_CHARACTERS, '')
    .normalize('NFKD')
    .toLowerCase()
    .replaceAll('ß', 'ss')
    .replace(DASHES, '-');
  return {
    plain: decomposed.replace(COMBINING_MARKS, ''),
    expanded: decomposed.replace(DECOMPOSED_UMLAUTS, '$1e').replace(COMBINING_MARKS, ''),
  };
}

/** One term for each distinct word. No character of `query` has a special meaning. */
export function parseQuery(query: string): SearchTerm[] {
  return [...new Set(query.split(/\s+/))]
    .map((word) => normalizeText(word.replace(TRAILING_PUNCTUATION, '')))
    .filter(({ plain }) => plain !== '')
    .map(({ plain, expanded }) => ({
      plain: plain === expanded ? plain : null,
      expanded: /[aou]e/.test(expanded) ? expanded : null,
    }));
}

export function containsTerm(text: NormalizedText, { plain, expanded }: SearchTerm): boolean {
  return (
    (plain !== null && text.plain.includes(plain)) ||
    (expanded !== null && text.expanded.includes(expanded))
  );
}

/** The `documents` that contain every term, in any order. No terms match nothing. */
export function searchDocuments<Document extends { normalized: NormalizedText }>(
  documents: readonly Document[],
  terms: readonly SearchTerm[],
): readonly Document[] {
  if (terms.length === 0) return [];
  return terms.reduce(
    (matches, term) => matches.filter(({ normalized }) => containsTerm(normalized, term)),
    documents,
  );
}
