import type { NavigatorScreenParams } from '@react-navigation/native';
import type { BackupParams } from './routes/backup';
import type { BoardParams } from './routes/board';
import type { CardParams } from './routes/cards';
import type { JournalParams } from './routes/journal';
import type { LibraryParams } from './routes/library';
import type { ReviewParams } from './routes/review';
import type { SeasonParams } from './routes/season';
import type { SettingsParams } from './routes/settings';

export type TabParamList = Record<'Home' | 'Nights' | 'Journal' | 'Cards' | 'More', undefined>;

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & SeasonParams &
  JournalParams &
  CardParams &
  BoardParams &
  LibraryParams &
  ReviewParams &
  SettingsParams &
  BackupParams;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's documented hook
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}
