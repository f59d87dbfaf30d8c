import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  press,
  readStores,
  renderApp,
  restartApp,
  setAppState,
  typeText,
} from '../../test/renderApp';
import { getCard } from '../content/cards';
import { getDailyCard } from '../domain/dailyCard';
import type { CardNote } from '../types/cardNote';

const TODAY = '2027-03-14';
const SEED = 7;
const DAILY_CARD = getDailyCard(SEED, TODAY);
const TURNED = { cardSeed: SEED, cardTurnedOn: TODAY };
const FIELD = 'Deine Gedanken';

const EARLIER_NOTE: CardNote = {
  id: 'earlier-note',
  cardId: 2,
  date: '2025-11-02',
  text: 'Mach die Tür zu.',
  updatedAt: '2025-11-02T10:00:00.000Z',
};

function openCards(options: Parameters<typeof renderApp>[0] = {}) {
  return renderApp({ now: `${TODAY}T08:00`, scenario: 'preparation', path: '/cards', ...options });
}

const openEarlierNote = () => openCards({ path: '/cards/2', data: { cardNotes: [EARLIER_NOTE] } });

describe('daily card', () => {
  test('hides its question until it is turned', async () => {
    await openCards({ settings: { cardSeed: SEED } });
    expect(screen.queryByText(DAILY_CARD.question, { hidden: true })).toBeNull();

    await press('Tageskarte umdrehen');

    expect(screen.getByText(DAILY_CARD.question)).toBeOnTheScreen();
  });

  test('shows the first card of an installation again after a restart', async () => {
    const services = await openCards();
    await press('Tageskarte umdrehen');
    const question: string = screen.getByText(/\?$/).props.children;

    await restartApp(services, { now: `${TODAY}T23:30`, path: '/cards' });

    expect(screen.getByText(question)).toBeOnTheScreen();
  });

  test('lies face down again after midnight', async () => {
    await openCards({ now: `${TODAY}T23:59`, settings: TURNED });

    await advanceTime(61_000);

    expect(screen.getByRole('button', { name: 'Tageskarte umdrehen' })).toBeOnTheScreen();
  });

  test('stays after midnight while its field has focus', async () => {
    const services = await openCards({ now: `${TODAY}T23:59`, settings: TURNED });
    fireEvent(screen.getByLabelText(FIELD), 'focus');

    await advanceTime(61_000);
    await typeText(FIELD, 'Spät');

    expect((await readStores(services)).cardNotes).toMatchObject([
      { cardId: DAILY_CARD.id, date: TODAY, text: 'Spät' },
    ]);
  });

  test('reads no notes while it lies face down', async () => {
    const { storage } = await openCards({ scenario: 'archive' });

    expect(storage.reads.flat().filter((key) => key.includes('cardNotes'))).toEqual([]);
  });

  test('saves a note to the key of its month only', async () => {
    const { storage } = await openCards({ scenario: 'archive', settings: TURNED });

    await typeText(FIELD, 'Nach Äpfeln');

    expect(storage.writes.map(({ key }) => key)).toEqual([
      expect.stringMatching(/cardNotes\/2027-03$/),
    ]);
  });
});

describe('the note of today', () => {
  test('is one record however often it is saved', async () => {
    const services = await openCards({ path: '/cards/27' });

    await typeText(FIELD, 'Ein');
    await typeText(FIELD, 'Ein Fahrrad');

    expect((await readStores(services)).cardNotes).toMatchObject([{ text: 'Ein Fahrrad' }]);
  });

  test('is removed when its field is emptied', async () => {
    const services = await openCards({ path: '/cards/27' });
    await typeText(FIELD, 'Ein Fahrrad');

    await typeText(FIELD, ' ');

    expect((await readStores(services)).cardNotes).toEqual([]);
  });

  test('keeps text beyond the limit when the app is killed', async () => {
    const text = 'a'.repeat(6000);
    const services = await openCards({ path: '/cards/27' });
    fireEvent.changeText(screen.getByLabelText(FIELD), text);
    await setAppState('inactive');

    await restartApp(services, { path: '/cards/27' });

    expect(screen.getByLabelText(FIELD)).toHaveDisplayValue(text);
    expect(screen.getByText(/1\.000 Zeichen zu viel/)).toBeOnTheScreen();
  });

  test('stays with its card when the next card opens before the autosave', async () => {
    const services = await openCards({ path: '/cards/27' });
    fireEvent.changeText(screen.getByLabelText(FIELD), 'Ein Fahrrad');

    await press('Nächste Karte');

    expect(screen.getByLabelText(FIELD)).toHaveDisplayValue('');
    expect((await readStores(services)).cardNotes).toMatchObject([{ cardId: 27 }]);
  });
});

