import { CARD_THEMES, CARDS, getCard } from './cards';
import { CHAPTERS } from './chapters';

describe('CARDS', () => {
  it('holds ids 1 to 64 in order', () => {
    const expectedIds = Array.from({ length: 64 }, (_, index) => index + 1);
    expect(CARDS.map(({ id }) => id)).toEqual(expectedIds);
  });

  it('holds 8 cards for each of 8 themes', () => {
    const cardCounts = CARD_THEMES.map(
      ({ id }) => CARDS.filter(({ themeId }) => themeId === id).length,
    );
    expect(cardCounts).toEqual([8, 8, 8, 8, 8, 8, 8, 8]);
  });

  it('holds only questions of at most 80 characters', () => {
    expect(CARDS.filter(({ question }) => !/^.{1,79}\?$/.test(question))).toEqual([]);
  });

  it('repeats no question of another card or of a chapter', () => {
    const questions = [
      ...CARDS.map(({ question }) => question),
      ...CHAPTERS.flatMap((chapter) => chapter.questions.map(({ text }) => text)),
    ];
    expect(new Set(questions).size).toBe(questions.length);
  });
});

describe('getCard', () => {
  it('returns the card with the given id', () => {
    expect(getCard(64).id).toBe(64);
  });

  it.each([0, 65, 1.5, NaN])('throws a RangeError for id %p', (id) => {
    expect(() => getCard(id)).toThrow(RangeError);
  });
});
