import assert from 'node:assert/strict';
import { getChapter } from '../src/content/chapters';
import { openApp, pressButton, testFlow, waitForText } from './support/flow';

const OPTIONS = { scenario: 'sealed', now: '2026-12-25T19:00' } as const;
const BUY_LABEL = 'Für 9,99 € freischalten';

testFlow('a purchase from night 2 returns to its ritual and survives a reload', async (page) => {
  await openApp(page, '/nights/2', OPTIONS);
  await pressButton(page, 'Ritual');

  await pressButton(page, BUY_LABEL);
  await waitForText(page, getChapter(2).ritual.title);
  assert.equal(new URL(page.url()).pathname, '/nights/2');

  await openApp(page, '/nights/9', { now: OPTIONS.now });
  await waitForText(page, getChapter(9).ritual.title);
});

testFlow('a failed purchase leaves night 2 locked and closable', async (page) => {
  await openApp(page, '/nights/2', { ...OPTIONS, billingOutcome: 'fail' });
  await pressButton(page, 'Ritual');

  await pressButton(page, BUY_LABEL);
  await waitForText(page, 'Der Kauf hat nicht geklappt');
  await pressButton(page, 'Schließen');
  await pressButton(page, 'Nacht abschließen');

  await waitForText(page, 'Nacht abgeschlossen');
  assert.equal(await page.getByText(getChapter(2).ritual.title).count(), 0);
});
