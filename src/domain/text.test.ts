import { countCharacters, formatCount, isBlank } from './text';

test.each(['🌙', '👨‍👩‍👧', '🇩🇪', 'a\u0308'])('%s counts as one character', (text) => {
  expect(countCharacters(text)).toBe(1);
});

test.each(['', ' \t\n', '\u00A0', '\u200B\u2060'])('%j is blank', (text) => {
  expect(isBlank(text)).toBe(true);
});

test.each([' a ', '🌙', '0'])('%j is not blank', (text) => {
  expect(isBlank(text)).toBe(false);
});

test.each([
  [0, '0 Fotos'],
  [1, '1 Foto'],
  [1200, '1.200 Fotos'],
])('the count %i reads "%s"', (count, expected) => {
  expect(formatCount(count, 'Foto', 'Fotos')).toBe(expected);
});
