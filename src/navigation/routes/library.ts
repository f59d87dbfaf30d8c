import { NIGHT_COUNT } from '../../constants/limits';
import { AboutScreen } from '../../screens/AboutScreen';
import { LibraryScreen } from '../../screens/LibraryScreen';
import { LicensesScreen } from '../../screens/LicensesScreen';
import { ShareCardScreen } from '../../screens/ShareCardScreen';
import { SourcesScreen } from '../../screens/SourcesScreen';
import { createNumberParser, type StackRoute } from '../route';

export type LibraryParams = {
  Library: undefined;
  About: undefined;
  Sources: undefined;
  Licenses: undefined;
  ShareCard: { night: number; year?: number };
};

export const LIBRARY_ROUTES: readonly StackRoute[] = [
  { name: 'Library', component: LibraryScreen, path: 'library' },
  { name: 'About', component: AboutScreen, path: 'about' },
  { name: 'Sources', component: SourcesScreen, path: 'about/sources' },
  { name: 'Licenses', component: LicensesScreen, path: 'about/licenses' },
  {
    name: 'ShareCard',
    component: ShareCardScreen,
    path: 'nights/:night/card',
    parse: { night: createNumberParser(NIGHT_COUNT), year: Number },
    options: { animation: 'slide_from_bottom' },
  },
];
