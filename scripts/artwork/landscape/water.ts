import { mixColors } from '../core/color';
import {
  CANVAS_BOTTOM,
  CANVAS_WIDTH,
  createSequence,
  getRandomPoint,
  type Box,
  type Point,
} from '../core/geometry';
import type { Random } from '../core/random';
import {
  applyClip,
  applyFilter,
  applyOpacity,
  createElement,
  createVerticalGradient,
  drawGlow,
  fillBox,
  fillPath,
  type Markup,
} from '../core/svg';
import { LIGHT, type Palette } from '../palettes';

function toGlintPath([x, y]: Point, radius: number, thickness: number): string {
  return `M${x - radius} ${y}q${radius} ${-thickness} ${radius * 2} 0q${-radius} ${thickness} ${-radius * 2} 0Z`;
}

/** Horizontal glints, longer towards the viewer. */
export function drawRipples(random: Random, box: Box, color: string, count: number): Markup {
  return createSequence(count, () => {
    const center = getRandomPoint(random, box);
    const nearness = 0.4 + (center[1] - box[1]) / box[3];
    return fillPath(
      toGlintPath(center, random(10, 70) * nearness, 2.6 * nearness),
      color,
      random(0.15, 0.55),
    );
  });
}

/** Mirrors `markup` at `waterlineY` and distorts it with waves. */
export function drawReflection(waterlineY: number, opacity: number, markup: Markup): Markup {
  const waves = [
    createElement('feTurbulence', {
      type: 'fractalNoise',
      baseFrequency: '0.005 0.14',
      numOctaves: 2,
    }),
    // A constant green channel removes the vertical displacement.
    createElement('feColorMatrix', { values: '1 0 0 0 0 0 0 0 0 0.5 0 0 0 0 0 0 0 0 0 1' }),
    createElement('feDisplacementMap', {
      in: 'SourceGraphic',
      scale: 26,
      xChannelSelector: 'R',
      yChannelSelector: 'G',
    }),
    createElement('feGaussianBlur', { stdDeviation: '1.6 0.7' }),
  ];
  const mirrored = createElement(
    'g',
    { transform: `matrix(1 0 0 -1 0 ${waterlineY * 2})` },
    markup,
  );
  const waterPath = `M0 ${waterlineY}H${CANVAS_WIDTH}V${CANVAS_BOTTOM}H0Z`;
  return applyClip(waterPath, applyOpacity(opacity, applyFilter(waves, mirrored)));
}

/** Draws `shore` and, below `waterlineY`, still water that mirrors it. */
export function drawLake(
  random: Random,
  palette: Palette,
  waterlineY: number,
  shore: Markup,
): Markup {
  const { horizon, sky } = palette;
  const surface = createVerticalGradient(
    [waterlineY, waterlineY + 380],
    horizon,
    mixColors(horizon, sky, 0.45),
    sky,
  );
  return [
    shore,
    fillBox([0, waterlineY, CANVAS_WIDTH, CANVAS_BOTTOM - waterlineY], surface),
    drawReflection(waterlineY, 0.55, applyClip(`M0 0H${CANVAS_WIDTH}V${waterlineY}H0Z`, shore)),
    drawGlow([540, waterlineY], [700, 7], horizon, 0.8),
    drawRipples(random, [0, waterlineY + 6, CANVAS_WIDTH, 320], horizon, 70),
  ];
}

/** The broken streak that a lamp casts on water, starting at the given point. */
export function drawLightStreak(random: Random, [x, y]: Point, length: number): Markup {
  return [
    drawGlow([x, y + length * 0.45], [54, length * 0.7], LIGHT.amber, 0.5),
    createSequence(Math.round(length / 7), (index) =>
      fillPath(
        toGlintPath([x + random(-9, 9), y + index * 7], random(8, 24 + index), 3.4),
        LIGHT.gold,
        1 - (index * 6) / length,
      ),
    ),
  ];
}
