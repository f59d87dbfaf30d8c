import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/services.fake';
import { advanceTime, press, renderApp, restartApp, typeText } from '../../test/renderApp';
import { getChapter } from '../content/chapters';

describe('in preparation', () => {
  test('counts down to the first night', async () => {
    await renderApp({ now: '2026-12-15T09:12', scenario: 'drafts' });

    expect(screen.getByLabelText('Noch 9 Tage und 8 Stunden')).toBeOnTheScreen();
  });

  test.each([
    ['2026-12-21T17:00', /Versiegeln geht bis 24\. Dezember, 18:00/],
    ['2026-12-21T18:00', /Versiegeln geht nur noch bis 24\. Dezember, 18:00/],
  ])('names the sealing deadline at %s', async (now, expectedText) => {
    await renderApp({ now, scenario: 'drafts' });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('keeps an own checklist item and its checkoff', async () => {
    const services = await renderApp({ now: '2026-12-15T09:12', scenario: 'drafts' });
    await press('Zur Vorbereitung');
    await press('Eigenes hinzufügen');
    await typeText('Neuer Punkt', 'Wolldecke');
    await press('Hinzufügen');
    await press('Wolldecke', 'checkbox');

    await restartApp(services, { path: '/preparation' });

    expect(screen.getByRole('checkbox', { name: 'Wolldecke' })).toBeChecked();
  });

  test('shows the customs of Thomasnacht on its date', async () => {
    await renderApp({ now: '2026-12-21T09:00', scenario: 'sealed' });

    await press('Thomasnacht');

    expect(screen.getByText(/Um die längste Nacht des Jahres/)).toBeOnTheScreen();
  });
});

describe('during the nights', () => {
  test.each([
    ['2026-12-26T00:30', 'Zweite Nacht · Februar'],
    ['2026-12-26T11:59', 'Zweite Nacht · Februar'],
    ['2026-12-26T12:00', 'Dritte Nacht · März'],
    ['2026-12-26T18:00', 'Dritte Nacht · März'],
  ])('leads at %s with %s', async (now, expectedOverline) => {
    await renderApp({ now, scenario: 'sealed' });

    expect(screen.getByText(expectedOverline)).toBeOnTheScreen();
  });

  test('links to the current night in the afternoon', async () => {
    await renderApp({ now: '2026-12-26T15:00', scenario: 'sealed' });

    await press('Zur zweiten Nacht');

    expect(screen.getByText('2 von 12')).toBeOnTheScreen();
  });

  test("shows the current night's task on the day after its evening", async () => {
    await renderApp({ now: '2026-12-25T09:00', scenario: 'sealed' });

    expect(screen.getByText(getChapter(1).task.text)).toBeOnTheScreen();
  });

  test('opens a dream entry with one tap in the morning', async () => {
    await renderApp({ now: '2026-12-25T07:00', scenario: 'sealed' });

    await press('Traum notieren');

    expect(screen.getByRole('radio', { name: 'Traum' })).toBeChecked();
  });

  test("offers a missed night's wish once tonight's is released", async () => {
    await renderApp({ now: '2026-12-25T19:00', scenario: 'sealed' });
    await press('Wunsch loslassen');
    await press('Zerreißen');

    await press('Schließen');

    expect(screen.getByText('Wunsch der ersten Nacht loslassen')).toBeOnTheScreen();
  });

  test('shows the moon of the evening', async () => {
    await renderApp({ now: '2026-12-24T19:00', scenario: 'sealed' });

    expect(screen.getByText('Vollmond')).toBeOnTheScreen();
  });
});

describe('after the nights', () => {
  test('counts down to the thirteenth wish', async () => {
    await renderApp({ now: '2027-01-06T12:00', scenario: 'midSeason' });

    expect(screen.getByText('Bis zum dreizehnten Wunsch')).toBeOnTheScreen();
  });

  test('shows Perchtennacht on its date, although it is not one of the twelve', async () => {
    await renderApp({ now: '2027-01-05T19:00', scenario: 'midSeason' });

    expect(screen.getByRole('button', { name: 'Perchtennacht' })).toBeOnTheScreen();
  });

  test('does not show the thirteenth wish before the user has opened it', async () => {
    await renderApp({ now: '2027-01-07T09:00', scenario: 'reflection' });

    expect(screen.getByText('Dreizehnten Wunsch öffnen')).toBeOnTheScreen();
    expect(screen.queryByText(/Testwunsch/)).toBeNull();
  });
});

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
