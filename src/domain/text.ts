import { countGraphemes } from 'unicode-segmenter/grapheme';

/** Counts what a reader sees as one character, so an emoji counts once. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

/** Whether `text` holds only whitespace, including the zero-width kinds that `trim` keeps. */
export function isBlank(text: string): boolean {
  return !/[^\s\u200B-\u200F\u2060]/.test(text);
}

/** Formats `count` with German digit grouping and the matching noun: "1 Foto", "1.200 Fotos". */
export function formatCount(count: number, singular: string, plural: string): string {
  return `${count.toLocaleString('de-DE')} ${count === 1 ? singular : plural}`;
}
