import assert from 'node:assert/strict';
import sharp from 'sharp';
import { openApp, pressButton, testFlow } from './support/flow';

testFlow('shares the card of night 1 as a picture of 1080 × 1350 pixels', async (page) => {
  await openApp(page, '/nights/1/card', { scenario: 'preparation', now: '2026-12-10T12:00' });

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Als Bild teilen'),
  ]);

  const image = sharp(await download.path());
  const { width, height } = await image.metadata();
  assert.deepEqual({ width, height }, { width: 1080, height: 1350 });
  assert.ok((await image.stats()).entropy > 5, 'The picture is nearly blank.');
});
