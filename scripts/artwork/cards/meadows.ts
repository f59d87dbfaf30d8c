import { mixColors } from '../core/color';
import {
  createProfile,
  createSequence,
  getPolarPoint,
  getRandomPoint,
  type Point,
} from '../core/geometry';
import type { Random } from '../core/random';
import {
  createElement,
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
import {
  drawGroundFade,
  drawMist,
  drawRidge,
  getTerrainColor,
  toTerrainPath,
} from '../landscape/terrain';
import { drawBranchingTree, drawGrass } from '../landscape/trees';
import { drawDoe } from '../motifs/animals';
import { drawWindmill } from '../motifs/buildings';
import { drawSparks } from '../motifs/lights';
import { drawChild } from '../motifs/people';
import { LIGHT, PALETTES, type Palette } from '../palettes';

function drawBackdrop(random: Random, palette: Palette, milkyWayRotation: number): Markup {
  return [
    drawNightSky(random, palette, milkyWayRotation, 1060),
    drawGlow([540, 1080], [460, 220], LIGHT.core, 0.55),
    drawClouds(random, [0, 850, 1080, 150], palette.horizon, 0.3),
    drawRidge(random, palette, {
      heights: [random(980, 1040), 1050, 1090, 1060, random(980, 1040)],
      proximity: 0.05,
    }),
    drawRidge(random, palette, {
      heights: [1080, 1135, 1160, 1130, 1070],
      proximity: 0.3,
      treeHeights: [20, 40],
    }),
    drawMist(random, 1170, palette.horizon, 0.3),
  ];
}

function drawGrassyHill(random: Random, heights: readonly number[], color: string): Markup {
  const profile = createProfile(heights);
  const tufts = createSequence(90, (index) =>
    drawGrass(random, { x: index * 12, y: profile(index * 12) + 5, height: random(14, 34) }, color),
  );
  return [fillPath(toTerrainPath(profile), color), tufts];
}

function drawLeaves(random: Random, [x, y]: Point, from: string, to: string): Markup {
  return createSequence(4, () =>
    placeMarkup(
      { x: x + random(-22, 22), y: y + random(-16, 24), rotation: random(0, 180) },
      fillPath('M-8 0Q0 -8 8 0Q0 8 -8 0Z', mixColors(from, to, random(0, 1))),
    ),
  );
}

export function drawRoots(random: Random): Markup {
  const palette = PALETTES.moss;
  const roots = drawBranchingTree(random, { x: 0, y: 0, height: 300 }, '#e0b85c');
  return [
    drawBackdrop(random, palette, -30),
    drawGrassyHill(random, [1230, 1185, 1150, 1185, 1230], palette.silhouette),
    drawGlow([540, 1270], [340, 130], LIGHT.amber, 0.25),
    createElement('g', { transform: 'translate(540 1150) scale(1.5 -0.8)' }, roots),
    drawGlow([540, 1172], [130, 22], palette.silhouette, 1),
    drawGlow([540, 1180], [70, 30], palette.silhouette, 1),
    drawBranchingTree(random, { x: 540, y: 1168, height: 420 }, palette.silhouette, (tip) =>
      drawLeaves(random, tip, '#16280f', '#5c8030'),
    ),
    drawSparks(random, [240, 950, 600, 200], 26),
  ];
}

export function drawCloseness(random: Random): Markup {
  const palette = PALETTES.rose;
  const petals = createSequence(26, () =>
    fillPath(
      toEllipsePath(getRandomPoint(random, [200, 920, 700, 300]), 4.5, 2.6),
      '#ffe0dc',
      0.85,
    ),
  );
  return [
    drawBackdrop(random, palette, 35),
    drawGrassyHill(random, [1240, 1226, 1216, 1212, 1240], palette.silhouette),
    drawBranchingTree(random, { x: 850, y: 1230, height: 470 }, palette.silhouette, (tip) =>
      drawLeaves(random, tip, '#c05c7c', '#ffd0d0'),
    ),
    placeMarkup({ x: 380, y: 1222, scale: 1.9 }, drawDoe(palette.silhouette)),
    placeMarkup({ x: 560, y: 1220, scale: 1.25, isMirrored: true }, drawDoe(palette.silhouette)),
    petals,
    drawSparks(random, [160, 1180, 760, 160], 22),
  ];
}

export function drawWork(random: Random): Markup {
  const palette = PALETTES.copper;
  const furrows = createSequence(
    17,
    (index) => `M${470 + index * 9} 1170Q${200 + index * 46} 1220 ${-900 + index * 180} 1440`,
  );
  const ears = createSequence(46, (index) => {
    const x = index * 24 + random(-10, 10);
    const color = mixColors(palette.silhouette, LIGHT.amber, index % 3 === 0 ? 0.75 : 0);
    const grains = createSequence(
      7,
      (row) => `M0 ${-120 - row * 8}q-9 -3 -8 -13q8 3 8 13q9 -3 8 -13q-8 3 -8 13Z`,
    );
    const placement = {
      x,
      y: 1450,
      scale: random(0.6, 0.9) + Math.abs(x - 540) / 800,
      rotation: random(-8, 14),
    };
    return placeMarkup(placement, [
      strokePath('M0 0V-190', color, 1.8),
      fillPath(grains.join(''), color),
    ]);
  });
  return [
    drawBackdrop(random, palette, -45),
    fillPath(
      toTerrainPath(createProfile([1210, 1180, 1160, 1180, 1205])),
      createVerticalGradient([1160, 1420], palette.snow, palette.shade),
    ),
    strokePath(furrows.join(''), palette.shade, 5, 0.45),
    [290, 760, 830].map((x) =>
      drawBranchingTree(random, { x, y: 1186, height: random(70, 110) }, palette.shade, (tip) =>
        fillCircle(tip, 4, palette.shade),
      ),
    ),
    placeMarkup({ x: 540, y: 1168, scale: 1.25 }, drawWindmill(palette.silhouette)),
    drawGroundFade(palette.silhouette, [1250, 1520]),
    ears,
  ];
}

function drawFlower(random: Random, center: Point, radius: number, stemColor: string): Markup {
  const petalColor = random(0, 1) < 0.6 ? '#fff8e8' : '#ff9068';
  const petals = createSequence(6, (index) =>
    toEllipsePath(getPolarPoint(center, radius, index * 60), radius * 0.6),
  );
  return [
    strokePath(`M${center}q${random(-10, 10)} 40 0 ${radius * 9}`, stemColor, 2),
    fillPath(petals.join(''), petalColor),
    fillCircle(center, radius * 0.55, LIGHT.amber),
  ];
}

export function drawJoy(random: Random): Markup {
  const palette = PALETTES.summer;
  const flowers = createSequence(90, (index) =>
    drawFlower(random, [random(0, 1080), 1246 + index * 1.9], 2.5 + index * 0.075, palette.shade),
  );
  return [
    drawBackdrop(random, palette, 25),
    drawGrassyHill(random, [1190, 1215, 1225, 1200, 1170], getTerrainColor(palette, 0.6)),
    drawGrassyHill(random, [1250, 1215, 1196, 1215, 1250], palette.silhouette),
    strokePath('M478 1110Q620 1060 700 880', palette.silhouette, 1.6),
    placeMarkup({ x: 440, y: 1198, scale: 1.6 }, drawChild(palette.silhouette)),
    placeMarkup({ x: 704, y: 866, rotation: 28 }, [
      strokePath('M0 84C-20 120 40 130 30 170S70 200 90 230', '#ff9068', 2.6),
      fillPath('M0 -58L48 -8L0 84L-48 -8Z', LIGHT.core),
      fillPath('M0 -58L48 -8H-48L0 84Z', '#f47850'),
      fillPath('M-12 112L18 128L14 110L-8 132ZM16 166L44 176L44 160L18 182Z', LIGHT.gold),
    ]),
    flowers,
  ];
}
