import type { Page } from 'playwright-core';
import { openApp, pressButton, waitForText } from '../support/preview';
import type { Shot } from '../support/shot';

const options = { scenario: 'drafts', now: '2026-12-10T19:00' } as const;
const route = '/settings';

async function chooseStartDay(page: Page, label: string): Promise<void> {
  await pressButton(page, 'Erster Abend');
  await page.getByRole('radio', { name: label }).click();
}

export const SHOTS: Shot[] = [
  {
    name: 'settings-denied',
    route,
    options: { ...options, notificationPermission: 'denied' },
    prepare: (page) => page.getByRole('switch', { name: 'Abends um 18:00' }).click(),
  },
  {
    name: 'settings-start-day',
    route,
    options: { ...options, now: '2026-12-24T12:00' },
    prepare: (page) => pressButton(page, 'Erster Abend'),
  },
  {
    name: 'settings-start-day-late',
    route,
    options: { ...options, now: '2026-12-24T17:00' },
    async prepare(page) {
      await chooseStartDay(page, '25. Dezember');
      await pressButton(page, 'Übernehmen');
      await waitForText(page, '25. Dezember');
      await openApp(page, route, { now: '2026-12-24T19:00' });
      await chooseStartDay(page, '24. Dezember');
      await page.getByRole('button', { name: 'Abbrechen' }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'settings-month',
    route,
    options,
    prepare: (page) => pressButton(page, 'Monat der ersten Nacht'),
  },
  {
    name: 'settings-theme',
    route,
    options,
    prepare: (page) => pressButton(page, 'Erscheinungsbild'),
  },
  {
    name: 'settings-offer',
    route: '/',
    options: { ...options, scenario: 'sealed' },
    prepare: (page) => page.getByRole('button', { name: 'Nein, danke' }).scrollIntoViewIfNeeded(),
  },
  {
    name: 'settings-offer-denied',
    route: '/',
    options: { ...options, scenario: 'sealed', notificationPermission: 'denied' },
    prepare: (page) => pressButton(page, 'Erinnere mich'),
  },
  { name: 'settings-all', route, options, height: 1500 },
  {
    name: 'settings-unlocked',
    route,
    options: { scenario: 'midSeason', now: '2026-12-28T19:00', unlocked: '1' },
    height: 1500,
    prepare: (page) => page.getByRole('switch', { name: 'Abends um 18:00' }).click(),
  },
  { name: 'settings-privacy', route: '/privacy', options, height: 1500 },
];
