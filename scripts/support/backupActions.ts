import { readFile } from 'node:fs/promises';
import type { Page } from 'playwright-core';
import { pressButton } from './preview';

/** Presses "Sicherung erstellen" on the backup screen and returns the shared file. */
export async function downloadBackup(page: Page): Promise<Buffer> {
  const download = page.waitForEvent('download');
  await pressButton(page, 'Sicherung erstellen');
  return readFile(await (await download).path());
}

/** Presses "Datei wählen" on the restore screen and picks a file with the content `buffer`. */
export async function pickBackup(page: Page, buffer: Buffer): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Datei wählen');
  await (await chooser).setFiles({ name: 'Kopie.zip', mimeType: 'application/zip', buffer });
}
