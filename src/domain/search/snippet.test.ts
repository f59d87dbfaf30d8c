import fc from 'fast-check';
import { parseQuery } from './matching';
import { createSnippet } from './snippet';

const getHighlights = (text: string, query: string) =>
  createSnippet(text, parseQuery(query)).flatMap((segment) =>
    segment.isMatch ? segment.text : [],
  );
const getSnippetText = (text: string, query: string) =>
  createSnippet(text, parseQuery(query))
    .map((segment) => segment.text)
    .join('');

test.each([
  ['Die Füße kalt', 'fuesse', ['Füße']],
  ['Großmutters Schlüssel', 'mutter', ['mutter']],
  ['Der Ba\u0308cker', 'bä', ['Ba\u0308']],
  ['🌙🌙 Mond und Sonne', 'sonne mond', ['Mond', 'Sonne']],
  ['Sie sagte „bleib“.', '"bleib"', ['bleib']],
  ['Wie geht’s', 'gehts', ['geht’s']],
])('highlights in "%s" what "%s" matches', (text, query, expectedHighlights) => {
  expect(getHighlights(text, query)).toEqual(expectedHighlights);
});

test('starts shortly before a match that lies deep in the text', () => {
  expect(getSnippetText(`${'Schnee '.repeat(500)}Fuchs`, 'fuchs')).toBe(
    '… Schnee Schnee Schnee Schnee Fuchs',
  );
});

test('starts shortly before a match that follows very long words', () => {
  expect(getSnippetText(`${'a'.repeat(500)}Fuchs`, 'fuchs')).toBe(`… ${'a'.repeat(48)}Fuchs`);
});

test('keeps the spelling of a word and highlights any part of it', () => {
  const letters = fc.constantFrom(...'aeouAäÖüßsSé');
  const part = fc.string({ unit: letters, minLength: 1, maxLength: 5 });
  fc.assert(
    fc.property(part, part, part, (prefix, query, suffix) => {
      const word = prefix + query + suffix;
      expect(getSnippetText(word, query)).toBe(word);
      expect(getHighlights(word, query)).not.toEqual([]);
    }),
    { seed: 12 },
  );
});
