import type { Page } from 'playwright-core';
import { pressButton } from '../support/preview';
import type { Shot } from '../support/shot';

const season = { scenario: 'midSeason', now: '2026-12-29T08:05' } as const;
const history = { scenario: 'archive', now: '2027-03-18T20:00' } as const;
const empty = { scenario: 'preparation', now: '2026-12-10T19:00' } as const;
const PHOTO_ENTRY_ROUTE = '/journal/2026-12-28/sample-entry-1';

function pressButtons(...names: (string | RegExp)[]): (page: Page) => Promise<void> {
  return async (page) => {
    for (const name of names) await pressButton(page, name);
  };
}

const searchFor = (query: string) => (page: Page) => page.getByRole('searchbox').fill(query);
const writeEntry = (page: Page, text: string): Promise<void> =>
  page.getByLabel('Dein Eintrag').fill(text);

export const SHOTS: Shot[] = [
  { name: 'journal-list', route: '/journal', options: season },
  { name: 'journal-empty', route: '/journal', options: empty },
  {
    name: 'journal-calendar',
    route: '/journal',
    options: history,
    prepare: pressButtons('Kalender anzeigen'),
  },
  {
    name: 'journal-calendar-empty-day',
    route: '/journal',
    options: history,
    prepare: pressButtons('Kalender anzeigen', '17. März 2027'),
  },
  { name: 'journal-new-dream', route: '/journal/new?type=dream', options: season },
  { name: 'journal-entry', route: PHOTO_ENTRY_ROUTE, options: season },
  {
    name: 'journal-date',
    route: PHOTO_ENTRY_ROUTE,
    options: season,
    prepare: pressButtons(/^Datum/),
  },
  {
    name: 'journal-night',
    route: PHOTO_ENTRY_ROUTE,
    options: season,
    prepare: pressButtons(/^Nacht:/),
  },
  {
    name: 'journal-photo-source',
    route: '/journal/new',
    options: empty,
    prepare: pressButtons('Foto hinzufügen'),
  },
  {
    name: 'journal-photo-denied',
    route: '/journal/new',
    options: { ...empty, photoPermission: 'denied' },
    async prepare(page) {
      await writeEntry(page, 'Der erste Schnee liegt auf dem Schuppendach.');
      await pressButtons('Foto hinzufügen', 'Aus deinen Fotos')(page);
    },
  },
  {
    name: 'journal-photo',
    route: PHOTO_ENTRY_ROUTE,
    options: season,
    prepare: pressButtons('Foto 1 öffnen'),
  },
  {
    name: 'journal-photo-missing',
    route: PHOTO_ENTRY_ROUTE,
    options: season,
    async prepare(page) {
      await page.evaluate(() =>
        Object.keys(localStorage)
          .filter((key) => key.startsWith('preview-photo/'))
          .forEach((key) => localStorage.removeItem(key)),
      );
      await page.goto(`/journal?now=${season.now}`);
      await page.getByText('Foto fehlt').first().waitFor();
    },
  },
  { name: 'journal-search', route: '/journal/search', options: history },
  {
    name: 'journal-search-results',
    route: '/journal/search',
    options: history,
    prepare: searchFor('fuesse weiher'),
  },
  {
    name: 'journal-search-none',
    route: '/journal/search',
    options: history,
    prepare: searchFor('Leuchtturm'),
  },
  {
    name: 'journal-calendar-year',
    route: '/journal',
    options: history,
    prepare: pressButtons('Kalender anzeigen', 'März 2027', 'Voriges Jahr'),
  },
  {
    name: 'journal-too-long',
    route: '/journal/new',
    options: empty,
    async prepare(page) {
      await writeEntry(page, 'Es schneit. '.repeat(500));
      await page.getByText('zu viel').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'journal-save-failing',
    route: '/journal/new',
    options: { ...empty, storageFailure: '1' },
    async prepare(page) {
      await writeEntry(page, 'Der erste Schnee.');
      await page.getByText('Nicht gespeichert', { exact: true }).waitFor();
    },
  },
  {
    name: 'journal-delete',
    route: PHOTO_ENTRY_ROUTE,
    options: season,
    prepare: pressButtons('Eintrag löschen'),
  },
  { name: 'journal-entry-missing', route: '/journal/2026-12-01/unknown', options: season },
  { name: 'journal-dream-prompt', route: '/', options: season },
  {
    name: 'journal-night-entries',
    route: '/nights/4',
    options: season,
    prepare: (page) =>
      page.getByRole('button', { name: /^28\. Dezember 2026/ }).scrollIntoViewIfNeeded(),
  },
];
