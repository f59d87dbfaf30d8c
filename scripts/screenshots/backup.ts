import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from 'playwright-core';
import { formatKey } from '../../src/storage/keys';
import { DEFAULT_SETTINGS } from '../../src/types/settings';
import { downloadBackup, pickBackup } from '../support/backupActions';
import { openApp, pressButton } from '../support/preview';
import { ROOT_DIRECTORY } from '../support/runExpo';
import type { Shot } from '../support/shot';

const now = '2027-01-10T12:00';
const options = { scenario: 'archive', now } as const;
const FIXTURE = readFileSync(path.join(ROOT_DIRECTORY, 'test/fixtures/backup-v1.zip'));

const UNREADABLE_VALUES = {
  [formatKey('journal/2026-11')]: '[{"id":',
  'zwoelfnacht:v99:cycle/2028': '{}',
};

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
  { name: 'backup-restore-start', route: '/restore', options },
  {
    name: 'backup-restore-verified',
    route: '/restore',
    options,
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
      const settings = JSON.stringify({ ...DEFAULT_SETTINGS, appLock: true });
      await restartWithValues(page, '/', { [formatKey('settings')]: settings });
    },
  },
];
