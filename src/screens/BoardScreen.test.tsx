import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createFakeServices } from '../../dev/services.fake';
import {
  activateTile,
  createWordTile,
  layOutStage,
  openBoard,
  readBoard,
} from '../../test/boardDriver';
import { advanceTime, press, restartApp, setAppState, typeText } from '../../test/renderApp';
import { createSequence } from '../domain/arrays';
import { IMAGE_LOAD_TIMEOUT_MS } from '../hooks/useBoardShare';

const createWordTiles = (count: number) =>
  createSequence(count).map((number) => createWordTile(`Wort ${number}`));

async function addPhotos() {
  await press('Foto');
  await press('Aus deinen Fotos');
}

/** Leaves the last photo selected. */
async function openBoardWithPhotos(photoCount = 1) {
  const services = await openBoard([]);
  services.photos.selectionCount = photoCount;
  await addPhotos();
  await layOutStage();
  return services;
}

async function emitImageEvent(testId: string, type: 'display' | 'error') {
  fireEvent(screen.getByTestId(testId), type, { nativeEvent: {} });
  await advanceTime(50);
}

describe('words', () => {
  test('the empty board offers a first word', async () => {
    const services = await openBoard([]);

    await press('Mit „Mut“ beginnen');

    expect(await readBoard(services)).toMatchObject([{ kind: 'word', text: 'Mut' }]);
  });

  test('a new word is stored with its style', async () => {
    const services = await openBoard([]);

    await press('Wort');
    await typeText('Dein Wort', ' Ans Meer ');
    await press('Gold', 'radio');
    await press('Anheften');

    expect(await readBoard(services)).toMatchObject([{ text: 'Ans Meer', style: 'gold' }]);
  });

  test('an edited word keeps its position', async () => {
    const services = await openBoard([createWordTile('Weite', { x: 0.2 })]);
    await activateTile('Wortkachel: Weite');

    await press('Ändern');
    await typeText('Dein Wort', 'Nähe');
    await press('Speichern');

    expect(await readBoard(services)).toMatchObject([{ text: 'Nähe', x: 0.2 }]);
  });

  test.each([
    ['  ', /Schreib zuerst ein Wort/],
    ['a'.repeat(61), /1 Zeichen zu viel/],
  ])('the text "%s" is refused with a message', async (text, expectedMessage) => {
    const services = await openBoard([]);
    await press('Wort');

    await typeText('Dein Wort', text);
    await press('Anheften');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(await readBoard(services)).toEqual([]);
  });

  test('a tile can be sent behind the others', async () => {
    const services = await openBoard(createWordTiles(2));
    await activateTile('Wortkachel: Wort 2');

    await press('Hinten');

    expect(await readBoard(services)).toMatchObject([{ text: 'Wort 2' }, { text: 'Wort 1' }]);
  });
});

describe('the limit of 100 tiles', () => {
  test.each(['Wort', 'Foto'])('refuses the button %s with a message', async (name) => {
    await openBoard(createWordTiles(100));

    await press(name);

    expect(screen.getByText(/höchstens 100 Kacheln/)).toBeOnTheScreen();
  });

  test('takes only the photos that fit, and leaves no orphan file', async () => {
    const services = await openBoard(createWordTiles(99));
    services.photos.selectionCount = 5;

    await addPhotos();

    expect(await readBoard(services)).toHaveLength(100);
    expect(services.photos.getStoredIds()).toHaveLength(1);
    expect(screen.getByText(/4 Fotos wurden nicht übernommen/)).toBeOnTheScreen();
  });

  test('also holds for undo', async () => {
    const services = await openBoard(createWordTiles(100));
    await activateTile('Wortkachel: Wort 100');
    await press('Löschen');
    await addPhotos();
    await press('Fertig');

    await press('Rückgängig');

    expect(await readBoard(services)).toHaveLength(100);
    expect(screen.getByText(/höchstens 100 Kacheln/)).toBeOnTheScreen();
  });
});

