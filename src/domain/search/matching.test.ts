import { normalizeText, parseQuery, searchDocuments } from './matching';

function isMatch(text: string, query: string) {
  return searchDocuments([{ normalized: normalizeText(text) }], parseQuery(query)).length === 1;
}

test.each([
  ['Raureif', 'RAUREIF'],
  ['Straße', 'strasse'],
  ['Strasse', 'STRAẞE'],
  ['Äpfel', 'aepfel'],
  ['Äpfel', 'apfel'],
  ['Aepfel', 'äpfel'],
  ['Grüße', 'gruesse'],
  ['Gruesse', 'Grüße'],
  ['Grüsse', 'grüße'],
  ['überqueren', 'uberqueren'],
  ['Cafe', 'Café'],
  ['Krähen am Weiher', 'Weiher, Krähen. '],
  ['Ba\u0308cker', 'bäcker'],
  ['Bäcker', 'ba\u0308cker'],
  ['Café', 'cafe'],
  ['Klimaerwärmung', 'erwaermung'],
  ['Wie geht’s?', "geht's"],
  ['Sie sagte „bleib“.', '"bleib"'],
  ['Nord–Süd', 'nord-süd'],
  ['Drei Krähen auf dem Dach', ' dach   krähen '],
  ['Preis (netto): 5 $', '(netto):'],
  ['Gute Nacht 🌙', '🌙'],
])('"%s" matches the query "%s"', (text, query) => {
  expect(isMatch(text, query)).toBe(true);
});

test.each([
  ['Drei Krähen', 'krähen dach'],
  ['Drei Krähen', '.*'],
  ['Drei Krähen', '[a-z'],
  ['Drei Krähen', '\\'],
  ['Drei Krähen', '  '],
  ['Drei Krähen', '„“'],
  ['Ein Pott Tee', 'poet'],
  ['Die Tür', 'er'],
  ['Es schneit schon', 'schön'],
  ['Der Nachbar', 'Bär'],
  ['Der Nachbar', 'Baer'],
])('"%s" does not match the query "%s"', (text, query) => {
  expect(isMatch(text, query)).toBe(false);
});
