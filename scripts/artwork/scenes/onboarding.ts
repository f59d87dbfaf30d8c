import { createSequence, type Point } from '../core/geometry';
import type { Random } from '../core/random';
import {
  createVerticalGradient,
  fillPath,
  placeMarkup,
  toPolygonPath,
  type Markup,
} from '../core/svg';
import { drawAurora, drawSky, drawSnowfall, drawSparkle, drawStars } from '../landscape/sky';
import { drawGroundFade, drawPeak, drawRidge, drawSnowField } from '../landscape/terrain';
import { drawFirs } from '../landscape/trees';
import { drawHalo, drawLanternPost, drawLightPool } from '../motifs/lights';
import { drawTraveller } from '../motifs/people';
import { LIGHT, PALETTES } from '../palettes';

const palette = PALETTES.spruce;

/** From far to near, alternating between the sides of the trail. */
const LANTERN_POSITIONS: Point[] = [
  [590, 1008],
  [548, 1011],
  [628, 1018],
  [520, 1026],
  [652, 1038],
  [468, 1044],
  [684, 1074],
  [400, 1070],
  [326, 1116],
  [736, 1132],
  [264, 1194],
  [810, 1206],
];

/** The trail's centre line; `ratio` runs from 0 (near) to 1 (far). */
function getTrailPoint(ratio: number): Point {
  return [540 + Math.sin(ratio * 9.4 + 0.25) * 230 * (1.08 - ratio), 1008 + (1 - ratio) ** 2 * 400];
}

/** Twelve lanterns along a trail, and a golden star above the pass. */
export function drawOnboarding(random: Random): Markup {
  const createTrailEdge = (side: number): Point[] =>
    createSequence(41, (index) => {
      const [x, y] = getTrailPoint(index / 40);
      const width = side * (1.05 - index / 40) ** 2;
      return [x + width * 190, y];
    });
  const lanterns = LANTERN_POSITIONS.map(([x, y]) =>
    placeMarkup({ x, y, scale: 0.2 + (y - 1010) / 200, isMirrored: x > 560 }, [
      drawLightPool([34, 10], 100),
      drawLanternPost(palette.silhouette),
    ]),
  );
  return [
    drawSky(palette),
    drawAurora(random, [340, 400, 520, 540, 440], '#50d0b0'),
    drawStars(random),
    drawHalo([540, 850], 110),
    drawSparkle([540, 850], 40, LIGHT.core),
    drawPeak(random, palette, { summit: [230, 760], baseY: 1020, brightness: 0.85 }),
    drawPeak(random, palette, { summit: [860, 745], baseY: 1020, brightness: 0.85 }),
    drawRidge(random, palette, {
      heights: [950, 985, 1010, 985, 945],
      proximity: 0.6,
      treeHeights: [34, 64],
    }),
    drawSnowField(random, palette, [1030, 1015, 1004, 1015, 1030], 0.38),
    fillPath(
      toPolygonPath([...createTrailEdge(-1), ...createTrailEdge(1).reverse()]),
      createVerticalGradient([1010, 1310], '#ffe6a8', '#e0d4a8', palette.shade),
      0.6,
    ),
    lanterns,
    placeMarkup({ x: 476, y: 1186, scale: 1.05 }, drawTraveller(palette.silhouette)),
    drawFirs(random, palette, [
      [130, 1110, 250],
      [940, 1140, 270],
      [20, 1320, 620],
      [1045, 1330, 660],
    ]),
    drawSnowfall(random, 80),
    drawGroundFade(palette.silhouette),
  ];
}
