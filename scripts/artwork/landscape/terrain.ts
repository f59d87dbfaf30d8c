import { mixColors } from '../core/color';
import {
  CANVAS_BOTTOM,
  CANVAS_WIDTH,
  createJaggedLine,
  createProfile,
  createSequence,
  getCurvePoint,
  roughenProfile,
  type Point,
  type Profile,
  type Range,
} from '../core/geometry';
import type { Random } from '../core/random';
import {
  applyClip,
  createFade,
  createVerticalGradient,
  drawGlow,
  fillBox,
  fillCircle,
  fillPath,
  toEllipsePath,
  toPolygonPath,
  type Markup,
} from '../core/svg';
import type { Palette } from '../palettes';
import { drawForest } from './trees';

function sampleProfile(profile: Profile): Point[] {
  return createSequence(CANVAS_WIDTH / 4 + 1, (index) => [index * 4, profile(index * 4)]);
}

export function toTerrainPath(profile: Profile): string {
  return toPolygonPath([
    ...sampleProfile(profile),
    [CANVAS_WIDTH, CANVAS_BOTTOM],
    [0, CANVAS_BOTTOM],
  ]);
}

function getProfileRange(profile: Profile): Range {
  const heights = sampleProfile(profile).map(([, y]) => y);
  return [Math.min(...heights), Math.max(...heights)];
}

interface Ridge {
  heights: readonly number[];
  /** 0 is on the horizon and 1 is in the foreground. */
  proximity: number;
  treeHeights?: Range;
}

export function getTerrainColor(
  { horizon, ridge, silhouette }: Palette,
  proximity: number,
): string {
  return proximity < 0.3
    ? mixColors(mixColors(horizon, ridge, 0.5), ridge, proximity / 0.3)
    : mixColors(ridge, silhouette, (proximity - 0.3) / 0.7);
}

/** A ridge, bare or forested, whose base fades into mist. */
export function drawRidge(
  random: Random,
  palette: Palette,
  { heights, proximity, treeHeights }: Ridge,
): Markup {
  const profile = roughenProfile(random, createProfile(heights), treeHeights ? 5 : 14);
  const [top, bottom] = getProfileRange(profile);
  const color = getTerrainColor(palette, proximity);
  const mistColor = mixColors(color, palette.horizon, 0.55 - proximity * 0.35);
  const paint = createVerticalGradient([(top * 2 + bottom) / 3, bottom + 70], color, mistColor);
  return [
    fillPath(toTerrainPath(profile), paint),
    treeHeights ? drawForest(random, profile, paint, treeHeights) : '',
  ];
}

interface Peak {
  summit: Point;
  baseY: number;
  /** 0 keeps the lit face as dark as the ridge colour; 1 makes it snow. */
  brightness: number;
}

