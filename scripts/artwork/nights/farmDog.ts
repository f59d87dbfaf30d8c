import { mixColors } from '../core/color';
import { createSequence } from '../core/geometry';
import type { Random } from '../core/random';
import {
  applyBlur,
  applyClip,
  createFade,
  createVerticalGradient,
  drawGlow,
  fillPath,
  placeMarkup,
  strokePath,
  type Markup,
} from '../core/svg';
import { drawAurora, drawClouds, drawSky, drawSnowfall, drawStars } from '../landscape/sky';
import {
  drawFootprints,
  drawGroundFade,
  drawSnowField,
  getTerrainColor,
} from '../landscape/terrain';
import { drawBranchingTree, drawGrass } from '../landscape/trees';
import { drawDog } from '../motifs/animals';
import { drawFence, drawWindmill } from '../motifs/buildings';
import { drawHalo, drawLightPool, drawWindow } from '../motifs/lights';
import { LIGHT, PALETTES } from '../palettes';

const palette = PALETTES.olive;

/** A Low German hall house seen from the gable, with crossed horse heads on the ridge. */
function drawHallHouse(): Markup {
  const { silhouette, snow, shade } = palette;
  const wallPath = 'M-196 4V-90L-110 -176H110L196 -90V4Z';
  const posts = createSequence(11, (index) => `M${-195 + index * 39} 4V-180`).join('');
  const horseHead = strokePath('M-12 -252L16 -292Q24 -302 32 -290', silhouette, 6);
  return [
    horseHead,
    placeMarkup({ x: 0, y: 0, isMirrored: true }, horseHead),
    fillPath(wallPath, '#4a2820'),
    applyClip(wallPath, [
      drawGlow([0, -50], [220, 150], LIGHT.ember, 0.45),
      strokePath(
        `${posts}M-200 -36H200M-200 -82H200M-200 -128H200M-117 -82L-78 -128M117 -82L78 -128`,
        silhouette,
        6,
      ),
    ]),
    [-151, 122].map((x) => drawWindow([x, -76, 29, 34], silhouette)),
    fillPath(
      'M0 -268C70 -226 160 -130 226 -62L200 -56L108 -146Q0 -162 -108 -146L-200 -56L-226 -62C-160 -130 -70 -226 0 -268Z',
      silhouette,
    ),
    fillPath(
      'M0 -272C76 -232 168 -138 230 -72Q226 -62 212 -68C180 -96 140 -140 110 -160Q0 -176 -110 -160C-140 -140 -180 -96 -212 -68Q-226 -62 -230 -72C-168 -138 -76 -232 0 -272Z',
      createVerticalGradient([-272, -40], '#eef4e2', snow, mixColors(snow, shade, 0.6)),
    ),
    fillPath('M0 -256L22 -230H-22Z', silhouette),
    drawHalo([0, -50], 150),
    strokePath('M-50 2V-84C-50 -128 50 -128 50 -84V2', silhouette, 9),
    fillPath(
      'M-48 4V-84C-48 -126 48 -126 48 -84V4Z',
      createVerticalGradient([-120, 0], LIGHT.amber, LIGHT.gold, LIGHT.core),
    ),
    fillPath('M46 4V-90Q56 -116 84 -120V16Z', '#2c1812'),
  ];
}

export function drawFarmDog(random: Random): Markup {
  const distantColor = getTerrainColor(palette, 0.4);
  return [
    drawSky(palette, 1030),
    drawAurora(random, [300, 380, 500, 520, 420], '#a0d880'),
    drawStars(random),
    drawClouds(random, [0, 830, 1080, 160], palette.ridge, 0.35),
    [20, 110, 150, 330, 800, 850, 1040].map((x) =>
      drawBranchingTree(random, { x, y: 1042, height: random(50, 90) }, distantColor),
    ),
    placeMarkup({ x: 215, y: 1040, scale: 0.5 }, drawWindmill(distantColor)),
    drawSnowField(random, palette, [1040, 1038, 1040, 1038], 0.3),
    drawBranchingTree(random, { x: 960, y: 1085, height: 420 }, palette.silhouette),
    drawLightPool([560, 1130], 300),
    placeMarkup({ x: 590, y: 1086, scale: 1.02 }, drawHallHouse()),
    fillPath(
      'M350 1104Q400 1070 450 1082T540 1088V1104ZM680 1104V1088Q730 1076 770 1080T840 1104Z',
      createFade([1104, 1080], palette.snow, 1),
    ),
    applyBlur(3, fillPath('M541 1090H638L790 1290H330Z', createFade([1300, 1090], '#ffe6a0'))),
    applyBlur(
      3,
      fillPath('M544 1148H614L630 1260H490Z', createFade([1260, 1140], palette.silhouette, 0.5)),
    ),
    drawFootprints([240, 1270], [300, 1200], [500, 1158], palette.silhouette),
    placeMarkup({ x: 586, y: 1150, scale: 0.98 }, drawDog(palette.silhouette)),
    drawFence([20, 1190], [350, 1096], palette),
    drawFence([1070, 1210], [820, 1110], palette),
    [90, 150, 960].map((x) => drawGrass(random, { x, y: 1300, height: 110 }, palette.silhouette)),
    drawSnowfall(random, 70),
    drawGroundFade(palette.silhouette),
  ];
}
