import { pressButton } from '../support/preview';
import type { Shot } from '../support/shot';

const options = { scenario: 'sealed', now: '2026-12-20T19:00' } as const;

export const SHOTS: Shot[] = [
  { name: 'library-all', route: '/library', options },
  {
    name: 'library-filtered',
    route: '/library',
    options,
    async prepare(page) {
      await page.getByRole('radio', { name: 'Brauch' }).click();
      await page.getByRole('checkbox', { name: 'Gestalten und Sagen' }).click();
    },
  },
  {
    name: 'library-search',
    route: '/library',
    options,
    prepare: (page) => page.getByRole('searchbox').fill('Wünsche'),
  },
  {
    name: 'library-no-match',
    route: '/library',
    options,
    prepare: (page) => page.getByRole('searchbox').fill('Palmenstrand'),
  },
  {
    name: 'library-origins',
    route: '/library',
    options,
    prepare: (page) => pressButton(page, 'Herkunft erklären'),
  },
  { name: 'library-share-card', route: '/nights/1/card', options },
  {
    name: 'library-share-card-long',
    route: '/nights/10/card',
    options: { ...options, unlocked: '1' },
  },
  { name: 'library-about', route: '/about', options },
  { name: 'library-about-whole', route: '/about', options, height: 1700 },
  { name: 'library-sources', route: '/about/sources', options },
  { name: 'library-licenses', route: '/about/licenses', options },
  {
    name: 'library-license-text',
    route: '/about/licenses',
    options,
    prepare: (page) => pressButton(page, 'SIL Open Font License 1.1'),
  },
];
