import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import type { Browser } from 'playwright-core';
import { NIGHT_NUMBERS } from '../../src/domain/season';
import type { CyclePdfAssets } from '../../src/export/pdf/pdfAssets';

const FONT_DIRECTORY = 'node_modules/@expo-google-fonts';

function readBase64(path: string) {
  return readFileSync(path, 'base64');
}

/** The bundled fonts and images, without photos. */
export function readPdfAssets(): CyclePdfAssets {
  return {
    fonts: {
      sans: readBase64(`${FONT_DIRECTORY}/noto-sans/400Regular/NotoSans_400Regular.ttf`),
      serif: readBase64(`${FONT_DIRECTORY}/lora/400Regular/Lora_400Regular.ttf`),
    },
    coverImage: readBase64('assets/scenes/onboarding.webp'),
    nightImages: new Map(
      NIGHT_NUMBERS.map((night) => [
        night,
        readBase64(`assets/nights/night-${String(night).padStart(2, '0')}.webp`),
      ]),
    ),
    photos: { size: 'large', base64ById: new Map() },
  };
}

/** Prints with Chromium, which is also the engine of Android's print service. */
export async function printMarkup(browser: Browser, markup: string) {
  const page = await browser.newPage();
  await page.setContent(markup);
  const pdf = await page.pdf({ preferCSSPageSize: true });
  await page.close();
  return pdf;
}

/** The text of each page, without its page number. */
export function readPageTexts(pdf: Buffer) {
  const text = execFileSync('pdftotext', ['-layout', '-', '-'], { input: pdf, encoding: 'utf8' });
  return text
    .split('\f')
    .slice(0, -1)
    .map((pageText) => pageText.replace(/\n\s*\d+\s*$/, '').trim());
}

/** The pixel size of each embedded image, as "800x600". */
export function listImageSizes(pdf: Buffer) {
  const table = execFileSync('pdfimages', ['-list', '-'], { input: pdf, encoding: 'utf8' });
  return [...table.matchAll(/ image +(\d+) +(\d+)/g)].map(
    ([, width, height]) => `${width}x${height}`,
  );
}

export function readPdfInfo(pdf: Buffer) {
  return execFileSync('pdfinfo', ['-'], { input: pdf, encoding: 'utf8' });
}

/** The distance of the first occurrence of `escapedWord` from the top of its page, in points. */
export function readWordTop(pdf: Buffer, escapedWord: string) {
  const markup = execFileSync('pdftotext', ['-bbox', '-', '-'], { input: pdf, encoding: 'utf8' });
  const line = markup.split('\n').find((candidate) => candidate.includes(`>${escapedWord}<`));
  return Number(line?.match(/yMin="([\d.]+)"/)?.[1]);
}
