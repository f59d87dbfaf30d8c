import type { DevOptions } from '../dev/devOptions';
import type { RootStackParamList, TabParamList } from '../src/navigation/types';

export const APP_STATES = {
  filled: { scenario: 'reflection', now: '2026-12-29T19:00', unlocked: '1' },
  locked: { scenario: 'midSeason', now: '2026-12-29T15:00', unlocked: '0' },
  evening: { scenario: 'sealed', now: '2026-12-29T19:00', unlocked: '1' },
  empty: { scenario: 'empty', now: '2026-12-15T09:00', unlocked: '0' },
  drafts: { scenario: 'drafts', now: '2026-12-22T09:00', unlocked: '0' },
  october: { scenario: 'reflection', now: '2027-10-05T19:00', unlocked: '1' },
} satisfies Record<string, DevOptions>;

interface RouteLink {
  path: string;
  /** Checked in addition to `filled` and `locked`. */
  extraStates?: (keyof typeof APP_STATES)[];
  /** Pressed after opening `path`, for a route whose link holds a generated id. */
  buttonLabel?: string;
}

type RouteName = Exclude<keyof RootStackParamList, 'Tabs' | 'Onboarding'> | keyof TabParamList;

const PHOTO_ENTRY_PATH = '/journal/2026-12-28/sample-entry-1';

const ROUTE_LINKS: Record<RouteName, RouteLink> = {
  Home: { path: '/', extraStates: ['drafts', 'october'] },
  Nights: { path: '/nights' },
  Journal: { path: '/journal', extraStates: ['drafts'] },
  Cards: { path: '/cards' },
  More: { path: '/more' },
  Preparation: { path: '/preparation', extraStates: ['drafts'] },
  Wishes: { path: '/wishes', extraStates: ['drafts'] },
  ThirteenthWish: { path: '/wishes/thirteenth', extraStates: ['october'] },
  Night: { path: '/nights/5', extraStates: ['evening'] },
  Release: { path: '/nights/6/release', extraStates: ['evening'] },
  NewEntry: { path: '/journal/new' },
  Search: { path: '/journal/search' },
  Entry: { path: PHOTO_ENTRY_PATH },
  EntryPhoto: { path: PHOTO_ENTRY_PATH, buttonLabel: 'Foto 1 öffnen' },
  Card: { path: '/cards/1' },
  Board: { path: '/board' },
  Months: { path: '/months' },
  Month: { path: '/months/1', extraStates: ['october'] },
  Review: { path: '/review' },
  YearReview: { path: '/year-review' },
  Archive: { path: '/archive' },
  Cycle: { path: '/archive/2027' },
  NextCycle: { path: '/next-cycle', extraStates: ['october'] },
  Library: { path: '/library' },
  About: { path: '/about' },
  Sources: { path: '/about/sources' },
  Licenses: { path: '/about/licenses' },
  ShareCard: { path: '/nights/1/card' },
  Settings: { path: '/settings' },
  Privacy: { path: '/privacy' },
  Purchase: { path: '/purchase' },
  Backup: { path: '/backup' },
  Restore: { path: '/restore' },
  Recovery: { path: '/recovery' },
};

export interface RouteSample extends Omit<RouteLink, 'extraStates'> {
  route: string;
  state: keyof typeof APP_STATES;
}

/** Every route in each state in which the accessibility checks open it. */
export const ROUTE_SAMPLES: RouteSample[] = [
  { route: 'Onboarding', path: '/welcome', state: 'empty' },
  ...Object.entries(ROUTE_LINKS).flatMap(([route, { extraStates = [], ...link }]) =>
    (['filled', 'locked', ...extraStates] as const).map((state) => ({ route, state, ...link })),
  ),
];
