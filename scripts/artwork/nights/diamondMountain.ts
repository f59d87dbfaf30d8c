import { mixColors } from '../core/color';
import { createSequence, interpolate, type Point } from '../core/geometry';
import type { Random } from '../core/random';
import {
  createLinearGradient,
  drawGlow,
  fillPath,
  placeMarkup,
  strokePath,
  toPolygonPath,
  type Markup,
} from '../core/svg';
import { drawNightSky, drawSparkle } from '../landscape/sky';
import { drawGroundFade, drawMist, drawPeak, drawRidge } from '../landscape/terrain';
import { drawFirs } from '../landscape/trees';
import { drawSongbird } from '../motifs/animals';
import { drawHalo } from '../motifs/lights';
import { LIGHT, PALETTES } from '../palettes';

const palette = PALETTES.silver;
const PRISM_COLORS = ['#9fe4f4', '#c8bcf8', '#eaf6ff', '#8cbcf0', '#f4d4ec'];

function drawFacet(random: Random, corners: [Point, Point, Point], shadow: number): Markup {
  const tint = PRISM_COLORS[Math.floor(random(0, PRISM_COLORS.length))] ?? palette.snow;
  const color = mixColors(tint, '#243c68', Math.max(0, Math.min(1, shadow + random(-0.25, 0.25))));
  const paint = createLinearGradient(corners[0], corners[2], [
    [0, mixColors(color, '#ffffff', 0.4)],
    [1, mixColors(color, '#243c68', 0.2)],
  ]);
  const path = toPolygonPath(corners);
  return [fillPath(path, paint), strokePath(path, '#ffffff', 1.1, 0.55)];
}

/** A triangulated cone: row n holds n + 2 jittered vertices below the summit. */
function drawCrystal(random: Random, [x, y]: Point, height: number, rowCount: number): Markup {
  const rows = createSequence(rowCount, (row) =>
    createSequence(row + 3, (column): Point => {
      const depth = ((row + 1) / rowCount) * height;
      const jitter = (height / rowCount) * 0.26;
      return [
        x + interpolate(-1, 1, column / (row + 2)) * depth * 0.66 + random(-jitter, jitter) * 0.7,
        y + depth + random(-jitter, jitter),
      ];
    }),
  );
  return rows.map((vertices, row) =>
    vertices.slice(1).map((right, column) => {
      const left = vertices[column] ?? right;
      const upper = rows[row - 1]?.[column] ?? [x, y];
      const nextUpper = rows[row - 1]?.[column + 1];
      const shadow = 0.05 + (column / (row + 1)) * 0.6 + row * 0.03;
      return [
        drawFacet(random, [upper, left, right], shadow),
        nextUpper ? drawFacet(random, [right, upper, nextUpper], shadow + 0.22) : '',
      ];
    }),
  );
}

export function drawDiamondMountain(random: Random): Markup {
  return [
    drawNightSky(random, palette, -40, 1040),
    drawPeak(random, palette, { summit: [90, 860], baseY: 1120, brightness: 0.4 }),
    drawPeak(random, palette, { summit: [990, 830], baseY: 1120, brightness: 0.4 }),
    drawRidge(random, palette, { heights: [1060, 1080, 1090, 1050], proximity: 0.35 }),
    drawGlow([540, 1010], [380, 260], '#b4dcff', 0.4),
    drawCrystal(random, [356, 990], 240, 3),
    drawCrystal(random, [722, 950], 290, 3),
    drawHalo([540, 824], 84, 0.9),
    drawCrystal(random, [540, 842], 390, 5),
    placeMarkup({ x: 539, y: 845, scale: 0.74 }, drawSongbird(palette.silhouette, LIGHT.amber)),
    drawSparkle([722, 950], 26, '#ffffff'),
    drawSparkle([470, 1040], 30, '#ffffff'),
    drawSparkle([356, 990], 16, '#ffffff'),
    drawSparkle([610, 1120], 15, '#ffffff'),
    drawMist(random, 1200, palette.horizon, 0.4),
    drawRidge(random, palette, {
      heights: [1130, 1185, 1216, 1190, 1120],
      proximity: 0.65,
      treeHeights: [30, 56],
    }),
    drawRidge(random, palette, {
      heights: [1230, 1290, 1310, 1285, 1220],
      proximity: 0.95,
      treeHeights: [56, 100],
    }),
    drawFirs(random, palette, [
      [30, 1370, 400],
      [1050, 1370, 360],
    ]),
    drawGroundFade(palette.silhouette),
  ];
}
