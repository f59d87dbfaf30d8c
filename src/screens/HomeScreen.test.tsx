import { screen } from '@testing-library/react-native';
import { createEmptyCycle } from '../../dev/scenarios/sampleCycles';
import { press, readStores, renderApp, restartApp } from '../../test/renderApp';
import { getChapter } from '../content/chapters';

describe('in preparation', () => {
  test('counts down to the first night', async () => {
    await renderApp({ now: '2026-12-15T09:12', scenario: 'drafts' });

    expect(screen.getByLabelText('Noch 9 Tage und 8 Stunden')).toBeOnTheScreen();
  });

  test.each([
    ['2026-12-21T17:00', /Versiegle sie bis zum 24\. Dezember, 18:00/],
    ['2026-12-21T18:00', /ist nah.* noch bis zum 24\. Dezember, 18:00/],
    ['2026-12-24T09:00', /noch bis heute, 18:00/],
  ])('names the sealing deadline at %s', async (now, expectedText) => {
    await renderApp({ now, scenario: 'drafts' });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('offers the start on 25 December on the last day for sealing', async () => {
    const services = await renderApp({ now: '2026-12-24T17:50', scenario: 'drafts' });

    await press('Erst am 25. Dezember beginnen');

    expect((await readStores(services)).cycles[0].startDay).toBe(25);
  });

  test('opens the daily card from its teaser', async () => {
    await renderApp({ now: '2026-12-15T09:12', scenario: 'drafts' });

    await press(/^Tageskarte: /);

    expect(screen.getByRole('radio', { name: 'Tageskarte' })).toBeChecked();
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

  test('leads someone who starts late to the free first night', async () => {
    await renderApp({ now: '2026-12-27T14:00', data: { cycles: [createEmptyCycle(2027)] } });

    await press('Zur ersten Nacht');

    expect(screen.getByText('1 von 12')).toBeOnTheScreen();
  });

  test('has no link to a first night that the user has done', async () => {
    await renderApp({ now: '2026-12-27T14:00', scenario: 'midSeason' });

    expect(screen.queryByText('Zur ersten Nacht')).toBeNull();
  });

  test('names the night of a wish that is not the featured one', async () => {
    await renderApp({ now: '2026-12-27T14:00', scenario: 'sealed' });

    expect(screen.getByText('Wunsch der dritten Nacht loslassen')).toBeOnTheScreen();
  });

  test('offers to continue a night whose wish is released', async () => {
    await renderApp({ now: '2026-12-24T19:00', scenario: 'sealed' });
    await press('Wunsch loslassen');
    await press('Zerreißen');

    await press('Schließen');

    expect(screen.getByText('Nacht fortsetzen')).toBeOnTheScreen();
  });

  test('names the opening date when the clock is set back by days', async () => {
    const services = await renderApp({ now: '2026-12-25T19:00', scenario: 'sealed' });
    await press('Wunsch loslassen');
    await press('Zerreißen');

    await restartApp(services, { now: '2026-12-20T12:00' });

    expect(screen.getByText('Die Nacht öffnet sich am 24. Dezember')).toBeOnTheScreen();
  });

  test.each([
    ['2026-12-28T19:00', 'Dein Dezember 2026'],
    ['2027-01-02T19:00', 'Dein Januar 2027'],
    ['2027-01-06T12:00', 'Dein Januar 2027'],
  ])('shows the month page at %s from the cycle that covers it', async (now, expectedCaption) => {
    await renderApp({ now, scenario: 'archive' });

    expect(screen.getByText(expectedCaption)).toBeOnTheScreen();
  });

  test('shows the moon of the evening', async () => {
    await renderApp({ now: '2026-12-24T19:00', scenario: 'sealed' });

    expect(screen.getByText('Vollmond')).toBeOnTheScreen();
  });
});

describe('after the nights', () => {
  function getLeadingCaption() {
    return screen.getAllByText(/^(Der dreizehnte Wunsch|Dein \S+ 2027|Ein neuer Winter)$/)[0];
  }

  async function openThirteenthWishAndReturn() {
    await renderApp({ now: '2027-01-07T09:00', scenario: 'reflection' });
    await press('Dreizehnten Wunsch öffnen');
    await press('Zurück');
  }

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

  test('leads with the current month', async () => {
    await openThirteenthWishAndReturn();

    expect(getLeadingCaption()).toHaveTextContent('Dein Januar 2027');
  });

  test('invites a note on the thirteenth wish while it has none', async () => {
    await openThirteenthWishAndReturn();

    expect(screen.getByText('Notiz schreiben')).toBeOnTheScreen();
  });

  test('leads with the next season from October', async () => {
    await renderApp({ now: '2027-10-01T09:00', scenario: 'reflection' });

    expect(getLeadingCaption()).toHaveTextContent('Ein neuer Winter');
  });
});
