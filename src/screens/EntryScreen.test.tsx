import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createFakeServices, type FakeServices } from '../../dev/services.fake';
import { createTestEntry } from '../../test/createTestEntry';
import {
  advanceTime,
  press,
  readStores,
  renderApp,
  restartApp,
  setAppState,
  typeText,
} from '../../test/renderApp';
import { AUTO_FOCUS_DELAY_MS } from '../components/common/TextField';
import { AUTO_FOCUS_DELAY_MS } from '../components/common/TextField';
import { createSequence } from '../domain/arrays';
import { formatKey } from '../storage/keys';

const FIELD = 'Dein Eintrag';
const NOW = '2026-12-27T07:00';

const openNewEntry = (path = '/journal/new') => renderApp({ now: NOW, scenario: 'sealed', path });
const readEntries = async (services: FakeServices) => (await readStores(services)).entries;

/** Opens an entry of 5 December. Another entry, in November, has a photo of its own. */
function openStoredEntry(photoCount = 0, services = createFakeServices()) {
  const photos = createSequence(photoCount).map(services.photos.createSamplePhoto);
  const entries = [
    createTestEntry('2026-12-05', { id: 'edited', photos }),
    createTestEntry('2026-11-20', { photos: [services.photos.createSamplePhoto()] }),
  ];
  return renderApp({
    now: NOW,
    scenario: 'sealed',
    data: { entries },
    path: '/journal/2026-12-05/edited',
    services,
  });
}

async function addPhotos(sourceLabel = 'Aus deinen Fotos') {
  await press('Foto hinzufügen');
  await press(sourceLabel);
}

async function expectNoOrphanOrMissingFile(services: FakeServices, expectedCount: number) {
  const usedIds = (await readEntries(services)).flatMap(({ photos }) => photos.map(({ id }) => id));
  expect(usedIds).toHaveLength(expectedCount);
  expect(services.photos.getStoredIds().sort()).toEqual(usedIds.sort());
}

