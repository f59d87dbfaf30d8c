import type { Page } from 'playwright-core';
import { openApp, pressButton } from '../support/preview';
import type { Shot } from '../support/shot';

const may = { scenario: 'archive', now: '2027-05-15T12:00', unlocked: '1' } as const;
const locked = { ...may, unlocked: '0' } as const;
const october = { ...may, now: '2027-10-03T12:00' } as const;
const preparation = { scenario: 'preparation', now: '2026-12-10T19:00', unlocked: '1' } as const;
const midSeason = { scenario: 'midSeason', now: '2026-12-25T19:00', unlocked: '0' } as const;

async function openNightSheet(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Nachtblatt' }).nth(2).click();
}

async function archiveDrafts(page: Page): Promise<void> {
  await openApp(page, '/next-cycle', { now: october.now });
  await pressButton(page, 'Weiter');
  await pressButton(page, 'Archivieren und beginnen');
  await page.waitForURL((url) => url.pathname === '/');
  await openApp(page, '/archive/2027');
}

async function expandEarlierAnswers(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Vor einem Jahr' }).first().click();
}

export const SHOTS: Shot[] = [
  { name: 'review-home', route: '/', options: may },
  { name: 'review-home-october', route: '/', options: october, height: 1300 },
  {
    name: 'review-earlier-answers',
    route: '/nights/1',
    options: may,
    prepare: expandEarlierAnswers,
  },
  { name: 'review-months', route: '/months', options: may },
  { name: 'review-months-locked', route: '/months', options: locked },
  { name: 'review-month', route: '/months/5', options: may },
  { name: 'review-month-whole', route: '/months/5', options: may, height: 1900 },
  { name: 'review-month-locked', route: '/months/3', options: locked },
  { name: 'review-month-not-yet', route: '/months/9', options: preparation, height: 1250 },
  { name: 'review-month-archived', route: '/months/4?year=2026', options: may, height: 1500 },
  { name: 'review-nights', route: '/review', options: may, height: 1500 },
  { name: 'review-nights-partial', route: '/review', options: midSeason, height: 1500 },
  { name: 'review-nights-empty', route: '/review', options: preparation },
  { name: 'review-sheet', route: '/review', options: may, prepare: openNightSheet },
  { name: 'review-sheet-locked', route: '/review', options: locked, prepare: openNightSheet },
  { name: 'review-year', route: '/year-review', options: may, height: 1900 },
  { name: 'review-year-empty', route: '/year-review', options: preparation },
  { name: 'review-year-locked', route: '/year-review', options: locked },
  { name: 'review-year-missing', route: '/year-review?year=1999', options: may },
  { name: 'review-archive', route: '/archive', options: october },
  { name: 'review-archive-empty', route: '/archive', options: preparation },
  { name: 'review-cycle', route: '/archive/2026', options: may, height: 1500 },
  {
    name: 'review-cycle-drafts',
    route: '/archive',
    options: { ...preparation, scenario: 'drafts' },
    height: 1500,
    prepare: archiveDrafts,
  },
  {
    name: 'review-cycle-delete',
    route: '/archive/2026',
    options: may,
    prepare: (page) => pressButton(page, 'Diese Rauhnächte löschen'),
  },
  {
    name: 'review-cycle-delete-active',
    route: '/archive/2027',
    options: midSeason,
    prepare: (page) => pressButton(page, 'Diese Rauhnächte löschen'),
  },
  { name: 'review-next', route: '/next-cycle', options: october },
  { name: 'review-next-not-yet', route: '/next-cycle', options: may },
  {
    name: 'review-next-confirm',
    route: '/next-cycle',
    options: october,
    prepare: (page) => pressButton(page, 'Weiter'),
  },
];
