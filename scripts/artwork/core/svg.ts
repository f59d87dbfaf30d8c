import { createHash } from 'node:crypto';
import { createSequence, type Box, type Point, type Range } from './geometry';

/** SVG markup. Nested arrays are concatenated in paint order. */
export type Markup = string | readonly Markup[];
export type GradientStop = readonly [offset: number, color: string, opacity?: number];

/** A colour, or a gradient with the markup that defines it. */
export type Paint = string | { reference: string; definition: string };
type Attributes = Record<string, string | number>;

export interface Placement {
  x: number;
  y: number;
  scale?: number;
  rotation?: number;
  isMirrored?: boolean;
}

function joinMarkup(markup: Markup): string {
  return typeof markup === 'string' ? markup : markup.map(joinMarkup).join('');
}

export function createElement(tag: string, attributes: Attributes, children: Markup = ''): string {
  const pairs = Object.entries(attributes).map(([name, value]) => ` ${name}="${value}"`);
  return `<${tag}${pairs.join('')}>${joinMarkup(children)}</${tag}>`;
}

/** The id is a content hash, so that drawing functions need no shared counter. */
function createDefinition(
  tag: string,
  attributes: Attributes,
  children: Markup,
): Exclude<Paint, string> {
  const hash = createHash('sha1')
    .update(createElement(tag, attributes, children))
    .digest('hex');
  const id = `id${hash.slice(0, 12)}`;
  return {
    reference: `url(#${id})`,
    definition: createElement(tag, { id, ...attributes }, children),
  };
}

function createStops(stops: readonly GradientStop[]): Markup {
  return stops.map(([offset, color, opacity = 1]) =>
    createElement('stop', { offset, 'stop-color': color, 'stop-opacity': opacity }),
  );
}

export function createLinearGradient(
  [x1, y1]: Point,
  [x2, y2]: Point,
  stops: readonly GradientStop[],
): Paint {
  const attributes = { gradientUnits: 'userSpaceOnUse', x1, y1, x2, y2 };
  return createDefinition('linearGradient', attributes, createStops(stops));
}

export function createVerticalGradient([top, bottom]: Range, ...colors: string[]): Paint {
  const stops = colors.map((color, index): GradientStop => [index / (colors.length - 1), color]);
  return createLinearGradient([0, top], [0, bottom], stops);
}

/** Transparent at the first y coordinate and `opacity` at the second. */
export function createFade([from, to]: Range, color: string, opacity = 1): Paint {
  const stops = createSequence(9, (index): GradientStop => {
    const ratio = index / 8;
    return [ratio, color, opacity * ratio * ratio * (3 - 2 * ratio)];
  });
  return createLinearGradient([0, from], [0, to], stops);
}

function drawShape(tag: string, attributes: Attributes, role: string, paint: Paint): string {
  return typeof paint === 'string'
    ? createElement(tag, { ...attributes, [role]: paint })
    : paint.definition + createElement(tag, { ...attributes, [role]: paint.reference });
}

export function fillPath(path: string, paint: Paint, opacity = 1): string {
  return drawShape('path', { d: path, 'fill-opacity': opacity }, 'fill', paint);
}

export function strokePath(path: string, paint: Paint, width: number, opacity = 1): string {
  const attributes = {
    d: path,
    fill: 'none',
    'stroke-width': width,
    'stroke-opacity': opacity,
    'stroke-linecap': 'round',
    'stroke-linejoin': 'round',
  };
  return drawShape('path', attributes, 'stroke', paint);
}

export function toPolygonPath(points: readonly Point[]): string {
  return `M${points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}Z`;
}

export function toEllipsePath([x, y]: Point, radiusX: number, radiusY = radiusX): string {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`;
}

export function fillCircle(center: Point, radius: number, paint: Paint, opacity = 1): string {
  return fillPath(toEllipsePath(center, radius), paint, opacity);
}

export function fillBox([x, y, width, height]: Box, paint: Paint, opacity = 1): string {
  return fillPath(`M${x} ${y}h${width}v${height}h${-width}Z`, paint, opacity);
}

/** An elliptical light with a Gaussian falloff. */
export function drawGlow(
  center: Point,
  [radiusX, radiusY]: Range,
  color: string,
  opacity: number,
): string {
  const stops = createSequence(11, (index): GradientStop => {
    const ratio = index / 10;
    return [ratio, color, Math.exp(-3 * ratio ** 2) * (1 - ratio ** 2)];
  });
  const gradient = createDefinition('radialGradient', {}, createStops(stops));
  return fillPath(toEllipsePath(center, radiusX, radiusY), gradient, opacity);
}

export function placeMarkup(placement: Placement, markup: Markup): string {
  const { x, y, scale = 1, rotation = 0, isMirrored = false } = placement;
  const transform = `translate(${x} ${y}) rotate(${rotation}) scale(${isMirrored ? -scale : scale} ${scale})`;
  return createElement('g', { transform }, markup);
}

export function applyOpacity(opacity: number, markup: Markup): string {
  return createElement('g', { opacity }, markup);
}

export function applyClip(path: string, markup: Markup): string {
  const clip = createDefinition('clipPath', {}, createElement('path', { d: path }));
  return clip.definition + createElement('g', { 'clip-path': clip.reference }, markup);
}

export function applyFilter(primitives: Markup, markup: Markup): string {
  const region = { x: '-50%', y: '-50%', width: '200%', height: '200%' };
  const attributes = { ...region, 'color-interpolation-filters': 'sRGB' };
  const filter = createDefinition('filter', attributes, primitives);
  return filter.definition + createElement('g', { filter: filter.reference }, markup);
}

export function applyBlur(radius: number, markup: Markup): string {
  return applyFilter(createElement('feGaussianBlur', { stdDeviation: radius }), markup);
}
