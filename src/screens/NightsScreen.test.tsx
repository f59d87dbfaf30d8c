import { screen } from '@testing-library/react-native';
import { renderApp } from '../../test/renderApp';

function getButton(name) {
  return screen.getByRole('button', { name });
}

describe('the grid', () => {
  test('names date, month, main night, moon and state of a night', async () => {
    await renderApp({ now: '2026-12-26T19:00', scenario: 'midSeason', path: '/nights' });

    expect(
      getButton('Erste Nacht, Hartung, 24. Dezember, Christnacht, Vollmond, abgeschlossen'),
    ).toBeOnTheScreen();
  });

  test('names the main night that the twelve do not cover', async () => {
    await renderApp({ now: '2026-12-26T19:00', scenario: 'sealed', path: '/nights' });

    expect(getButton('Perchtennacht')).toHaveTextContent(/5\. Januar/);
  });

  test('offers the next season above the nights of the last one', async () => {
    await renderApp({ now: '2027-10-02T12:00', scenario: 'reflection', path: '/nights' });

    expect(getButton('Neue Rauhnächte vorbereiten')).toBeOnTheScreen();
  });
});
