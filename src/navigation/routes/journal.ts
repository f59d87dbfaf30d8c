import type { EntryType } from '../../types/journal';
import type { StackRoute, TabRoute } from '../route';

export type JournalParams = {
  NewEntry: { type?: EntryType; date?: string; night?: number } | undefined;
  Entry: { id: string; date: string };
};

export const JOURNAL_TABS: readonly TabRoute[] = [];

export const JOURNAL_ROUTES: readonly StackRoute[] = [];