describe('photos', () => {
  test('a denied permission is explained', async () => {
    const services = createFakeServices();
    services.photos.permission = 'denied';
    await openBoard([], services);

    await addPhotos();

    expect(screen.getByText(/Wörter kannst du trotzdem anheften/)).toBeOnTheScreen();
  });

  test('four photos add less than 1 KB of JSON', async () => {
    const { storage } = await openBoardWithPhotos(4);

    expect(storage.writes.at(-1)?.value?.length).toBeLessThan(1024);
  });

  test('a photo shows after the document directory has moved', async () => {
    const services = await openBoardWithPhotos();
    services.photos.getUri = (photoId) => `file:///moved/${photoId}.jpg`;

    await restartApp(services, { path: '/board' });
    await layOutStage();

    expect(screen.getByTestId('photo-image').props.source).toMatchObject([
      { uri: `file:///moved/${services.photos.getStoredIds()[0]}.jpg` },
    ]);
  });
});

describe('removal', () => {
  test('is announced to a screen reader', async () => {
    await openBoard(createWordTiles(1));
    await activateTile('Wortkachel: Wort 1');

    await press('Löschen');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Kachel gelöscht');
  });

  test('undo restores several tiles in their order', async () => {
    const tiles = createWordTiles(2);
    const services = await openBoard(tiles);
    await activateTile('Wortkachel: Wort 2');
    await press('Löschen');
    await activateTile('Wortkachel: Wort 1');
    await press('Löschen');

    await press('Rückgängig');
    await press('Rückgängig');

    expect(await readBoard(services)).toEqual(tiles);
  });

  test('a restored photo keeps its file', async () => {
    const { photos } = await openBoardWithPhotos();
    await press('Löschen');
    await advanceTime(60_000);

    await press('Rückgängig');
    await press('Zurück');

    expect(photos.getStoredIds()).toHaveLength(1);
  });

  test('leaving the screen deletes the file of the removed photo and no other', async () => {
    const { photos } = await openBoardWithPhotos(2);
    const [remainingId] = photos.getStoredIds();
    await press('Löschen');

    await press('Zurück');

    expect(photos.getStoredIds()).toEqual([remainingId]);
  });

  test('the background ends undo and deletes the file', async () => {
    const { photos } = await openBoardWithPhotos();
    await press('Löschen');

    await setAppState('background');

    expect(screen.queryByRole('button', { name: 'Rückgängig' })).toBeNull();
    expect(photos.getStoredIds()).toEqual([]);
  });

  test('the file stays while the removal cannot be saved', async () => {
    const { photos, storage } = await openBoardWithPhotos();
    storage.failingWriteCount = Infinity;

    await press('Löschen');
    await setAppState('background');

    expect(photos.getStoredIds()).toHaveLength(1);
  });
});

describe('sharing', () => {
  test('waits until every image shows', async () => {
    const { sharing } = await openBoardWithPhotos();
    await emitImageEvent('board-backdrop', 'display');
    await press('Als Bild teilen');
    expect(sharing.sharedFiles).toEqual([]);

    await emitImageEvent('photo-image', 'display');

    expect(sharing.sharedFiles).toMatchObject([{ name: 'Zwoelfnacht-Visionboard.jpg' }]);
  });

  test('does not wait for a missing photo', async () => {
    const { sharing } = await openBoardWithPhotos();
    await emitImageEvent('board-backdrop', 'display');
    await emitImageEvent('photo-image', 'error');

    await press('Als Bild teilen');

    expect(sharing.sharedFiles).toHaveLength(1);
  });

  test('captures no selection frame', async () => {
    const { viewCapture } = await openBoard(createWordTiles(1));
    await emitImageEvent('board-backdrop', 'display');
    await activateTile('Wortkachel: Wort 1');
    expect(screen.getByTestId('selection-frame')).toBeOnTheScreen();
    const captureView = jest.spyOn(viewCapture, 'captureView');
    captureView.mockReturnValue(new Promise(() => undefined));

    await press('Als Bild teilen');

    expect(captureView).toHaveBeenCalledTimes(1);
    expect(screen.queryByTestId('selection-frame')).toBeNull();
  });

  test('times out with a message when an image never shows', async () => {
    await openBoardWithPhotos();
    await press('Als Bild teilen');

    await advanceTime(IMAGE_LOAD_TIMEOUT_MS);

    expect(screen.getByText(/Bilder sind noch nicht geladen/)).toBeOnTheScreen();
  });
});
