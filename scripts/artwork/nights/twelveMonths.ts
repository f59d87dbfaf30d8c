import { mixColors } from '../core/color';
import { CANVAS_BOTTOM, createJaggedLine, createSequence } from '../core/geometry';
import type { Random } from '../core/random';
import {
  applyBlur,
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
} from '../core/svg';
import { drawNightSky } from '../landscape/sky';
import { drawGroundFade, drawPeak } from '../landscape/terrain';
import { drawFire, drawLightPool, drawSparks } from '../motifs/lights';
import { drawCloakedFigure } from '../motifs/people';
import { LIGHT, PALETTES } from '../palettes';

const palette = PALETTES.indigo;
const FIRE = { x: 540, y: 1116 };

/** Degrees from the far side of the ring. Each is used left and right; the front stays open. */
const RING_ANGLES = [17, 38, 62, 96, 128, 153];

function drawMonthPair(random: Random, degrees: number): Markup {
  const radians = (degrees * Math.PI) / 180;
  const nearness = -Math.cos(radians);
  const isBacklit = nearness > 0.3;
  const cloakPaint = createLinearGradient(
    [-26, 0],
    [28, 0],
    [
      [0, palette.silhouette],
      [isBacklit ? 0.75 : 0.4, isBacklit ? palette.silhouette : '#4a1e2c'],
      [1, isBacklit ? '#a0441e' : '#f08a38'],
    ],
  );
  return [-1, 1].map((side) => {
    const placement = {
      x: FIRE.x + side * Math.sin(radians) * 280,
      y: FIRE.y + nearness * 68,
      scale: (1.08 + nearness * 0.2) * random(0.9, 1.08),
      isMirrored: side > 0,
    };
    const shadowPath = `M-32 -2L${-Math.sin(radians) * 170} ${nearness * 70}L26 4Z`;
    return placeMarkup(placement, [
      applyBlur(4, fillPath(shadowPath, palette.silhouette, 0.55)),
      drawCloakedFigure(cloakPaint, isBacklit ? undefined : LIGHT.gold),
      random(0, 1) < 0.3
        ? strokePath('M34 0L31 -146C31 -164 48 -162 46 -150M16 -76L31 -84', palette.silhouette, 3.5)
        : '',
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
  const rockPath = toPolygonPath([
    ...createJaggedLine(random, [-30, 1480], [170, 1130], 0.14),
    ...createJaggedLine(random, [910, 1130], [1110, 1480], 0.14),
    [1110, CANVAS_BOTTOM],
    [-30, CANVAS_BOTTOM],
  ]);
  const snowPath = toPolygonPath([
    ...createJaggedLine(random, [168, 1132], [400, 1040], 0.06),
    ...createJaggedLine(random, [680, 1040], [912, 1132], 0.06),
    ...createJaggedLine(random, [912, 1132], [760, 1262], 0.12),
    ...createJaggedLine(random, [760, 1262], [320, 1266], 0.1),
    ...createJaggedLine(random, [320, 1266], [168, 1132], 0.12),
  ]);
  return [
    fillPath(rockPath, mixColors(palette.silhouette, palette.shade, 0.25)),
    fillPath(snowPath, createVerticalGradient([1040, 1270], '#6a5c94', palette.shade)),
  ];
}

export function drawTwelveMonths(random: Random): Markup {
  const figures = RING_ANGLES.map((degrees) => drawMonthPair(random, degrees));
  return [
    drawNightSky(random, palette, 55),
    [
      [330, 880],
      [760, 870],
      [90, 790],
      [1000, 810],
    ].map(([x = 0, y = 0]) =>
      drawPeak(random, palette, { summit: [x, y], baseY: 1070, brightness: 0.7 }),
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
