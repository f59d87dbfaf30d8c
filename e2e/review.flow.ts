import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import type { Page } from 'playwright-core';
import { getFirstQuestion } from '../test/reviewFixtures';
import { openApp, pressButton, testFlow, waitForText } from './support/flow';

const QUESTION = getFirstQuestion(1).text;
const FIRST_ANSWER = 'Müde, aber froh';

function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Types `text` and waits until storage holds it, so that the page can be reloaded. */
async function saveText(page: Page, fieldName: string, text: string) {
  await getField(page, fieldName).fill(text);
  await page.waitForFunction(
    (expectedText) => Object.values(localStorage).some((value) => value.includes(expectedText)),
    text,
  );
}

async function openArchivedCycle(page: Page, season: string) {
  await page.getByRole('tab', { name: 'Mehr' }).click();
  await pressButton(page, 'Archiv');
  await pressButton(page, `Rauhnächte ${season}`);
}

testFlow('one season leads through the next October into a second season', async (page) => {
  // First season.
  await openApp(page, '/', { scenario: 'sealed', now: '2026-12-24T19:00', unlocked: '1' });
  await pressButton(page, 'Nacht beginnen');
  await saveText(page, QUESTION, FIRST_ANSWER);

  // The answer comes back in its month.
  await openApp(page, '/', { now: '2027-01-20T12:00' });
  await pressButton(page, 'Zur Monatsseite');
  await waitForText(page, FIRST_ANSWER);
  await saveText(page, 'Deine Notiz zum Januar', 'Ein stiller Anfang');

  // October: the next cycle starts and the first one moves to the archive.
  await openApp(page, '/', { now: '2027-10-01T09:00' });
  await pressButton(page, 'Neue Rauhnächte vorbereiten');
  await pressButton(page, 'Weiter');
  await pressButton(page, 'Archivieren und beginnen');
  await waitForText(page, 'Bis zur ersten Nacht');
  await openArchivedCycle(page, '2026/27');
  await pressButton(page, 'Der dreizehnte Wunsch');
  await waitForText(page, /Testwunsch/);

  // Second season.
  await openApp(page, '/', { now: '2027-12-24T19:00' });
  await pressButton(page, 'Nacht beginnen');
  assert.equal(await getField(page, QUESTION).inputValue(), '');
  await pressButton(page, 'Vor einem Jahr');
  await waitForText(page, FIRST_ANSWER);
  await saveText(page, QUESTION, 'Ruhiger als damals');

  // The archived cycle exports its own words only.
  await pressButton(page, 'Zurück');
  await openArchivedCycle(page, '2026/27');
  const download = page.waitForEvent('download');
  await pressButton(page, 'Als Text exportieren');
  const exportedText = await readFile(await (await download).path(), 'utf8');
  assert.match(exportedText, /Müde, aber froh.*Ein stiller Anfang/s);
  assert.doesNotMatch(exportedText, /Ruhiger als damals/);
});

testFlow('an entry of 1 January 00:30 stays on the January page in New York', async (page) => {
  await openApp(page, '/journal/new', {
    scenario: 'sealed',
    now: '2027-01-01T00:30',
    unlocked: '1',
  });
  await saveText(page, 'Dein Eintrag', 'Feuerwerk über dem Tal');

  const browser = page.context().browser();
  assert.ok(browser);
  const newYorkPage = await browser.newPage({
    baseURL: new URL(page.url()).origin,
    storageState: await page.context().storageState(),
    timezoneId: 'America/New_York',
  });
  await openApp(newYorkPage, '/months/1', { now: '2026-12-31T19:00' });

  await newYorkPage.getByRole('button', { name: /^1\. Januar 2027.*Feuerwerk/ }).waitFor();
});
