import { screen } from '@testing-library/react-native';
import { advanceTime, press, readStores, renderApp, restartApp } from '../../test/renderApp';

async function finishOnboarding() {
  await press('Weiter');
  await press('Weiter');
  await press('Beginnen');
}

test('opens with the stance', async () => {
  await renderApp({ now: '2026-12-10T12:00' });

  expect(screen.getByText('Keine Vorhersage')).toBeOnTheScreen();
});

test('stores both choices in the new cycle', async () => {
  const services = await renderApp({ now: '2026-12-10T12:00' });

  await press('Weiter');
  await press('25. Dezember', 'radio');
  await press('Weiter');
  await press('März', 'radio');
  await press('Beginnen');

  const { cycles } = await readStores(services);
  expect(cycles).toMatchObject([{ year: 2027, startDay: 25, nightOneMonth: 'mar' }]);
});

test('preselects 25 December while only that start allows sealing', async () => {
  await renderApp({ now: '2026-12-24T19:00' });

  await press('Weiter');

  expect(screen.getByRole('radio', { name: '25. Dezember' })).toBeChecked();
});

test('moves the preselection to 25 December when 18:00 passes on screen', async () => {
  await renderApp({ now: '2026-12-24T17:59:50' });
  await press('Weiter');

  await advanceTime(10_000);

  expect(screen.getByRole('radio', { name: '25. Dezember' })).toBeChecked();
});

test.each([
  ['2026-12-24T17:50', /müssen dann heute bis 18:00 versiegelt sein/],
  ['2026-12-24T19:00', /ist es dann zu spät/],
  ['2026-12-27T14:00', /Die Rauhnächte haben schon begonnen/],
])('explains the sealing deadline at %s', async (now, expectedText) => {
  await renderApp({ now });

  await press('Weiter');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('starts at the two choices after the only cycle is deleted', async () => {
  await renderApp({ now: '2026-12-29T19:00', scenario: 'midSeason', path: '/archive/2027' });

  await press('Diese Rauhnächte löschen');
  await press('Endgültig löschen');

  expect(screen.getByLabelText('Schritt 2 von 3')).toBeOnTheScreen();
});

test('is not shown again after a restart', async () => {
  const services = await renderApp({ now: '2026-12-10T12:00' });
  await finishOnboarding();

  await restartApp(services);

  expect(screen.getByText('Bis zur ersten Nacht')).toBeOnTheScreen();
});
