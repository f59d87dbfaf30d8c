import type { Page } from 'playwright-core';
import { WISH_COUNT } from '../../src/constants/limits';
import { createSequence } from '../../src/domain/arrays';
import { pressButton } from './preview';

/** Accepts both preselected choices. */
export async function finishOnboarding(page: Page): Promise<void> {
  await pressButton(page, 'Weiter');
  await pressButton(page, 'Weiter');
  await pressButton(page, 'Beginnen');
}

/** Fills all fields of the wishes editor, and opens the confirmation for sealing. */
export async function submitWishes(page: Page, getText: (number: number) => string): Promise<void> {
  for (const number of createSequence(WISH_COUNT)) {
    await page.getByLabel(`Wunsch ${number}`, { exact: true }).fill(getText(number));
  }
  await pressButton(page, 'Wünsche versiegeln');
}

export async function burnSlip(page: Page): Promise<void> {
  await pressButton(page, 'Lieber verbrennen');
  await page.getByRole('checkbox', { name: 'Ich habe die Hinweise gelesen' }).click();
  await pressButton(page, 'Verbrennen');
}
