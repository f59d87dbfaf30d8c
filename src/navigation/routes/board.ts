import { BoardScreen } from '../../screens/BoardScreen';
import type { StackRoute } from '../route';

export type BoardParams = { Board: undefined };

export const BOARD_ROUTES: readonly StackRoute[] = [
  {
    name: 'Board',
    component: BoardScreen,
    path: 'board',
    // Dragging a tile to the right must not leave the screen.
    options: { gestureEnabled: false },
  },
];
