import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { advanceTime, press, readStores, renderApp, restartApp } from '../../test/renderApp';
import { BURN_DURATION_MS } from '../components/release/BurningSlip';
import { TEAR_DURATION_MS } from '../components/release/TearableSlip';

const PATH = '/nights/3/release';

function openRelease(scenario = 'sealed', now = '2026-12-26T19:00') {
  return renderApp({ now, scenario, path: PATH });
}

async function readReleases(services) {
  return (await readStores(services)).cycles[0].wishes.releases;
}

async function dragSlip(translationY) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('tear'), [
      { translationY: 0 },
      { translationY: 5 },
      { translationY },
      { translationY },
    ]),
  );
  await advanceTime(50);
}

describe('tearing', () => {
  test('releases one wish for the night', async () => {
    const services = await openRelease();

    await dragSlip(300);

    expect(await readReleases(services)).toMatchObject([{ night: 3, mode: 'tear' }]);
  });

  test('is not offered a second time', async () => {
    const services = await openRelease();
    await dragSlip(300);

    await restartApp(services, { path: PATH });

    expect(screen.getByText('Losgelassen')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Zerreißen' })).toBeNull();
  });

  test('releases nothing when the finger lifts early', async () => {
    const services = await openRelease();

    await dragSlip(40);

    expect(await readReleases(services)).toEqual([]);
  });

  test('releases once on a double tap', async () => {
    const services = await openRelease();
    const button = screen.getByRole('button', { name: 'Zerreißen' });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(await readReleases(services)).toHaveLength(1);
  });

  test('plays ticks under the finger and a heavy haptic at the end', async () => {
    const services = await openRelease();

    await dragSlip(300);

    expect(services.haptics.played).toEqual(['tick', 'heavy']);
  });

  test('never renders the text of a wish', async () => {
    await openRelease();
    await press('Zerreißen');

    await advanceTime(TEAR_DURATION_MS);

    expect(screen.getByText('1 von 12 ist losgelassen.')).toBeOnTheScreen();
    expect(screen.queryByText(/Testwunsch/, { includeHiddenElements: true })).toBeNull();
  });
});

describe('burning', () => {
  test('is blocked until the safety notice is acknowledged', async () => {
    const services = await openRelease();
    await press('Lieber verbrennen');

    await press('Verbrennen');

    expect(screen.getByText(/112 anrufen/)).toBeOnTheScreen();
    expect(await readReleases(services)).toEqual([]);
  });

  test('releases the wish after the acknowledgement', async () => {
    const services = await openRelease();
    await press('Lieber verbrennen');
    await press('Ich habe die Hinweise gelesen', 'checkbox');

    await press('Verbrennen');
    await advanceTime(BURN_DURATION_MS);

    expect(await readReleases(services)).toMatchObject([{ night: 3, mode: 'burn' }]);
    expect(screen.getByText('Losgelassen')).toBeOnTheScreen();
  });

  test('asks for the acknowledgement every time', async () => {
    await openRelease();
    await press('Lieber verbrennen');
    await press('Ich habe die Hinweise gelesen', 'checkbox');
    fireEvent.press(screen.getAllByRole('button', { name: 'Schließen' }).at(-1));

    await press('Lieber verbrennen');

    expect(screen.getByRole('button', { name: 'Verbrennen' })).toBeDisabled();
  });
});

describe('after the animation', () => {
  async function finishTearing() {
    const services = await openRelease();
    await press('Zerreißen');
    await advanceTime(TEAR_DURATION_MS);
    return services;
  }

  test('the result is announced to screen readers', async () => {
    await finishTearing();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Losgelassen');
  });

  test("a missed night's wish can be released at once", async () => {
    const services = await finishTearing();

    await press('Wunsch der ersten Nacht loslassen');
    await press('Zerreißen');

    expect(await readReleases(services)).toMatchObject([{ night: 3 }, { night: 1 }]);
  });
});

test('names the opening time before the night is open', async () => {
  await openRelease('sealed', '2026-12-26T12:00');

  expect(screen.getByText(/ab dem 26\. Dezember, 18:00/)).toBeOnTheScreen();
});

test('leads someone who never sealed to the ritual with paper slips', async () => {
  await openRelease('drafts');

  await press('Zur Vorbereitung');

  expect(screen.getByText(/Die Zeit zum Versiegeln ist vorbei/)).toBeOnTheScreen();
});
