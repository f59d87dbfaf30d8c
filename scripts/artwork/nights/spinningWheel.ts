import { createSequence, getPolarPoint, type Point } from '../core/geometry';
import type { Random } from '../core/random';
import {
  createVerticalGradient,
  drawGlow,
  fillCircle,
  fillPath,
  placeMarkup,
  strokePath,
  toEllipsePath,
  type Markup,
} from '../core/svg';
import { drawClouds, drawNightSky } from '../landscape/sky';
import { drawGroundFade, drawMist, drawRidge, drawSnowField } from '../landscape/terrain';
import { drawFirs, drawGrass } from '../landscape/trees';
import { drawHalo, drawLightPool, drawSparks } from '../motifs/lights';
import { LIGHT, PALETTES } from '../palettes';

const palette = PALETTES.firstLight;

/** A Saxony wheel with treadle, flyer and a distaff of flax. */
function drawWheel(color: string): Markup {
  const hub: Point = [40, -160];
  const spokes = createSequence(12, (index) =>
    placeMarkup(
      { x: hub[0], y: hub[1], rotation: index * 30 },
      fillPath(
        'M-1.600 0V-24Q-6 -34 -1.600 -46V-56Q-4.500 -60 -1.600 -64V-76H1.600V-64Q4.500 -60 1.600 -56V-46Q6 -34 1.600 -24V0Z',
        color,
      ),
    ),
  );
  const beads: Point[] = [
    [-84, -44],
    [-78, -60],
    [76, -30],
    [-82, -122],
    [-82, -136],
    [-116, -150],
    [-117, -166],
  ];
  return [
    strokePath(toEllipsePath(hub, 78), color, 11),
    spokes,
    fillCircle(hub, 11, color),
    strokePath('M-106 -98L92 -60', color, 15),
    strokePath(
      'M-68 -88L-100 0M64 -64L88 0M20 -70L14 -4M40 -160L22 -76M40 -160L60 -68M-82 -96V-176',
      color,
      7,
    ),
    strokePath(
      'M-94 -14H84M-40 -16L44 -32L48 -150M-100 -100Q-116 -104 -116 -130L-120 -284',
      color,
      4,
    ),
    beads.map((center) => fillCircle(center, 6.5, color)),
    strokePath('M-80 -180L26 -241M-80 -158L14 -82', color, 1.4),
    strokePath('M-104 -168H-56M-62 -184C-104 -190 -104 -148 -62 -152', color, 3.5),
    fillPath(toEllipsePath([-78, -168], 13, 8), LIGHT.gold),
    fillPath(
      'M-120 -274C-98 -256 -96 -222 -110 -196L-112 -182L-122 -196C-142 -220 -140 -256 -120 -274Z',
      createVerticalGradient([-274, -190], LIGHT.core, LIGHT.amber),
    ),
    strokePath('M-133 -246L-103 -236M-132 -222L-104 -214', color, 2.4),
  ];
}

function drawSpindles(): Markup {
  return createSequence(12, (index) => {
    const angle = -88 + index * 16;
    const [x, y] = getPolarPoint([540, 1090], 268, angle);
    const control = getPolarPoint([540, 1090], 170, angle + 26);
    return [
      strokePath(
        `M580 1020Q${control} ${getPolarPoint([540, 1090], 226, angle)}`,
        '#ffe6a8',
        1.5,
        0.75,
      ),
      drawHalo([x, y], 58, 0.8),
      placeMarkup({ x, y, rotation: angle }, [
        strokePath('M0 -44V40', '#ffd27a', 2.6),
        fillPath('M0 -28C4 -16 10 -6 10 2S4 16 0 26C-4 16 -10 10 -10 2S-4 -16 0 -28Z', '#fff0bc'),
        strokePath('M-4 -14L6 -10M-7 -7L9 -2M-9 0L9 6M-8 8L5 13', '#e8a03c', 1.4),
      ]),
    ];
  });
}

export function drawSpinningWheel(random: Random): Markup {
  return [
    drawNightSky(random, palette, 20, 1080),
    drawGlow([560, 1090], [460, 170], '#ffd8a0', 0.8),
    drawClouds(random, [0, 900, 1080, 130], palette.horizon, 0.3),
    drawRidge(random, palette, { heights: [980, 1040, 1095, 1090, 1030, 990], proximity: 0.1 }),
    drawRidge(random, palette, {
      heights: [1060, 1120, 1150, 1120, 1070],
      proximity: 0.4,
      treeHeights: [26, 50],
    }),
    drawMist(random, 1160, palette.horizon, 0.3),
    drawSnowField(random, palette, [1240, 1190, 1160, 1186, 1230], 0.4),
    drawLightPool([545, 1184], 250),
    drawSpindles(),
    drawGlow([540, 1190], [150, 14], palette.shade, 0.8),
    placeMarkup({ x: 540, y: 1186, scale: 1.04 }, drawWheel(palette.silhouette)),
    drawSparks(random, [280, 800, 520, 240], 30),
    [330, 760].map((x) => drawGrass(random, { x, y: 1220, height: 50 }, palette.silhouette)),
    drawFirs(random, palette, [
      [130, 1280, 250],
      [25, 1330, 480],
      [965, 1280, 220],
      [1060, 1330, 420],
    ]),
    drawGroundFade(palette.silhouette),
  ];
}
