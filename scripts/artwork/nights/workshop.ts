import { mixColors } from '../core/color';
import { createSequence } from '../core/geometry';
import type { Random } from '../core/random';
import {
  createVerticalGradient,
  drawGlow,
  fillBox,
  fillPath,
  placeMarkup,
  strokePath,
  type Markup,
} from '../core/svg';
import { drawClouds, drawNightSky, drawSnowfall } from '../landscape/sky';
import { drawGroundFade, drawMist, drawSnowField, getTerrainColor } from '../landscape/terrain';
import { drawSmoke } from '../motifs/buildings';
import { drawHalo, drawLightPool } from '../motifs/lights';
import { drawChild } from '../motifs/people';
import { LIGHT, PALETTES } from '../palettes';

const palette = PALETTES.wine;
const BOOT_PATH =
  'M-14 -74H24L20 -58C17 -40 18 -26 22 -14V2H6V-4C-6 -2 -14 2 -26 2H-44C-54 2 -54 -12 -42 -14C-26 -17 -12 -24 -10 -36Z';

function drawTownHouse(random: Random, width: number, color: string, snowColor: string): Markup {
  const half = width / 2;
  const roofHeight = width * random(0.65, 0.95);
  const isStepped = random(0, 1) < 0.3;
  const steps = createSequence(4, (index) => {
    const [radius, y] = [half * (1 - index / 4), (-roofHeight * (index + 1)) / 4];
    return [
      strokePath(`M${-radius} ${y}H${radius}`, snowColor, width * 0.05),
      fillBox([-radius, y + 1, radius * 2, roofHeight / 3], color),
    ];
  });
  const gable = [
    fillBox([half * 0.35, -roofHeight * 0.9, width * 0.12, roofHeight], color),
    fillPath(`M${-half} 1L0 ${-roofHeight}L${half} 1Z`, color),
    strokePath(`M${-half - 2} 2L0 ${-roofHeight}L${half + 2} 2`, snowColor, width * 0.06),
  ];
  const windows = createSequence(7, (index) => {
    const [column, row] = index === 6 ? [0, -1] : [(index % 3) - 1, Math.floor(index / 3)];
    return fillBox(
      [(column * 0.27 - 0.06) * width, (row * 0.36 + 0.06) * width, width * 0.12, width * 0.19],
      snowColor,
      0.2,
    );
  });
  return [fillBox([-half, 0, width, 400], color), isStepped ? steps : gable, windows];
}

function drawRoofRow(random: Random, eavesY: number, width: number, proximity: number): Markup {
  return createSequence(Math.ceil(1080 / width) + 1, (index) => {
    const color = getTerrainColor(palette, proximity + random(-0.05, 0.05));
    const placement = { x: index * width, y: eavesY + random(-0.25, 0.25) * width };
    return placeMarkup(
      placement,
      drawTownHouse(random, width * random(1, 1.15), color, mixColors(color, palette.snow, 0.6)),
    );
  });
}

/** The half-timbered shoemaker's house, with the two elves at work in the window. */
function drawShop(): Markup {
  const { silhouette, snow } = palette;
  const windowPath = 'M-92 -34V-124C-92 -178 92 -178 92 -124V-34Z';
  return [
    drawSmoke([84, -362], snow),
    fillBox([70, -360, 28, 110], silhouette),
    strokePath('M71 -361h26', snow, 9),
    fillPath('M-136 20V-186H-148V-214L0 -384L148 -214V-186H136V20Z', '#3c1826'),
    drawHalo([0, -95], 250),
    strokePath(
      'M-132 20V-190M132 20V-190M-146 -190H146M-146 -212H146M-84 -284H84M-30 -212V-346M30 -212V-346M-84 -212V-284M84 -212V-284M-84 -212L-30 -284M84 -212L30 -284M-84 -284L-30 -212M84 -284L30 -212',
      silhouette,
      7,
    ),
    strokePath('M-160 -198L0 -382L160 -198', silhouette, 14),
    strokePath('M-163 -207Q-84 -292 0 -394Q84 -292 163 -207', snow, 14),
    fillPath(windowPath, createVerticalGradient([-165, -34], LIGHT.amber, LIGHT.gold, LIGHT.core)),
    placeMarkup({ x: -56, y: -38, scale: 0.66 }, [
      drawChild(silhouette),
      strokePath('M24 -56L34 -80M27 -84L42 -77', silhouette, 5),
    ]),
    placeMarkup({ x: 58, y: -38, scale: 0.62, isMirrored: true }, drawChild(silhouette)),
    placeMarkup({ x: 10, y: -39, scale: 0.6 }, fillPath(BOOT_PATH, silhouette)),
    strokePath(windowPath, silhouette, 8),
    strokePath('M-92 -122H92M-46 -122V-158M0 -122V-164M46 -122V-158', silhouette, 3.5),
    strokePath('M-100 -28H100', snow, 9),
  ];
}

function drawBootSign(): Markup {
  return [
    drawHalo([-96, 62], 110, 0.6),
    strokePath(
      'M0 0H-132C-152 0 -150 -24 -136 -20M0 -52C-30 -50 -30 -8 -70 -4M-22 -4C-40 -10 -26 -34 -14 -22M-100 0V24M-74 0V24',
      palette.silhouette,
      4.5,
    ),
    placeMarkup({ x: -92, y: 106, scale: 1.14 }, [
      strokePath(BOOT_PATH, palette.silhouette, 7),
      fillPath(BOOT_PATH, createVerticalGradient([-74, 0], '#ffe6a0', '#f0a838')),
      strokePath('M-12 -60H20M-46 -5H-20', '#9a5a18', 2.5),
    ]),
  ];
}

export function drawWorkshop(random: Random): Markup {
  const distantColor = getTerrainColor(palette, 0.25);
  return [
    drawNightSky(random, palette, -20),
    drawClouds(random, [0, 790, 1080, 100], palette.horizon, 0.25),
    fillPath(
      'M214 1000V850L220 846L238 742L256 846L262 850V1000ZM880 1000V880H874L900 812L926 880H920V1000Z',
      distantColor,
    ),
    drawRoofRow(random, 960, 54, 0.2),
    drawMist(random, 1010, palette.horizon, 0.25),
    drawRoofRow(random, 1030, 84, 0.5),
    drawRoofRow(random, 1130, 128, 0.82),
    drawGlow([620, 1100], [420, 220], palette.silhouette, 0.4),
    placeMarkup({ x: 492, y: 1046, scale: 0.92 }, drawBootSign()),
    placeMarkup({ x: 630, y: 1186, scale: 1.02 }, drawShop()),
    drawSnowField(random, palette, [1230, 1215, 1198, 1196, 1220], 0.6),
    drawLightPool([630, 1226], 240),
    drawSnowfall(random, 150),
    drawGroundFade(palette.silhouette),
  ];
}
