import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createFakeRandom } from '../../dev/random.fake';
import { createCompleteCycle, createEmptyCycle } from '../../dev/scenarios/sampleCycles';
import type { ScenarioData } from '../../dev/scenarios/scenarios';
import type { FakeServices } from '../../dev/services.fake';
import { createTestEntry } from '../../test/createTestEntry';
import { advanceTime, press, readStores, renderApp, typeText } from '../../test/renderApp';
import { createSequence } from '../domain/arrays';
import { shiftDate } from '../domain/calendar';
import { createNote } from '../domain/note';
import { openThirteenthWish, setThirteenthNote } from '../domain/wishes';
import { formatKey } from '../storage/keys';
import type { JournalEntry } from '../types/journal';

const NOW = '2027-03-25T20:00';
const DREAM = createTestEntry('2027-03-10', { type: 'dream', text: 'Kalte Füße am Weiher' });
const THOUGHT = createTestEntry('2027-02-03', { text: 'Weniger vornehmen' });

function openJournal(entries: JournalEntry[], path = '/journal', data: ScenarioData = {}) {
  return renderApp({
    now: NOW,
    path,
    data: { cycles: [createEmptyCycle(2027)], entries, ...data },
    settings: { unlocked: true },
  });
}

const createDailyEntries = (count: number) =>
  createSequence(count).map((number) => createTestEntry(shiftDate('2027-03-26', -number)));
const listJournalReads = ({ storage }: FakeServices) =>
  storage.reads.flat().filter((key) => key.includes('journal/'));

