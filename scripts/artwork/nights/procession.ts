import { createProfile, createSequence } from '../core/geometry';
import type { Random } from '../core/random';
import { placeMarkup, strokePath, type Markup } from '../core/svg';
import { drawNightSky, drawSnowfall } from '../landscape/sky';
import { drawGroundFade, drawMist, drawPeak, drawRidge, drawSnowField } from '../landscape/terrain';
import { drawFirs } from '../landscape/trees';
import { drawLantern, drawLightPool } from '../motifs/lights';
import { drawLanternChild, drawPaleWoman } from '../motifs/people';
import { PALETTES } from '../palettes';

const palette = PALETTES.plum;
const RIDGE_HEIGHTS = [1225, 1185, 1150, 1122, 1120, 1180];

export function drawProcession(random: Random): Markup {
  const getRidgeY = createProfile(RIDGE_HEIGHTS);
  const children = createSequence(5, (index) => {
    const x = 575 - index * (88 - index * 2.5);
    return placeMarkup({ x, y: getRidgeY(x) + 8, scale: 1.12 - index * 0.08 }, [
      drawLightPool([34, 8], 70),
      drawLanternChild(palette.silhouette),
    ]);
  });
  return [
    drawNightSky(random, palette, 28, 900),
    drawPeak(random, palette, { summit: [1010, 780], baseY: 1080, brightness: 0.8 }),
    drawPeak(random, palette, { summit: [470, 830], baseY: 1050, brightness: 0.8 }),
    drawPeak(random, palette, { summit: [170, 742], baseY: 1080, brightness: 0.85 }),
    drawPeak(random, palette, { summit: [700, 690], baseY: 1160, brightness: 0.22 }),
    drawMist(random, 1060, palette.horizon, 0.4),
    drawRidge(random, palette, {
      heights: [1130, 1140, 1120, 1040, 1010, 1040],
      proximity: 0.4,
      treeHeights: [26, 50],
    }),
    drawSnowField(random, palette, RIDGE_HEIGHTS, 0.4),
    drawLightPool([790, 1134], 130),
    placeMarkup({ x: 735, y: 1126, scale: 1.05 }, [
      drawLantern([94, -232], 0.85, palette.silhouette),
      strokePath('M70 2L66 -262C66 -290 96 -288 94 -260', palette.silhouette, 3.5),
      drawPaleWoman(palette),
    ]),
    children,
    drawSnowField(random, palette, [1300, 1290, 1260, 1230, 1250], 0.85),
    drawFirs(random, palette, [
      [30, 1350, 300],
      [960, 1330, 200],
      [1050, 1350, 330],
    ]),
    drawSnowfall(random, 90),
    drawGroundFade(palette.silhouette),
  ];
}
