import { createSequence, getPolarPoint, type Point } from '../core/geometry';
import type { Random } from '../core/random';
import {
  applyBlur,
  createFade,
  drawGlow,
  fillPath,
  placeMarkup,
  toPolygonPath,
  type Markup,
} from '../core/svg';
import { drawClouds, drawNightSky, drawSparkle } from '../landscape/sky';
import { drawGroundFade, drawMist, drawPeak, drawRidge, drawSnowField } from '../landscape/terrain';
import { drawFirs } from '../landscape/trees';
import { drawLightPool } from '../motifs/lights';
import { drawTraveller } from '../motifs/people';
import { LIGHT, PALETTES } from '../palettes';

const palette = PALETTES.sunrise;
const SUNRISE: Point = [570, 985];

export function drawThirteenth(random: Random): Markup {
  const rays = createSequence(13, (index) => {
    const angle = (index - 6) * 13.5;
    return toPolygonPath([
      SUNRISE,
      getPolarPoint(SUNRISE, 700, angle - 2.6),
      getPolarPoint(SUNRISE, 700, angle + 2.6),
    ]);
  });
  return [
    drawNightSky(random, palette, -50, 950),
    drawGlow(SUNRISE, [620, 260], LIGHT.amber, 0.7),
    applyBlur(5, fillPath(rays.join(''), createFade([740, 980], LIGHT.core, 0.45))),
    drawClouds(random, [0, 800, 1080, 110], LIGHT.gold, 0.3),
    drawGlow(SUNRISE, [260, 130], '#fffbe8', 1),
    drawPeak(random, palette, { summit: [110, 820], baseY: 1040, brightness: 0.9 }),
    drawPeak(random, palette, { summit: [980, 840], baseY: 1040, brightness: 0.9 }),
    drawRidge(random, palette, { heights: [980, 975, 996, 975, 985], proximity: 0 }),
    drawSparkle(SUNRISE, 74, '#ffffff'),
    drawRidge(random, palette, { heights: [1000, 1040, 1055, 1030, 1010], proximity: 0.25 }),
    drawRidge(random, palette, {
      heights: [1060, 1110, 1130, 1100, 1050],
      proximity: 0.45,
      treeHeights: [26, 50],
    }),
    drawMist(random, 1130, LIGHT.gold, 0.25),
    drawGlow([570, 1040], [330, 130], LIGHT.gold, 0.55),
    drawRidge(random, palette, {
      heights: [1200, 1230, 1220, 1180, 1130],
      proximity: 0.75,
      treeHeights: [50, 90],
    }),
    drawSnowField(random, palette, [1190, 1160, 1146, 1210, 1290, 1320], 0.4),
    drawLightPool([430, 1172], 130),
    placeMarkup({ x: 420, y: 1154, scale: 1.3 }, drawTraveller(palette.silhouette)),
    drawFirs(random, palette, [
      [150, 1250, 240],
      [35, 1320, 470],
      [1050, 1370, 400],
    ]),
    drawGroundFade(palette.silhouette),
  ];
}
