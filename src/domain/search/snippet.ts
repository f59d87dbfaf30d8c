import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { getItem } from '../arrays';
import { containsTerm, normalizeText, type SearchTerm } from './matching';

interface SnippetSegment {
  text: string;
  isMatch: boolean;
}

/** Few enough that the first match lies within the three lines of a result on a small phone. */
const LEADING_WORD_COUNT = 4;
const MAX_LEADING_GRAPHEME_COUNT = 48;
const WORD_COUNT = 32;

/** Splits `word` into graphemes and marks those that a term covers. */
function markGraphemes(word: string, terms: readonly SearchTerm[]): SnippetSegment[] {
  const graphemes = [...splitGraphemes(word)];
  const normalizedGraphemes = graphemes.map(normalizeText);
  const ranges: [firstIndex: number, lastIndex: number][] = [];
  for (const spelling of ['plain', 'expanded'] as const) {
    const parts = normalizedGraphemes.map((normalized) => normalized[spelling]);
    const normalizedWord = parts.join('');
    const graphemeIndexByOffset = parts.flatMap((part, index) => part.split('').map(() => index));
    for (const term of terms.flatMap((candidate) => candidate[spelling] ?? [])) {
      let offset = normalizedWord.indexOf(term);
      while (offset !== -1) {
        const endOffset = offset + term.length;
        ranges.push([
          getItem(graphemeIndexByOffset, offset),
          getItem(graphemeIndexByOffset, endOffset - 1),
        ]);
        offset = normalizedWord.indexOf(term, endOffset);
      }
    }
  }
  return graphemes.map((text, index) => ({
    text,
    isMatch: ranges.some(([firstIndex, lastIndex]) => index >= firstIndex && index <= lastIndex),
  }));
}

function joinSegments(segments: readonly SnippetSegment[]): SnippetSegment[] {
  const joinedSegments: SnippetSegment[] = [];
  for (const { text, isMatch } of segments) {
    const previous = joinedSegments.at(-1);
    if (previous?.isMatch === isMatch) previous.text += text;
    else joinedSegments.push({ text, isMatch });
  }
  return joinedSegments;
}

/** Long words before the first match would push it out of view. */
function shortenLeadingText(segments: SnippetSegment[]): SnippetSegment[] {
  const [first, ...others] = segments;
  if (!first || first.isMatch) return segments;
  const graphemes = [...splitGraphemes(first.text)];
  if (graphemes.length <= MAX_LEADING_GRAPHEME_COUNT) return segments;
  const text = `… ${graphemes.slice(-MAX_LEADING_GRAPHEME_COUNT).join('').trimStart()}`;
  return [{ text, isMatch: false }, ...others];
}

/** The words of `text` around its first match, in the user's own spelling. */
export function createSnippet(text: string, terms: readonly SearchTerm[]): SnippetSegment[] {
  const hasMatch = (word: string): boolean => {
    const normalized = normalizeText(word);
    return terms.some((term) => containsTerm(normalized, term));
  };
  const words = text.trim().split(/\s+/);
  const startIndex = Math.max(words.findIndex(hasMatch) - LEADING_WORD_COUNT, 0);
  const endIndex = startIndex + WORD_COUNT;
  const shownWords = [
    ...(startIndex > 0 ? ['…'] : []),
    ...words.slice(startIndex, endIndex),
    ...(endIndex < words.length ? ['…'] : []),
  ];
  const segments = shownWords.flatMap((word) => [
    { text: ' ', isMatch: false },
    ...(hasMatch(word) ? markGraphemes(word, terms) : [{ text: word, isMatch: false }]),
  ]);
  return shortenLeadingText(joinSegments(segments.slice(1)));
}
