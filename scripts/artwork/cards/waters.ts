import { mixColors } from '../core/color';
import { createJaggedLine, createSequence } from '../core/geometry';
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
import { drawClouds, drawNightSky } from '../landscape/sky';
import { drawGroundFade, drawMist, drawPeak, drawRidge } from '../landscape/terrain';
import { drawReedBanks } from '../landscape/trees';
import { drawLake, drawLightStreak, drawReflection } from '../landscape/water';
import { drawCrane, drawHeron } from '../motifs/animals';
import { drawHalo, drawLantern, drawSparks, drawWindow } from '../motifs/lights';
import { LIGHT, PALETTES, type Palette } from '../palettes';

function drawForestShore(random: Random, palette: Palette): Markup {
  return [
    drawRidge(random, palette, {
      heights: [random(900, 980), 990, 1030, 1000, random(900, 980)],
      proximity: 0.08,
    }),
    drawRidge(random, palette, {
      heights: [1000, 1050, 1100, 1070, 990],
      proximity: 0.4,
      treeHeights: [30, 60],
    }),
    drawMist(random, 1070, palette.horizon, 0.3),
  ];
}

function drawRings(x: number, y: number, color: string): Markup {
  return createSequence(4, (index) =>
    strokePath(
      toEllipsePath([x, y], 130 + index * 62, 13 + index * 9),
      color,
      2.2,
      0.6 - index * 0.13,
    ),
  );
}

export function drawBody(random: Random): Markup {
  const palette = PALETTES.lagoon;
  const stonePath = 'M-100 -22C-100 -52 -50 -66 6 -64S102 -48 100 -24S50 2 0 2S-100 0 -100 -22Z';
  const stonePaint = createLinearGradient(
    [-30, -70],
    [10, 0],
    [
      [0, '#5c9490'],
      [0.5, '#14383c'],
      [1, palette.silhouette],
    ],
  );
  const stones = [
    [540, 1226, 1.3, 0],
    [534, 1146, 1.04, -4],
    [548, 1082, 0.82, 5],
    [538, 1031, 0.62, -6],
    [543, 993, 0.44, 3],
  ] as const;
  const cairn = [
    stones.map(([x, y, scale, rotation]) =>
      placeMarkup({ x, y, scale, rotation }, fillPath(stonePath, stonePaint)),
    ),
    drawHalo([544, 940], 130),
    fillPath(
      'M547 908C546 928 558 936 558 952A14 14 0 0 1 530 952C530 936 536 922 547 908Z',
      LIGHT.core,
    ),
  ];
  return [
    drawNightSky(random, palette, -55, 1060),
    drawLake(random, palette, 1080, drawForestShore(random, palette)),
    drawReflection(1222, 0.45, cairn),
    drawRings(540, 1222, palette.horizon),
    cairn,
    drawGroundFade(palette.silhouette, [1230, 1560]),
  ];
}