/** An alpine peak lit from the left, with spurs that cast shadows. */
export function drawPeak(
  random: Random,
  palette: Palette,
  { summit, baseY, brightness }: Peak,
): Markup {
  const [x, y] = summit;
  const height = baseY - y;
  const leftEdge = createJaggedLine(random, summit, [x - height * random(1.15, 1.5), baseY], 0.11);
  const rightEdge = createJaggedLine(random, summit, [x + height * random(1.15, 1.5), baseY], 0.11);
  const spine = createJaggedLine(random, summit, [x + height * random(0, 0.3), baseY], 0.24);
  const outline = toPolygonPath([...leftEdge, [x, baseY + 200], ...[...rightEdge].reverse()]);
  const shadowColor = mixColors(palette.ridge, palette.zenith, 0.42);
  // Snow only brightens below the text area.
  const litPaint = createVerticalGradient(
    [738, 810],
    mixColors(palette.sky, palette.ridge, 0.5),
    mixColors(palette.ridge, palette.snow, brightness),
  );
  const drawSpurs = (
    edge: Point[],
    direction: number,
    paint: typeof litPaint,
    opacity: number,
  ): Markup =>
    createSequence(6, (index) => {
      const start = edge[Math.floor(((index + random(0.3, 1)) / 8) * edge.length)] ?? summit;
      const length = height * random(0.2, 0.42);
      const end: Point = [start[0] + direction * length * random(0.2, 0.6), start[1] + length];
      const corner: Point = [
        start[0] + length * 0.2 + direction * length * 0.15,
        start[1] + length * 0.4,
      ];
      const points = [
        ...createJaggedLine(random, start, end, 0.16),
        ...createJaggedLine(random, end, corner, 0.16),
      ];
      return fillPath(toPolygonPath(points), paint, opacity);
    });
  return applyClip(outline, [
    fillPath(outline, shadowColor),
    fillPath(
      toPolygonPath([[x - height * 2, y - 30], [x, y - 30], ...spine, [x - height * 2, baseY]]),
      litPaint,
    ),
    drawSpurs(leftEdge, -0.4, shadowColor, 0.7),
    drawSpurs(spine, -1.4, shadowColor, 0.55),
    drawSpurs(rightEdge, 0.5, litPaint, 0.35),
    fillBox(
      [0, y, CANVAS_WIDTH, height + 200],
      createFade([y + height * 0.4, baseY], mixColors(palette.ridge, palette.horizon, 0.7)),
    ),
  ]);
}

/** A snow field with wind ripples and glitter. `darkness` runs from 0 (lit) to 1 (shadow). */
export function drawSnowField(
  random: Random,
  palette: Palette,
  heights: readonly number[],
  darkness: number,
): Markup {
  const profile = roughenProfile(random, createProfile(heights), 2.5);
  const [top, bottom] = getProfileRange(profile);
  const crestColor = mixColors(palette.snow, palette.shade, darkness);
  const baseColor = mixColors(palette.shade, palette.silhouette, darkness * 0.75);
  const ripples = createSequence(16, (index) => {
    const [x, depth, length] = [random(-100, 1000), random(14, 170), random(110, 300)];
    const createEdge = (thickness: number): Point[] =>
      createSequence(15, (step) => {
        const stepX = x + (length * step) / 14;
        return [stepX, profile(stepX) + depth + thickness * Math.sin((step / 14) * Math.PI) ** 2];
      });
    const path = toPolygonPath([...createEdge(-4), ...createEdge(random(0, 6)).reverse()]);
    return fillPath(path, index % 2 === 0 ? crestColor : baseColor, 0.22);
  });
  const glitter = createSequence(110, () => {
    const x = random(0, CANVAS_WIDTH);
    return fillCircle(
      [x, profile(x) + random(6, 130)],
      random(0.6, 1.5),
      palette.snow,
      random(0.2, 0.7),
    );
  });
  return [
    fillPath(
      toTerrainPath(profile),
      createVerticalGradient([top, bottom + 190], crestColor, baseColor),
    ),
    ripples,
    glitter,
  ];
}

export function drawMist(random: Random, y: number, color: string, opacity: number): Markup {
  return createSequence(9, (index) =>
    drawGlow(
      [index * 135 + random(-60, 60), y + random(-16, 16)],
      [random(160, 300), random(20, 46)],
      color,
      opacity,
    ),
  );
}

/** Blends the foreground into `color` between the two y coordinates. */
export function drawGroundFade(color: string, range: Range = [1190, 1470]): Markup {
  return fillBox([0, range[0], CANVAS_WIDTH, CANVAS_BOTTOM - range[0]], createFade(range, color));
}

/** A line of footprints along the quadratic curve from `start` (near) to `end` (far). */
export function drawFootprints(start: Point, control: Point, end: Point, color: string): Markup {
  return createSequence(16, (index) => {
    const ratio = (index / 15) ** 0.8;
    const [x, y] = getCurvePoint(start, control, end, ratio);
    const size = 11 - ratio * 6;
    const side = index % 2 === 0 ? 0.6 : -0.6;
    return fillPath(
      toEllipsePath([x + side * size, y + side * size * 0.7], size, size * 0.36),
      color,
      0.65,
    );
  });
}
