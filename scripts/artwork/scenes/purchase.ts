import { createSequence, getCurvePoint, type Point } from '../core/geometry';
import type { Random } from '../core/random';
import { drawGlow, placeMarkup, strokePath, type Markup } from '../core/svg';
import { drawClouds, drawNightSky, drawSnowfall } from '../landscape/sky';
import {
  drawFootprints,
  drawGroundFade,
  drawPeak,
  drawRidge,
  drawSnowField,
} from '../landscape/terrain';
import { drawBranchingTree, drawFirs } from '../landscape/trees';
import { drawFence, drawHouse } from '../motifs/buildings';
import { drawLantern, drawLightPool } from '../motifs/lights';
import { PALETTES } from '../palettes';

const palette = PALETTES.dusk;

function drawGarland(start: Point, control: Point, end: Point): Markup {
  const lanterns = createSequence(6, (index) => {
    const [x, y] = getCurvePoint(start, control, end, (index + 0.7) / 6.4);
    return drawLantern([x, y + 13], 0.46, palette.silhouette);
  });
  return [strokePath(`M${start}Q${control} ${end}`, palette.silhouette, 1.8), lanterns];
}

/** A lit house with twelve lanterns strung to the trees on either side. */
export function drawPurchase(random: Random): Markup {
  return [
    drawNightSky(random, palette, -32, 930),
    drawGlow([540, 930], [420, 150], '#ffd8a0', 0.6),
    drawClouds(random, [0, 790, 1080, 80], palette.horizon, 0.25),
    drawPeak(random, palette, { summit: [240, 790], baseY: 1010, brightness: 0.8 }),
    drawPeak(random, palette, { summit: [860, 770], baseY: 1010, brightness: 0.8 }),
    drawRidge(random, palette, {
      heights: [950, 985, 1000, 980, 945],
      proximity: 0.4,
      treeHeights: [26, 48],
    }),
    drawRidge(random, palette, {
      heights: [1030, 1055, 1070, 1050, 1020],
      proximity: 0.75,
      treeHeights: [56, 100],
    }),
    drawSnowField(random, palette, [1130, 1112, 1100, 1112, 1130], 0.3),
    [250, 830].map((x) => drawLightPool([x, 1170], 170)),
    placeMarkup({ x: 474, y: 1156, scale: 1.36 }, drawHouse(palette, 100)),
    drawGarland([112, 1040], [250, 1116], [384, 1056]),
    drawGarland([700, 1066], [840, 1116], [968, 1040]),
    [112, 968].map((x) =>
      drawBranchingTree(random, { x, y: 1170, height: 470 }, palette.silhouette),
    ),
    drawFootprints([620, 1300], [500, 1240], [560, 1186], palette.shade),
    drawFence([40, 1300], [380, 1250], palette),
    drawFirs(random, palette, [[1060, 1350, 300]]),
    drawSnowfall(random, 110),
    drawGroundFade(palette.silhouette),
  ];
}
