import { createSequence, getRandomPoint, type Box, type Point } from '../core/geometry';
import type { Random } from '../core/random';
import {
  createVerticalGradient,
  drawGlow,
  fillBox,
  fillCircle,
  fillPath,
  placeMarkup,
  strokePath,
  type Markup,
} from '../core/svg';
import { LIGHT } from '../palettes';

export function drawHalo(center: Point, radius: number, opacity = 1): Markup {
  return [
    drawGlow(center, [radius, radius], LIGHT.amber, 0.42 * opacity),
    drawGlow(center, [radius * 0.42, radius * 0.42], LIGHT.gold, 0.7 * opacity),
  ];
}

/** Warm light on the ground. */
export function drawLightPool(center: Point, radius: number): Markup {
  return [
    drawGlow(center, [radius, radius * 0.27], '#ffb866', 0.7),
    drawGlow(center, [radius * 0.55, radius * 0.13], '#ffe6a8', 0.85),
  ];
}

/** A lantern, 50 units tall at `scale` 1, centred on its flame. */
export function drawLantern([x, y]: Point, scale: number, color: string): Markup {
  const glassPath = 'M-12 -13H12L9 16H-9Z';
  return placeMarkup({ x, y, scale }, [
    drawHalo([0, 0], 92),
    fillPath(glassPath, createVerticalGradient([-13, 16], LIGHT.amber, LIGHT.gold, LIGHT.gold)),
    drawGlow([0, 3], [12, 16], '#ffffff', 0.9),
    fillPath('M0 -6C2 -1 4 2 4 6A4 4 0 0 1 -4 6C-4 2 -1 0 0 -6Z', '#ffffff'),
    strokePath(`${glassPath}M0 -24a4 4 0 1 1 0.1 0`, color, 1.6),
    fillPath('M-16 -12Q-6 -17 -3 -25H3Q6 -17 16 -12ZM-11 15H11L12 20H-12Z', color),
  ]);
}

/** A lantern that hangs from a crook, standing on the origin and 150 units tall. */
export function drawLanternPost(color: string): Markup {
  return [
    drawLantern([30, -98], 0.9, color),
    strokePath('M0 0V-128C0 -156 32 -156 30 -127', color, 4),
  ];
}

export function drawWindow(box: Box, frameColor: string): Markup {
  const [x, y, width, height] = box;
  const [centerX, centerY] = [x + width / 2, y + height / 2];
  return [
    drawGlow([centerX, centerY], [width * 2.3, height * 1.9], LIGHT.amber, 0.45),
    fillBox(box, createVerticalGradient([y, y + height], LIGHT.amber, LIGHT.gold, '#ffeab0')),
    strokePath(
      `M${centerX} ${y}v${height}M${x} ${y + height * 0.42}h${width}`,
      frameColor,
      width * 0.09,
    ),
  ];
}

/** Sparks, fireflies or gold dust. */
export function drawSparks(random: Random, box: Box, count: number): Markup {
  return createSequence(count, () => {
    const center = getRandomPoint(random, box);
    const radius = random(0.9, 2.6);
    return [
      drawGlow(center, [radius * 5, radius * 5], LIGHT.amber, 0.4),
      fillCircle(center, radius, '#ffe9b0', random(0.6, 1)),
    ];
  });
}

/** A camp fire on the origin, 170 units tall. */
export function drawFire(logColor: string): Markup {
  const flamePath =
    'M-34 0C-62 -24 -52 -56 -40 -82C-38 -68 -33 -60 -27 -56C-34 -96 -2 -118 -4 -170C22 -142 28 -116 22 -88C32 -94 37 -104 38 -116C58 -84 44 -64 50 -44C55 -26 46 -8 34 0Z';
  return [
    drawHalo([0, -56], 230),
    fillPath(flamePath, createVerticalGradient([-170, 0], LIGHT.ember, LIGHT.amber)),
    placeMarkup({ x: 0, y: 0, scale: 0.72, isMirrored: true }, fillPath(flamePath, LIGHT.gold)),
    placeMarkup({ x: 0, y: 0, scale: 0.44 }, fillPath(flamePath, LIGHT.core)),
    strokePath('M-48 9L14 -6M50 9L-12 -5M-12 14L4 -4', logColor, 9),
  ];
}