describe('an earlier note', () => {
  test('shows with its date', async () => {
    await openEarlierNote();

    expect(screen.getByText('2. November 2025')).toBeOnTheScreen();
    expect(screen.getByText(EARLIER_NOTE.text)).toBeOnTheScreen();
  });

  test('keeps its date when edited', async () => {
    const services = await openEarlierNote();

    await press(/bearbeiten$/);
    await typeText('Gedanken vom 2. November 2025', 'Es zieht.');

    expect((await readStores(services)).cardNotes).toMatchObject([
      { date: EARLIER_NOTE.date, text: 'Es zieht.' },
    ]);
  });

  test('is deleted after a confirmation', async () => {
    const services = await openEarlierNote();

    await press(/2025 löschen$/);
    await press('Löschen');

    expect((await readStores(services)).cardNotes).toEqual([]);
  });

  test('survives an emptied field when the confirmation is cancelled', async () => {
    const services = await openEarlierNote();
    await press(/bearbeiten$/);
    await typeText('Gedanken vom 2. November 2025', '');

    await press('Fertig');
    await press('Abbrechen');

    expect((await readStores(services)).cardNotes).toEqual([EARLIER_NOTE]);
  });
});

describe('deck', () => {
  test('marks only the answered cards', async () => {
    await openCards({ data: { cardNotes: [EARLIER_NOTE] } });

    await press('Alle 64', 'radio');

    expect(screen.getByRole('button', { name: /, beantwortet:/ })).toHaveAccessibleName(
      /^Karte 2,/,
    );
  });

  test('invites a first answer when none is answered', async () => {
    await openCards();
    await press('Alle 64', 'radio');

    await press('Beantwortet', 'radio');

    expect(screen.getByText('Noch keine Karte beantwortet')).toBeOnTheScreen();
  });

  test('leaves out the answered cards under "Unbeantwortet"', async () => {
    await openCards({ data: { cardNotes: [EARLIER_NOTE] } });
    await press('Alle 64', 'radio');

    await press('Unbeantwortet', 'radio');

    expect(screen.queryByText(getCard(EARLIER_NOTE.cardId).question)).toBeNull();
  });

  test('keeps its view while a card is open', async () => {
    await openCards();
    await press('Alle 64', 'radio');

    await press(/^Karte 3:/);
    await press('Zurück');

    expect(screen.getByRole('radio', { name: 'Alle 64' })).toBeChecked();
  });

  test('resets to the daily card after a visit to another tab', async () => {
    await openCards();
    await press('Alle 64', 'radio');

    fireEvent.press(screen.getByLabelText('Start'));
    await advanceTime(50);
    fireEvent.press(screen.getByLabelText('Karten'));
    await advanceTime(50);

    expect(screen.getByRole('radio', { name: 'Tageskarte' })).toBeChecked();
  });

  test('wraps from the first card to the last', async () => {
    await openCards({ path: '/cards/1' });

    await press('Vorige Karte');

    expect(screen.getByText(getCard(64).question)).toBeOnTheScreen();
  });

  test.each([
    ['/cards/999', 64],
    ['/cards/abc', 1],
  ])('opens the link %s on card %d', async (path, expectedId) => {
    await openCards({ path });

    expect(screen.getByText(getCard(expectedId).question)).toBeOnTheScreen();
  });
});
