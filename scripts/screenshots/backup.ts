import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from 'playwright-core';
import { createSequence } from '../../src/domain/arrays';
import { BACKUP_LIMITS } from '../../src/export/backup/limits';
import { formatKey } from '../../src/storage/keys';
import { DEFAULT_SETTINGS } from '../../src/types/settings';
import { createTestEntry } from '../../test/createTestEntry';
import { downloadBackup, pickBackup } from '../support/backupActions';
import { openApp, pressButton, waitForText } from '../support/preview';
import { ROOT_DIRECTORY } from '../support/runExpo';
import type { Shot } from '../support/shot';

const now = '2027-01-10T12:00';
const options = { scenario: 'archive', now } as const;
const FIXTURE = readFileSync(path.join(ROOT_DIRECTORY, 'test/fixtures/backup-v1.zip'));

const UNREADABLE_VALUES = {
  [formatKey('journal/2026-11')]: '[{"id":',
  'zwoelfnacht:v99:cycle/2028': '{}',
};

const LOCKED_SETTINGS = {
  [formatKey('settings')]: JSON.stringify({ ...DEFAULT_SETTINGS, appLock: true }),
};

/** More photo files than one backup may hold, in two years that each stay within the limit. */
function createOversizedJournal(): Record<string, string> {
  const values = ['2026-03', '2027-01'].map((monthKey) => {
    const photos = createSequence(BACKUP_LIMITS.fileCount / 4).map((number) => ({
      id: `${monthKey}-${number}`,
      width: 4,
      height: 3,
    }));
    const entries = [createTestEntry(`${monthKey}-02`, { photos })];
    return [formatKey(`journal/${monthKey}`), JSON.stringify(entries)];
  });
  return Object.fromEntries(values);
}

async function restartWithValues(
  page: Page,
  route: string,
  values: Record<string, string>,
): Promise<void> {
  await page.evaluate((items) => void Object.assign(localStorage, items), values);
  await openApp(page, route, { now });
}

export const SHOTS: Shot[] = [
  { name: 'backup-home-offer', route: '/', options, height: 1300 },
  { name: 'backup-home-settings', route: '/settings', options, height: 1300 },
  { name: 'backup-start', route: '/backup', options },
  {
    name: 'backup-progress',
    route: '/backup',
    options: { scenario: 'largeDataset', now },
    async prepare(page) {
      // Stops the timers, so that the backup stays at its first pause.
      await page.getByLabel('3.650 Einträge').waitFor();
      await page.evaluate('window.setTimeout = () => 0');
      await page.getByRole('button', { name: 'Sicherung erstellen' }).dispatchEvent('click');
    },
  },
  {
    name: 'backup-done',
    route: '/backup',
    options,
    prepare: async (page) => void (await downloadBackup(page)),
  },
  {
    name: 'backup-incomplete',
    route: '/',
    options,
    async prepare(page) {
      await restartWithValues(page, '/backup', UNREADABLE_VALUES);
      await downloadBackup(page);
    },
  },
  {
    name: 'backup-years',
    route: '/',
    options,
    async prepare(page) {
      await restartWithValues(page, '/backup', createOversizedJournal());
      await pressButton(page, 'Sicherung erstellen');
      await pressButton(page, 'Jahr 2025 sichern');
      await waitForText(page, /Die Datei für 2025 ist erstellt/);
    },
  },
  { name: 'backup-restore-start', route: '/restore', options },
  {
    name: 'backup-restore-verified',
    route: '/restore',
    options,
    prepare: (page) => pickBackup(page, FIXTURE),
  },
  {
    name: 'backup-restore-archives',
    route: '/restore',
    options: { scenario: 'drafts', now },
    prepare: (page) => pickBackup(page, FIXTURE),
  },
  {
    name: 'backup-restore-refused',
    route: '/restore',
    options,
    prepare: (page) => pickBackup(page, FIXTURE.subarray(0, 1000)),
  },
  {
    name: 'backup-restore-done',
    route: '/restore',
    options,
    async prepare(page) {
      await pickBackup(page, FIXTURE);
      await pressButton(page, 'Jetzt einspielen');
    },
  },
  {
    name: 'backup-recovery',
    route: '/',
    options,
    prepare: (page) => restartWithValues(page, '/recovery', UNREADABLE_VALUES),
  },
  { name: 'backup-recovery-empty', route: '/recovery', options },
  {
    name: 'backup-onboarding-unreadable',
    route: '/',
    options: { scenario: 'empty', now },
    prepare: (page) => restartWithValues(page, '/', UNREADABLE_VALUES),
  },
  {
    name: 'backup-lock',
    route: '/',
    options,
    async prepare(page) {
      // An app that starts in the background does not prompt, so it stays locked.
      await page.addInitScript(
        "Object.defineProperty(document, 'visibilityState', { value: 'hidden' })",
      );
      await restartWithValues(page, '/', LOCKED_SETTINGS);
    },
  },
  {
    name: 'backup-lock-failed',
    route: '/',
    options,
    async prepare(page) {
      await restartWithValues(page, '/', LOCKED_SETTINGS);
      await openApp(page, '/', { now, authenticationFailure: '1' });
    },
  },
];
