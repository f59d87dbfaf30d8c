import type { Random } from './random';

export type Point = readonly [x: number, y: number];
export type Range = readonly [min: number, max: number];
export type Box = readonly [x: number, y: number, width: number, height: number];

/** Maps an x coordinate to the y coordinate of a terrain edge. */
export type Profile = (x: number) => number;

/** Every landscape is drawn in these coordinates; each output file is a crop of them. */
export const CANVAS_WIDTH = 1080;
export const CANVAS_BOTTOM = 1900;

export function interpolate(from: number, to: number, ratio: number): number {
  return from + (to - from) * ratio;
}

export function createSequence<Item>(count: number, createItem: (index: number) => Item): Item[] {
  return Array.from({ length: count }, (_, index) => createItem(index));
}

/** `degrees` run clockwise from the top. */
export function getPolarPoint([x, y]: Point, radius: number, degrees: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return [x + Math.sin(radians) * radius, y - Math.cos(radians) * radius];
}

/** The point at `ratio` along a quadratic Bézier curve. */
export function getCurvePoint(start: Point, control: Point, end: Point, ratio: number): Point {
  const getCoordinate = (axis: 0 | 1): number =>
    interpolate(
      interpolate(start[axis], control[axis], ratio),
      interpolate(control[axis], end[axis], ratio),
      ratio,
    );
  return [getCoordinate(0), getCoordinate(1)];
}

export function getRandomPoint(random: Random, [x, y, width, height]: Box): Point {
  return [random(x, x + width), random(y, y + height)];
}

/** A Catmull-Rom curve through `heights`, which are spread evenly over the canvas width. */
export function createProfile(heights: readonly number[]): Profile {
  const lastIndex = heights.length - 1;
  const getHeight = (index: number): number =>
    heights[Math.max(0, Math.min(lastIndex, index))] ?? 0;
  return (x) => {
    const position = (x / CANVAS_WIDTH) * lastIndex;
    const index = Math.floor(position);
    const ratio = position - index;
    const [start, end] = [getHeight(index), getHeight(index + 1)];
    const startSlope = (end - getHeight(index - 1)) / 2;
    const endSlope = (getHeight(index + 2) - start) / 2;
    const quadratic = 3 * (end - start) - 2 * startSlope - endSlope;
    const cubic = 2 * (start - end) + startSlope + endSlope;
    return start + startSlope * ratio + quadratic * ratio ** 2 + cubic * ratio ** 3;
  };
}

/** Adds four octaves of noise, the first with `amplitude`. */
export function roughenProfile(random: Random, profile: Profile, amplitude: number): Profile {
  const octaves = createSequence(4, (octave) =>
    createProfile(
      createSequence(12 * 2 ** octave, () => random(-1, 1) * amplitude * 0.5 ** octave),
    ),
  );
  return (x) => octaves.reduce((y, getOffset) => y + getOffset(x), profile(x));
}

/** Midpoint displacement: `roughness` is the largest offset relative to a segment's length. */
export function createJaggedLine(
  random: Random,
  from: Point,
  to: Point,
  roughness: number,
): Point[] {
  const length = Math.hypot(to[0] - from[0], to[1] - from[1]);
  if (length < 20) return [from, to];
  const middle: Point = [
    (from[0] + to[0]) / 2 + random(-1, 1) * length * roughness,
    (from[1] + to[1]) / 2 + random(-0.5, 0.5) * length * roughness,
  ];
  return [
    ...createJaggedLine(random, from, middle, roughness),
    ...createJaggedLine(random, middle, to, roughness).slice(1),
  ];
}
