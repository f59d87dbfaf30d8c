// Prints the export markup and reads the PDF back with poppler-utils.
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import type { Browser } from 'playwright-core';
import sharp from 'sharp';
import { createFilledCycle } from '../dev/scenarios/sampleCycles';
import { launchChromium } from '../scripts/support/preview';
import { CHAPTERS, getChapter } from '../src/content/chapters';
import { createSequence } from '../src/domain/arrays';
import { NIGHT_NUMBERS } from '../src/domain/season';
import { createCycleMarkup } from '../src/export/pdf/cycleMarkup';
import { createNightSheetMarkup } from '../src/export/pdf/nightSheetMarkup';
import type { PrintPhotos } from '../src/export/pdf/pdfAssets';
import type { Cycle } from '../src/types/cycle';
import type { JournalEntry } from '../src/types/journal';
import { createAnsweredCycle } from '../test/exportSamples';
import { createEntry } from '../test/reviewFixtures';
import {
  listImageSizes,
  printMarkup,
  readPageTexts,
  readPdfAssets,
  readPdfInfo,
  readWordTop,
} from './support/pdf';

const MARKUP_ANSWER = '🌙 <3 & <b>x</b>\n\nZeile 2';

const assets = readPdfAssets();
let browser: Browser;
before(async () => {
  browser = await launchChromium();
});
after(() => browser.close());

function printCycle(cycle: Cycle, entries: JournalEntry[] = [], photos = assets.photos) {
  return printMarkup(browser, createCycleMarkup(cycle, entries, { ...assets, photos }));
}

async function printNightSheet(answers: string[]) {
  const markup = createNightSheetMarkup(createAnsweredCycle({ 1: answers }), 1, assets);
  return readPageTexts(await printMarkup(browser, markup));
}

/** Numbered words of 10 characters each, including the space. */
function createWords(characterCount: number) {
  return createSequence(characterCount / 10).map((number) => `Reise${1000 + number}`);
}

function createLines(lineCount: number) {
  return createSequence(lineCount)
    .map((number) => `Zeile ${number}`)
    .join('\n');
}

function readWords(pages: string[]) {
  return pages.join('\n').match(/Reise\d{4}/g);
}

/** Each has its own colour, since a PDF stores equal images once. */
async function createPhotos(photoCount: number, size: PrintPhotos['size']) {
  const dimensions = size === 'large' ? { width: 800, height: 600 } : { width: 400, height: 300 };
  const base64ById = new Map<string, string>();
  for (const number of createSequence(photoCount)) {
    const background = { r: number * 2, g: 120, b: 90 };
    const image = sharp({ create: { ...dimensions, channels: 3, background } });
    base64ById.set(`photo-${number}`, (await image.jpeg().toBuffer()).toString('base64'));
  }
  const photos = [...base64ById.keys()].map((id) => ({ id, ...dimensions }));
  return { photos, printPhotos: { size, base64ById } };
}

test('prints a cover and one A4 page for each briefly answered night', async () => {
  const pdf = await printCycle(createFilledCycle(2027, 12, () => 0.5));

  const [cover = '', ...nightPages] = readPageTexts(pdf);
  assert.match(readPdfInfo(pdf), /Page size:.*\(A4\)/);
  assert.match(cover, /Meine Rauhnächte/);
  assert.deepEqual(
    CHAPTERS.filter(({ theme }, index) => !nightPages[index]?.includes(theme)),
    [],
  );
});

test('shows markup characters and an emoji literally', async () => {
  const pdf = await printCycle(createAnsweredCycle({ 1: [MARKUP_ANSWER] }));

  assert.match(readPageTexts(pdf).join('\n'), /🌙 <3 & <b>x<\/b>\n+Zeile 2/u);
});

test('keeps an empty line within an answer', async () => {
  const pdf = await printCycle(createAnsweredCycle({ 1: [`${MARKUP_ANSWER}\nEnde`] }));

  const [firstTop, secondTop, thirdTop] = [
    readWordTop(pdf, '&lt;3'),
    readWordTop(pdf, 'Zeile'),
    readWordTop(pdf, 'Ende'),
  ];
  assert.equal(Math.round((secondTop - firstTop) / (thirdTop - secondTop)), 2);
});

test('prints a photo and an answer of 5,000 characters whole, without a blank page', async () => {
  const words = createWords(5000);
  const { photos, printPhotos } = await createPhotos(1, 'large');
  const entry = createEntry('2026-12-26', 'Ein Traum mit Foto', { night: 2, photos });

  const pdf = await printCycle(createAnsweredCycle({ 2: [words.join(' ')] }), [entry], printPhotos);

  const pages = readPageTexts(pdf);
  assert.deepEqual(readWords(pages), words);
  assert.ok(listImageSizes(pdf).includes('800x600'));
  assert.ok(!pages.includes(''));
});

test('wraps a word that is longer than a line', async () => {
  const pages = await printNightSheet(['q'.repeat(400)]);

  assert.equal(pages.join('').match(/q/g)?.length, 400);
});

test('prints no blank page for an answer with many empty lines', async () => {
  const pages = await printNightSheet([`Anfang${'\n'.repeat(300)}Ende${'\n'.repeat(300)}`]);

  assert.equal(pages.length, 1);
});

test('ends no page with a question, wherever the page break falls', async () => {
  const answersByNight = Object.fromEntries(
    NIGHT_NUMBERS.map((night) => [night, [createLines(night + 9), createLines(6)]]),
  );

  const pages = readPageTexts(await printCycle(createAnsweredCycle(answersByNight)));

  assert.ok(pages.length > 20);
  assert.deepEqual(
    pages.slice(1).filter((page) => !/Zeile \d+$/.test(page)),
    [],
  );
});

test('prints 120 photos without a blank page', async () => {
  const { photos, printPhotos } = await createPhotos(120, 'small');
  const entries = createSequence(30).map((number) =>
    createEntry('2026-12-26', '', { photos: photos.slice(number * 4 - 4, number * 4) }),
  );

  const pdf = await printCycle(createAnsweredCycle({}), entries, printPhotos);

  assert.equal(listImageSizes(pdf).filter((size) => size === '400x300').length, 120);
  assert.ok(!readPageTexts(pdf).includes(''));
});

test('prints a night sheet on one page', async () => {
  const pages = await printNightSheet(['Ruhig.', 'Der Umzug.', 'Das Meer.']);

  assert.equal(pages.length, 1);
  assert.ok(pages[0]?.includes(getChapter(1).archetype.sentence));
});

test('fits answers of 4,000 characters on the one page of a night sheet', async () => {
  const words = createWords(4000);

  const pages = await printNightSheet([words.slice(0, 200).join(' '), words.slice(200).join(' ')]);

  assert.equal(pages.length, 1);
  assert.deepEqual(readWords(pages), words);
});

test('continues a night sheet that cannot fit one page instead of cutting it', async () => {
  const words = createWords(5000);

  const pages = await printNightSheet([words.join(' '), words.join(' '), words.join(' ')]);

  assert.deepEqual(readWords(pages), [...words, ...words, ...words]);
});
