import assert from 'node:assert/strict';
import type { Page } from 'playwright-core';
import { downloadBackup, pickBackup } from '../scripts/support/backupActions';
import { formatKey, parseKey } from '../src/storage/keys';
import { openApp, pressButton, testFlow, waitForText } from './support/flow';

const now = '2027-01-10T12:00';

/** The stored records and photo files. The settings differ by design. */
async function readLocalStorage(page: Page) {
  const items = await page.evaluate(() => Object.entries(localStorage));
  return Object.fromEntries(
    items
      .filter(([key]) => !key.endsWith(':settings'))
      .map(([key, value]) => [key, parseKey(key) ? JSON.parse(value) : value]),
  );
}

testFlow('a backup brings everything back after the storage is cleared', async (page) => {
  await openApp(page, '/backup', { scenario: 'archive', now });
  const backup = await downloadBackup(page);
  const expected = await readLocalStorage(page);
  const [newestEntry] = expected[formatKey('journal/2027-01')];

  await page.evaluate(() => localStorage.clear());
  await openApp(page, '/', { now });
  await pressButton(page, 'Sicherung einspielen');
  await pickBackup(page, backup);
  await page.getByLabel('300 Einträge').waitFor();
  await pressButton(page, 'Jetzt einspielen');
  await waitForText(page, 'Deine Sicherung ist eingespielt.');

  await openApp(page, '/journal', { now });
  await waitForText(page, newestEntry.text.slice(0, 20));
  assert.deepEqual(await readLocalStorage(page), expected);
});
