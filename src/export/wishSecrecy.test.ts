import { createFilledCycle } from '../../dev/scenarios/sampleCycles';
import { AFTER_SEASON } from '../../test/exportSamples';
import { NIGHT_NUMBERS } from '../domain/season';
import { openThirteenthWish, readThirteenthWish } from '../domain/wishes';
import type { Cycle, SealedWishes } from '../types/cycle';
import { createCycleMarkup } from './pdf/cycleMarkup';
import { createNightSheetMarkup } from './pdf/nightSheetMarkup';
import type { CyclePdfAssets } from './pdf/pdfAssets';
import { createCompleteText, createCycleText } from './textExport';

const TODAY = '2027-01-07';
const ASSETS: CyclePdfAssets = {
  fonts: { sans: '', serif: '' },
  coverImage: '',
  nightImages: new Map(NIGHT_NUMBERS.map((night) => [night, ''])),
  photos: { size: 'large', base64ById: new Map() },
};

const CYCLE_EXPORTS: [string, (cycle: Cycle) => string][] = [
  ['the cycle text', (cycle) => createCycleText(cycle, [], TODAY)],
  [
    'the complete text',
    (cycle) =>
      createCompleteText({ cycles: [cycle], entries: [], cardNotes: [], board: [] }, TODAY),
  ],
  ['the PDF', (cycle) => createCycleMarkup(cycle, [], ASSETS)],
];
const ALL_EXPORTS: typeof CYCLE_EXPORTS = [
  ...CYCLE_EXPORTS,
  ['the night sheet', (cycle) => createNightSheetMarkup(cycle, 1, ASSETS)],
];

/** Three wishes are released, nine are not, and the thirteenth is closed. */
const sealedCycle = createFilledCycle(2027, 3, () => 0.5);

test.each(ALL_EXPORTS)('%s holds no sealed wish as text', (_, createExport) => {
  expect(createExport(sealedCycle)).not.toContain('Testwunsch');
});

test.each(ALL_EXPORTS)('%s holds no sealed wish in its encoded form', (_, createExport) => {
  const { unreleased, thirteenth } = sealedCycle.wishes as SealedWishes;
  const output = createExport(sealedCycle);

  const leaks = [...unreleased, thirteenth.encodedText].filter((text) => output.includes(text));

  expect(leaks).toEqual([]);
});

test.each(CYCLE_EXPORTS)('%s holds the opened thirteenth wish and no other', (_, createExport) => {
  const cycle = openThirteenthWish(sealedCycle, AFTER_SEASON);

  expect(createExport(cycle).match(/Testwunsch \d+/g)).toEqual([readThirteenthWish(cycle)?.text]);
});
