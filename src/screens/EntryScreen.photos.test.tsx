import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import {
  ENTRY_FIELD,
  expectNoOrphanOrMissingFile,
  openNewEntry,
  openStoredEntry,
  readEntries,
} from '../../test/entryDriver';
import { advanceTime, press, restartApp, typeText } from '../../test/renderApp';

async function addPhotos(sourceLabel = 'Aus deinen Fotos') {
  await press('Foto hinzufügen');
  await press(sourceLabel);
}

describe('photos', () => {
  test('a denied permission is explained, and the entry saves as text', async () => {
    const services = await openNewEntry();
    services.photos.permission = 'denied';

    await addPhotos();
    await typeText(ENTRY_FIELD, 'Nur Text');

    expect(screen.getByText(/darf nicht auf deine Fotos zugreifen/)).toBeOnTheScreen();
    expect(await readEntries(services)).toMatchObject([{ text: 'Nur Text', photos: [] }]);
  });

  test('a denied camera leads to the system settings', async () => {
    const services = await openNewEntry();
    services.photos.permission = 'denied';

    await addPhotos('Foto aufnehmen');
    await press('Systemeinstellungen öffnen');

    expect(services.systemSettings.openedPages).toEqual(['app']);
  });

  test('system settings that do not open are reported', async () => {
    const services = await openNewEntry();
    services.photos.permission = 'denied';
    services.systemSettings.openAppSettings = () => Promise.reject(new Error('No activity found'));
    await addPhotos();

    await press('Systemeinstellungen öffnen');

    expect(screen.getByText(/Öffne die Systemeinstellungen bitte selbst/)).toBeOnTheScreen();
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
