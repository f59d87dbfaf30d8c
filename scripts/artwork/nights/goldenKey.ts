import { mixColors } from '../core/color';
import { createSequence, getPolarPoint } from '../core/geometry';
import type { Random } from '../core/random';
import {
  applyBlur,
  createFade,
  createVerticalGradient,
  drawGlow,
  fillPath,
  placeMarkup,
  strokePath,
  toEllipsePath,
  type Markup,
  type Paint,
} from '../core/svg';
import { drawNightSky, drawSnowfall, drawSparkle } from '../landscape/sky';
import { drawFootprints, drawGroundFade, drawRidge, drawSnowField } from '../landscape/terrain';
import { drawBranchingTree, drawFirs, drawGrass } from '../landscape/trees';
import { drawHalo, drawLightPool, drawSparks } from '../motifs/lights';
import { LIGHT, PALETTES } from '../palettes';

const palette = PALETTES.petrol;

function drawKey(paint: Paint): Markup {
  const lobes = createSequence(4, (index) =>
    toEllipsePath(getPolarPoint([0, -212], 27, index * 90), 21),
  );
  return [
    strokePath(lobes.join(''), paint, 9),
    strokePath('M0 -162V-4', paint, 14),
    strokePath('M-14 -152H14M-10 -138H10M-9 -92H9', paint, 8),
    fillPath('M0 -78H50V-64H38V-56H26V-46H38V-38H50V-24H0Z', paint),
  ];
}

function drawSledge(): Markup {
  const logs = createSequence(6, (index) => {
    const [x, y] = [-62 + ((index * 7) % 16), -44 - index * 7];
    return strokePath(
      `M${x} ${y}l${104 - index * 5} ${(index % 3) * 3 - 3}`,
      mixColors(palette.silhouette, '#8a5a38', 0.25 + (index % 2) * 0.3),
      9,
    );
  });
  return [
    drawGlow([0, 4], [120, 14], palette.shade, 0.8),
    logs,
    fillPath('M-66 -80Q-20 -100 30 -82Q-20 -76 -66 -80Z', '#e4f4fa'),
    strokePath(
      'M-80 0H58C100 0 106 -52 78 -54C66 -54 64 -42 72 -39M-72 -34H84M-52 -34L-58 0M34 -34L40 0M-10 -34V0',
      palette.silhouette,
      6,
    ),
    strokePath('M-34 -36V-82M16 -36V-80M92 -30Q110 12 160 10', palette.silhouette, 2),
  ];
}

export function drawGoldenKey(random: Random): Markup {
  return [
    drawNightSky(random, palette, -20, 1000),
    drawRidge(random, palette, { heights: [880, 900, 930, 900, 860], proximity: 0.2 }),
    drawRidge(random, palette, {
      heights: [990, 985, 965, 950, 940],
      proximity: 0.7,
      treeHeights: [60, 120],
    }),
    drawSnowField(random, palette, [990, 1005, 1035, 1050, 1020], 0.25),
    strokePath(
      'M262 1078C190 1070 130 1050 170 1010M270 1068C210 1062 150 1046 182 1010',
      palette.shade,
      3,
      0.6,
    ),
    placeMarkup({ x: 335, y: 1078, scale: 0.95, rotation: 3 }, drawSledge()),
    drawSnowField(random, palette, [1150, 1135, 1112, 1100, 1120], 0.3),
    drawFootprints([540, 1190], [380, 1180], [400, 1128], palette.shade),
    drawLightPool([600, 1172], 300),
    drawHalo([640, 1020], 260, 0.75),
    placeMarkup({ x: 592, y: 1172, scale: 1.28, rotation: 17 }, [
      placeMarkup({ x: 3, y: 3 }, drawKey('#8a5014')),
      drawKey(createVerticalGradient([-260, 0], '#fff2c0', '#ffcc5c', '#ffe49c', '#e89c28')),
    ]),
    applyBlur(
      1.2,
      fillPath(
        'M500 1210Q540 1166 572 1162Q590 1156 606 1164Q650 1164 700 1210Z',
        createFade([1210, 1166], '#fbeabe'),
      ),
    ),
    drawSparkle([730, 862], 24, LIGHT.core),
    drawSparkle([560, 985], 13, LIGHT.core),
    drawSparks(random, [510, 850, 290, 300], 26),
    drawSnowField(random, palette, [1230, 1262, 1275, 1240, 1200], 0.7),
    drawGrass(random, { x: 900, y: 1240, height: 80 }, palette.silhouette),
    drawBranchingTree(random, { x: 1075, y: 1250, height: 640 }, palette.silhouette),
    drawFirs(random, palette, [
      [110, 1060, 260],
      [10, 1330, 560],
    ]),
    drawSnowfall(random, 170),
    drawGroundFade(palette.silhouette),
  ];
}
