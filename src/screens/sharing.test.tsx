import { fireEvent, screen } from '@testing-library/react-native';
import { strFromU8 } from 'fflate';
import { createFakeServices, type FakeServices } from '../../dev/services.fake';
import { createAnsweredCycle } from '../../test/exportSamples';
import { advanceTime, press, renderApp, restartApp } from '../../test/renderApp';
import { createEntry } from '../../test/reviewFixtures';
import { getChapter } from '../content/chapters';
import type { JournalEntry } from '../types/journal';

describe('share card', () => {
  function openCard(night: number | string, unlocked = false) {
    return renderApp({
      now: '2026-12-10T12:00',
      data: { cycles: [createAnsweredCycle({ 1: ['Geheimwort'] })] },
      settings: { unlocked },
      path: `/nights/${night}/card`,
    });
  }

  async function emitImageEvent(name: 'display' | 'error') {
    fireEvent(screen.getByTestId('share-card-image'), name, { nativeEvent: {} });
    await advanceTime(50);
  }

  test('shares night 1 at 1080 × 1350 without the purchase and before its evening', async () => {
    const { viewCapture, sharing } = await renderApp({
      now: '2026-12-10T12:00',
      scenario: 'preparation',
      path: '/nights/1/card',
    });
    await emitImageEvent('display');

    await press('Als Bild teilen');

    expect(viewCapture.captures).toEqual([{ width: 1080, height: 1350, format: 'jpg' }]);
    expect(sharing.sharedFiles).toMatchObject([{ name: 'Zwoelfnacht-Nacht-1-2026-27.jpg' }]);
  });

  test('captures only once the image is displayed', async () => {
    const { viewCapture } = await openCard(1);

    await press('Als Bild teilen');
    expect(viewCapture.captures).toHaveLength(0);
    await emitImageEvent('display');

    expect(viewCapture.captures).toHaveLength(1);
  });

  test('offers a retry instead of a card without its image', async () => {
    await openCard(1);

    await emitImageEvent('error');

    expect(screen.getByRole('button', { name: 'Als Bild teilen' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Noch einmal versuchen' })).toBeOnTheScreen();
  });

  test("shows none of the user's text", async () => {
    await openCard(1);

    expect(screen.getByText('Erste Nacht · Januar')).toBeOnTheScreen();
    expect(screen.queryByText(/Geheimwort/)).toBeNull();
  });

  test('ignores the system font scale', async () => {
    await openCard(3, true);

    const sentence = screen.getByText(`„${getChapter(3).archetype.sentence}“`);

    expect(sentence).toHaveProp('allowFontScaling', false);
  });

  test('leads a link to a paid night to the purchase', async () => {
    await openCard(3);

    expect(screen.getByRole('button', { name: 'Kauf wiederherstellen' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Als Bild teilen' })).toBeNull();
  });

  test('shows night 1 for a link without a valid number', async () => {
    await openCard('abc');

    expect(screen.getByText('Erste Nacht · Januar')).toBeOnTheScreen();
  });

  test('shows a toast when the capture fails', async () => {
    const { viewCapture } = await openCard(1);
    await emitImageEvent('display');
    viewCapture.shouldFail = true;

    await press('Als Bild teilen');

    expect(screen.getByText(/Das Bild ließ sich nicht teilen/)).toBeOnTheScreen();
  });
});

describe('export of a cycle', () => {
  function openCycle(entries: JournalEntry[] = [], services?: FakeServices) {
    return renderApp({
      now: '2028-02-10T12:00',
      data: { cycles: [createAnsweredCycle({})], entries },
      settings: { unlocked: true },
      path: '/archive/2027',
      services,
    });
  }

  function listMarkers({ sharing }: FakeServices) {
    return sharing.sharedFiles.flatMap(({ bytes }) => strFromU8(bytes).match(/Marke-\w+/g));
  }

  function listTemporaryFiles({ fileSystem }: FakeServices) {
    return [...fileSystem.files.keys()].map((uri) => uri.slice(uri.lastIndexOf('/') + 1));
  }

  const DATED_ENTRIES = [
    createEntry('2026-12-20', 'Marke-davor'),
    createEntry('2026-12-21', 'Marke-Thomas'),
    createEntry('2026-12-26', 'Marke-Nacht', { night: 2 }),
    createEntry('2027-01-06', 'Marke-Dreikoenig'),
    createEntry('2027-12-31', 'Marke-Silvester', { night: 8 }),
    createEntry('2028-01-01', 'Marke-danach'),
  ];

  test('the text holds the entries from 21 December through the last month, in order', async () => {
    const services = await openCycle(DATED_ENTRIES);

    await press('Als Text exportieren');

    expect(listMarkers(services)).toEqual([
      'Marke-Thomas',
      'Marke-Nacht',
      'Marke-Dreikoenig',
      'Marke-Silvester',
    ]);
  });

  test("the PDF holds the season's entries, those without a night last", async () => {
    const services = await openCycle(DATED_ENTRIES);

    await press('Als PDF exportieren');

    expect(listMarkers(services)).toEqual(['Marke-Nacht', 'Marke-Thomas', 'Marke-Dreikoenig']);
  });

  test('the PDF names a photo whose file is missing', async () => {
    const photos = [{ id: 'missing', width: 4, height: 3 }];
    const { printing } = await openCycle([createEntry('2026-12-26', 'Schnee', { photos })]);

    await press('Als PDF exportieren');

    expect(printing.lastHtml).toContain('1 Foto ist hier nicht abgebildet.');
  });

  test('shows which photo the PDF export is reading', async () => {
    const services = createFakeServices();
    const photos = [services.photos.createSamplePhoto(), services.photos.createSamplePhoto()];
    await openCycle([createEntry('2026-12-26', 'Schnee', { photos })], services);
    jest.spyOn(services.photos, 'readBase64ForPrint').mockReturnValue(new Promise(() => undefined));

    await press('Als PDF exportieren');

    expect(screen.getByText('Foto 1 von 2 …')).toBeOnTheScreen();
  });

  test('a failed print shows a toast and writes nothing', async () => {
    const { printing, storage } = await openCycle();
    printing.shouldFail = true;

    await press('Als PDF exportieren');

    expect(screen.getByText(/Das PDF ließ sich nicht erstellen/)).toBeOnTheScreen();
    expect(storage.writes).toEqual([]);
  });

  test('a full disk shows a toast for the text', async () => {
    const { fileSystem } = await openCycle();
    fileSystem.shouldFail = true;

    await press('Als Text exportieren');

    expect(screen.getByText(/Der Text ließ sich nicht exportieren/)).toBeOnTheScreen();
  });

  test('the complete text holds the entries of every date once', async () => {
    const services = await openCycle(DATED_ENTRIES);
    await restartApp(services, { path: '/archive' });

    await press('Alles als Text exportieren');

    expect(listMarkers(services)).toEqual(DATED_ENTRIES.map(({ text }) => text));
  });

  test('a double tap shares once', async () => {
    const { sharing } = await openCycle();

    fireEvent.press(screen.getByRole('button', { name: 'Als PDF exportieren' }));
    await press('Als PDF exportieren');

    expect(sharing.sharedFiles).toHaveLength(1);
  });

  test('opens no share sheet after the user has left', async () => {
    const { printing, sharing } = await openCycle();
    const { printToPdf } = printing;
    printing.printToPdf = (html) =>
      new Promise((resolve) => setTimeout(() => resolve(printToPdf(html)), 5000));
    await press('Als PDF exportieren');

    await press('Zurück');
    await advanceTime(5000);

    expect(printing.lastHtml).not.toBeNull();
    expect(sharing.sharedFiles).toEqual([]);
  });

  test('keeps a shared file until the next export', async () => {
    const services = await openCycle();

    await press('Als Text exportieren');
    expect(listTemporaryFiles(services)).toEqual(['Zwoelfnacht-Rauhnaechte-2026-27.txt']);
    await press('Als PDF exportieren');

    expect(listTemporaryFiles(services)).toEqual(['Zwoelfnacht-Rauhnaechte-2026-27.pdf']);
  });

  test('removes a shared file at the next start', async () => {
    const services = await openCycle();
    await press('Als Text exportieren');

    await restartApp(services);

    expect(listTemporaryFiles(services)).toEqual([]);
  });
});
