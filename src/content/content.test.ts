import { CARDS } from './cards';
import { CHAPTERS } from './chapters';
import { FIRE_SAFETY_RULES } from './fireSafety';
import { LIBRARY } from './library';
import { MAIN_NIGHTS } from './mainNights';
import { MONTH_NAMES } from './months';
import {
  DEFAULT_CHECKLIST,
  PAPER_RITUAL_STEPS,
  WISH_PRACTICE_NOTE,
  WISH_PROMPTS,
} from './preparation';
import { ARCHETYPE_STATEMENT } from './sources';
import { ORIGIN_EXPLANATIONS, STANCE } from './stance';

describe('bundled text', () => {
  const serializedContent = JSON.stringify([
    ARCHETYPE_STATEMENT,
    CARDS,
    CHAPTERS,
    DEFAULT_CHECKLIST,
    FIRE_SAFETY_RULES,
    LIBRARY,
    MAIN_NIGHTS,
    MONTH_NAMES,
    ORIGIN_EXPLANATIONS,
    PAPER_RITUAL_STEPS,
    STANCE,
    WISH_PRACTICE_NOTE,
    WISH_PROMPTS,
  ]);

  it('contains no URL', () => {
    expect(serializedContent.match(/https?:|www\./g)).toBeNull();
  });

  // No cited source supports these claims about age and origin, or that publication year.
  it.each(['uralt', 'keltisch', 'germanisch', '1996'])('does not contain "%s"', (term) => {
    expect(serializedContent.match(new RegExp(term, 'gi'))).toBeNull();
  });
});

describe('MAIN_NIGHTS', () => {
  it('holds the four dates in season order', () => {
    expect(MAIN_NIGHTS.map(({ monthDay }) => monthDay)).toEqual([
      '12-21',
      '12-24',
      '12-31',
      '01-05',
    ]);
  });

  it.each(MAIN_NIGHTS)('gives $name 3 to 5 lore entries', ({ lore }) => {
    expect([3, 4, 5]).toContain(lore.length);
  });
});

describe('MONTH_NAMES', () => {
  it('holds the twelve months in calendar order', () => {
    const expectedNames = Array.from({ length: 12 }, (_, monthIndex) =>
      new Date(2027, monthIndex).toLocaleString('de-DE', { month: 'long' }),
    );
    expect(MONTH_NAMES.map(({ name }) => name)).toEqual(expectedNames);
  });
});

describe('DEFAULT_CHECKLIST', () => {
  it('gives each item a unique id', () => {
    expect(new Set(DEFAULT_CHECKLIST.map(({ id }) => id)).size).toBe(DEFAULT_CHECKLIST.length);
  });
});

describe('STANCE', () => {
  it.each(STANCE)('states "$title" in at most 20 words', ({ text }) => {
    expect(text.split(' ').length).toBeLessThanOrEqual(20);
  });
});

describe('ARCHETYPE_STATEMENT', () => {
  it('cites author, title and year', () => {
    expect(ARCHETYPE_STATEMENT).toContain('Carol S. Pearson, „Awakening the Heroes Within“ (1991;');
  });
});
