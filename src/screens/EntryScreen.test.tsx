import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  ENTRY_FIELD,
  expectNoOrphanOrMissingFile,
  openNewEntry,
  openStoredEntry,
  readEntries,
} from '../../test/entryDriver';
import { advanceTime, press, restartApp, setAppState, typeText } from '../../test/renderApp';
import { formatKey } from '../storage/keys';

describe('writing', () => {
  test('a dream link records the current night', async () => {
    const services = await openNewEntry('/journal/new?type=dream');

    await typeText(ENTRY_FIELD, 'Ein Haus');

    expect(await readEntries(services)).toMatchObject([
      { type: 'dream', date: '2026-12-27', night: 3, text: 'Ein Haus' },
    ]);
  });

  test('a dream link starts another entry while an earlier one is still open', async () => {
    const addEventListener = jest.spyOn(Linking, 'addEventListener');
    const services = await openNewEntry('/journal/new?type=dream');
    fireEvent.changeText(screen.getByLabelText(ENTRY_FIELD), 'Gestern');
    services.clock.setNow('2026-12-28T09:00');

    const handleLink = addEventListener.mock.lastCall?.[1];
    await act(async () => handleLink?.({ url: 'zwoelfnacht://journal/new?type=dream' }));
    await typeText(ENTRY_FIELD, 'Heute');

    expect(await readEntries(services)).toMatchObject([
      { night: 4, text: 'Heute' },
      { night: 3, text: 'Gestern' },
    ]);
  });

  test('a new entry focuses its field', async () => {
    await openNewEntry();

    expect(screen.getByLabelText(ENTRY_FIELD)).toHaveProp('autoFocus', true);
  });

  test('shows that the text was saved', async () => {
    await openNewEntry();

    await typeText(ENTRY_FIELD, 'Ein Haus');

    expect(screen.getByText('Gespeichert')).toBeOnTheScreen();
  });

  test('a save writes only the key of its month', async () => {
    const { storage } = await openStoredEntry();
    storage.writes.length = 0;

    await typeText(ENTRY_FIELD, 'Neu');

    expect(storage.writes.map(({ key }) => key)).toEqual([formatKey('journal/2026-12')]);
  });

  test('a keystroke does not render the header or the footer', async () => {
    await openStoredEntry();
    const iconButton = screen.getByRole('button', { name: 'Eintrag löschen' });
    const doneButton = screen.getByRole('button', { name: 'Fertig' });
    const propsBefore = [iconButton.props, doneButton.props];

    fireEvent.changeText(screen.getByLabelText(ENTRY_FIELD), 'N');

    expect(iconButton.props).toBe(propsBefore[0]);
    expect(doneButton.props).toBe(propsBefore[1]);
  });

  test('stores type and night', async () => {
    const services = await openNewEntry();
    await typeText(ENTRY_FIELD, 'Am Zaun');

    await press('Begegnung', 'radio');
    await press('Nacht: Dritte Nacht');
    await press('Erste Nacht', 'radio');

    expect(await readEntries(services)).toMatchObject([{ type: 'encounter', night: 1 }]);
  });

  test('text typed just before a date change across months moves with the entry', async () => {
    const services = await openStoredEntry();
    fireEvent.changeText(screen.getByLabelText(ENTRY_FIELD), 'Neu');

    await press(/^Datum/);
    await press('Voriger Monat');
    await press('3. November 2026');
    await press('Fertig');

    expect(await readEntries(services)).toMatchObject([
      { date: '2026-11-20' },
      { id: 'edited', date: '2026-11-03', text: 'Neu' },
    ]);
  });

  test('text typed just before a kill survives it', async () => {
    const services = await openNewEntry();
    fireEvent.changeText(screen.getByLabelText(ENTRY_FIELD), 'Ein Haus');

    await setAppState('inactive');
    await restartApp(services, { path: '/journal' });

    expect(screen.getByText('Ein Haus')).toBeOnTheScreen();
  });

  test('says in the footer how many pasted characters are too many', async () => {
    await openNewEntry();

    await typeText(ENTRY_FIELD, 'a'.repeat(6000));

    expect(screen.getByText('Gespeichert, aber 1.000 Zeichen zu viel')).toBeOnTheScreen();
  });

  test('6,000 pasted characters survive a restart', async () => {
    const services = await openStoredEntry();
    await typeText(ENTRY_FIELD, 'a'.repeat(6000));

    await restartApp(services, { path: '/journal/2026-12-05/edited' });

    expect(screen.getByLabelText(ENTRY_FIELD)).toHaveDisplayValue('a'.repeat(6000));
  });

  test('a failed write is shown', async () => {
    const { storage } = await openNewEntry();
    storage.failingWriteCount = 1;

    await typeText(ENTRY_FIELD, 'Ein Haus');

    expect(screen.getByText('Nicht gespeichert')).toBeOnTheScreen();
  });

  test('an entry without text or photo is discarded', async () => {
    const services = await openNewEntry();
    await typeText(ENTRY_FIELD, 'Ein Haus');

    await typeText(ENTRY_FIELD, '  ');
    await press('Fertig');

    expect(await readEntries(services)).toEqual([]);
  });

  test.each(['/journal/2026-12-05/unknown', '/journal/gestern/unknown'])(
    'the link %s explains that there is no such entry',
    async (path) => {
      await openNewEntry(path);

      expect(screen.getByText('Eintrag nicht gefunden')).toBeOnTheScreen();
    },
  );
});

describe('deleting', () => {
  test('can be cancelled', async () => {
    const services = await openStoredEntry();

    await press('Eintrag löschen');
    await press('Abbrechen');

    expect(await readEntries(services)).toHaveLength(2);
  });

  test('is not undone by text that was still unsaved', async () => {
    const services = await openStoredEntry();
    fireEvent.changeText(screen.getByLabelText(ENTRY_FIELD), 'Neu');

    await press('Eintrag löschen');
    await press('Löschen');
    await advanceTime(1000);

    expect(await readEntries(services)).toMatchObject([{ date: '2026-11-20' }]);
  });

  test('deletes the files of that entry only', async () => {
    const services = await openStoredEntry(2);

    await press('Eintrag löschen');
    await press('Löschen');

    await expectNoOrphanOrMissingFile(services, 1);
  });
});
