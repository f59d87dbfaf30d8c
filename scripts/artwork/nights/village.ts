import { createSequence, getCurvePoint } from '../core/geometry';
import type { Random } from '../core/random';
import {
  applyOpacity,
  createLinearGradient,
  drawGlow,
  fillPath,
  placeMarkup,
  type Markup,
} from '../core/svg';
import { drawSky, drawSnowfall, drawStars } from '../landscape/sky';
import { drawGroundFade, drawPeak, drawRidge, drawSnowField } from '../landscape/terrain';
import { drawFirs } from '../landscape/trees';
import { drawRider } from '../motifs/animals';
import { drawFence, drawHouse, drawSteeple } from '../motifs/buildings';
import { LIGHT, PALETTES } from '../palettes';

const palette = PALETTES.deepBlue;

function drawWildHost(random: Random): Markup {
  const windPaint = createLinearGradient(
    [0, 0],
    [1080, 0],
    [
      [0, palette.snow, 0.2],
      [0.4, palette.snow],
      [1, palette.horizon, 0.7],
    ],
  );
  const streaks = createSequence(44, () => {
    const [offset, spread, width] = [random(-1, 1), random(-1, 1), random(3, 20)];
    const [start, control] = [`${random(-200, 200)} ${850 + offset * 30}`, 880 + offset * 60];
    const end = `${random(950, 1300)} ${330 + offset * 170 + spread * 70}`;
    return fillPath(
      `M${start}Q760 ${control} ${end}Q760 ${control + width * 2} ${start}Z`,
      windPaint,
      0.032,
    );
  });
  const riderPaint = createLinearGradient(
    [-110, 0],
    [60, 0],
    [
      [0, palette.horizon, 0],
      [0.55, palette.snow, 0.8],
      [1, '#eef4ff'],
    ],
  );
  const trailPaint = createLinearGradient(
    [-300, 0],
    [0, 0],
    [
      [0, palette.snow, 0],
      [1, palette.snow],
    ],
  );
  const riders = createSequence(5, (index) => {
    const [x, y] = getCurvePoint([170, 852], [310, 858], [520, 818], index / 4);
    const placement = {
      x: x - (index % 2) * 6,
      y: y - (index % 2) * 30,
      scale: 0.34 + index * 0.075,
      rotation: -4 - index * 3,
    };
    const trails = createSequence(7, () =>
      fillPath(
        `M10 ${random(-40, 10)}q-120 ${random(-14, 6)} ${random(-320, -200)} ${random(-10, 20)}Q-110 ${random(-24, 6)} 10 -10Z`,
        trailPaint,
        0.22,
      ),
    );
    return applyOpacity(
      0.5 + index * 0.11,
      placeMarkup(placement, [trails, drawRider(riderPaint)]),
    );
  });
  return [streaks, riders];
}

export function drawVillage(random: Random): Markup {
  const drawHouses = (houses: [x: number, y: number, scale: number, length: number][]): Markup =>
    houses.map(([x, y, scale, length]) =>
      placeMarkup({ x, y, scale, isMirrored: x < 520 }, drawHouse(palette, length)),
    );
  return [
    drawSky(palette, 1000),
    drawStars(random),
    drawWildHost(random),
    drawPeak(random, palette, { summit: [930, 790], baseY: 1020, brightness: 0.7 }),
    drawPeak(random, palette, { summit: [60, 860], baseY: 1020, brightness: 0.6 }),
    drawRidge(random, palette, { heights: [930, 950, 985, 960, 940], proximity: 0.2 }),
    drawRidge(random, palette, {
      heights: [970, 1015, 1040, 1020, 980],
      proximity: 0.5,
      treeHeights: [30, 56],
    }),
    drawSnowField(random, palette, [1050, 1060, 1048, 1058, 1040], 0.2),
    drawGlow([560, 1060], [380, 130], LIGHT.amber, 0.3),
    drawHouses([
      [330, 1068, 0.42, 100],
      [440, 1062, 0.4, 90],
      [800, 1070, 0.44, 100],
    ]),
    drawHouses([[668, 1092, 0.66, 130]]),
    placeMarkup({ x: 628, y: 1098, scale: 0.94 }, drawSteeple(palette)),
    drawFirs(random, palette, [
      [205, 1105, 130],
      [905, 1115, 140],
      [495, 1095, 100],
    ]),
    drawHouses([
      [545, 1122, 0.56, 70],
      [385, 1160, 0.82, 110],
      [700, 1180, 0.86, 100],
    ]),
    drawSnowField(random, palette, [1170, 1205, 1228, 1215, 1180], 0.55),
    drawFence([190, 1262], [430, 1236], palette),
    drawFirs(random, palette, [
      [30, 1300, 470],
      [135, 1310, 260],
      [1050, 1310, 430],
    ]),
    drawSnowfall(random, 130),
    drawGroundFade(palette.silhouette),
  ];
}
