import type { StackRoute } from '../route';

export type LibraryParams = {
  Library: undefined;
  About: undefined;
  ShareCard: { night: number; year?: number };
};

export const LIBRARY_ROUTES: readonly StackRoute[] = [];
