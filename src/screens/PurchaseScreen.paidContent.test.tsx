import { screen } from '@testing-library/react-native';
import type { BillingOutcome } from '../../dev/billing.fake';
import { createFakeServices } from '../../dev/services.fake';
import { advanceTime, press, readStores, renderApp, restartApp } from '../../test/renderApp';
import { BILLING_TIMEOUT_MS } from '../constants/billing';
import { getChapter } from '../content/chapters';

const NOW = '2026-12-25T19:00';
const BUY_LABEL = 'Für 9,99 € freischalten';
const RESTORE_LABEL = 'Kauf wiederherstellen';

const queryRitual = (night: number) => screen.queryByText(getChapter(night).ritual.title);

async function tryBuyingFromNightTwo(outcome: BillingOutcome) {
  const services = await renderApp({ now: NOW, scenario: 'sealed', path: '/nights/2' });
  services.billing.outcome = outcome;
  await press('Ritual');
  await press(BUY_LABEL);
  await advanceTime(BILLING_TIMEOUT_MS);
  return services;
}

test.each(['cancel', 'pending', 'timeout', 'fail'] as const)(
  'night 2 stays locked after the outcome %s, while release and close work',
  async (outcome) => {
    const services = await tryBuyingFromNightTwo(outcome);
    await press('Schließen');
    expect(queryRitual(2)).toBeNull();

    await press('Nacht abschließen');
    await press('Wunsch loslassen');
    await press('Zerreißen');

    expect((await readStores(services)).cycles).toMatchObject([
      { nights: { 2: { closedAt: expect.any(String) } }, wishes: { releases: [{ night: 2 }] } },
    ]);
  },
);

test('the ritual of night 2 shows right after the purchase', async () => {
  await tryBuyingFromNightTwo('succeed');

  expect(queryRitual(2)).toBeOnTheScreen();
});

test('night 9 is readable before its evening after the purchase', async () => {
  const services = await tryBuyingFromNightTwo('succeed');

  await restartApp(services, { path: '/nights/9' });

  expect(queryRitual(9)).toBeOnTheScreen();
});

test('the PDF holds every answered night after the purchase', async () => {
  const services = await renderApp({
    now: '2026-12-28T12:00',
    scenario: 'midSeason',
    path: '/archive/2027',
  });
  await press('Als PDF exportieren');
  await press(BUY_LABEL);

  await press('Als PDF exportieren');
  await advanceTime(1000);

  const [cycle] = (await readStores(services)).cycles;
  const answers = Object.values(cycle?.nights ?? {}).flatMap((night) =>
    Object.values(night.answers),
  );
  expect(answers).toHaveLength(12);
  expect(answers.filter(({ text }) => !services.printing.lastHtml?.includes(text))).toEqual([]);
});

test('night 2 opens through Restore after a reinstall', async () => {
  const services = await renderApp({ now: NOW, scenario: 'sealed', path: '/nights/2' });
  // Set after the start: the store learns of the purchase only through the restore's sign-in.
  services.billing.ownedTransactionIds = ['earlier-transaction'];
  await press('Ritual');

  await press(RESTORE_LABEL);

  expect((await readStores(services)).settings.unlocked).toBe(true);
  expect(queryRitual(2)).toBeOnTheScreen();
});

test('night 2 opens by itself after a reinstall when the store knows the purchase', async () => {
  const services = createFakeServices();
  services.billing.ownedTransactionIds = ['earlier-transaction'];

  await renderApp({ now: NOW, scenario: 'sealed', path: '/nights/2', services });

  expect(queryRitual(2)).toBeOnTheScreen();
});
