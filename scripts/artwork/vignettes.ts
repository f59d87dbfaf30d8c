import { createSequence } from './core/geometry';
import type { Random } from './core/random';
import type { ImageDefinition } from './core/render';
import {
  applyClip,
  createVerticalGradient,
  drawGlow,
  fillBox,
  fillCircle,
  fillPath,
  placeMarkup,
  strokePath,
  toEllipsePath,
  type Markup,
} from './core/svg';
import { drawSky, drawSnowfall, drawSparkle, drawStars, toSparklePath } from './landscape/sky';
import { drawFootprints, drawRidge, drawSnowField } from './landscape/terrain';
import { drawFir } from './landscape/trees';
import { drawSongbird } from './motifs/animals';
import { drawHalo, drawLantern, drawLightPool } from './motifs/lights';
import { LIGHT, PALETTES } from './palettes';

// Each subject stands on the origin and fits into 400 by 340 units.

const palette = PALETTES.spruce;
const PAPER = '#faf2dc';
const WOOD = '#6c4428';
const DARK_WOOD = '#3c2416';
const GOLD = '#d8a848';

function drawJournal(): Markup {
  const page = [
    fillPath('M0 4Q80 -18 186 -2L164 -150H0Z', WOOD),
    fillPath('M0 -4Q80 -30 174 -12L154 -160H0Z', '#d8c8a0'),
    fillPath('M0 -6C30 -40 110 -36 166 -24L146 -170C96 -184 30 -186 0 -154Z', PAPER),
    strokePath(
      createSequence(
        4,
        (index) =>
          `M26 ${-140 + index * 26}Q70 ${-160 + index * 26} ${126 + index * 4} ${-144 + index * 27}`,
      ).join(''),
      '#cdbb90',
      3,
    ),
  ];
  return [
    page,
    placeMarkup({ x: 0, y: 0, isMirrored: true }, page),
    strokePath('M0 -152V-6', '#b8a478', 3),
    fillPath('M-6 -4H10V40L2 32L-6 40Z', '#a63d32'),
    placeMarkup({ x: 64, y: -84, rotation: 26 }, [
      fillPath(
        'M0 -44C-34 -90 -30 -180 14 -246C34 -200 36 -160 28 -130L14 -120L25 -114C20 -84 12 -62 0 -44Z',
        createVerticalGradient([-246, -44], LIGHT.gold, GOLD),
      ),
      strokePath('M0 0Q-4 -110 10 -210', DARK_WOOD, 3.5),
    ]),
  ];
}

function drawCardFan(): Markup {
  const cardPath =
    'M-62 -270H62Q76 -270 76 -256V-64Q76 -50 62 -50H-62Q-76 -50 -76 -64V-256Q-76 -270 -62 -270Z';
  const cards = [
    [-24, '#4c3878'],
    [24, '#74304e'],
    [0, '#10383c'],
  ] as const;
  return cards.map(([rotation, color]) =>
    placeMarkup({ x: rotation * 1.4, y: 30, rotation, scale: 1.08 }, [
      fillPath(cardPath, color),
      strokePath(cardPath, PAPER, 5),
      strokePath(`M-60 -254H60V-66H-60Z${toEllipsePath([0, -160], 44)}`, GOLD, 2),
      fillPath(
        toSparklePath([0, -160], 36) + toSparklePath([0, -230], 11) + toSparklePath([0, -90], 11),
        LIGHT.gold,
      ),
    ]),
  );
}

function drawPictureLine(): Markup {
  const pictures = [
    [-146, -246, 8, PALETTES.rose],
    [146, -246, -8, PALETTES.deepBlue],
    [0, -232, 0, PALETTES.sunrise],
  ] as const;
  return [
    strokePath('M-300 -290Q0 -176 300 -290', GOLD, 3),
    pictures.map(([x, y, rotation, { sky, horizon, ridge, silhouette }]) =>
      placeMarkup({ x, y, rotation }, [
        fillBox([-66, 4, 132, 170], PAPER),
        fillBox([-56, 14, 112, 124], createVerticalGradient([14, 110], sky, horizon)),
        fillPath('M-56 110L-20 66L8 98L28 80L56 108V138H-56Z', ridge),
        fillPath('M-56 122Q0 104 56 128V138H-56Z', silhouette),
        fillPath(toSparklePath([24, 42], 13), LIGHT.core),
        strokePath('M0 -14V16', WOOD, 10),
      ]),
    ),
  ];
}

