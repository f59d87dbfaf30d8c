import { mixColors } from '../core/color';
import {
  CANVAS_BOTTOM,
  CANVAS_WIDTH,
  createProfile,
  createSequence,
  roughenProfile,
  getRandomPoint,
  type Box,
  type Point,
} from '../core/geometry';
import type { Random } from '../core/random';
import {
  createLinearGradient,
  drawGlow,
  fillBox,
  fillCircle,
  fillPath,
  placeMarkup,
  type GradientStop,
  type Markup,
} from '../core/svg';
import type { Palette } from '../palettes';

/** Text can lie anywhere above this y coordinate. */
const TEXT_AREA_BOTTOM = 742;

export function drawSky({ zenith, sky, horizon }: Palette, horizonY = 960): Markup {
  // The slow start of the second section avoids a visible edge below the text area.
  const upperStops = createSequence(8, (index): GradientStop => [
    ((index / 8) * TEXT_AREA_BOTTOM) / horizonY,
    mixColors(zenith, sky, (index / 8) ** 1.7),
  ]);
  const lowerStops = createSequence(9, (index): GradientStop => [
    (TEXT_AREA_BOTTOM + (index / 8) * (horizonY - TEXT_AREA_BOTTOM)) / horizonY,
    mixColors(sky, horizon, 0.35 * (index / 8) + 0.65 * (index / 8) ** 1.7),
  ]);
  const gradient = createLinearGradient([0, 0], [0, horizonY], [...upperStops, ...lowerStops]);
  return fillBox([0, -600, CANVAS_WIDTH, CANVAS_BOTTOM + 600], gradient);
}

export function toSparklePath([x, y]: Point, radius: number): string {
  const waist = radius * 0.13;
  return `M${x} ${y - radius}Q${x + waist} ${y - waist} ${x + radius} ${y}Q${x + waist} ${y + waist} ${x} ${y + radius}Q${x - waist} ${y + waist} ${x - radius} ${y}Q${x - waist} ${y - waist} ${x} ${y - radius}Z`;
}

export function drawSparkle(center: Point, radius: number, color: string): Markup {
  return [
    drawGlow(center, [radius * 1.6, radius * 1.6], color, 0.3),
    fillPath(toSparklePath(center, radius), color),
  ];
}

/** Stars are dimmed towards the centre, where they would read as punctuation. */
export function drawStars(random: Random, box: Box = [0, 0, CANVAS_WIDTH, 840]): Markup {
  return createSequence(Math.round(box[3] * 0.6), () => {
    const center = getRandomPoint(random, box);
    const edgeRatio = (Math.abs(center[0] - 540) / 540) ** 2;
    const magnitude = random(0, 1) ** 3;
    const radius = 0.9 + magnitude * (0.5 + edgeRatio * 1.3);
    return fillCircle(center, radius, '#f2f0ff', 0.16 + (0.2 + edgeRatio * 0.6) * random(0, 1));
  });
}

function drawMilkyWay(random: Random, palette: Palette, rotation: number): Markup {
  const getOffset = (spread: number): number => random(-spread, spread) + random(-spread, spread);
  const hazeColor = mixColors(palette.sky, '#b0c0f0', 0.6);
  const clouds = createSequence(48, (index) =>
    drawGlow(
      [index * 34 - 800, getOffset(80)],
      [random(110, 260), random(60, 150)],
      hazeColor,
      0.036,
    ),
  );
  const stars = createSequence(1100, () =>
    fillCircle(
      [random(-720, 720), getOffset(95)],
      random(0.6, 1.2),
      palette.snow,
      random(0.12, 0.42),
    ),
  );
  return placeMarkup({ x: 540, y: 330, rotation }, [clouds, stars]);
}

/** Thin stratus streaks with tapered ends. */
export function drawClouds(random: Random, box: Box, color: string, opacity: number): Markup {
  return createSequence(9, () => {
    const [x, y] = getRandomPoint(random, box);
    return createSequence(4, () =>
      drawGlow(
        [x + random(-90, 90), y + random(-10, 10)],
        [random(90, 240), random(4, 12)],
        color,
        opacity,
      ),
    );
  });
}

export function drawSnowfall(random: Random, count: number): Markup {
  return createSequence(count, () => {
    const center = getRandomPoint(random, [0, TEXT_AREA_BOTTOM + 60, CANVAS_WIDTH, 600]);
    const radius = 2 + random(0, 1) ** 4 * 6;
    return drawGlow(center, [radius, radius], '#ffffff', random(0.35, 0.9));
  });
}

export function drawNightSky(
  random: Random,
  palette: Palette,
  milkyWayRotation: number,
  horizonY?: number,
): Markup {
  return [
    drawSky(palette, horizonY),
    drawMilkyWay(random, palette, milkyWayRotation),
    drawStars(random),
  ];
}

/** Curtains of northern light, dim enough to lie behind text. */
export function drawAurora(random: Random, heights: readonly number[], color: string): Markup {
  const profile = roughenProfile(random, createProfile(heights), 16);
  const getLength = createProfile(createSequence(26, () => random(110, 290)));
  return createSequence(150, (index) => {
    const x = index * 7.3;
    const length = getLength(x) * random(0.85, 1.15);
    return [
      drawGlow([x, profile(x) - length * 0.55], [random(9, 22), length], color, 0.07),
      drawGlow([x, profile(x)], [30, 50], color, 0.028),
    ];
  });
}
