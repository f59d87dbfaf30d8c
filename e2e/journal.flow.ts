import assert from 'node:assert/strict';
import { openApp, pressButton, testFlow, waitForText } from './support/flow';

const MORNING = '2026-12-27T07:00';
const DREAM_TEXT = 'Ein Leuchtturm mitten im Schnee, barfuß.';

testFlow('a dream with a photo survives a restart, is found and is deleted', async (page) => {
  await openApp(page, '/journal/new?type=dream', { scenario: 'sealed', now: MORNING });
  await page.locator('textarea:focus').waitFor();
  await page.keyboard.type(DREAM_TEXT);
  await pressButton(page, 'Foto hinzufügen');
  await pressButton(page, 'Aus deinen Fotos');
  await pressButton(page, 'Foto 1 öffnen');
  await pressButton(page, 'Vergrößern');
  await page.getByRole('button', { name: 'Verkleinern' }).waitFor();

  await openApp(page, '/journal', { now: MORNING });
  await waitForText(page, 'Traum · Dritte Nacht');
  await pressButton(page, 'Suchen');
  await page.getByRole('searchbox').fill('BARFUSS');
  assert.equal(await page.getByTestId('search-match').textContent(), 'barfuß');

  await pressButton(page, /Leuchtturm/);
  assert.equal(await page.getByLabel('Dein Eintrag').inputValue(), DREAM_TEXT);
  await pressButton(page, 'Eintrag löschen');
  await pressButton(page, 'Löschen');
  await waitForText(page, 'Nichts gefunden');
  const storedKeys = await page.evaluate(() => Object.keys(localStorage));
  assert.deepEqual(
    storedKeys.filter((key) => /photo|journal/.test(key)),
    [],
  );
});

testFlow('an entry of 1 January 00:30 keeps its date in New York', async (page) => {
  await openApp(page, '/journal/new', { scenario: 'sealed', now: '2027-01-01T00:30' });
  await page.getByLabel('Dein Eintrag').fill('Die ersten Minuten');
  await waitForText(page, /^Gespeichert$/);

  const newYorkPage = await page
    .context()
    .browser()
    ?.newPage({
      baseURL: new URL(page.url()).origin,
      timezoneId: 'America/New_York',
      storageState: await page.context().storageState(),
    });
  assert.ok(newYorkPage);
  await openApp(newYorkPage, '/journal', { now: '2026-12-31T18:40' });

  await waitForText(newYorkPage, 'Januar 2027');
  assert.match(
    (await newYorkPage.getByTestId('entry-row').getAttribute('aria-label')) ?? '',
    /^1\. Januar 2027/,
  );
});

testFlow('scrolling pages in older months and keeps at most 30 rows mounted', async (page) => {
  await openApp(page, '/journal', { scenario: 'largeDataset', now: '2027-03-18T20:00' });
  const rows = page.getByTestId('entry-row');
  await rows.first().hover();

  const olderRow = page.getByRole('button', { name: /^\d+\. Dezember 2026/ });
  for (let step = 0; step < 200 && (await olderRow.count()) === 0; step += 1) {
    await page.mouse.wheel(0, 700);
    assert.ok((await rows.count()) <= 30);
  }

  assert.ok((await olderRow.count()) > 0);
});
