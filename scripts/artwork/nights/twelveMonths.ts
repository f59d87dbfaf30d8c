import { mixColors } from '../core/color';
import { CANVAS_BOTTOM, createJaggedLine, createSequence, type Point } from '../core/geometry';
import type { Random } from '../core/random';
import {
  applyBlur,
  applyClip,
  createLinearGradient,
  createVerticalGradient,
  drawGlow,
  fillBox,
  fillPath,
  placeMarkup,
  strokePath,
  toEllipsePath,
  toPolygonPath,
  type Markup,
  type Paint,
} from '../core/svg';
import { drawNightSky } from '../landscape/sky';
import { drawGroundFade, drawPeak } from '../landscape/terrain';
import { drawFire, drawLightPool, drawSparks } from '../motifs/lights';
import { drawCloakedFigure } from '../motifs/people';
import { LIGHT, PALETTES } from '../palettes';

const palette = PALETTES.indigo;
const DISTANT_SUMMITS: Point[] = [
  [330, 880],
  [760, 870],
  [90, 790],
  [1000, 810],
];
const STAFF_PATH = 'M30 2L28 -146C28 -164 45 -162 43 -150';
const FIRE = { x: 540, y: 1116 };

/** Degrees from the far side of the ring. Each is used left and right; the front stays open. */
const RING_ANGLES = [19, 38, 60, 88, 128, 153];

/** Winter, spring, summer and autumn. */
const CLOAK_COLORS = ['#7c9cd0', '#5c9c64', '#d8a840', '#b8482c'];

function createCloakPaint(color: string, isBacklit: boolean): Paint {
  return createLinearGradient(
    [-30, 0],
    [28, 0],
    [
      [0, mixColors(color, palette.silhouette, 0.85)],
      [0.6, mixColors(color, palette.silhouette, isBacklit ? 0.62 : 0.25)],
      [1, mixColors(color, LIGHT.amber, 0.6)],
    ],
  );
}

function drawMonthPair(random: Random, degrees: number): Markup {
  const radians = (degrees * Math.PI) / 180;
  const nearness = -Math.cos(radians);
  const isBacklit = nearness > 0.3;
  return [-1, 1].map((side) => {
    const placement = {
      x: FIRE.x + side * Math.sin(radians) * 280,
      y: FIRE.y + nearness * 68,
      scale: (1.08 + nearness * 0.2) * random(0.9, 1.08),
      isMirrored: side > 0,
    };
    const seasonIndex = Math.floor(((360 + side * degrees) % 360) / 90);
    const cloakPaint = createCloakPaint(CLOAK_COLORS[seasonIndex] ?? palette.snow, isBacklit);
    const shadowPath = `M-32 -2L${-Math.sin(radians) * 170} ${nearness * 70}L26 4Z`;
    return placeMarkup(placement, [
      applyBlur(4, fillPath(shadowPath, palette.silhouette, 0.55)),
      drawCloakedFigure(cloakPaint, isBacklit ? undefined : LIGHT.gold),
      random(0, 1) < 0.3 ? strokePath(STAFF_PATH, palette.silhouette, 3.5) : '',
    ]);
  });
}

function drawCloudSea(random: Random): Markup {
  return createSequence(5, (row) => {
    const y = 1030 + row * 58;
    const billows = createSequence(22, (index) =>
      toEllipsePath(
        [index * 52 + random(-20, 20), y + random(0, 34)],
        random(40, 90),
        random(18, 32),
      ),
    );
    const paint = createVerticalGradient(
      [y - 30, y + 80],
      mixColors(palette.horizon, '#d8ccf0', 0.4 - row * 0.08),
      palette.ridge,
    );
    return applyBlur(3, [
      fillBox([0, y + 30, 1080, 800], paint),
      fillPath(billows.join(''), paint),
    ]);
  });
}

function drawSummit(random: Random): Markup {
  const outline = toPolygonPath([
    ...createJaggedLine(random, [-60, 1400], [190, 1110], 0.09),
    ...createJaggedLine(random, [190, 1110], [420, 1040], 0.04),
    ...createJaggedLine(random, [660, 1040], [890, 1110], 0.04),
    ...createJaggedLine(random, [890, 1110], [1140, 1400], 0.09),
    [1140, CANVAS_BOTTOM],
    [-60, CANVAS_BOTTOM],
  ]);
  const crags = createSequence(12, (index) => {
    const offset = (index % 2 === 0 ? -1 : 1) * (400 - index * 26);
    const top: Point = [540 + offset, 1260 - (offset / 400) ** 2 * 110 + random(-12, 12)];
    const bottom: Point = [top[0] + offset * 0.5, top[1] + 260];
    const edges = [
      ...createJaggedLine(random, top, bottom, 0.12),
      ...createJaggedLine(random, [bottom[0] - 60, bottom[1]], top, 0.12),
    ];
    return fillPath(toPolygonPath(edges), palette.silhouette, 0.55);
  });
  return applyClip(outline, [
    fillPath(outline, createVerticalGradient([1040, 1380], '#6a5c94', palette.shade, '#1a1838')),
    crags,
  ]);
}

export function drawTwelveMonths(random: Random): Markup {
  const figures = RING_ANGLES.map((degrees) => drawMonthPair(random, degrees));
  return [
    drawNightSky(random, palette, 55),
    DISTANT_SUMMITS.map((summit) =>
      drawPeak(random, palette, { summit, baseY: 1070, brightness: 0.7 }),
    ),
    drawCloudSea(random),
    drawSummit(random),
    drawGlow([540, 1120], [370, 110], LIGHT.ember, 0.75),
    drawLightPool([540, 1120], 310),
    figures.slice(0, 4),
    placeMarkup({ ...FIRE, scale: 1.3 }, drawFire('#2a1010')),
    drawSparks(random, [480, 790, 130, 170], 30),
    figures.slice(4),
    drawGroundFade(palette.silhouette),
  ];
}
