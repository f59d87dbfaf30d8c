import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '../dev/services.fake';
import { advanceTime, press, renderApp, restartApp } from '../test/renderApp';

describe('start-up', () => {
  test('shows no onboarding and writes nothing while reads are slow', async () => {
    const services = await renderApp({ now: '2026-12-15T12:00', scenario: 'sealed' });
    services.storage.readDelayMs = 500;

    await restartApp(services);

    expect(screen.queryByRole('button')).toBeNull();
    await advanceTime(1100);
    await advanceTime(100);
    expect(screen.getByText(/Alle dreizehn sind versiegelt/)).toBeOnTheScreen();
    expect(services.storage.writes).toEqual([]);
  });

  test('offers a retry when the storage does not answer', async () => {
    const services = createFakeServices();
    jest.spyOn(services.storage, 'getAllKeys').mockRejectedValueOnce(new Error('unavailable'));
    await renderApp({ services });

    await press('Noch einmal versuchen');
    await advanceTime(50);

    expect(screen.getByText('Keine Vorhersage')).toBeOnTheScreen();
  });

  test('continues after a screen has thrown', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const services = await renderApp({ now: '2026-12-15T12:00', scenario: 'reflection' });
    const getUri = jest.spyOn(services.photos, 'getUri').mockImplementation(() => {
      throw new Error('getUri failed');
    });
    fireEvent.press(screen.getByLabelText('Journal'));
    await advanceTime(100);
    await advanceTime(100);
    getUri.mockRestore();

    await press('Weiter zur App');
    await advanceTime(50);

    expect(screen.getByText('Dein Jahr')).toBeOnTheScreen();
  });
});
