import { mixColors } from '../core/color';
import {
  createSequence,
  getPolarPoint,
  interpolate,
  type Point,
  type Profile,
  type Range,
} from '../core/geometry';
import type { Random } from '../core/random';
import {
  createVerticalGradient,
  drawGlow,
  fillCircle,
  fillPath,
  strokePath,
  toPolygonPath,
  type Markup,
  type Paint,
} from '../core/svg';
import type { Palette } from '../palettes';

export interface Tree {
  x: number;
  y: number;
  height: number;
}

/** A single polygon, for firs that are too distant to show branches. */
function toDistantFirPath(random: Random, { x, y, height }: Tree): string {
  const tierCount = Math.round(Math.min(13, 4 + height / 14));
  const radius = height * random(0.17, 0.23);
  const createSide = (direction: number): Point[] =>
    createSequence(tierCount, (index): Point[] => {
      const ratio = (index + 1) / tierCount;
      const reach = direction * radius * ratio * random(0.8, 1.2);
      const tipY = y - height * (1 - ratio * 0.94) + random(-0.015, 0.015) * height;
      return [
        [x + reach, tipY],
        [x + reach * 0.42, tipY - height * 0.012],
      ];
    }).flat();
  return toPolygonPath([
    [x, y - height],
    ...createSide(1),
    [x, y + height * 0.2],
    ...createSide(-1).reverse(),
  ]);
}

export function drawForest(
  random: Random,
  profile: Profile,
  paint: Paint,
  heights: Range,
  [left, right]: Range = [-20, 1100],
): Markup {
  const count = Math.round((right - left) / (heights[0] * 0.26));
  const paths = createSequence(count, (index) => {
    const x = interpolate(left, right, (index + random(-0.6, 0.6)) / count);
    const edgeScale = Math.min(1, 0.5 + Math.min(x - left, right - x) / 140);
    const isAtCanvasEdge = x < 60 || x > 1020;
    const height = random(...heights) * (isAtCanvasEdge ? 1 : edgeScale);
    return toDistantFirPath(random, { x, y: profile(x) + random(0.05, 0.3) * height, height });
  });
  return fillPath(paths.join(''), paint);
}

function drawFirBranch(
  random: Random,
  [x, y]: Point,
  reach: number,
  droop: number,
  color: string,
  snowPaint?: Paint,
): Markup {
  const thickness = droop * 0.56 + 2;
  const getEdgePoint = (ratio: number, offset: number): Point => [
    x + reach * ratio,
    y + droop * Math.sin(ratio * 1.75) + offset,
  ];
  const upperEdge = createSequence(9, (index) => getEdgePoint(index / 8, 0));
  const needleCount = 2 * Math.round(3 + Math.abs(reach) / 12);
  const needles = createSequence(needleCount, (index) => {
    const ratio = 1 - (index + 1) / needleCount;
    const length = index % 2 === 0 ? random(0.9, 1.5) : random(0.45, 0.7);
    return getEdgePoint(
      ratio + (index % 2 === 0 ? 0.03 : 0),
      thickness * length * (1.1 - ratio) ** 0.7,
    );
  });
  const branch = fillPath(toPolygonPath([...upperEdge, ...needles]), color);
  if (!snowPaint) return branch;
  const [start, phase] = [random(0.08, 0.35), random(0, 6)];
  const createSnowEdge = (depth: number): Point[] =>
    createSequence(17, (index) => {
      const lumps = 1 + 0.3 * Math.sin(index * 1.1 + phase);
      const offset = depth * thickness * Math.sin((index / 16) * Math.PI) ** 0.7 * lumps;
      return getEdgePoint(interpolate(start, 1, index / 16), offset);
    });
  const snow = toPolygonPath([...createSnowEdge(-0.12), ...createSnowEdge(0.24).reverse()]);
  return [branch, fillPath(snow, snowPaint)];
}

