import assert from 'node:assert/strict';
import type { Page } from 'playwright-core';
import sharp from 'sharp';
import { openApp, pressButton, testFlow } from './support/flow';

const OPTIONS = { scenario: 'preparation', now: '2027-01-12T19:00' } as const;
const TOLERANCE_PX = 15;

async function measureWordTile(page: Page) {
  const box = await page.getByRole('button', { name: 'Wortkachel: Ans Meer' }).boundingBox();
  assert.ok(box);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2, width: box.width };
}

async function addWordTile(page: Page) {
  await openApp(page, '/board', OPTIONS);
  await pressButton(page, 'Wort');
  await page.getByLabel('Dein Wort').fill('Ans Meer');
  await pressButton(page, 'Anheften');
  await pressButton(page, 'Fertig');
}

/** Waits for the end of the gesture, which selects the tile, and restarts the app. */
async function restartAfterGesture(page: Page) {
  await page.getByRole('button', { name: 'Fertig' }).waitFor();
  await openApp(page, '/board');
  await page.getByRole('button', { name: 'Wortkachel: Ans Meer' }).hover();
}

testFlow('a dragged word keeps its position after a restart', async (page) => {
  await addWordTile(page);
  const start = await measureWordTile(page);

  await page.mouse.move(start.x + 40, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + 100, start.y + 200, { steps: 40 });
  await page.mouse.up();
  await restartAfterGesture(page);

  const end = await measureWordTile(page);
  assert.ok(Math.hypot(end.x - start.x - 60, end.y - start.y - 200) < TOLERANCE_PX);
});

testFlow('two fingers enlarge a word', async (page) => {
  await addWordTile(page);
  const { x, y, width } = await measureWordTile(page);
  const session = await page.context().newCDPSession(page);
  const sendTouches = (type: 'touchStart' | 'touchMove', distance: number) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [-1, 1].map((side, id) => ({ id, x: x + side * distance, y })),
    });

  await sendTouches('touchStart', 30);
  for (let distance = 32; distance <= 100; distance += 2) await sendTouches('touchMove', distance);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await restartAfterGesture(page);

  assert.ok((await measureWordTile(page)).width > 1.5 * width);
});

testFlow('a board with a restored photo is shared as an image', async (page) => {
  await openApp(page, '/board', OPTIONS);
  await pressButton(page, 'Foto');
  await pressButton(page, 'Aus deinen Fotos');
  await pressButton(page, 'Löschen');
  await pressButton(page, 'Rückgängig');
  await page.getByRole('button', { name: 'Fotokachel' }).waitFor();

  const download = page.waitForEvent('download');
  await pressButton(page, 'Als Bild teilen');

  const { width, height } = await sharp(await (await download).path()).metadata();
  assert.deepEqual({ width, height }, { width: 1440, height: 2160 });
});
