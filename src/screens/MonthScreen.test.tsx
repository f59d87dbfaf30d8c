import { fireEvent, screen } from '@testing-library/react-native';
import { createEmptyCycle } from '../../dev/scenarios/sampleCycles';
import { createFakeServices } from '../../dev/services.fake';
import { advanceTime, press, readStores, renderApp, typeText } from '../../test/renderApp';
import { addAnswer, addMonthNote, createEntry } from '../../test/reviewFixtures';
import { getChapter } from '../content/chapters';
import { createSequence } from '../domain/arrays';
import type { Cycle } from '../types/cycle';
import type { JournalEntry } from '../types/journal';

const cycle = createEmptyCycle(2027);
const marchCycle: Cycle = { ...cycle, nightOneMonth: 'mar' };
const nextCycle = createEmptyCycle(2028);

function openPath(
  path: string,
  {
    now = '2027-05-15T12:00',
    cycles = [cycle],
    entries = [] as JournalEntry[],
    unlocked = true,
  } = {},
) {
  return renderApp({ now, path, data: { cycles, entries }, settings: { unlocked } });
}

describe('month page', () => {
  test('explains the old month name and names its origin', async () => {
    await openPath('/months/2');

    expect(screen.getByRole('heading', { name: 'Hornung' })).toBeOnTheScreen();
    expect(screen.getByText(/der zu kurz Gekommene/)).toBeOnTheScreen();
    expect(screen.getByText('Brauch')).toBeOnTheScreen();
  });

  test('shows the answers of night 1 in January after a switch from March', async () => {
    const services = await openPath('/settings', {
      cycles: [addAnswer(marchCycle, 1, 'Meine Antwort')],
    });

    await press('Monat der ersten Nacht');
    await press('Januar', 'radio');
    await press('Fertig');
    screen.unmount();
    await renderApp({ services, path: '/months/1' });

    expect(screen.getByText('Erste Nacht · Vertrauen')).toBeOnTheScreen();
    expect(screen.getByText('Meine Antwort')).toBeOnTheScreen();
  });

  test('continues from December to the January of the following year with March', async () => {
    await openPath('/months/12', { cycles: [addAnswer(marchCycle, 11, 'Elfte Antwort')] });

    await press('Nächster Monat');

    expect(screen.getByRole('button', { name: 'Januar 2028' })).toBeOnTheScreen();
    expect(screen.getByText('Elfte Antwort')).toBeOnTheScreen();
  });

  test('has no month before that of night 1', async () => {
    await openPath('/months/3', { cycles: [marchCycle] });

    expect(screen.getByRole('button', { name: 'Voriger Monat' })).toBeDisabled();
  });

  test('selects entries by their date, not by their instant', async () => {
    const entries = [
      createEntry('2026-12-31', 'Silvester'),
      createEntry('2027-01-01', 'Neujahr', { createdAt: '2026-12-31T10:30:00.000Z' }),
      createEntry('2027-01-31', 'Monatsende'),
      createEntry('2027-02-01', 'Monatsanfang'),
    ];

    await openPath('/months/1', { entries });

    const rows = screen.getAllByTestId('entry-row');
    expect(rows).toHaveLength(2);
    expect(rows[0]).toHaveTextContent(/Neujahr/);
    expect(rows[1]).toHaveTextContent(/Monatsende/);
  });

  test('reads only its own journal month', async () => {
    const entries = [createEntry('2027-03-10', 'Frühling'), createEntry('2027-04-10', 'Ostern')];

    const { storage } = await openPath('/months/3', { entries });

    expect(storage.reads.flat().filter((key) => key.includes('journal/'))).toEqual([
      expect.stringContaining('2027-03'),
    ]);
  });

  test('shows the entries after the tenth on request', async () => {
    const entries = createSequence(12).map((number) => createEntry('2027-03-10', `Nr. ${number}`));
    await openPath('/months/3', { entries });

    await press('2 weitere Einträge zeigen');

    expect(screen.getAllByTestId('entry-row')).toHaveLength(12);
  });

  test('names the opening time of a night that lies ahead', async () => {
    await openPath('/months/9', { now: '2026-12-10T12:00' });

    expect(screen.getByText(/öffnet sich am 1. Januar um 18:00/)).toBeOnTheScreen();
  });
});

describe('month note', () => {
  test('is saved while typing', async () => {
    const services = await openPath('/months/5');

    await typeText('Deine Notiz zum Mai', 'Es blüht');

    expect((await readStores(services)).cycles[0]?.monthNotes[5]?.text).toBe('Es blüht');
  });

  test('stays with its month when the page changes before the autosave', async () => {
    const services = await openPath('/months/5');

    fireEvent.changeText(screen.getByLabelText('Deine Notiz zum Mai'), 'Es blüht');
    await press('Nächster Monat');

    expect(screen.getByLabelText('Deine Notiz zum Juni')).toHaveDisplayValue('');
    expect((await readStores(services)).cycles[0]?.monthNotes).toEqual({
      5: expect.objectContaining({ text: 'Es blüht' }),
    });
  });

  test('is read-only in an archived cycle once its month has ended', async () => {
    const cycles = [nextCycle, addMonthNote(cycle, 9, 'Herbstnotiz')];

    await openPath('/months/9?year=2027', { now: '2027-10-15T12:00', cycles });

    expect(screen.getByText('Herbstnotiz')).toBeOnTheScreen();
    expect(screen.queryByPlaceholderText(/Was ist aus den Worten/)).toBeNull();
  });

  test('can be written in an archived cycle while its month runs', async () => {
    const options = { now: '2027-10-15T12:00', cycles: [nextCycle, cycle] };
    const services = await openPath('/months/10?year=2027', options);

    await typeText('Deine Notiz zum Oktober', 'Laub');

    expect((await readStores(services)).cycles[1]?.monthNotes[10]?.text).toBe('Laub');
  });
});