export function drawFir(
  random: Random,
  { x, y, height }: Tree,
  color: string,
  snowPaint?: Paint,
): Markup {
  const tierCount = Math.round(7 + height / 40);
  const spacing = height / tierCount;
  const top = y - height;
  const trunk = toPolygonPath([
    [x, top],
    [x + height * 0.011, y],
    [x - height * 0.011, y],
  ]);
  const core = toPolygonPath([
    [x, top + spacing * 0.4],
    [x + height * 0.055, y - height * 0.1],
    [x - height * 0.055, y - height * 0.1],
  ]);
  const tiers = createSequence(tierCount, (index) => {
    const ratio = 1 - index / tierCount;
    const radius = height * (0.008 + 0.26 * ratio);
    return [-1, 1, random(-0.65, -0.3), random(0.3, 0.65)].map((direction) => {
      const origin: Point = [x, top + height * ratio * 0.89 + random(-0.25, 0.25) * spacing];
      const droop = spacing * (0.35 + ratio * 1.1) * (Math.abs(direction) < 1 ? 1.3 : 1);
      return drawFirBranch(
        random,
        origin,
        direction * radius * random(0.8, 1.12),
        droop,
        color,
        snowPaint,
      );
    });
  });
  return [fillPath(trunk, color), fillPath(core, color), tiers];
}

/** A deciduous tree. `drawTip` adds foliage at the end of each twig. */
export function drawBranchingTree(
  random: Random,
  { x, y, height }: Tree,
  color: string,
  drawTip: (tip: Point) => Markup = () => '',
): Markup {
  const drawLimb = (
    start: Point,
    angle: number,
    length: number,
    width: number,
    depth: number,
  ): Markup => {
    const end = getPolarPoint(start, length, angle);
    const middle = getPolarPoint(start, length / 2, angle + random(-16, 16));
    const radii = [1, 0.72, 0.64].map((ratio) => Math.max(width * ratio, 0.8) / 2);
    const getEdge = (side: number): Point[] =>
      [start, middle, end].map((point, index) =>
        getPolarPoint(point, radii[index] ?? 0, angle + side * 90),
      );
    const [left, right] = [getEdge(-1), getEdge(1).reverse()];
    const limb = [
      fillPath(`M${left[0]}Q${left[1]} ${left[2]}L${right[0]}Q${right[1]} ${right[2]}Z`, color),
      depth > 2 ? fillCircle(end, width * 0.32, color) : '',
    ];
    if (depth === 0) return [limb, drawTip(end)];
    const turns = [random(-42, -18), random(18, 42), ...(depth % 2 === 0 ? [random(-9, 9)] : [])];
    return [
      limb,
      turns.map((turn) =>
        drawLimb(end, angle * 0.9 + turn, length * random(0.62, 0.82), width * 0.62, depth - 1),
      ),
    ];
  };
  return [
    drawGlow([x, y], [height * 0.16, height * 0.025], color, 0.8),
    drawLimb([x, y], random(-2, 2), height * 0.27, height * 0.066, 6),
  ];
}

/** Blades of grass or reed that fan out from one root. */
export function drawGrass(random: Random, { x, y, height }: Tree, color: string): Markup {
  return createSequence(11, () => {
    const rootX = x + random(-0.14, 0.14) * height;
    const [lean, length] = [(rootX - x) * 2 + random(-0.2, 0.25) * height, height * random(0.5, 1)];
    const width = 1 + height / 60;
    return fillPath(
      `M${rootX} ${y}q0 ${-length * 0.6} ${lean} ${-length}Q${rootX + width} ${y - length * 0.6} ${rootX + width} ${y}Z`,
      color,
    );
  });
}

type FirPlacement = readonly [x: number, y: number, height: number];

/** Snow-laden foreground firs, in paint order. */
export function drawFirs(
  random: Random,
  palette: Palette,
  placements: readonly FirPlacement[],
): Markup {
  const snowPaint = createVerticalGradient(
    [730, 1000],
    mixColors(palette.silhouette, palette.sky, 0.85),
    mixColors(palette.shade, palette.snow, 0.22),
  );
  return placements.map(([x, y, height]) => [
    drawGlow([x, y + 4], [height * 0.4, height * 0.07], palette.silhouette, 0.6),
    drawFir(random, { x, y, height }, palette.silhouette, snowPaint),
  ]);
}

/** Reeds with bulrushes in both lower corners, rooted at `y`. */
export function drawReedBanks(random: Random, y: number, color: string): Markup {
  return createSequence(14, (index) => {
    const inset = Math.floor(index / 2) * 32;
    const x = index % 2 === 0 ? inset : 1080 - inset;
    const height = random(270, 350) - inset * 0.9;
    const [tipX, tipY] = [x + random(-22, 22), y - height];
    return [
      drawGrass(random, { x, y: y + 60, height }, color),
      strokePath(`M${x} ${y + 60}Q${x} ${y - height / 2} ${tipX} ${tipY}v-46`, color, 2.2),
      strokePath(`M${tipX} ${tipY}v-28`, color, 9),
    ];
  });
}
