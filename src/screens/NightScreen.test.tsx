import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import {
  advanceTime,
  press,
  readStores,
  renderApp,
  restartApp,
  setAppState,
  typeText,
} from '../../test/renderApp';
import { getChapter } from '../content/chapters';

function openNight(night, now, settings = {}) {
  return renderApp({ now, scenario: 'sealed', settings, path: `/nights/${night}` });
}

function getButton(name) {
  return screen.getByRole('button', { name });
}

const FIRST_QUESTION = getChapter(1).questions[0].text;

describe('night 1 before its opening', () => {
  test('is readable', async () => {
    await openNight(1, '2026-12-24T15:00');

    expect(screen.getByText(getChapter(1).story.paragraphs[0])).toBeOnTheScreen();
  });

  test('has every action disabled and labelled "ab 18:00"', async () => {
    await openNight(1, '2026-12-24T15:00');

    expect(getButton('Wunsch loslassen')).toBeDisabled();
    expect(getButton('Nacht abschließen')).toBeDisabled();
    screen.getAllByRole('checkbox').forEach((checkbox) => expect(checkbox).toBeDisabled());
    expect(screen.getByLabelText(FIRST_QUESTION)).toBeDisabled();
    expect(screen.getByText('24. Dezember, ab 18:00')).toBeOnTheScreen();
  });

  test('enables its actions at 18:00 while it is on screen', async () => {
    await openNight(1, '2026-12-24T17:59:50');

    await advanceTime(10_000);

    expect(getButton('Wunsch loslassen')).toBeEnabled();
  });

  test('enables its actions when the app resumes after 18:00', async () => {
    const services = await openNight(1, '2026-12-24T17:00');
    await setAppState('background');

    services.clock.setNow('2026-12-24T18:05');
    await setAppState('active');

    expect(getButton('Wunsch loslassen')).toBeEnabled();
  });
});

describe('an open night', () => {
  test('keeps its checkoff and answer after a restart', async () => {
    const services = await openNight(1, '2026-12-24T19:00');
    await press('Ritual gemacht', 'checkbox');
    await typeText(FIRST_QUESTION, 'Ruhe');

    await restartApp(services, { path: '/nights/1' });

    expect(screen.getByRole('checkbox', { name: 'Ritual gemacht' })).toBeChecked();
    expect(screen.getByLabelText(FIRST_QUESTION)).toHaveDisplayValue('Ruhe');
  });

  test('stays editable after closing', async () => {
    await openNight(1, '2026-12-24T19:00');

    await press('Nacht abschließen');

    expect(screen.getByText('Nacht abgeschlossen')).toBeOnTheScreen();
    expect(screen.getByLabelText(FIRST_QUESTION)).toBeEnabled();
  });

  test('counts as caught up when it is closed after the next 18:00', async () => {
    await openNight(1, '2026-12-25T18:01');

    await press('Nacht abschließen');

    expect(screen.getByText('Nacht nachgeholt')).toBeOnTheScreen();
  });

  test('is not locked again by a clock that is set back', async () => {
    const services = await openNight(1, '2026-12-24T19:00');
    await press('Nacht abschließen');

    await restartApp(services, { now: '2026-12-24T12:00', path: '/nights/1' });

    expect(getButton('Wunsch loslassen')).toBeEnabled();
  });
});

describe('night 2 without the purchase', () => {
  const { story, ritual, theme } = getChapter(2);

  test('shows only its theme and opening time before its evening', async () => {
    await openNight(2, '2026-12-25T12:00');

    expect(screen.getByText(theme)).toBeOnTheScreen();
    expect(screen.getByText('25. Dezember, ab 18:00')).toBeOnTheScreen();
    expect(screen.queryByText(story.title)).toBeNull();
  });

  test('shows its story but not its ritual once it is open', async () => {
    await openNight(2, '2026-12-25T19:00');

    expect(screen.getByText(story.title)).toBeOnTheScreen();
    expect(screen.queryByText(ritual.steps[0])).toBeNull();
  });

  test('leads from the locked ritual to the purchase', async () => {
    await openNight(2, '2026-12-25T19:00');

    await press('Ritual');

    expect(getButton('Kauf wiederherstellen')).toBeOnTheScreen();
  });

  test('can be closed and its wish released', async () => {
    const services = await openNight(2, '2026-12-25T19:00');

    await press('Nacht abschließen');
    await press('Wunsch loslassen');
    await press('Zerreißen');

    const [cycle] = (await readStores(services)).cycles;
    expect(cycle.nights[2].closedAt).not.toBeNull();
    expect(cycle.wishes.releases).toMatchObject([{ night: 2 }]);
  });

  test('still shows answers that the user owns', async () => {
    const services = await openNight(2, '2026-12-25T19:00', { unlocked: true });
    await typeText(getChapter(2).questions[0].text, 'Meine Schwester');

    await restartApp(services, { settings: { unlocked: false }, path: '/nights/2' });

    expect(screen.getByText('Meine Schwester')).toBeOnTheScreen();
  });
});

describe('the pager', () => {
  test('moves to the next night by swiping', async () => {
    await openNight(3, '2026-12-26T19:00');
    const { width, height } = Dimensions.get('window');

    fireEvent.scroll(screen.getByTestId('night-pager'), {
      nativeEvent: {
        contentOffset: { x: 3 * width, y: 0 },
        contentSize: { width: 12 * width, height },
        layoutMeasurement: { width, height },
      },
    });
    await advanceTime(100);

    expect(screen.getByText('4 von 12')).toBeOnTheScreen();
  });

  test('moves to the previous night by a button', async () => {
    await openNight(3, '2026-12-26T19:00');

    await press('Zweite Nacht');

    expect(screen.getByText('2 von 12')).toBeOnTheScreen();
  });

  test('opens the nearest night for a link beyond the twelve', async () => {
    await openNight(99, '2026-12-26T19:00');

    expect(screen.getByText('12 von 12')).toBeOnTheScreen();
  });
});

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
});
