import { CARDS } from '../../content/cards';
import { CardScreen } from '../../screens/CardScreen';
import { CardsScreen } from '../../screens/CardsScreen';
import { createNumberParser, type StackRoute, type TabRoute } from '../route';

export type CardParams = { Card: { cardId: number } };

export const CARD_TABS: readonly TabRoute[] = [
  { name: 'Cards', component: CardsScreen, path: 'cards', label: 'Karten', icon: 'albums' },
];

export const CARD_ROUTES: readonly StackRoute[] = [
  {
    name: 'Card',
    component: CardScreen,
    path: 'cards/:cardId',
    parse: { cardId: createNumberParser(CARDS.length) },
  },
];