export function drawCourage(random: Random): Markup {
  const palette = PALETTES.deepBlue;
  const drawWaves = (row: number): Markup => {
    const [y, size] = [1110 + row * 44, 40 + row * 19];
    const crests = createSequence(
      Math.ceil(1300 / size / 2) + 1,
      () =>
        `c${size * 0.9} 0 ${size} ${-size * 0.5} ${size * 1.55} ${-size * 0.42}c${-size * 0.2} ${size * 0.15} 0 ${size * 0.42} ${size * 0.45} ${size * 0.42}`,
    );
    const path = `M${random(-220, -20)} ${y}${crests.join('')}V1600H-220Z`;
    const color = mixColors(palette.ridge, palette.silhouette, row / 8);
    return [
      strokePath(path, palette.snow, 3, 0.6),
      fillPath(
        path,
        createVerticalGradient(
          [y - size / 2, y + 50],
          mixColors(color, palette.horizon, 0.4),
          mixColors(color, palette.silhouette, 0.3),
        ),
      ),
    ];
  };
  const cliff = toPolygonPath([
    ...createJaggedLine(random, [300, 1290], [470, 1096], 0.16),
    ...createJaggedLine(random, [620, 1092], [760, 1290], 0.16),
  ]);
  const beamPaint = createLinearGradient(
    [0, 0],
    [1080, 0],
    [
      [0, LIGHT.gold, 0],
      [0.5, LIGHT.core, 0.85],
      [1, LIGHT.gold, 0],
    ],
  );
  return [
    drawNightSky(random, palette, 40, 1090),
    drawClouds(random, [0, 900, 1080, 160], palette.ridge, 0.5),
    applyBlur(5, fillPath('M540 858L0 790V950ZM540 858L1080 790V950Z', beamPaint)),
    fillBox([0, 1080, 1080, 500], palette.ridge),
    [0, 1, 2].map(drawWaves),
    fillPath(cliff, palette.silhouette),
    fillPath(
      'M500 1100L518 882H562L580 1100Z',
      createLinearGradient(
        [500, 0],
        [580, 0],
        [
          [0, '#ffffff'],
          [1, '#8098c4'],
        ],
      ),
    ),
    fillPath('M513.500 930H566.500L570 974H510ZM506.500 1020H573.500L577 1064H503Z', '#b4443c'),
    drawHalo([540, 858], 120),
    drawWindow([523, 840, 34, 36], palette.silhouette),
    fillPath(
      'M514 842L540 812L566 842ZM506 876H574L566 890H514ZM532 1100V1080A8 8 0 0 1 548 1080V1100Z',
      palette.silhouette,
    ),
    [3, 4, 5, 6, 7].map(drawWaves),
    drawGroundFade(palette.silhouette, [1180, 1560]),
  ];
}

export function drawFarewell(random: Random): Markup {
  const palette = PALETTES.mauve;
  const cranes = [
    [700, 850, 1, 0.9],
    [560, 905, 0.85, -0.6],
    [520, 820, 0.7, 0.7],
    [420, 950, 0.66, 1],
    [380, 850, 0.52, -0.7],
    [300, 985, 0.48, -0.5],
    [270, 880, 0.4, 0.9],
  ] as const;
  const boat = [
    drawLantern([560, 1186], 1.05, palette.silhouette),
    fillPath(
      'M420 1186Q540 1224 690 1180Q670 1226 630 1236H470Q436 1222 420 1186Z',
      palette.silhouette,
    ),
  ];
  return [
    drawNightSky(random, palette, -22, 1040),
    drawGlow([600, 1040], [460, 200], '#ffd8b0', 0.6),
    drawClouds(random, [0, 860, 1080, 140], palette.horizon, 0.3),
    drawLake(random, palette, 1080, drawForestShore(random, palette)),
    cranes.map(([x, y, scale, wingLift]) =>
      placeMarkup({ x, y, scale, rotation: -10 }, drawCrane(palette.silhouette, wingLift)),
    ),
    drawReflection(1236, 0.5, boat),
    drawLightStreak(random, [560, 1260], 130),
    boat,
    drawGroundFade(palette.silhouette, [1230, 1560]),
  ];
}

export function drawStillness(random: Random): Markup {
  const palette = PALETTES.silver;
  const heron = placeMarkup({ x: 520, y: 1230, scale: 1.55 }, drawHeron(palette.silhouette));
  return [
    drawNightSky(random, palette, 60, 1000),
    drawGlow([560, 1010], [340, 170], '#ffe8c0', 0.55),
    drawLake(random, palette, 1080, [
      drawPeak(random, palette, { summit: [860, 850], baseY: 1060, brightness: 0.9 }),
      drawForestShore(random, palette),
    ]),
    drawReflection(1230, 0.45, heron),
    drawRings(520, 1230, palette.snow),
    heron,
    drawGroundFade(palette.silhouette, [1230, 1560]),
    drawReedBanks(random, 1420, palette.silhouette),
    drawSparks(random, [80, 1100, 920, 220], 12),
  ];
}
