import { CHAPTERS } from '../chapters';
import { ORIGIN_LABELS } from '../labels';
import { MAIN_NIGHTS } from '../mainNights';
import { SOURCES } from '../sources';
import { LIBRARY } from './index';

const libraryEntries = LIBRARY.flatMap(({ entries }) => entries);
const referencedEntries = [...CHAPTERS, ...MAIN_NIGHTS].flatMap(({ lore }) => lore);

describe('LIBRARY', () => {
  it('holds at least 90 entries', () => {
    expect(libraryEntries.length).toBeGreaterThanOrEqual(90);
  });

  it.each(['id', 'title', 'text'] as const)('gives each entry a unique %s', (field) => {
    expect(new Set(libraryEntries.map((entry) => entry[field])).size).toBe(libraryEntries.length);
  });

  it('gives each entry a labelled origin', () => {
    expect(libraryEntries.filter(({ origin }) => !(origin in ORIGIN_LABELS))).toEqual([]);
  });

  it('gives each entry a region', () => {
    expect(libraryEntries.filter(({ region }) => region === '')).toEqual([]);
  });

  it('cites a source for each custom and symbol', () => {
    const unsourcedEntries = libraryEntries.filter(({ sources }) => sources.length === 0);
    expect(unsourcedEntries.filter(({ origin }) => origin !== 'modern')).toEqual([]);
  });

  it('holds the entries of chapters and main nights by reference', () => {
    expect(referencedEntries.filter((entry) => !libraryEntries.includes(entry))).toEqual([]);
  });

  it('has no entry that two chapters or main nights share', () => {
    expect(new Set(referencedEntries).size).toBe(referencedEntries.length);
  });

  it.each(['thirteen-wishes', 'recent-month-names', 'march-mapping', 'white-sage'])(
    'tags %s as modern',
    (expectedId) => {
      expect(libraryEntries.find(({ id }) => id === expectedId)?.origin).toBe('modern');
    },
  );
});

describe('SOURCES', () => {
  it('lists exactly the sources that a lore entry or story cites', () => {
    const stories = CHAPTERS.map(({ story }) => story);
    const citedSources = [...libraryEntries, ...stories].flatMap(({ sources }) => sources);
    expect(new Set(citedSources)).toEqual(new Set(Object.values(SOURCES)));
  });
});
