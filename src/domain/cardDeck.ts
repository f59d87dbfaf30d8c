import { CARD_THEMES, CARDS } from '../content/cards';
import type { CardThemeId, QuestionCard } from '../types/content';

export type CardFilter = 'all' | 'answered' | 'unanswered';

export interface CardSection {
  themeId: CardThemeId;
  /** The theme's cards that pass the filter. */
  cards: QuestionCard[];
  answeredCount: number;
  totalCount: number;
}

export function getCardThemeName(themeId: CardThemeId): string {
  const theme = CARD_THEMES.find(({ id }) => id === themeId);
  if (!theme) throw new RangeError(`themeId "${themeId}" is not in CARD_THEMES`);
  return theme.name;
}

/** One section for each theme that has a card left after `filter`. */
export function createCardSections(
  answeredIds: ReadonlySet<number>,
  filter: CardFilter,
): CardSection[] {
  return CARD_THEMES.map(({ id: themeId }) => {
    const all = CARDS.filter((card) => card.themeId === themeId);
    const answered = all.filter(({ id }) => answeredIds.has(id));
    const unanswered = all.filter(({ id }) => !answeredIds.has(id));
    const cards = { all, answered, unanswered }[filter];
    return { themeId, cards, answeredCount: answered.length, totalCount: all.length };
  }).filter(({ cards }) => cards.length > 0);
}

/** The id that is `offset` cards away, wrapping around at both ends of the deck. */
export function getAdjacentCardId(cardId: number, offset: 1 | -1): number {
  return ((cardId - 1 + offset + CARDS.length) % CARDS.length) + 1;
}
