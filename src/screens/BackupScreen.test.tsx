import { screen } from '@testing-library/react-native';
import { strFromU8 } from 'fflate';
import { createSealedCycle } from '../../dev/scenarios/sampleCycles';
import { createFakeServices } from '../../dev/services.fake';
import { createDevice, createEntry, createPhoto } from '../../test/backupDevice';
import { advanceTime, press, readStores, renderApp, restartApp } from '../../test/renderApp';
import { createSequence } from '../domain/arrays';
import { BACKUP_LIMITS } from '../export/backup/limits';
import { formatKey } from '../storage/keys';

const now = '2027-01-05T20:00';
const cycles = [createSealedCycle(2027, () => 0.5)];
const data = { cycles, entries: [createEntry('a', { photos: [createPhoto('p')] })] };
const DAMAGED_KEY = formatKey('journal/2026-11');
const DAMAGED_VALUE = '[{"text":"Äpfel 🌙';

afterEach(() => jest.restoreAllMocks());

async function openBackup(deviceData = data) {
  const services = await createDevice(deviceData);
  return renderApp({ services, path: '/backup' });
}

async function openWithDamagedMonth(path: string) {
  const services = await createDevice(data);
  services.storage.values.set(DAMAGED_KEY, DAMAGED_VALUE);
  return renderApp({ services, path });
}

describe('creating a backup', () => {
  test('says that the file is not encrypted', async () => {
    await openBackup();

    expect(screen.getByText(/nicht verschlüsselt/)).toBeOnTheScreen();
  });

  test('shares one ZIP file, which outlives the share sheet', async () => {
    const { sharing, fileSystem } = await openBackup();

    await press('Sicherung erstellen');

    expect(sharing.sharedFiles).toMatchObject([{ name: 'Zwoelfnacht-Sicherung-2027-01-05.zip' }]);
    expect([...fileSystem.files.values()]).toEqual([sharing.sharedFiles[0].bytes]);
  });

  test('deletes the file of an earlier export', async () => {
    const { fileSystem } = await openBackup();
    const earlierUri = await fileSystem.writeTemporaryText('Export.txt', 'Text');

    await press('Sicherung erstellen');

    expect(fileSystem.files.has(earlierUri)).toBe(false);
  });

  test('shows when the last one was made', async () => {
    await openBackup();

    await press('Sicherung erstellen');

    expect(screen.getByText('Zuletzt am 5. Januar 2027')).toBeOnTheScreen();
  });

  test('can be cancelled while it shows its progress', async () => {
    const { photos, sharing } = await openBackup();
    photos.readBytes = () => new Promise((resolve) => setTimeout(resolve, 500, new Uint8Array(1)));
    await press('Sicherung erstellen');
    expect(screen.getByRole('progressbar', { name: 'Sicherung wird erstellt' })).toBeOnTheScreen();

    await press('Abbrechen');
    await advanceTime(1000);

    expect(sharing.sharedFiles).toEqual([]);
  });

  test('reports a full disk and does not count as a backup', async () => {
    const services = await openBackup();
    services.fileSystem.shouldFail = true;

    await press('Sicherung erstellen');

    expect(screen.getByText(/ließ sich nicht schreiben/)).toBeOnTheScreen();
    expect(screen.getByText('Noch keine Sicherung')).toBeOnTheScreen();
  });

  test('says that a backup with a missing photo is incomplete', async () => {
    const { photos } = await openBackup();
    await photos.remove(['p']);

    await press('Sicherung erstellen');

    expect(screen.getByText(/unvollständig: 1 Foto war/)).toBeOnTheScreen();
  });

  test('says that a backup with a damaged month is incomplete', async () => {
    await openWithDamagedMonth('/backup');

    await press('Sicherung erstellen');

    expect(screen.getByText(/unvollständig: 1 Teil deiner Daten/)).toBeOnTheScreen();
  });
});

describe('beyond the limits', () => {
  async function openYearList() {
    jest.replaceProperty(BACKUP_LIMITS, 'fileCount', 8);
    const entries = createSequence(2).map((number) =>
      createEntry(`e${number}`, {
        date: `${2025 + number}-01-02`,
        photos: [createPhoto(`p${number}`)],
      }),
    );
    const services = await openBackup({ cycles, entries });
    await press('Sicherung erstellen');
    return services;
  }

  test('each year is shared as a file that outlives the next one', async () => {
    const { sharing, fileSystem } = await openYearList();

    await press('Jahr 2027 sichern');
    await press('Jahr 2026 sichern');

    expect(sharing.sharedFiles).toHaveLength(2);
    expect([...fileSystem.files.values()]).toEqual(sharing.sharedFiles.map(({ bytes }) => bytes));
  });

  test('one of two years does not count as a backup', async () => {
    const services = await openYearList();

    await press('Jahr 2027 sichern');

    expect((await readStores(services)).settings.lastBackupAt).toBeNull();
  });

  test('the date of the backup replaces the count after the last year', async () => {
    await openYearList();
    await press('Jahr 2027 sichern');
    expect(screen.getByText('1 von 2 Jahren gesichert')).toBeOnTheScreen();

    await press('Jahr 2026 sichern');

    expect(screen.getByText('Zuletzt am 5. Januar 2027')).toBeOnTheScreen();
  });
});

describe('the offer on Home', () => {
  const OFFER = 'Bewahre deine Nächte';
  const options = { now: '2027-01-10T12:00', data };

  test('stays away after it is declined', async () => {
    const services = await renderApp(options);

    await press('Diesmal nicht');
    await restartApp(services);

    expect(screen.queryByText(OFFER)).toBeNull();
  });

  test('ends with the backup that it leads to', async () => {
    await renderApp(options);
    expect(screen.getByText(OFFER)).toBeOnTheScreen();

    await press('Sicherung erstellen');
    await press('Sicherung erstellen');
    await press('Zurück');

    expect(screen.queryByText(OFFER)).toBeNull();
  });
});

describe('unreadable data', () => {
  test('is announced where it is found', async () => {
    await openWithDamagedMonth('/journal');

    expect(screen.getByText(/„Journal, November 2026“ lässt sich nicht lesen/)).toBeOnTheScreen();
  });

  test('leads from onboarding to the recovery screen', async () => {
    const services = createFakeServices();
    services.storage.values.set('zwoelfnacht:v99:cycle/2027', '{}');
    await renderApp({ now, services });

    await press('Daten retten');

    expect(screen.getByText(/Aus einer neueren Version/)).toBeOnTheScreen();
  });

  test('is exported as it is stored', async () => {
    const { sharing } = await openWithDamagedMonth('/recovery');

    await press('Rohdaten exportieren');

    expect(JSON.parse(strFromU8(sharing.sharedFiles[0].bytes))).toEqual([
      { key: DAMAGED_KEY, reason: 'damaged', rawValue: DAMAGED_VALUE },
    ]);
  });

  test('is deleted on request only if it is damaged', async () => {
    const services = await createDevice(data);
    services.storage.values.set(DAMAGED_KEY, DAMAGED_VALUE);
    services.storage.failingReadKeys.add(formatKey('journal/2026-12'));
    await renderApp({ services, path: '/recovery' });

    await press('Beschädigtes löschen');
    await press('Endgültig löschen');

    expect(services.storage.writes).toEqual([{ key: DAMAGED_KEY, value: null }]);
  });
});