describe('without the purchase', () => {
  test('a month page leads to the purchase and offers no field', async () => {
    await openPath('/months/5', { unlocked: false });
    expect(screen.queryByPlaceholderText(/Was ist aus den Worten/)).toBeNull();

    await press('Freischalten');

    expect(screen.getByRole('button', { name: 'Kauf wiederherstellen' })).toBeOnTheScreen();
  });

  test.each(['/months/5', '/year-review'])('%s still shows an existing note', async (path) => {
    await openPath(path, { unlocked: false, cycles: [addMonthNote(cycle, 5, 'Meine Notiz')] });

    expect(screen.getByText('Gehört zur Freischaltung')).toBeOnTheScreen();
    expect(screen.getByText('Meine Notiz')).toBeOnTheScreen();
  });
});

describe('Home in Reflection', () => {
  test('shows month, night and sentence without the purchase', async () => {
    await openPath('/', { unlocked: false });

    expect(screen.getByText('Dein Mai 2027')).toBeOnTheScreen();
    expect(screen.getByText('Fünfte Nacht · Neugier')).toBeOnTheScreen();
    expect(screen.getByText(`„${getChapter(5).archetype.sentence}“`)).toBeOnTheScreen();
  });

  test('shows the first month before a year that begins in March', async () => {
    await openPath('/', { now: '2027-02-15T12:00', cycles: [marchCycle] });

    expect(screen.getByText('Dein Jahr beginnt im März')).toBeOnTheScreen();
  });

  test('shows no month after the last one of the cycle', async () => {
    await openPath('/', { now: '2028-02-15T12:00' });

    expect(screen.queryByRole('button', { name: 'Zur Monatsseite' })).toBeNull();
  });
});

describe('overview', () => {
  test('opens the page of a month', async () => {
    await openPath('/months');

    await press(/^Mai 2027 · Jetzt, Wonnemond/);

    expect(screen.getByLabelText('Deine Notiz zum Mai')).toBeOnTheScreen();
  });

  test('leads to the current month in the previous cycle', async () => {
    const cycles = [nextCycle, addAnswer(cycle, 10, 'Zehnte Antwort')];
    await openPath('/months', { now: '2027-10-15T12:00', cycles });

    await press('Zur Monatsseite');

    expect(screen.getByText('Zehnte Antwort')).toBeOnTheScreen();
  });

  test('does not read the archive while the current cycle covers the month', async () => {
    const { storage } = await openPath('/months', {
      cycles: [cycle, createEmptyCycle(2026), createEmptyCycle(2025)],
    });

    expect(storage.reads.flat()).not.toContainEqual(expect.stringContaining('2025'));
  });
});

describe('year parameter', () => {
  test('shows no other cycle while the archive loads', async () => {
    const services = createFakeServices();
    const cycles = [
      addAnswer(cycle, 1, 'Neu'),
      createEmptyCycle(2026),
      addAnswer(createEmptyCycle(2025), 1, 'Alt'),
    ];
    const { multiGet } = services.storage;
    await renderApp({
      services,
      now: '2027-05-15T12:00',
      data: { cycles },
      settings: { unlocked: true },
    });
    screen.unmount();
    jest.spyOn(services.storage, 'multiGet').mockImplementation((keys) => {
      services.storage.readDelayMs = keys.some((key) => key.endsWith('2025')) ? 500 : 0;
      return multiGet(keys);
    });

    await renderApp({ services, path: '/months/1?year=2025' });
    expect(screen.getByLabelText('Wird geladen')).toBeOnTheScreen();
    expect(screen.queryByText('Neu')).toBeNull();

    await advanceTime(500);
    expect(screen.getByText('Alt')).toBeOnTheScreen();
  });

  test.each(['1999', 'abc'])('says that the year %s is not stored', async (year) => {
    await openPath(`/months/1?year=${year}`);

    expect(screen.getByText('Nicht im Archiv')).toBeOnTheScreen();
  });
});

describe('year review', () => {
  test('shows the months in the order of their nights', async () => {
    await openPath('/year-review', { cycles: [marchCycle] });

    const captions = screen.getAllByText(/^\S+ 202[78]$/);
    expect(captions).toHaveLength(12);
    expect(captions[0]).toHaveTextContent('März 2027');
    expect(captions[11]).toHaveTextContent('Februar 2028');
  });

  test('shows the answers, the note and the entries of a month', async () => {
    await openPath('/year-review', {
      cycles: [addMonthNote(addAnswer(cycle, 4, 'Meine Antwort'), 4, 'Meine Notiz')],
      entries: [createEntry('2027-04-10', 'Mein Eintrag')],
    });

    expect(screen.getAllByText(/^Meine? (Antwort|Notiz|Eintrag)$/)).toHaveLength(3);
  });

  test('saves the transition text', async () => {
    const services = await openPath('/year-review');

    await typeText('Dein Übergang', 'Leichter gehen');

    expect((await readStores(services)).cycles[0]?.transition?.text).toBe('Leichter gehen');
  });
});
