import { NIGHT_COUNT } from '../constants/limits';
import { CARDS } from '../content/cards';
import { parsePaidFeature } from '../domain/purchase';
import { AboutScreen } from '../screens/AboutScreen';
import { ArchiveScreen } from '../screens/ArchiveScreen';
import { BackupScreen } from '../screens/BackupScreen';
import { BoardScreen } from '../screens/BoardScreen';
import { CardScreen } from '../screens/CardScreen';
import { CardsScreen } from '../screens/CardsScreen';
import { CycleScreen } from '../screens/CycleScreen';
import { EntryPhotoScreen } from '../screens/EntryPhotoScreen';
import { EntryScreen } from '../screens/EntryScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { JournalScreen } from '../screens/JournalScreen';
import { LibraryScreen } from '../screens/LibraryScreen';
import { LicensesScreen } from '../screens/LicensesScreen';
import { MonthScreen } from '../screens/MonthScreen';
import { MonthsScreen } from '../screens/MonthsScreen';
import { MoreScreen } from '../screens/MoreScreen';
import { NewEntryScreen } from '../screens/NewEntryScreen';
import { NextCycleScreen } from '../screens/NextCycleScreen';
import { NightScreen } from '../screens/NightScreen';
import { NightsScreen } from '../screens/NightsScreen';
import { PreparationScreen } from '../screens/PreparationScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { PurchaseScreen } from '../screens/PurchaseScreen';
import { RecoveryScreen } from '../screens/RecoveryScreen';
import { ReleaseScreen } from '../screens/ReleaseScreen';
import { RestoreScreen } from '../screens/RestoreScreen';
import { ReviewScreen } from '../screens/ReviewScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { ShareCardScreen } from '../screens/ShareCardScreen';
import { SourcesScreen } from '../screens/SourcesScreen';
import { ThirteenthWishScreen } from '../screens/ThirteenthWishScreen';
import { WishesScreen } from '../screens/WishesScreen';
import { YearReviewScreen } from '../screens/YearReviewScreen';
import { createNumberParser, type StackRoute, type TabRoute } from './route';

const CYCLE_PARSERS = { year: Number };
const NIGHT_PARSERS = { ...CYCLE_PARSERS, night: createNumberParser(NIGHT_COUNT) };

export const TAB_ROUTES: readonly TabRoute[] = [
  { name: 'Home', component: HomeScreen, path: '', label: 'Start', icon: 'home' },
  { name: 'Nights', component: NightsScreen, path: 'nights', label: 'Nächte', icon: 'moon' },
  { name: 'Journal', component: JournalScreen, path: 'journal', label: 'Journal', icon: 'book' },
  { name: 'Cards', component: CardsScreen, path: 'cards', label: 'Karten', icon: 'albums' },
  {
    name: 'More',
    component: MoreScreen,
    path: 'more',
    label: 'Mehr',
    icon: 'ellipsis-horizontal-circle',
  },
];

export const STACK_ROUTES: readonly StackRoute[] = [
  { name: 'Preparation', component: PreparationScreen, path: 'preparation' },
  { name: 'Wishes', component: WishesScreen, path: 'wishes' },
  {
    name: 'ThirteenthWish',
    component: ThirteenthWishScreen,
    path: 'wishes/thirteenth',
    parse: CYCLE_PARSERS,
  },
  {
    name: 'Night',
    component: NightScreen,
    path: 'nights/:night',
    parse: NIGHT_PARSERS,
    // From iOS 26, swiping back works anywhere on the screen, which would compete with the pager.
    options: { fullScreenGestureEnabled: false },
  },
  {
    name: 'Release',
    component: ReleaseScreen,
    path: 'nights/:night/release',
    parse: NIGHT_PARSERS,
    options: { animation: 'fade', gestureEnabled: false },
  },

  { name: 'NewEntry', component: NewEntryScreen, path: 'journal/new', parse: { night: Number } },
  { name: 'Search', component: SearchScreen, path: 'journal/search' },
  { name: 'Entry', component: EntryScreen, path: 'journal/:date/:id' },
  {
    name: 'EntryPhoto',
    component: EntryPhotoScreen,
    path: 'journal/:date/:id/:photoId',
    // Swiping back would compete with turning and panning the photo.
    options: { animation: 'fade', gestureEnabled: false },
  },

  {
    name: 'Card',
    component: CardScreen,
    path: 'cards/:cardId',
    parse: { cardId: createNumberParser(CARDS.length) },
  },

  {
    name: 'Board',
    component: BoardScreen,
    path: 'board',
    // Dragging a tile to the right must not leave the screen.
    options: { gestureEnabled: false },
  },

  { name: 'Months', component: MonthsScreen, path: 'months', parse: CYCLE_PARSERS },
  {
    name: 'Month',
    component: MonthScreen,
    path: 'months/:month',
    parse: { ...CYCLE_PARSERS, month: createNumberParser(12) },
  },
  { name: 'Review', component: ReviewScreen, path: 'review', parse: CYCLE_PARSERS },
  { name: 'YearReview', component: YearReviewScreen, path: 'year-review', parse: CYCLE_PARSERS },
  { name: 'Archive', component: ArchiveScreen, path: 'archive' },
  { name: 'Cycle', component: CycleScreen, path: 'archive/:year', parse: CYCLE_PARSERS },
  {
    name: 'NextCycle',
    component: NextCycleScreen,
    path: 'next-cycle',
    options: { animation: 'slide_from_bottom' },
  },

  { name: 'Library', component: LibraryScreen, path: 'library' },
  { name: 'About', component: AboutScreen, path: 'about' },
  { name: 'Sources', component: SourcesScreen, path: 'about/sources' },
  { name: 'Licenses', component: LicensesScreen, path: 'about/licenses' },
  {
    name: 'ShareCard',
    component: ShareCardScreen,
    path: 'nights/:night/card',
    parse: NIGHT_PARSERS,
    options: { animation: 'slide_from_bottom' },
  },

  { name: 'Settings', component: SettingsScreen, path: 'settings' },
  { name: 'Privacy', component: PrivacyScreen, path: 'privacy' },
  {
    name: 'Purchase',
    component: PurchaseScreen,
    path: 'purchase',
    parse: { feature: parsePaidFeature },
    options: { animation: 'slide_from_bottom' },
  },

  { name: 'Backup', component: BackupScreen, path: 'backup' },
  { name: 'Restore', component: RestoreScreen, path: 'restore', isAvailableWithoutCycle: true },
  { name: 'Recovery', component: RecoveryScreen, path: 'recovery', isAvailableWithoutCycle: true },
];