function drawChest(): Markup {
  const lidPath = 'M-140 -126C-140 -190 -116 -216 -84 -216H84C116 -216 140 -190 140 -126Z';
  return [
    fillBox([-134, -116, 268, 120], createVerticalGradient([-116, 4], WOOD, DARK_WOOD)),
    fillPath(lidPath, createVerticalGradient([-216, -126], '#8c5c34', WOOD)),
    strokePath('M-132 -76H132M-132 -36H132M-134 -158H134M-124 -188H124', DARK_WOOD, 2.5),
    drawGlow([0, -120], [200, 44], LIGHT.gold, 0.7),
    fillBox([-134, -126, 268, 10], LIGHT.core),
    strokePath(
      'M-90 -2V-110M90 -2V-110M-90 -132Q-90 -190 -76 -210M90 -132Q90 -190 76 -210',
      GOLD,
      14,
    ),
    fillPath('M-24 -140H24V-88L0 -68L-24 -88Z', GOLD),
    fillCircle([0, -108], 7, DARK_WOOD),
    strokePath('M0 -106V-90', DARK_WOOD, 5),
    fillPath(
      'M-120 -196Q-110 -232 -60 -230H60Q110 -232 120 -196Q90 -208 60 -202T0 -204T-60 -202T-120 -196Z',
      '#f0f6f2',
    ),
  ];
}

function drawMagnifier(): Markup {
  const lensPath = toEllipsePath([-24, -170], 104);
  return [
    drawFootprints([-90, 90], [-220, 20], [-120, -40], palette.shade),
    strokePath('M50 -96L84 -62', GOLD, 16),
    strokePath('M84 -62L150 4', WOOD, 30),
    fillPath(lensPath, createVerticalGradient([-274, -66], '#0c2c34', '#3c7c74')),
    drawHalo([-24, -170], 100),
    drawSparkle([-24, -170], 50, LIGHT.core),
    strokePath(lensPath, GOLD, 15),
    strokePath('M-102 -190A80 80 0 0 1 -46 -248', '#ffffff', 6, 0.6),
  ];
}

function drawSignpost(): Markup {
  const sign = [
    fillPath('M-56 -26H104L134 0L104 26H-56Z', '#a87444'),
    strokePath('M-30 0H90', WOOD, 4),
    strokePath('M-52 -29H100', '#f0f6f2', 11),
  ];
  return [
    strokePath('M0 4V-262', DARK_WOOD, 20),
    placeMarkup({ x: 0, y: -214, rotation: -7 }, sign),
    placeMarkup({ x: 0, y: -136, rotation: -9, isMirrored: true }, sign),
    placeMarkup({ x: -2, y: -270, scale: 0.8 }, drawSongbird(DARK_WOOD, LIGHT.amber)),
    drawLantern([92, -22], 1.6, palette.silhouette),
  ];
}

function drawVignette(random: Random, subject: Markup): Markup {
  const outline = toEllipsePath([540, 920], 294);
  return [
    applyClip(outline, [
      drawSky(palette, 1010),
      drawStars(random, [240, 620, 600, 240]),
      drawRidge(random, palette, { heights: [900, 930, 980, 920, 900], proximity: 0.2 }),
      drawRidge(random, palette, {
        heights: [960, 1000, 1030, 1000, 960],
        proximity: 0.55,
        treeHeights: [40, 70],
      }),
      drawSnowField(random, palette, [1070, 1050, 1036, 1050, 1070], 0),
      [280, 800].map((x) =>
        drawFir(random, { x, y: 1070, height: 210 }, palette.silhouette, palette.shade),
      ),
      drawSnowfall(random, 70),
      drawLightPool([540, 1092], 250),
      drawGlow([540, 930], [240, 220], LIGHT.gold, 0.3),
      placeMarkup({ x: 540, y: 1080 }, subject),
    ]),
    strokePath(outline, '#a9c4a6', 4, 0.7),
  ];
}

const SUBJECTS = {
  journal: drawJournal,
  cards: drawCardFan,
  board: drawPictureLine,
  archive: drawChest,
  search: drawMagnifier,
  error: drawSignpost,
};

export const VIGNETTE_DEFINITIONS = Object.entries(SUBJECTS).map(
  ([name, drawSubject], index): ImageDefinition => ({
    path: `illustrations/${name}.webp`,
    width: 400,
    height: 400,
    viewBox: [240, 620, 600, 600],
    seed: 70 + index,
    isTransparent: true,
    draw: (random) => drawVignette(random, drawSubject()),
  }),
);
