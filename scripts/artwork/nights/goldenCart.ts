import { mixColors } from '../core/color';
import { createSequence, getPolarPoint, type Point } from '../core/geometry';
import type { Random } from '../core/random';
import {
  drawGlow,
  fillCircle,
  fillPath,
  placeMarkup,
  strokePath,
  toEllipsePath,
  type Markup,
} from '../core/svg';
import { drawNightSky, drawSnowfall, drawSparkle } from '../landscape/sky';
import {
  drawGroundFade,
  drawMist,
  drawRidge,
  drawSnowField,
  getTerrainColor,
} from '../landscape/terrain';
import { drawBranchingTree, drawGrass } from '../landscape/trees';
import { drawHalo, drawLantern, drawLightPool, drawSparks } from '../motifs/lights';
import { LIGHT, PALETTES } from '../palettes';

const palette = PALETTES.amber;
const BANK_HEIGHTS = [1000, 1050, 1215, 1480, 1480, 1240, 1060, 1000];

function drawWheel(center: Point, radius: number, color: string): Markup {
  const spokes = createSequence(
    12,
    (index) => `M${center}L${getPolarPoint(center, radius, index * 30 + 8)}`,
  );
  return [
    strokePath(toEllipsePath(center, radius), color, 9),
    strokePath(spokes.join(''), color, 4),
    fillCircle(center, 11, color),
  ];
}

function drawCart(): Markup {
  const color = palette.silhouette;
  const farColor = mixColors(color, palette.shade, 0.7);
  const rungs = createSequence(
    11,
    (index) =>
      `M${-130 + index * 25} -88L${-152 + index * 29.5} ${-172 + Math.sin(index * 0.314) * 8}`,
  );
  return [
    drawWheel([-64, -68], 58, farColor),
    drawWheel([104, -58], 48, farColor),
    fillPath('M-134 -92L-146 -138H136L124 -92Z', '#50301a'),
    strokePath('M-140 -122H132M-136 -107H128', color, 1.5),
    strokePath(rungs.join(''), color, 5),
    strokePath('M-166 -174Q0 -156 158 -174M-146 -88H136', color, 9),
    strokePath('M-164 -181Q0 -163 156 -181', palette.snow, 6),
    strokePath('M158 -174H176V-164', color, 3),
    drawLantern([176, -142], 0.75, color),
    strokePath('M110 -74L226 -2M204 -6L216 -20', color, 5.5),
    drawWheel([-86, -62], 62, color),
    drawWheel([86, -50], 50, color),
  ];
}

function drawGoldChips(random: Random): Markup {
  return createSequence(90, () => {
    const offset = random(-1, 1) * random(0.3, 1);
    const placement = {
      x: 520 + offset * 190,
      y: 1184 - random(0, 58) * (1 - Math.abs(offset)) + random(-4, 8),
      scale: random(0.7, 1.3),
      rotation: random(-50, 50),
    };
    return placeMarkup(placement, [
      fillPath('M-14 0Q0 11 14 -3Q2 2 -10 -6Z', '#b86c14'),
      fillPath('M-14 -2Q0 7 14 -5Q2 -1 -10 -8Z', mixColors('#ffc23c', LIGHT.core, random(0, 0.9))),
    ]);
  });
}

export function drawGoldenCart(random: Random): Markup {
  return [
    drawNightSky(random, palette, -15, 980),
    drawRidge(random, palette, { heights: [880, 930, 965, 940, 890], proximity: 0.05 }),
    drawRidge(random, palette, {
      heights: [930, 990, 1040, 1000, 930],
      proximity: 0.25,
      treeHeights: [30, 60],
    }),
    drawMist(random, 1040, palette.horizon, 0.4),
    drawSnowField(random, palette, [900, 950, 1050, 1080, 1050, 945, 890], 0.5),
    [
      { x: 215, y: 985, height: 240 },
      { x: 880, y: 975, height: 270 },
    ].map((tree) => drawBranchingTree(random, tree, getTerrainColor(palette, 0.65))),
    drawSnowField(random, palette, [1090, 1082, 1090], 0.15),
    strokePath(
      'M530 1084C440 1120 400 1230 340 1400M560 1084C620 1130 700 1230 760 1400',
      palette.silhouette,
      9,
      0.22,
    ),
    drawSnowField(random, palette, BANK_HEIGHTS, 0.95),
    [40, 1040].map((x) =>
      drawBranchingTree(random, { x, y: 1036, height: 600 }, palette.silhouette),
    ),
    [
      { x: 150, y: 1110, height: 64 },
      { x: 200, y: 1200, height: 76 },
      { x: 900, y: 1150, height: 64 },
    ].map((tuft) => drawGrass(random, tuft, palette.silhouette)),
    drawGlow([520, 1136], [280, 22], palette.silhouette, 0.6),
    placeMarkup({ x: 515, y: 1132, scale: 1.22 }, drawCart()),
    drawGlow([520, 1186], [300, 44], palette.silhouette, 0.5),
    drawLightPool([520, 1182], 190),
    drawHalo([520, 1160], 230),
    drawGoldChips(random),
    drawSparkle([560, 1140], 22, '#ffffff'),
    drawSparkle([420, 1168], 13, '#ffffff'),
    drawSparks(random, [370, 1040, 310, 130], 26),
    drawSnowfall(random, 50),
    drawGroundFade(palette.silhouette),
  ];
}
