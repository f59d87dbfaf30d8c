import type { NavigatorScreenParams } from '@react-navigation/native';
import type { EntryType } from '../types/journal';
import type { PaidFeature } from '../types/purchase';

export type TabParamList = Record<'Home' | 'Nights' | 'Journal' | 'Cards' | 'More', undefined>;

/** Without `year`, a route shows the current cycle. */
export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  Preparation: undefined;
  Wishes: undefined;
  Night: { night: number; year?: number };
  Release: { night: number };
  ThirteenthWish: { year?: number } | undefined;

  NewEntry: { type?: EntryType; date?: string; night?: number } | undefined;
  /** `date` names the month to load. */
  Entry: { id: string; date: string };
  EntryPhoto: { id: string; date: string; photoId: string };
  Search: undefined;

  Card: { cardId: number };

  Board: undefined;

  Months: { year?: number } | undefined;
  Month: { month: number; year?: number };
  Review: { year?: number } | undefined;
  YearReview: { year?: number } | undefined;
  Archive: undefined;
  Cycle: { year: number };
  NextCycle: undefined;

  Library: undefined;
  About: undefined;
  Sources: undefined;
  Licenses: undefined;
  ShareCard: { night: number; year?: number };

  Settings: undefined;
  Privacy: undefined;
  Purchase: { feature?: PaidFeature } | undefined;

  Backup: undefined;
  Restore: undefined;
  Recovery: undefined;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's documented hook
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}
