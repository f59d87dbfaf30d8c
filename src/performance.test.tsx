import { screen } from '@testing-library/react-native';
import { press, renderApp, typeText } from '../test/renderApp';
import {
  countByContainer,
  countJournalBytesRead,
  type EditorName,
  EDITORS,
  listRenderedElements,
  measureCountdownTick,
  measureKeystroke,
  measureTear,
  openEditor,
} from '../test/renderCounts';
import { TabNavigator } from './navigation/TabNavigator';

const EDITOR_NAMES = Object.keys(EDITORS) as EditorName[];

function openLargeDataset(path?: string, now = '2027-01-31T20:00') {
  return renderApp({ now, scenario: 'largeDataset', path });
}

describe('with ten years of data', () => {
  describe.each([
    ['a night', '2026-12-28T19:00'],
    ['a morning', '2026-12-29T07:00'],
    ['the year after', '2027-01-31T20:00'],
    ['the next season', '2027-12-01T12:00'],
  ])('the start to Home in %s', (_, now) => {
    test('takes two round trips and reads no journal bytes', async () => {
      const services = await openLargeDataset(undefined, now);

      expect(services.storage.reads).toHaveLength(2);
      expect(countJournalBytesRead(services)).toBe(0);
    });
  });

  test('the journal mounts at most 30 rows', async () => {
    await openLargeDataset('/journal');

    expect(screen.getAllByTestId('entry-row').length).toBeLessThanOrEqual(30);
  });

  test('saving an entry writes less than a fiftieth of the journal', async () => {
    const { storage } = await openLargeDataset('/journal/new');
    const journalValues = [...storage.values].filter(([key]) => key.includes('journal/'));
    const journalSize = journalValues.reduce((size, [, value]) => size + value.length, 0);

    await typeText('Dein Eintrag', 'Schnee');

    expect(storage.writes).toHaveLength(1);
    expect(storage.writes[0].value.length).toBeLessThan(journalSize / 50);
  });
});

test.each(EDITOR_NAMES)('a keystroke in the %s editor renders only its field', async (name) => {
  const { insideCount, outsideCount } = await measureKeystroke(name);

  expect(insideCount).toBeGreaterThan(0);
  expect(outsideCount).toBe(0);
});

test.each(EDITOR_NAMES)('an autosave in the %s editor renders no covered tab', async (name) => {
  await openEditor(name);

  const elements = await listRenderedElements(() => typeText(EDITORS[name].label, 'Schnee'));

  expect(countByContainer(elements, screen.UNSAFE_getByType(TabNavigator)).insideCount).toBe(0);
});

test('a covered tab shows an autosaved wish once it is visible again', async () => {
  await openEditor('wish');
  await typeText('Wunsch 9', 'Schnee');

  await press('Zurück');

  expect(screen.getByText(/^9 von 13 sind geschrieben/)).toBeOnTheScreen();
});

test('a countdown tick renders only the countdown', async () => {
  const { insideCount, outsideCount } = await measureCountdownTick('/');

  expect(insideCount).toBeGreaterThan(0);
  expect(outsideCount).toBe(0);
});

test('a covered countdown renders nothing', async () => {
  expect(await measureCountdownTick('/settings')).toEqual({ insideCount: 0, outsideCount: 0 });
});

test('tearing causes no render and no write', async () => {
  const { hapticCount, ...counts } = await measureTear();

  // The haptics prove that the gesture has moved the tear.
  expect(hapticCount).toBeGreaterThan(0);
  expect(counts).toEqual({ renderCount: 0, writeCount: 0 });
});
