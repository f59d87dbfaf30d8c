import { getMoonPath, type MoonPhase } from '../domain/moon';
import { widgetColors } from '../theme/widgetColors';

export interface SceneSize {
  width: number;
  height: number;
}

const CORNER_RADIUS = 20;
const FIR_SPACING = 7;

/** As fractions of the width and height, with the radius in dp. */
const STARS = [
  [0.1, 0.12, 1],
  [0.24, 0.2, 0.6],
  [0.37, 0.08, 0.7],
  [0.5, 0.17, 1],
  [0.62, 0.07, 0.6],
  [0.44, 0.29, 0.7],
] as const;

function createSvg({ width, height }: SceneSize, content: string): string {
  const size = `width="${width}" height="${height}" viewBox="0 0 ${width} ${height}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${size}>${content}</svg>`;
}

function drawStars({ width, height }: SceneSize): string {
  const circles = STARS.map(
    ([x, y, radius]) => `<circle cx="${x * width}" cy="${y * height}" r="${radius}"/>`,
  );
  return `<g fill="${widgetColors.text}" opacity="0.6">${circles.join('')}</g>`;
}

function drawRidges({ width, height }: SceneSize): string {
  return `<g transform="scale(${width / 100} ${height / 100})">
    <path fill="${widgetColors.farRidge}" d="M0 74Q18 62 38 71T74 64T100 62V100H0Z"/>
    <path fill="${widgetColors.nearRidge}" d="M0 78Q22 72 46 81T100 76V100H0Z"/>
  </g>`;
}

function drawForest({ width, height }: SceneSize): string {
  const firs = Array.from({ length: Math.ceil(width / FIR_SPACING) + 1 }, (_, index) => {
    // The remainder varies the heights without a random source.
    const firHeight = 16 + ((index * index * 7) % 13);
    return `M${index * FIR_SPACING - 7} ${height}l7 ${-firHeight}l7 ${firHeight}Z`;
  });
  return `<path fill="${widgetColors.forest}" d="${firs.join('')}"/>`;
}

export function createSceneSvg(size: SceneSize): string {
  const bounds = `width="${size.width}" height="${size.height}"`;
  return createSvg(
    size,
    `<defs>
      <linearGradient id="sky" x1="0" y1="0" x2="0" y2="0.8">
        <stop offset="0" stop-color="${widgetColors.skyTop}"/>
        <stop offset="1" stop-color="${widgetColors.skyBottom}"/>
      </linearGradient>
      <clipPath id="corners"><rect ${bounds} rx="${CORNER_RADIUS}"/></clipPath>
    </defs>
    <g clip-path="url(#corners)">
      <rect ${bounds} fill="url(#sky)"/>
      ${drawStars(size)}${drawRidges(size)}${drawForest(size)}
    </g>`,
  );
}

/** The disc takes 60 % of the image; the rest is its glow. */
export function createMoonSvg(phase: MoonPhase): string {
  return createSvg(
    { width: 100, height: 100 },
    `<defs>
      <radialGradient id="glow">
        <stop offset="0.55" stop-color="${widgetColors.moonLit}" stop-opacity="0.16"/>
        <stop offset="1" stop-color="${widgetColors.moonLit}" stop-opacity="0"/>
      </radialGradient>
    </defs>
    <g transform="translate(50 50)">
      <circle r="50" fill="url(#glow)"/>
      <circle r="30" fill="${widgetColors.moonUnlit}"/>
      <path d="${getMoonPath(phase, 30)}" fill="${widgetColors.moonLit}"/>
    </g>`,
  );
}
