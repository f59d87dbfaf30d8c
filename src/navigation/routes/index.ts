import { HomeScreen } from '../../screens/HomeScreen';
import { MoreScreen } from '../../screens/MoreScreen';
import { NightsScreen } from '../../screens/NightsScreen';
import type { StackRoute, TabRoute } from '../route';
import { BACKUP_ROUTES } from './backup';
import { BOARD_ROUTES } from './board';
import { CARD_ROUTES, CARD_TABS } from './cards';
import { JOURNAL_ROUTES, JOURNAL_TABS } from './journal';
import { LIBRARY_ROUTES } from './library';
import { REVIEW_ROUTES } from './review';
import { SEASON_ROUTES } from './season';
import { SETTINGS_ROUTES } from './settings';

export const TAB_ROUTES: readonly TabRoute[] = [
  { name: 'Home', component: HomeScreen, path: '', label: 'Start', icon: 'home' },
  { name: 'Nights', component: NightsScreen, path: 'nights', label: 'Nächte', icon: 'moon' },
  ...JOURNAL_TABS,
  ...CARD_TABS,
  {
    name: 'More',
    component: MoreScreen,
    path: 'more',
    label: 'Mehr',
    icon: 'ellipsis-horizontal-circle',
  },
];

export const STACK_ROUTES: readonly StackRoute[] = [
  ...SEASON_ROUTES,
  ...JOURNAL_ROUTES,
  ...CARD_ROUTES,
  ...BOARD_ROUTES,
  ...LIBRARY_ROUTES,
  ...REVIEW_ROUTES,
  ...SETTINGS_ROUTES,
  ...BACKUP_ROUTES,
];
