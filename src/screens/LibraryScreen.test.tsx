import { screen } from '@testing-library/react-native';
import { press, renderApp, typeText } from '../../test/renderApp';
import { IMAGE_STATEMENT } from '../content/about';
import { INCENSE_LORE } from '../content/library/incense';
import { ARCHETYPE_STATEMENT } from '../content/sources';
import { ORIGIN_EXPLANATIONS } from '../content/stance';

jest.mock('expo-constants', () => ({ expoConfig: { version: '4.5.6' } }));

function openPath(path: string) {
  return renderApp({ now: '2026-12-10T12:00', scenario: 'preparation', path });
}

describe('library', () => {
  test('does not render the entries far below the viewport', async () => {
    await openPath('/library');

    expect(screen.getByRole('heading', { name: 'Name und Herkunft' })).toBeOnTheScreen();
    expect(screen.queryByText(INCENSE_LORE.dailyIncense.title)).toBeNull();
  });

  test('shows the entries of the chosen topic', async () => {
    await openPath('/library');

    await press('Räuchern', 'checkbox');

    expect(screen.getByText(INCENSE_LORE.dailyIncense.title)).toBeOnTheScreen();
  });

  test('filters by origin', async () => {
    await openPath('/library');

    await press('Symbol', 'radio');

    // Only the chip is left.
    expect(screen.getAllByText('Brauch')).toHaveLength(1);
    expect(screen.getAllByText('Symbol').length).toBeGreaterThan(1);
  });

  test('searches beyond the chosen topic', async () => {
    await openPath('/library');
    await press('Silvester', 'checkbox');

    await typeText('Suchen', 'Räuchergefäß');

    expect(screen.getByText(INCENSE_LORE.householdProcession.title)).toBeOnTheScreen();
  });

  test('leads from a search without a match back to all entries', async () => {
    await openPath('/library');
    await typeText('Suchen', 'Palmenstrand');

    await press('Alles zeigen');

    expect(screen.getByRole('heading', { name: 'Name und Herkunft' })).toBeOnTheScreen();
  });

  test('explains the three origins', async () => {
    await openPath('/library');

    await press('Herkunft erklären');

    for (const explanation of Object.values(ORIGIN_EXPLANATIONS)) {
      expect(screen.getByText(explanation)).toBeOnTheScreen();
    }
  });
});

describe('about', () => {
  test('shows the stance, both statements and the version', async () => {
    await openPath('/about');

    for (const text of [
      'Keine Vorhersage',
      ARCHETYPE_STATEMENT,
      IMAGE_STATEMENT,
      'Version 4.5.6',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('leads to the sources', async () => {
    await openPath('/about');

    await press('Quellen');

    expect(screen.getByText('Deutsche Sagen, Band 1, 1816')).toBeOnTheScreen();
  });

  test('leads to the full text of a licence', async () => {
    await openPath('/about');

    await press('Lizenzen');
    await press('MIT License');

    expect(screen.getByText(/^Permission is hereby granted/)).toBeOnTheScreen();
  });
});
