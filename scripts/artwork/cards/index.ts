import type { CardThemeId } from '../../../src/types/content';
import type { ImageDefinition } from '../core/render';
import { CARD_FORMAT, THUMBNAIL_FORMAT } from '../formats';
import { drawCardBack } from './back';
import { drawCloseness, drawJoy, drawRoots, drawWork } from './meadows';
import { drawBody, drawCourage, drawFarewell, drawStillness } from './waters';

const THEMES: Record<CardThemeId, Pick<ImageDefinition, 'draw' | 'seed'>> = {
  roots: { draw: drawRoots, seed: 110 },
  body: { draw: drawBody, seed: 120 },
  closeness: { draw: drawCloseness, seed: 130 },
  work: { draw: drawWork, seed: 140 },
  courage: { draw: drawCourage, seed: 150 },
  farewell: { draw: drawFarewell, seed: 160 },
  joy: { draw: drawJoy, seed: 170 },
  stillness: { draw: drawStillness, seed: 180 },
};

export const CARD_DEFINITIONS: ImageDefinition[] = [
  ...Object.entries(THEMES).flatMap(([themeId, theme]) => [
    { ...CARD_FORMAT, ...theme, path: `cards/${themeId}.webp` },
    { ...THUMBNAIL_FORMAT, ...theme, path: `thumbnails/${themeId}.webp` },
  ]),
  {
    ...CARD_FORMAT,
    path: 'cards/back.webp',
    viewBox: [-360, -505, 720, 1010],
    seed: 0,
    draw: drawCardBack,
  },
];
