import type { Random } from '../core/random';
import type { Markup } from '../core/svg';
import { drawNightSky, drawStars } from '../landscape/sky';
import { drawGroundFade, drawMist, drawPeak, drawRidge } from '../landscape/terrain';
import { drawFir } from '../landscape/trees';
import { PALETTES } from '../palettes';

const palette = PALETTES.teal;

export function drawRelease(random: Random): Markup {
  const firs = [
    [170, 1720, 380],
    [910, 1720, 420],
    [50, 1760, 700],
    [1040, 1760, 760],
  ] as const;
  return [
    drawNightSky(random, palette, -58),
    drawStars(random, [0, -540, 1080, 540]),
    drawPeak(random, palette, { summit: [260, 740], baseY: 1060, brightness: 0.9 }),
    drawPeak(random, palette, { summit: [820, 800], baseY: 1060, brightness: 0.9 }),
    drawRidge(random, palette, { heights: [980, 1060, 1040, 990], proximity: 0.35 }),
    drawRidge(random, palette, {
      heights: [1110, 1190, 1170, 1100],
      proximity: 0.5,
      treeHeights: [40, 76],
    }),
    drawMist(random, 1270, palette.horizon, 0.35),
    drawRidge(random, palette, {
      heights: [1330, 1390, 1340, 1280],
      proximity: 0.7,
      treeHeights: [70, 130],
    }),
    drawMist(random, 1470, palette.horizon, 0.22),
    drawRidge(random, palette, {
      heights: [1520, 1620, 1620, 1520],
      proximity: 0.92,
      treeHeights: [110, 200],
    }),
    firs.map(([x, y, height]) => drawFir(random, { x, y, height }, palette.silhouette, '#0b1a1d')),
    drawGroundFade(palette.silhouette, [1540, 1760]),
  ];
}
