import type { Page } from 'playwright-core';
import { BILLING_TIMEOUT_MS } from '../../src/constants/billing';
import { pressButton, waitForText } from '../support/preview';
import type { Shot } from '../support/shot';

const options = { scenario: 'midSeason', now: '2026-12-26T19:00' } as const;
const route = '/purchase';
const pressBuy = (page: Page): Promise<void> => pressButton(page, /freischalten$/);

export const SHOTS: Shot[] = [
  ...['nights', 'shareCard', 'months', 'yearReview', 'transition', 'pdf'].map((feature) => ({
    name: `purchase-${feature}`,
    route: `${route}?feature=${feature}`,
    options,
  })),
  { name: 'purchase-owned', route, options: { ...options, unlocked: '1' } },
  {
    name: 'purchase-buying',
    route,
    options: { ...options, billingOutcome: 'timeout' },
    prepare: pressBuy,
  },
  {
    name: 'purchase-timeout',
    route,
    options: { ...options, billingOutcome: 'timeout' },
    async prepare(page) {
      await page.clock.install();
      await pressBuy(page);
      await page.clock.fastForward(BILLING_TIMEOUT_MS);
      await waitForText(page, 'Noch einmal versuchen');
    },
  },
  ...(['pending', 'cancel', 'fail'] as const).map((billingOutcome) => ({
    name: `purchase-${billingOutcome}`,
    route,
    options: { ...options, billingOutcome },
    prepare: pressBuy,
  })),
  { name: 'purchase-price-loading', route, options: { ...options, priceOutcome: 'timeout' } },
  { name: 'purchase-price-failed', route, options: { ...options, priceOutcome: 'fail' } },
  {
    name: 'purchase-off-season',
    route,
    options: { scenario: 'preparation', now: '2026-11-10T19:00' },
    height: 1500,
  },
];
