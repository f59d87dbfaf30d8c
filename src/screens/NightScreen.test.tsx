import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';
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
import { sizes, spacing } from '../theme';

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

  test('says after closing that more can be added', async () => {
    await openNight(1, '2026-12-24T19:00');

    await press('Nacht abschließen');

    expect(screen.getByText(/später noch etwas ergänzen/)).toBeOnTheScreen();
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

test.each([
  ['2026-12-27T12:00', 'ab 1. Jan.'],
  ['2027-01-01T12:00', 'ab 18:00'],
])('the fields of night 9 are labelled at %s with "%s"', async (now, expectedLabel) => {
  await openNight(9, now, { unlocked: true });

  expect(screen.getByLabelText(getChapter(9).questions[0].text)).toHaveProp(
    'placeholder',
    expectedLabel,
  );
});

describe('a section link', () => {
  const { story, ritual, questions } = getChapter(2);

  test.each([
    ['Zur Geschichte', true, story.title],
    ['Zum Ritual', true, ritual.title],
    ['Zu den Fragen', true, questions[0].text],
    ['Zum Ritual', false, 'Mit der Freischaltung'],
    ['Zu den Fragen', false, 'Mit der Freischaltung'],
  ])('"%s" scrolls to its section when unlocked is %s', async (label, unlocked, sectionText) => {
    await openNight(2, '2026-12-25T19:00', { unlocked });
    const section = screen.getByText(sectionText, { includeHiddenElements: true });
    fireEvent(section, 'layout', { nativeEvent: { layout: { y: 3000 } } });

    await press(label);

    const [{ y }] = jest.mocked(ScrollView.prototype.scrollTo).mock.lastCall;
    expect(y).toBe(3000 - sizes.headerHeight - spacing.md);
  });

  test('scrolls once its section is laid out if it is pressed before that', async () => {
    await openNight(2, '2026-12-25T19:00', { unlocked: true });
    await press('Zum Ritual');

    fireEvent(screen.getByText(ritual.title), 'layout', { nativeEvent: { layout: { y: 2000 } } });

    const [{ y }] = jest.mocked(ScrollView.prototype.scrollTo).mock.lastCall;
    expect(y).toBe(2000 - sizes.headerHeight - spacing.md);
  });

  test('is not offered for a story that cannot be read yet', async () => {
    await openNight(2, '2026-12-25T12:00');

    expect(screen.queryByRole('button', { name: 'Zur Geschichte' })).toBeNull();
  });
});

describe('the night sheet row', () => {
  test('opens the sheet of night 1 without the purchase', async () => {
    await openNight(1, '2026-12-24T19:00');

    await press('Nachtblatt');

    expect(getButton(/PDF/)).toBeOnTheScreen();
  });

  test('leads from night 2 to the purchase', async () => {
    await openNight(2, '2026-12-25T19:00');

    await press('Nachtblatt');

    expect(getButton('Kauf wiederherstellen')).toBeOnTheScreen();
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