describe('the list', () => {
  test('invites to the first entry', async () => {
    await openJournal([]);

    expect(screen.getByText('Hier beginnt dein Journal')).toBeOnTheScreen();
  });

  test('heads the entries with their months, newest first', async () => {
    await openJournal([THOUGHT, DREAM]);

    expect(
      screen.getAllByRole('heading', { name: /2027$/ }).map(({ props }) => props.children),
    ).toEqual(['März 2027', 'Februar 2027']);
  });

  test('filters by type', async () => {
    await openJournal([THOUGHT, DREAM]);

    await press('Gedanke', 'radio');

    expect(screen.getByTestId('entry-row')).toHaveTextContent(THOUGHT.text, { exact: false });
  });

  test('finds an entry of the filtered type in an old month', async () => {
    await openJournal([
      ...createDailyEntries(200),
      createTestEntry('2020-05-01', { type: 'dream' }),
    ]);

    await press('Traum', 'radio');

    expect(await screen.findByText('Mai 2020')).toBeOnTheScreen();
  });

  test('shows a new entry after leaving the editor', async () => {
    await openJournal([DREAM]);

    await press('Neuer Eintrag');
    fireEvent.changeText(screen.getByLabelText('Dein Eintrag'), 'Raureif');
    await press('Fertig');

    expect(screen.getByText('Raureif')).toBeOnTheScreen();
  });

  test('does not update on a save while the editor covers it', async () => {
    await openJournal([DREAM]);
    await press(/Kalte Füße/);

    await typeText('Dein Eintrag', 'Raureif');

    expect(screen.getByText(DREAM.text, { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('reads one month and mounts at most 30 rows with ten years of entries', async () => {
    const services = await openJournal(createDailyEntries(3650));

    expect(listJournalReads(services)).toEqual([formatKey('journal/2027-03')]);
    expect(screen.getAllByTestId('entry-row').length).toBeLessThanOrEqual(30);
  });

  test('reads the next month when scrolled to its end', async () => {
    const services = await openJournal(createDailyEntries(365));

    fireEvent.scroll(screen.getByTestId('entry-list'), {
      nativeEvent: {
        contentOffset: { x: 0, y: 1200 },
        contentSize: { width: 390, height: 2100 },
        layoutMeasurement: { width: 390, height: 844 },
      },
    });
    await advanceTime(200);

    expect(listJournalReads(services)).toEqual(
      ['journal/2027-03', 'journal/2027-02'].map((name) => formatKey(name)),
    );
  });
});

describe('the calendar', () => {
  test('shows the entries of the selected day', async () => {
    await openJournal([DREAM, createTestEntry('2027-03-11')]);

    await press('Kalender anzeigen');
    await press('10. März 2027, 1 Eintrag');

    expect(screen.getByTestId('entry-row')).toHaveTextContent(DREAM.text, { exact: false });
  });

  test('jumps to a month of an earlier year', async () => {
    await openJournal([...createDailyEntries(30), createTestEntry('2026-05-01')]);
    await press('Kalender anzeigen');

    await press('März 2027');
    await press('Voriges Jahr');
    await press('Mai 2026');

    expect(screen.getByText('1 Eintrag im Mai 2026')).toBeOnTheScreen();
  });

  test('dates a new entry to the selected day', async () => {
    const services = await openJournal([]);
    await press('Kalender anzeigen');

    await press('4. März 2027');
    await press('Zu diesem Tag schreiben');
    await typeText('Dein Eintrag', 'Nachgetragen');

    expect((await readStores(services)).entries).toMatchObject([{ date: '2027-03-04' }]);
  });

  test('offers no future day', async () => {
    await openJournal([]);

    await press('Kalender anzeigen');

    expect(screen.getByRole('button', { name: '26. März 2027' })).toBeDisabled();
  });
});

describe('during the nights', () => {
  test('Home leads to a dream of the current night in the morning', async () => {
    const services = await renderApp({ now: '2026-12-27T07:00', scenario: 'sealed' });

    await press('Traum notieren');
    await typeText('Dein Eintrag', 'Ein Haus');

    expect((await readStores(services)).entries).toMatchObject([{ type: 'dream', night: 3 }]);
  });

  test.each(['2026-12-24T07:00', '2026-12-27T12:00', '2027-01-06T07:00'])(
    'Home asks for no dream at %s',
    async (now) => {
      await renderApp({ now, scenario: 'sealed' });

      expect(screen.queryByText('Traum notieren')).toBeNull();
    },
  );

  test('a night lists the entry that was added from it', async () => {
    await renderApp({ now: '2026-12-30T20:00', scenario: 'sealed', path: '/nights/2' });

    await press('Neuer Eintrag');
    await typeText('Dein Eintrag', 'Nachgetragen');
    await press('Fertig');

    expect(
      screen.getByRole('button', {
        name: '25. Dezember 2026, Gedanke · Zweite Nacht, Nachgetragen',
      }),
    ).toBeOnTheScreen();
  });
});

describe('search', () => {
  const now = new Date(NOW);
  const completeCycle = createCompleteCycle(2027, now, createFakeRandom().getFraction);
  const note = createNote('Leuchtturm', now);

  test('highlights the matches in the spelling of the entry', async () => {
    await openJournal([DREAM, THOUGHT]);
    await press('Suchen');

    await typeText('Suchen', 'weiher FUESSE');

    expect(screen.getAllByTestId('search-match').map(({ props }) => props.children)).toEqual([
      'Füße',
      'Weiher',
    ]);
  });

  test('announces the number of results to a screen reader', async () => {
    await openJournal([DREAM, THOUGHT], '/journal/search');

    await typeText('Suchen', 'Weiher');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('1 Treffer');
  });

  test('finds no sealed wish', async () => {
    await openJournal([], '/journal/search', { cycles: [completeCycle] });

    await typeText('Suchen', 'Testwunsch');

    expect(screen.getByText('Nichts gefunden')).toBeOnTheScreen();
  });

  test('drops a result whose entry was edited', async () => {
    await openJournal([DREAM], '/journal/search');
    await typeText('Suchen', 'Weiher');

    await press(/Weiher/);
    await typeText('Dein Eintrag', 'Am See');
    await press('Fertig');

    expect(screen.getByText('Nichts gefunden')).toBeOnTheScreen();
  });

  const answeredNight = {
    ritualDone: false,
    taskDone: false,
    closedAt: null,
    closedLate: false,
    updatedAt: note.updatedAt,
    answers: { 'night03-1': note },
  };

  test.each<[string, ScenarioData]>([
    ['an entry', { entries: [createTestEntry('2019-06-01', { text: note.text })] }],
    ['an answer', { cycles: [{ ...completeCycle, nights: { 3: answeredNight } }] }],
    ['a month note', { cycles: [{ ...completeCycle, monthNotes: { 2: note } }] }],
    ['the transition', { cycles: [{ ...completeCycle, transition: note }] }],
    ['a card note', { cardNotes: [{ id: 'note', cardId: 7, date: '2027-02-01', ...note }] }],
    [
      'the thirteenth note',
      { cycles: [setThirteenthNote(openThirteenthWish(completeCycle, now), note.text, now)] },
    ],
  ])('opens the screen of %s', async (_, data) => {
    await openJournal([], '/journal/search', data);
    await typeText('Suchen', 'leuchtturm');

    await press(/Leuchtturm/);

    expect(screen.queryByLabelText('Suchen')).toBeNull();
    expect(screen.queryByDisplayValue(note.text) ?? screen.getByText(note.text)).toBeOnTheScreen();
  });
});
