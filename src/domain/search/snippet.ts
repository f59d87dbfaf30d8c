import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { containsTerm, type NormalizedText, normalizeText } from './matching';

export interface SnippetSegment {
  text: string;
  isMatch: boolean;
}

/** Few enough that the first match lies within the three lines of a result on a small phone. */
const LEADING_WORD_COUNT = 4;
const WORD_COUNT = 32;

/** Splits `word` into graphemes and marks those that a term covers. */
function markGraphemes(word: string, terms: readonly NormalizedText[]): SnippetSegment[] {
  const graphemes = [...splitGraphemes(word)];
  const normalizedGraphemes = graphemes.map(normalizeText);
  const matchedIndices = new Set<number>();
  for (const spelling of ['plain', 'expanded'] as const) {
    const parts = normalizedGraphemes.map((normalized) => normalized[spelling]);
    const normalizedWord = parts.join('');
    const graphemeIndexByOffset = parts.flatMap((part, index) => part.split('').map(() => index));
    for (const { [spelling]: term } of terms) {
      let offset = normalizedWord.indexOf(term);
      while (offset !== -1) {
        const endOffset = offset + term.length;
        graphemeIndexByOffset
          .slice(offset, endOffset)
          .forEach((index) => matchedIndices.add(index));
        offset = normalizedWord.indexOf(term, endOffset);
      }
    }
  }
  return graphemes.map((text, index) => ({ text, isMatch: matchedIndices.has(index) }));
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

/** The words of `text` around its first match, in the user's own spelling. */
export function createSnippet(text: string, terms: readonly NormalizedText[]): SnippetSegment[] {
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
  return joinSegments(segments.slice(1));
}
