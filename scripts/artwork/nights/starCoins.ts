import { createSequence, type Point } from '../core/geometry';
import type { Random } from '../core/random';
import {
  applyBlur,
  createFade,
  drawGlow,
  fillPath,
  placeMarkup,
  toEllipsePath,
  type Markup,
} from '../core/svg';
import { drawNightSky, drawSparkle, toSparklePath } from '../landscape/sky';
import { drawGroundFade, drawMist, drawRidge, drawSnowField } from '../landscape/terrain';
import { drawFirs } from '../landscape/trees';
import { drawHalo, drawLightPool, drawSparks } from '../motifs/lights';
import { drawGirl } from '../motifs/people';
import { LIGHT, PALETTES } from '../palettes';

const palette = PALETTES.violet;

function drawFallingCoin(random: Random, [x, y]: Point, radius: number): Markup {
  const radiusX = radius * random(0.55, 1);
  return [
    fillPath(
      `M${x - radiusX} ${y}L${x} ${y - 130}L${x + radiusX} ${y}Z`,
      createFade([y - 130, y], LIGHT.gold, 0.5),
    ),
    drawHalo([x, y], radius * 4, 0.7),
    placeMarkup({ x, y, rotation: random(-50, 50) }, [
      fillPath(toEllipsePath([2, 0], radiusX, radius), '#d08a28'),
      fillPath(toEllipsePath([0, 0], radiusX, radius), '#ffdc84'),
      fillPath(toSparklePath([0, 0], radiusX * 0.75), '#d8962e'),
    ]),
  ];
}

export function drawStarCoins(random: Random): Markup {
  const fallingStars = createSequence(24, (index) => {
    const offset = ((index * 0.618) % 1) * 2 - 1;
    const center: Point = [555 + offset * (250 - index * 4), 785 + index * 12 + random(-6, 6)];
    const coversGirl = center[1] > 940 && Math.abs(center[0] - 520) < 70;
    if (coversGirl) return '';
    return index < 7
      ? drawSparkle(center, random(12, 20), '#ffe9b0')
      : drawFallingCoin(random, center, random(9, 14));
  });
  const fallenCoins = createSequence(16, () =>
    fillPath(toEllipsePath([random(380, 720), random(1165, 1205)], 9, 3.5), '#f0a830'),
  );
  return [
    drawNightSky(random, palette, -62),
    drawRidge(random, palette, {
      heights: [850, 920, 965, 915, 860],
      proximity: 0.15,
      treeHeights: [36, 66],
    }),
    drawRidge(random, palette, {
      heights: [910, 1000, 1040, 1000, 900],
      proximity: 0.45,
      treeHeights: [60, 115],
    }),
    drawRidge(random, palette, {
      heights: [1010, 1090, 1120, 1085, 1010],
      proximity: 0.75,
      treeHeights: [90, 165],
    }),
    drawMist(random, 1115, palette.ridge, 0.4),
    drawSnowField(random, palette, [1150, 1130, 1122, 1130, 1150], 0.35),
    applyBlur(22, fillPath('M470 700H630L730 1170H370Z', createFade([720, 1080], '#ffc890', 0.2))),
    drawLightPool([545, 1176], 330),
    fallenCoins,
    drawGlow([518, 1182], [66, 9], palette.shade, 0.8),
    fallingStars,
    placeMarkup({ x: 520, y: 1182, scale: 1.14 }, drawGirl('#3a1c30')),
    drawSparks(random, [340, 790, 420, 340], 46),
    drawFirs(random, palette, [
      [215, 1190, 400],
      [880, 1195, 440],
      [60, 1320, 830],
      [1035, 1330, 900],
    ]),
    drawGroundFade(palette.silhouette),
  ];
}
