import type { Page } from 'playwright-core';
import { pressButton } from '../support/preview';
import type { Shot } from '../support/shot';

const TURN_DURATION_MS = 900;

const options = { scenario: 'archive', now: '2027-03-14T08:00' } as const;

async function selectOption(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).click();
}

export const SHOTS: Shot[] = [
  { name: 'cards-face-down', route: '/cards', options },
  {
    name: 'cards-turned',
    route: '/cards',
    options,
    async prepare(page) {
      await pressButton(page, 'Tageskarte umdrehen');
      await page.waitForTimeout(TURN_DURATION_MS);
    },
  },
  { name: 'cards-all', route: '/cards', options, prepare: (page) => selectOption(page, 'Alle 64') },
  {
    name: 'cards-none-answered',
    route: '/cards',
    options: { ...options, scenario: 'preparation' },
    async prepare(page) {
      await selectOption(page, 'Alle 64');
      await selectOption(page, 'Beantwortet');
    },
  },
  {
    name: 'cards-answered',
    route: '/cards',
    options: { ...options, scenario: 'reflection' },
    height: 1100,
    async prepare(page) {
      await selectOption(page, 'Alle 64');
      await selectOption(page, 'Beantwortet');
    },
  },
  { name: 'cards-long-question', route: '/cards/5', options },
  { name: 'cards-earlier-thoughts', route: '/cards/6', options, height: 1100 },
  {
    name: 'cards-editing',
    route: '/cards/6',
    options,
    async prepare(page) {
      await page
        .getByRole('button', { name: /bearbeiten$/ })
        .first()
        .click();
    },
  },
  {
    name: 'cards-delete',
    route: '/cards/6',
    options,
    prepare: (page) =>
      page
        .getByRole('button', { name: /löschen$/ })
        .first()
        .click(),
  },
];
