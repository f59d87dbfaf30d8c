import { screen } from '@testing-library/react-native';
import { strToU8 } from 'fflate';
import {
  createDraftCycle,
  createEmptyCycle,
  createSealedCycle,
} from '../../dev/scenarios/sampleCycles';
import type { ScenarioData } from '../../dev/scenarios/scenarios';
import { createBackupBytes, createDevice, createEntry, createPhoto } from '../../test/backupDevice';
import { press, readStores, renderApp } from '../../test/renderApp';
import { setWishDraft } from '../domain/wishes';

const now = '2027-01-05T20:00';
const cycles = [createSealedCycle(2027, () => 0.5)];
const data = { cycles, entries: [createEntry('a', { photos: [createPhoto('p')] })] };

async function pickFile(services, bytes: Uint8Array) {
  services.fileSystem.fileToPick = { name: 'umbenannt.bin', bytes };
  await press('Datei wählen');
}

describe('in onboarding', () => {
  async function pickInOnboarding(bytes?: Uint8Array) {
    const pickedBytes = bytes ?? (await createBackupBytes(await createDevice(data)));
    const services = await renderApp({ now });
    await press('Sicherung einspielen');
    await pickFile(services, pickedBytes);
    return services;
  }

  test('shows what the file holds before anything changes', async () => {
    const services = await pickInOnboarding();

    expect(screen.getByLabelText('1 Eintrag')).toBeOnTheScreen();
    expect((await readStores(services)).entries).toEqual([]);
  });

  test('ends onboarding with the restored data', async () => {
    const services = await pickInOnboarding();

    await press('Jetzt einspielen');

    expect(await readStores(services)).toMatchObject(data);
    expect(screen.getByText('Deine Sicherung ist eingespielt.')).toBeOnTheScreen();
    expect(screen.queryByText('Keine Vorhersage')).toBeNull();
  });

  test('deletes the picked copy on leaving', async () => {
    const services = await pickInOnboarding();

    await press('Zurück');

    expect(services.fileSystem.files.size).toBe(0);
  });

  test.each([
    ['an empty file', new Uint8Array(), /Die Datei ist leer/],
    ['a truncated backup', strToU8('PK\x03\x04 data/settings.json'), /ihr Ende fehlt/],
    ['the text export', strToU8('Rauhnächte 2026/27'), /keine Sicherung von Zwölfnacht/],
  ])('names the cause for %s', async (_, bytes, message) => {
    await pickInOnboarding(bytes);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('can be repeated after a full disk', async () => {
    const services = await pickInOnboarding();
    jest.spyOn(services.photos, 'writeBytes').mockRejectedValueOnce(new Error('disk full'));
    await press('Jetzt einspielen');
    expect(screen.getByText(/Das Einspielen hat nicht geklappt/)).toBeOnTheScreen();

    await press('Jetzt einspielen');

    expect(services.photos.getStoredIds()).toEqual(['p']);
  });
});

describe('on a phone in use', () => {
  const DRAFTS = setWishDraft(createEmptyCycle(2027), 0, 'Ans Meer', new Date('2026-12-01T12:00'));

  async function pickOnPhone(storedData: ScenarioData, time = '2027-01-12T12:00') {
    const bytes = await createBackupBytes(await createDevice(data));
    const services = await renderApp({ now: time, data: storedData, path: '/restore' });
    await pickFile(services, bytes);
    return services;
  }

  test('the running year replaces the empty one of onboarding', async () => {
    await pickOnPhone({ cycles: [createEmptyCycle(2028)] });
    expect(screen.queryByText(/kommen ins Archiv/)).toBeNull();

    await press('Jetzt einspielen');
    await press('Fertig');

    expect(screen.getByText('Dein Januar 2027')).toBeOnTheScreen();
  });

  test('names the cycle that will be archived', async () => {
    await pickOnPhone({ cycles: [createDraftCycle(2028, 1)] });

    expect(screen.getByText(/Die Rauhnächte 2026\/27 kommen ins Archiv/)).toBeOnTheScreen();
  });

  test('says that sealed wishes will replace the drafts', async () => {
    await pickOnPhone({ cycles: [DRAFTS] }, '2026-12-02T12:00');

    expect(screen.getByText(/Sie ersetzen die Entwürfe auf diesem Telefon/)).toBeOnTheScreen();
  });

  test('points to the journal after a conflict', async () => {
    await pickOnPhone({ cycles: [DRAFTS] }, '2026-12-02T12:00');

    await press('Jetzt einspielen');

    expect(screen.getByText(/Frühere Fassungen deiner Texte/)).toBeOnTheScreen();
  });

  test('mentions the journal no more after a restore without a conflict', async () => {
    await pickOnPhone({ cycles });

    await press('Jetzt einspielen');

    expect(screen.queryByText(/Frühere Fassungen|kommt ins Journal/)).toBeNull();
  });
});
