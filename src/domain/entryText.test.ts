import { getPreviewText } from './entryText';

test('getPreviewText joins the lines of an entry', () => {
  expect(getPreviewText('\nZeile 1\n\nZeile 2 ')).toBe('Zeile 1 Zeile 2');
});

test('getPreviewText does not cut through a surrogate pair', () => {
  expect(getPreviewText(`${'a'.repeat(199)}🌙`)).toBe(`${'a'.repeat(199)} …`);
});
