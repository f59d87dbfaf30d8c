import { pressButton } from '../support/preview';
import { finishOnboarding } from '../support/seasonActions';
import type { Shot } from '../support/shot';

const free = { scenario: 'midSeason', now: '2026-12-26T19:04' } as const;
const unlocked = { ...free, unlocked: '1' } as const;

function scrollToText(text: string): Shot['prepare'] {
  return (page) =>
    page
      .getByText(text, { exact: true })
      .and(page.locator(':not([aria-hidden="true"] *)'))
      .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

const SCROLL_DURATION_MS = 1500;

function pressSectionLink(label: string): Shot['prepare'] {
  return async (page) => {
    await pressButton(page, label);
    await page.waitForTimeout(SCROLL_DURATION_MS);
  };
}

export const SHOTS: Shot[] = [
  { name: 'nights-grid', route: '/nights', options: unlocked },
  {
    name: 'nights-grid-free',
    route: '/nights',
    options: { scenario: 'sealed', now: '2026-12-15T09:00' },
  },
  {
    name: 'nights-grid-late-start',
    route: '/',
    options: { scenario: 'empty', now: '2026-12-24T19:00' },
    async prepare(page) {
      await finishOnboarding(page);
      await page.getByRole('tab', { name: 'Nächte' }).click();
      await page.getByText('Perchtennacht', { exact: true }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'night-early',
    route: '/nights/1',
    options: { scenario: 'sealed', now: '2026-12-24T15:00' },
  },
  { name: 'night-not-yet', route: '/nights/8', options: free },
  { name: 'night-open', route: '/nights/3', options: unlocked },
  {
    name: 'night-lore',
    route: '/nights/3',
    options: unlocked,
    prepare: scrollToText('Überlieferung'),
  },
  {
    name: 'night-archetype',
    route: '/nights/3',
    options: unlocked,
    prepare: scrollToText('Archetyp'),
  },
  {
    name: 'night-ritual',
    route: '/nights/3',
    options: unlocked,
    prepare: pressSectionLink('Zum Ritual'),
  },
  {
    name: 'night-answered',
    route: '/nights/2',
    options: unlocked,
    prepare: pressSectionLink('Zu den Fragen'),
  },
  {
    name: 'night-paid',
    route: '/nights/3',
    options: free,
    prepare: pressSectionLink('Zum Ritual'),
  },
  {
    name: 'night-disabled',
    route: '/nights/9',
    options: unlocked,
    prepare: scrollToText('Tagesaufgabe erledigt'),
  },
  {
    name: 'night-second-year',
    route: '/nights/5',
    options: { scenario: 'archive', now: '2027-01-03T19:00', unlocked: '1' },
    prepare: scrollToText('Tagesaufgabe erledigt'),
  },
];
