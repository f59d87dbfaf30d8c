import { fireEvent, screen } from '@testing-library/react-native';
import {
  createDraftCycle,
  createEmptyCycle,
  createFilledCycle,
} from '../../dev/scenarios/sampleCycles';
import { createFakeServices } from '../../dev/services.fake';
import { advanceTime, press, readStores, renderApp } from '../../test/renderApp';
import { addAnswer, createEntry } from '../../test/reviewFixtures';

const OCTOBER = '2027-10-01T00:00';
const cycle = createEmptyCycle(2027);
const previousCycle = addAnswer(createEmptyCycle(2026), 1, 'Alte Antwort');
const getFraction = () => 0.5;

function openPath(
  path: string,
  { now = '2027-05-15T12:00', cycles = [cycle, previousCycle] } = {},
) {
  return renderApp({ now, path, data: { cycles } });
}

describe('next cycle', () => {
  test('is not offered on 30 September', async () => {
    await openPath('/archive', { now: '2027-09-30T23:00' });

    expect(screen.queryByRole('button', { name: 'Neue Rauhnächte vorbereiten' })).toBeNull();
  });

  test.each([
    ['2027-12-25T17:59', /versiegelst du vor der ersten Nacht/],
    ['2027-12-25T18:00', /Die Rauhnächte haben begonnen/],
  ])('is offered at %s with %s', async (now, expectedText) => {
    await openPath('/archive', { now });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('names 1 October when a link opens it earlier', async () => {
    await openPath('/next-cycle');

    expect(screen.getByText(/ab dem 1. Oktober 2027/)).toBeOnTheScreen();
  });

  test('starts on 1 October with the chosen settings and archives its predecessor', async () => {
    const services = await openPath('/archive', { now: OCTOBER, cycles: [cycle] });

    await press('Neue Rauhnächte vorbereiten');
    await press('25. Dezember', 'radio');
    await press('März', 'radio');
    await press('Weiter');
    await press('Archivieren und beginnen');

    expect((await readStores(services)).cycles).toMatchObject([
      { year: 2028, startDay: 25, nightOneMonth: 'mar', archivedAt: null },
      { year: 2027, archivedAt: expect.any(String) },
    ]);
  });

  test('leaves each cycle once in the archive', async () => {
    await openPath('/next-cycle', { now: OCTOBER, cycles: [cycle] });
    await press('Weiter');
    await press('Archivieren und beginnen');

    // The role of a tab differs between the platforms.
    fireEvent.press(screen.getByLabelText('Mehr'));
    await advanceTime(50);
    await press('Archiv');

    expect(screen.getAllByRole('button', { name: /^Rauhnächte \d/ })).toHaveLength(2);
  });

  test('says what becomes read-only', async () => {
    const cycles = [createFilledCycle(2027, 9, getFraction)];
    await openPath('/next-cycle', { now: OCTOBER, cycles });

    await press('Weiter');

    expect(screen.getByText(/aber nicht mehr ändern/)).toBeOnTheScreen();
    expect(screen.getByText(/3 Wünsche kannst du danach nicht mehr loslassen/)).toBeOnTheScreen();
  });

  test('says that sealing removes carried-over drafts from the archive', async () => {
    await openPath('/next-cycle', { now: OCTOBER, cycles: [createDraftCycle(2027, 2)] });

    await press('Weiter');

    expect(screen.getByText(/verschwinden sie aus dem Archiv/)).toBeOnTheScreen();
  });

  test('changes nothing when the confirmation is cancelled', async () => {
    const services = await openPath('/next-cycle', { now: OCTOBER, cycles: [cycle] });

    await press('Weiter');
    await press('Abbrechen');

    expect((await readStores(services)).cycles).toEqual([cycle]);
  });
});

describe('deleting a cycle', () => {
  /** Two entries with three photos belong to cycle 2026; their neighbours by date do not. */
  async function openDeleteDialog() {
    const services = createFakeServices();
    const { createSamplePhoto } = services.photos;
    const keptEntries = [
      createEntry('2026-01-07', 'Danach', { photos: [createSamplePhoto()] }),
      createEntry('2025-12-20', 'Davor', { photos: [createSamplePhoto()] }),
    ];
    const entries = [
      ...keptEntries,
      createEntry('2025-12-21', 'Anfang', { photos: [createSamplePhoto(), createSamplePhoto()] }),
      createEntry('2026-01-06', 'Ende', { photos: [createSamplePhoto()] }),
    ];
    await renderApp({
      services,
      now: '2027-05-15T12:00',
      path: '/archive',
      data: { cycles: [cycle, previousCycle], entries },
    });
    await press('Rauhnächte 2025/26');
    await press('Diese Rauhnächte löschen');
    return { services, keptEntries };
  }

  test('counts the answers, entries and photos', async () => {
    await openDeleteDialog();

    expect(screen.getByText('1 Antwort, 2 Einträge, 3 Fotos')).toBeOnTheScreen();
  });

  test('removes the cycle and its entries, and keeps all others', async () => {
    const { services, keptEntries } = await openDeleteDialog();

    await press('Endgültig löschen');

    expect(await readStores(services)).toMatchObject({
      cycles: [{ year: 2027 }],
      entries: keptEntries,
    });
  });

  test('removes its photo files, and keeps all others', async () => {
    const { services, keptEntries } = await openDeleteDialog();

    await press('Endgültig löschen');

    const keptPhotoIds = keptEntries.flatMap(({ photos }) => photos.map(({ id }) => id));
    expect(services.photos.getStoredIds().sort()).toEqual(keptPhotoIds.sort());
  });

  test('writes the journal months before it removes the cycle', async () => {
    const { services } = await openDeleteDialog();

    await press('Endgültig löschen');

    expect(services.storage.writes.map(({ key }) => key)).toEqual([
      expect.stringContaining('journal/'),
      expect.stringContaining('journal/'),
      expect.stringMatching(/2026$/),
    ]);
  });

  test('says during the nights that new wishes cannot be sealed', async () => {
    await openPath('/archive/2027', { now: '2026-12-29T19:00' });

    await press('Diese Rauhnächte löschen');

    expect(screen.getByText(/nicht mehr versiegeln/)).toBeOnTheScreen();
  });

  test('offers a backup first', async () => {
    await openDeleteDialog();

    await press('Zuerst sichern');

    expect(screen.getByRole('button', { name: 'Sicherung erstellen' })).toBeOnTheScreen();
  });

  test('changes nothing when it is cancelled', async () => {
    const { services } = await openDeleteDialog();

    await press('Abbrechen');

    expect(services.storage.writes).toEqual([]);
  });

  test('leads to the two choices after the current cycle is deleted', async () => {
    await openPath('/archive/2027');

    await press('Diese Rauhnächte löschen');
    await press('Endgültig löschen');

    expect(screen.getByText('Dein erster Abend')).toBeOnTheScreen();
  });
});
