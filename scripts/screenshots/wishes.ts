import type { Page } from 'playwright-core';
import { dragSlip, openApp, pressButton, waitForText } from '../support/preview';
import { burnSlip, submitWishes } from '../support/seasonActions';
import type { Shot } from '../support/shot';

const drafts = { scenario: 'drafts', now: '2026-12-15T09:12' } as const;
const evening = { scenario: 'midSeason', now: '2026-12-26T18:32' } as const;
const unsealed = { ...evening, scenario: 'drafts' } as const;
const release = '/nights/3/release';

const LONGEST_WISH = 'Ich wünsche mir mehr Zeit für lange Winterspaziergänge. '.repeat(5);

async function tearByButton(page: Page): Promise<void> {
  await pressButton(page, 'Zerreißen');
  await waitForText(page, /^Losgelassen$/);
  await page.waitForTimeout(500);
}

export const SHOTS: Shot[] = [
  { name: 'wishes-empty', route: '/wishes', options: { ...drafts, scenario: 'preparation' } },
  {
    name: 'wishes-refused',
    route: '/wishes',
    options: drafts,
    async prepare(page) {
      await page.getByLabel('Wunsch 10').fill('Ein sehr langer Wunsch. '.repeat(13));
      await pressButton(page, 'Wünsche versiegeln');
    },
  },
  {
    name: 'wishes-prompts',
    route: '/wishes',
    options: drafts,
    prepare: (page) => pressButton(page, 'Anregungen'),
  },
  {
    name: 'wishes-confirmation',
    route: '/wishes',
    options: drafts,
    prepare: (page) => submitWishes(page, () => 'Öfter ans Meer'),
  },
  { name: 'wishes-sealed', route: '/wishes', options: { ...drafts, scenario: 'sealed' } },
  { name: 'release-slip', route: release, options: evening },
  {
    name: 'release-tearing',
    route: release,
    options: evening,
    prepare: (page) => dragSlip(page, 0.65),
  },
  {
    name: 'release-safety',
    route: release,
    options: evening,
    prepare: (page) => pressButton(page, 'Lieber verbrennen'),
  },
  {
    name: 'release-burning',
    route: release,
    options: evening,
    async prepare(page) {
      await burnSlip(page);
      await page.waitForTimeout(1500);
    },
  },
  {
    name: 'release-done',
    route: release,
    options: evening,
    prepare: tearByButton,
  },
  {
    name: 'release-catch-up',
    route: release,
    options: { ...evening, scenario: 'sealed' },
    prepare: tearByButton,
  },
  { name: 'release-unsealed', route: release, options: unsealed },
  { name: 'release-not-yet', route: '/nights/5/release', options: evening },
  { name: 'thirteenth-sealed', route: '/wishes/thirteenth', options: evening },
  {
    name: 'thirteenth-open',
    route: '/wishes/thirteenth',
    options: { scenario: 'reflection', now: '2027-01-07T09:00' },
    prepare: (page) => page.waitForTimeout(1200),
  },
  {
    name: 'thirteenth-longest',
    route: '/wishes',
    options: drafts,
    async prepare(page) {
      await submitWishes(page, () => LONGEST_WISH);
      await pressButton(page, 'Versiegeln');
      await waitForText(page, /^Versiegelt$/);
      await openApp(page, '/wishes/thirteenth', { now: '2027-01-07T09:00' });
      await page.waitForTimeout(1200);
    },
  },
  { name: 'thirteenth-unsealed', route: '/wishes/thirteenth', options: unsealed },
  {
    name: 'preparation-off-season',
    route: '/preparation',
    options: { scenario: 'reflection', now: '2027-06-10T09:00' },
  },
  {
    name: 'preparation-main-night',
    route: '/preparation',
    options: drafts,
    prepare: (page) => pressButton(page, 'Thomasnacht'),
  },
  {
    name: 'preparation-own-item',
    route: '/preparation',
    options: drafts,
    prepare: (page) => pressButton(page, 'Eigenes hinzufügen'),
  },
  { name: 'preparation', route: '/preparation', options: drafts, height: 1550 },
  { name: 'preparation-missed', route: '/preparation', options: unsealed, height: 1550 },
];
