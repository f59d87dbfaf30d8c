import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import type { Page } from 'playwright-core';
import {
  DEVICES,
  openApp,
  pressButton,
  type Preview,
  startPreview,
  waitUntilSettled,
} from '../scripts/support/preview';
import { sizes } from '../src/theme/spacing';
import { APP_STATES, ROUTE_SAMPLES } from '../test/routeSamples';

const CONTROL_SELECTOR =
  ':is(a, button, input, textarea, [role=button], [role=checkbox], [role=link], [role=radio], [role=switch], [role=tab])';
const EXPOSED_SELECTOR = ':not([aria-hidden=true], [aria-hidden=true] *):visible';
/** A board tile is no touch target itself: the canvas receives the touch and finds the tile. */
const TARGET_SELECTOR = `${CONTROL_SELECTOR}:not([data-testid=board-tile] *)`;

function listSmallControls(page: Page) {
  return page
    .locator(TARGET_SELECTOR + EXPOSED_SELECTOR)
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
          .map(
            ({ ariaLabel, offsetWidth, offsetHeight }) =>
              `${ariaLabel}: ${offsetWidth} × ${offsetHeight}`,
          ),
      sizes.touchTarget,
    );
}

/** Controls and texts that leave the window sideways, and texts that are wider than their box. */
function listOverflowingElements(page: Page) {
  return page
    .locator(`:is([dir=auto], ${CONTROL_SELECTOR})${EXPOSED_SELECTOR}`)
    .evaluateAll((elements) =>
      elements
        .filter((element) => {
          const isText = element.matches('[dir=auto]:not(input)');
          const isTruncated = getComputedStyle(element).textOverflow === 'ellipsis';
          if (isText && !isTruncated && element.scrollWidth > element.clientWidth + 1) return true;

          for (let parent = element.parentElement; parent; parent = parent.parentElement) {
            if (getComputedStyle(parent).overflowX === 'auto') return false;
          }
          const { left, right } = element.getBoundingClientRect();
          return left < -1 || right > innerWidth + 1;
        })
        .map((element) => element.ariaLabel ?? element.textContent),
    );
}

describe('on a 320-point screen', { concurrency: 2 }, () => {
  let preview: Preview;
  before(async () => {
    preview = await startPreview();
  });
  after(() => preview.close());

  for (const { route, path, state, buttonLabel } of ROUTE_SAMPLES) {
    test(`${route} fits and has 44-point controls in the state ${state}`, async (context) => {
      const page = await preview.createPage({ device: DEVICES.small });
      context.after(() => page.close());
      await openApp(page, path, APP_STATES[state]);
      if (buttonLabel) await pressButton(page, buttonLabel);
      await waitUntilSettled(page);

      assert.deepEqual(
        { small: await listSmallControls(page), overflowing: await listOverflowingElements(page) },
        { small: [], overflowing: [] },
      );
    });
  }

  test('a checklist item of one long word wraps', async () => {
    const page = await preview.createPage({ device: DEVICES.small });
    await openApp(page, '/preparation', APP_STATES.drafts);

    await pressButton(page, 'Eigenes hinzufügen');
    await page.getByRole('textbox').fill('Wolldecke'.repeat(6));
    await pressButton(page, 'Hinzufügen');

    await page.getByRole('checkbox', { name: /^Wolldecke/ }).waitFor();
    assert.deepEqual(await listOverflowingElements(page), []);
  });
});
