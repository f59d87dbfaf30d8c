import { mixColors } from '../core/color';
import type { Random } from '../core/random';
import {
  applyClip,
  createVerticalGradient,
  fillPath,
  placeMarkup,
  strokePath,
  type Markup,
} from '../core/svg';
import { drawAurora, drawSky, drawSnowfall, drawStars } from '../landscape/sky';
import { drawGroundFade, drawRidge, drawSnowField } from '../landscape/terrain';
import { drawFirs, drawGrass } from '../landscape/trees';
import { drawLightStreak, drawRipples } from '../landscape/water';
import { drawHouse } from '../motifs/buildings';
import { PALETTES } from '../palettes';

const palette = PALETTES.firGreen;
const BROOK_PATH =
  'M300 1062C250 1080 220 1098 290 1116C350 1130 270 1146 300 1168C330 1194 470 1196 470 1232C470 1280 300 1300 260 1400L200 1900H900C760 1500 700 1380 800 1290C870 1220 780 1166 600 1156C480 1150 400 1150 396 1132C392 1112 300 1104 296 1090C294 1080 310 1070 322 1062Z';

function drawBrook(random: Random): Markup {
  const stones = [
    [520, 1236, 1],
    [700, 1214, 0.7],
    [742, 1226, 0.5],
  ] as const;
  return [
    placeMarkup(
      { x: 0, y: -5 },
      strokePath(BROOK_PATH, mixColors(palette.snow, palette.shade, 0.5), 7, 0.7),
    ),
    fillPath(BROOK_PATH, palette.silhouette),
    applyClip(BROOK_PATH, [
      placeMarkup(
        { x: 0, y: 7 },
        fillPath(
          BROOK_PATH,
          createVerticalGradient([1060, 1290], palette.ridge, '#0d3c38', '#082826'),
        ),
      ),
      drawRipples(random, [220, 1070, 620, 280], palette.horizon, 90),
      [512, 585].map((x) => drawLightStreak(random, [x, 1166], 100)),
    ]),
    stones.map(([x, y, scale]) =>
      placeMarkup({ x, y, scale }, [
        fillPath('M-30 0C-28 -26 24 -30 32 0Q0 7 -30 0Z', palette.silhouette),
        fillPath('M-27 -9C-20 -30 20 -30 28 -10Q14 -15 2 -10T-27 -9Z', palette.snow),
      ]),
    ),
  ];
}

export function drawBrookCottage(random: Random): Markup {
  return [
    drawSky(palette, 920),
    drawAurora(random, [470, 540, 470, 330, 300], '#48d8a0'),
    drawStars(random),
    drawRidge(random, palette, { heights: [800, 850, 890, 850, 810], proximity: 0.1 }),
    drawRidge(random, palette, {
      heights: [880, 950, 930, 900, 870],
      proximity: 0.35,
      treeHeights: [28, 52],
    }),
    drawRidge(random, palette, {
      heights: [970, 1040, 1020, 990, 970],
      proximity: 0.65,
      treeHeights: [60, 110],
    }),
    drawSnowField(random, palette, [1060, 1062, 1056, 1050, 1060], 0.25),
    drawFirs(random, palette, [
      [420, 1078, 210],
      [790, 1085, 290],
      [870, 1110, 230],
    ]),
    placeMarkup({ x: 548, y: 1118, scale: 1.4 }, drawHouse(palette, 100)),
    drawBrook(random),
    drawGrass(random, { x: 400, y: 1236, height: 64 }, palette.silhouette),
    drawGrass(random, { x: 846, y: 1240, height: 70 }, palette.silhouette),
    drawFirs(random, palette, [
      [170, 1170, 330],
      [40, 1330, 680],
      [1040, 1320, 600],
    ]),
    drawSnowfall(random, 70),
    drawGroundFade(palette.silhouette),
  ];
}
