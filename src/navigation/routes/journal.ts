import { EntryPhotoScreen } from '../../screens/EntryPhotoScreen';
import { EntryScreen } from '../../screens/EntryScreen';
import { JournalScreen } from '../../screens/JournalScreen';
import { NewEntryScreen } from '../../screens/NewEntryScreen';
import { SearchScreen } from '../../screens/SearchScreen';
import type { EntryType } from '../../types/journal';
import type { StackRoute, TabRoute } from '../route';

export type JournalParams = {
  NewEntry: { type?: EntryType; date?: string; night?: number } | undefined;
  /** `date` names the month to load. */
  Entry: { id: string; date: string };
  EntryPhoto: { id: string; date: string; photoId: string };
  Search: undefined;
};

export const JOURNAL_TABS: readonly TabRoute[] = [
  { name: 'Journal', component: JournalScreen, path: 'journal', label: 'Journal', icon: 'book' },
];

export const JOURNAL_ROUTES: readonly StackRoute[] = [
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
];
