import type { StackRoute, TabRoute } from '../route';

export type CardParams = { Card: { cardId: number } };

export const CARD_TABS: readonly TabRoute[] = [];

export const CARD_ROUTES: readonly StackRoute[] = [];
