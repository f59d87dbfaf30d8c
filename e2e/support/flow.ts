import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Page } from 'playwright-core';
import { startPreview } from '../../scripts/support/preview';

export { openApp, pressButton, waitForText } from '../../scripts/support/preview';

/** A test on a fresh page of the exported preview. An uncaught error in the page fails it. */
export function testFlow(title: string, runFlow: (page: Page) => Promise<void>) {
  test(title, async (context) => {
    const preview = await startPreview();
    context.after(() => preview.close());
    const page = await preview.createPage();
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));

    await runFlow(page);

    assert.deepEqual(pageErrors, []);
  });
}
