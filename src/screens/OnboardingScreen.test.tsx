import { screen } from '@testing-library/react-native';
import { press, readStores, renderApp, restartApp } from '../../test/renderApp';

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

test('is not shown again after a restart', async () => {
  const services = await renderApp({ now: '2026-12-10T12:00' });
  await finishOnboarding();

  await restartApp(services);

  expect(screen.getByText('Bis zur ersten Nacht')).toBeOnTheScreen();
});
