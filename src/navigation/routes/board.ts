import type { StackRoute } from '../route';

export type BoardParams = { Board: undefined };

export const BOARD_ROUTES: readonly StackRoute[] = [];