describe('writing', () => {
  test('a dream link records the current night', async () => {
    const services = await openNewEntry('/journal/new?type=dream');

    await typeText(FIELD, 'Ein Haus');

    expect(await readEntries(services)).toMatchObject([
      { type: 'dream', date: '2026-12-27', night: 3, text: 'Ein Haus' },
    ]);
  });

  test('a dream link starts another entry while an earlier one is still open', async () => {
    const addEventListener = jest.spyOn(Linking, 'addEventListener');
    const services = await openNewEntry('/journal/new?type=dream');
    fireEvent.changeText(screen.getByLabelText(FIELD), 'Gestern');
    services.clock.setNow('2026-12-28T09:00');

    const handleLink = addEventListener.mock.lastCall?.[1];
    await act(async () => handleLink?.({ url: 'zwoelfnacht://journal/new?type=dream' }));
    await typeText(FIELD, 'Heute');

    expect(await readEntries(services)).toMatchObject([
      { night: 4, text: 'Heute' },
      { night: 3, text: 'Gestern' },
    ]);
  });

  test('a new entry focuses its field', async () => {
    await openNewEntry();

    await advanceTime(AUTO_FOCUS_DELAY_MS);
    expect(jest.mocked(TextInput.prototype.focus).mock.contexts.at(-1)).toMatchObject({
      props: { 'aria-label': FIELD },
    });
  });

  test('shows that the text was saved', async () => {
    await openNewEntry();

    await typeText(FIELD, 'Ein Haus');

    expect(screen.getByText('Gespeichert')).toBeOnTheScreen();
  });

  test('a save writes only the key of its month', async () => {
    const { storage } = await openStoredEntry();
    storage.writes.length = 0;

    await typeText(FIELD, 'Neu');

    expect(storage.writes.map(({ key }) => key)).toEqual([formatKey('journal/2026-12')]);
  });

  test('a keystroke does not render the header or the footer', async () => {
    await openStoredEntry();
    const iconButton = screen.getByRole('button', { name: 'Eintrag löschen' });
    const doneButton = screen.getByRole('button', { name: 'Fertig' });
    const propsBefore = [iconButton.props, doneButton.props];

    fireEvent.changeText(screen.getByLabelText(FIELD), 'N');

    expect(iconButton.props).toBe(propsBefore[0]);
    expect(doneButton.props).toBe(propsBefore[1]);
  });

  test('stores type and night', async () => {
    const services = await openNewEntry();
    await typeText(FIELD, 'Am Zaun');

    await press('Begegnung', 'radio');
    await press('Nacht: Dritte Nacht');
    await press('Erste Nacht', 'radio');

    expect(await readEntries(services)).toMatchObject([{ type: 'encounter', night: 1 }]);
  });

  test('text typed just before a date change across months moves with the entry', async () => {
    const services = await openStoredEntry();
    fireEvent.changeText(screen.getByLabelText(FIELD), 'Neu');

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
    fireEvent.changeText(screen.getByLabelText(FIELD), 'Ein Haus');

    await setAppState('inactive');
    await restartApp(services, { path: '/journal' });

    expect(screen.getByText('Ein Haus')).toBeOnTheScreen();
  });

  test('says how many pasted characters are too many', async () => {
    await openNewEntry();

    await typeText(FIELD, 'a'.repeat(6000));

    expect(screen.getByText(/1\.000 Zeichen zu viel/)).toBeOnTheScreen();
  });

  test('6,000 pasted characters survive a restart', async () => {
    const services = await openStoredEntry();
    await typeText(FIELD, 'a'.repeat(6000));

    await restartApp(services, { path: '/journal/2026-12-05/edited' });

    expect(screen.getByLabelText(FIELD)).toHaveDisplayValue('a'.repeat(6000));
  });

  test('a failed write is shown', async () => {
    const { storage } = await openNewEntry();
    storage.failingWriteCount = 1;

    await typeText(FIELD, 'Ein Haus');

    expect(screen.getByText('Nicht gespeichert')).toBeOnTheScreen();
  });

  test('an entry without text or photo is discarded', async () => {
    const services = await openNewEntry();
    await typeText(FIELD, 'Ein Haus');

    await typeText(FIELD, '  ');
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
    fireEvent.changeText(screen.getByLabelText(FIELD), 'Neu');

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

describe('photos', () => {
  test('acceptance check 10: a denied permission is explained, and the entry saves as text', async () => {
    const services = await openNewEntry();
    services.photos.permission = 'denied';

    await addPhotos();
    await typeText(FIELD, 'Nur Text');

    expect(screen.getByText(/darf nicht auf deine Fotos zugreifen/)).toBeOnTheScreen();
    expect(await readEntries(services)).toMatchObject([{ text: 'Nur Text', photos: [] }]);
  });

  test('a denied camera leads to the system settings', async () => {
    const services = await openNewEntry();
    services.photos.permission = 'denied';

    await addPhotos('Foto aufnehmen');
    await press('Einstellungen öffnen');

    expect(services.systemSettings.openedPages).toEqual(['app']);
  });

  test('five picked photos fill an entry with three up to four, with a message', async () => {
    const services = await openStoredEntry(3);
    services.photos.selectionCount = 5;

    await addPhotos();

    expect(screen.getByText(/4 Fotos wurden nicht übernommen/)).toBeOnTheScreen();
    await expectNoOrphanOrMissingFile(services, 5);
  });

  test('an unreadable photo is reported', async () => {
    const services = await openNewEntry();
    services.photos.unreadableCount = 1;

    await addPhotos();

    expect(screen.getByText(/1 Foto ließ sich nicht lesen/)).toBeOnTheScreen();
  });

  test('a failing picker is reported', async () => {
    const services = await openNewEntry();
    services.photos.shouldFail = true;

    await addPhotos();

    expect(screen.getByText(/ließ sich nicht hinzufügen/)).toBeOnTheScreen();
  });

  test('photos that arrive after the screen has closed are stored', async () => {
    const services = await openNewEntry();
    const { pick } = services.photos;
    services.photos.pick = async (source, limit) => {
      await new Promise((resolve) => setTimeout(resolve, 1000));
      return pick(source, limit);
    };

    await addPhotos();
    await press('Abbrechen');
    await press('Fertig');
    await advanceTime(1000);

    await expectNoOrphanOrMissingFile(services, 1);
  });

  test('removing a photo deletes its files only', async () => {
    const services = await openStoredEntry(2);

    await press('Foto 1 entfernen');
    await press('Entfernen');

    await expectNoOrphanOrMissingFile(services, 2);
  });

  test('a photo shows from the new document directory after a restart', async () => {
    const services = await openStoredEntry(1);
    services.photos.getUri = (photoId) => `file:///moved/${photoId}.jpg`;

    await restartApp(services, { path: '/journal/2026-12-05/edited' });

    expect(screen.getByTestId('photo-image').props.source).toMatchObject([
      { uri: expect.stringContaining('file:///moved/') },
    ]);
  });

  test('a file that fails to load has its own state', async () => {
    await openStoredEntry(1);

    fireEvent(screen.getByTestId('photo-image'), 'error', { nativeEvent: { error: 'Not found' } });

    expect(screen.getByText('Foto fehlt')).toBeOnTheScreen();
  });
});

describe('the photo viewer', () => {
  beforeEach(async () => {
    await openStoredEntry(2);
    await press('Foto 1 öffnen');
  });

  test('turns to the next photo with a button', async () => {
    await press('Nächstes Foto');

    expect(screen.getByText('Foto 2 von 2')).toBeOnTheScreen();
  });

  test('turns to the next photo with a swipe', async () => {
    fireGestureHandler(getByGestureTestId('photo-swipe'), [
      { state: State.BEGAN },
      { state: State.END, translationX: -120 },
    ]);
    await advanceTime(50);

    expect(screen.getByText('Foto 2 von 2')).toBeOnTheScreen();
  });

  test('zooms with a pinch', async () => {
    fireGestureHandler(getByGestureTestId('photo-pinch'), [
      { scale: 1 },
      { scale: 1 },
      { scale: 2 },
      { scale: 2 },
    ]);
    await advanceTime(50);

    expect(screen.getByRole('button', { name: 'Verkleinern' })).toBeOnTheScreen();
  });

  test('zooms with a button', async () => {
    await press('Vergrößern');

    expect(screen.getByRole('button', { name: 'Verkleinern' })).toBeOnTheScreen();
  });
});
