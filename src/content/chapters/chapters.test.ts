import { MONTH_NAMES } from '../months';
import { CHAPTERS, getChapter } from './index';

const countWords = (text: string): number => text.split(/\s+/).length;

const MONTH_NAME_PATTERN = new RegExp(
  `\\b(${MONTH_NAMES.flatMap(({ name, oldName }) => [name, oldName]).join('|')})(s|es)?\\b`,
);
const FEAST_DATE_PATTERN = /Silvester|Neujahr|Heilige[nr]? Abend|Christnacht|Thomas|Stephanstag/;

describe('CHAPTERS', () => {
  it('holds nights 1 to 12 in order', () => {
    expect(CHAPTERS.map(({ night }) => night)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]);
  });

  it.each([
    ['theme', CHAPTERS.map(({ theme }) => theme)],
    ['story', CHAPTERS.map(({ story }) => story.title)],
    ['archetype', CHAPTERS.map(({ archetype }) => archetype.name)],
    ['ritual', CHAPTERS.map(({ ritual }) => ritual.title)],
    ['task', CHAPTERS.map(({ task }) => task.text)],
  ])('gives each night a distinct %s', (_field, values) => {
    expect(new Set(values).size).toBe(CHAPTERS.length);
  });
});

describe.each(CHAPTERS)('chapter $night', (chapter) => {
  const { night, theme, story, lore, archetype, ritual, task, questions } = chapter;

  it('has a theme of one word with at most 14 letters', () => {
    expect(theme).toMatch(/^\p{L}{1,14}$/u);
  });

  it('has a story of 180 to 280 words', () => {
    const wordCount = countWords(story.paragraphs.join(' '));
    expect(wordCount).toBeGreaterThanOrEqual(180);
    expect(wordCount).toBeLessThanOrEqual(280);
  });

  it('has a story of 3 to 5 paragraphs', () => {
    expect([3, 4, 5]).toContain(story.paragraphs.length);
  });

  it('cites a source for its story', () => {
    expect(story.sources).not.toHaveLength(0);
  });

  it('has at least 3 lore entries', () => {
    expect(lore.length).toBeGreaterThanOrEqual(3);
  });

  it('has an archetype sentence of at most 70 characters', () => {
    expect(archetype.sentence.length).toBeLessThanOrEqual(70);
  });

  it('has a ritual of 4 to 6 steps', () => {
    expect([4, 5, 6]).toContain(ritual.steps.length);
  });

  it('has a ritual of 10 to 15 minutes', () => {
    expect(ritual.durationMinutes).toBeGreaterThanOrEqual(10);
    expect(ritual.durationMinutes).toBeLessThanOrEqual(15);
  });

  it('tags its archetype, ritual and task as modern', () => {
    expect([archetype.origin, ritual.origin, task.origin]).toEqual(['modern', 'modern', 'modern']);
  });

  it('keeps the question ids that stored answers refer to', () => {
    const idPrefix = `night${String(night).padStart(2, '0')}`;
    const expectedIds = [`${idPrefix}-1`, `${idPrefix}-2`, `${idPrefix}-3`];
    expect(questions.map(({ id }) => id)).toEqual(expectedIds);
  });

  it('has no question longer than 90 characters', () => {
    expect(questions.filter(({ text }) => text.length > 90)).toEqual([]);
  });

  it('names no month', () => {
    expect(JSON.stringify(chapter)).not.toMatch(MONTH_NAME_PATTERN);
  });

  it('names no feast day that falls on different nights for different start dates', () => {
    expect(JSON.stringify(chapter)).not.toMatch(FEAST_DATE_PATTERN);
  });
});

describe('getChapter', () => {
  it('returns the chapter of the given night', () => {
    expect(getChapter(12).night).toBe(12);
  });

  it.each([0, 13, 1.5, NaN])('throws a RangeError for night %p', (night) => {
    expect(() => getChapter(night)).toThrow(RangeError);
  });
});
