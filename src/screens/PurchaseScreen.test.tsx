import { act, fireEvent, screen } from '@testing-library/react-native';
import type { BillingOutcome } from '../../dev/billing.fake';
import { createFakeServices, type FakeServices } from '../../dev/services.fake';
import {
  advanceTime,
  press,
  readStores,
  renderApp,
  restartApp,
  setAppState,
} from '../../test/renderApp';
import { BILLING_TIMEOUT_MS } from '../constants/billing';

const NOW = '2026-12-25T19:00';
const BUY_LABEL = 'Für 9,99 € freischalten';
const RESTORE_LABEL = 'Kauf wiederherstellen';

async function openPurchase(outcome: BillingOutcome = 'succeed', services = createFakeServices()) {
  services.billing.outcome = outcome;
  return renderApp({ now: NOW, scenario: 'sealed', path: '/purchase', services });
}

async function readSettings(services: FakeServices) {
  await advanceTime();
  return (await readStores(services)).settings;
}

describe('the offer', () => {
  test('follows the feature that the user came from', async () => {
    await renderApp({ now: NOW, scenario: 'sealed', path: '/purchase?feature=pdf' });

    expect(screen.getByRole('heading', { name: 'Nächte auf Papier' })).toBeOnTheScreen();
  });

  test('lists the benefit of that feature first', async () => {
    await renderApp({ now: NOW, scenario: 'sealed', path: '/purchase?feature=shareCard' });

    const [firstBenefit] = screen.getAllByText(/^(Nächte 2 bis 12|PDF, Nachtblätter)/);
    expect(firstBenefit).toHaveTextContent('PDF, Nachtblätter und Bilder');
  });

  test('says when the nights open outside the season', async () => {
    await renderApp({ now: '2026-11-01T12:00', scenario: 'preparation', path: '/purchase' });

    expect(screen.getByText(/ab dem 24. Dezember/)).toBeOnTheScreen();
  });

  test('has no buy button once owned', async () => {
    await renderApp({
      now: NOW,
      scenario: 'sealed',
      settings: { unlocked: true },
      path: '/purchase',
    });

    expect(screen.getByText('Alles freigeschaltet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: BUY_LABEL })).toBeNull();
  });
});

describe('the price', () => {
  test('loads on a retry after the store was unreachable', async () => {
    const services = createFakeServices();
    services.billing.isStoreReachable = false;
    await openPurchase('succeed', services);
    services.billing.isStoreReachable = true;

    await press('Preis noch einmal laden');

    expect(screen.getByRole('button', { name: BUY_LABEL })).toBeEnabled();
  });

  test('shows as loading until the timeout, and then offers a retry', async () => {
    const services = createFakeServices();
    services.billing.priceOutcome = 'timeout';
    await openPurchase('succeed', services);
    expect(screen.getByRole('button', { name: 'Preis wird geladen …' })).toBeBusy();

    await advanceTime(BILLING_TIMEOUT_MS);

    expect(screen.getByRole('button', { name: 'Preis noch einmal laden' })).toBeEnabled();
  });
});

describe('buying', () => {
  test('stores the unlock and its transaction id', async () => {
    const services = await openPurchase();

    await press(BUY_LABEL);

    expect(await readSettings(services)).toMatchObject({
      unlocked: true,
      unlockTxnId: 'fake-transaction-1',
    });
  });

  test('returns to where the user was', async () => {
    await renderApp({ now: NOW, scenario: 'sealed', path: '/settings' });
    await press('Alles freischalten');

    await press(BUY_LABEL);

    expect(screen.getByRole('heading', { name: 'Einstellungen' })).toBeOnTheScreen();
  });

  test('asks the store once for a double tap', async () => {
    const services = await openPurchase('timeout');
    const buy = jest.spyOn(services.billing, 'buy');
    const button = screen.getByRole('button', { name: BUY_LABEL });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(buy).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['cancel', /^Kauf abgebrochen/],
    ['fail', /^Der Kauf hat nicht geklappt/],
    ['pending', /wartet auf die Bestätigung/],
  ] as const)('explains the outcome %s and stays locked', async (outcome, message) => {
    const services = await openPurchase(outcome);

    await press(BUY_LABEL);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect((await readSettings(services)).unlocked).toBe(false);
  });

  test('waits 20 s for a slow store before it offers a retry', async () => {
    await openPurchase('timeout');
    await press(BUY_LABEL);
    await advanceTime(BILLING_TIMEOUT_MS - 1000);
    expect(screen.getByRole('button', { name: 'Der Store wird gefragt …' })).toBeBusy();

    await advanceTime(1000);

    expect(screen.getByText(/^Der Store antwortet nicht/)).toBeOnTheScreen();
  });

  test('unlocks on a retry after the timeout', async () => {
    const services = await openPurchase('timeout');
    await press(BUY_LABEL);
    await advanceTime(BILLING_TIMEOUT_MS);
    services.billing.outcome = 'succeed';

    await press('Noch einmal versuchen');

    expect((await readSettings(services)).unlocked).toBe(true);
  });
});

describe('a late result', () => {
  test('unlocks after the timeout', async () => {
    const services = await openPurchase('timeout');
    await press(BUY_LABEL);
    await advanceTime(BILLING_TIMEOUT_MS);

    await act(async () => services.billing.completePurchase());

    expect((await readSettings(services)).unlocked).toBe(true);
  });

  test('unlocks after the screen has closed', async () => {
    const services = await openPurchase('timeout');
    await press(BUY_LABEL);
    await press('Schließen');

    await act(async () => services.billing.completePurchase());

    expect((await readSettings(services)).unlocked).toBe(true);
  });

  test('shows as pending also after a restart', async () => {
    const services = await openPurchase('pending');
    await press(BUY_LABEL);

    await restartApp(services, { path: '/purchase' });

    expect(screen.getByText(/wartet auf die Bestätigung/)).toBeOnTheScreen();
  });

  test('ends the pending state when the store reports the approval', async () => {
    const services = await openPurchase('pending');
    await press(BUY_LABEL);

    await act(async () => services.billing.completePurchase());

    expect(await readSettings(services)).toMatchObject({ unlocked: true, purchasePending: false });
  });

  test('is found on foreground, without the restore that may prompt', async () => {
    const services = await openPurchase('pending');
    await press(BUY_LABEL);
    const restore = jest.spyOn(services.billing, 'restore');
    services.billing.ownedTransactionIds = ['approved-transaction'];

    await setAppState('active');

    expect((await readSettings(services)).unlockTxnId).toBe('approved-transaction');
    expect(restore).not.toHaveBeenCalled();
  });
});

describe('restoring', () => {
  test('says so when the account owns nothing', async () => {
    await openPurchase();

    await press(RESTORE_LABEL);

    expect(screen.getByText(/kennt keinen Kauf/)).toBeOnTheScreen();
  });

  test.each([
    ['returns an id', 'succeed', ['earlier-transaction'], 0, /hat deinen Kauf bestätigt/],
    ['returns none', 'succeed', [], 0, /kennt keinen Kauf/],
    ['is cancelled', 'cancel', [], 0, /^Wiederherstellen abgebrochen/],
    ['rejects', 'fail', [], 0, /nicht erreichbar/],
    ['hangs', 'timeout', [], BILLING_TIMEOUT_MS, /antwortet nicht/],
  ] as const)(
    'shows the outcome and keeps an existing unlock when it %s',
    async (_description, outcome, transactionIds, delayMs, message) => {
      const settings = { unlocked: true, unlockTxnId: 'earlier-transaction' };
      const services = await renderApp({
        now: NOW,
        scenario: 'sealed',
        settings,
        path: '/settings',
      });
      Object.assign(services.billing, { outcome, ownedTransactionIds: transactionIds });

      await press(RESTORE_LABEL);
      await advanceTime(delayMs);

      expect(screen.getByText(message)).toBeOnTheScreen();
      expect(await readSettings(services)).toMatchObject(settings);
    },
  );

  test('is not needed after an offline start', async () => {
    const services = await openPurchase();
    await press(BUY_LABEL);
    services.billing.isStoreReachable = false;

    await restartApp(services, { path: '/settings' });

    expect(screen.getByText('Alles freigeschaltet')).toBeOnTheScreen();
  });
});
