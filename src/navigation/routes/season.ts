import type { StackRoute } from '../route';

export type SeasonParams = {
  Preparation: undefined;
  Wishes: undefined;
  Night: { night: number; year?: number };
  Release: { night: number };
  ThirteenthWish: { year?: number } | undefined;
};

export const SEASON_ROUTES: readonly StackRoute[] = [];
