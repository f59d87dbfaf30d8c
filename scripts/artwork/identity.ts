import { createSequence, getPolarPoint } from './core/geometry';
import {
  createVerticalGradient,
  drawGlow,
  fillBox,
  fillPath,
  placeMarkup,
  type Markup,
  type Paint,
} from './core/svg';
import { LIGHT } from './palettes';

function toStarPath(radius: number): string {
  const waist = radius * 0.2;
  return `M0 ${-radius}Q${waist} ${-waist} ${radius} 0Q${waist} ${waist} 0 ${radius}Q${-waist} ${waist} ${-radius} 0Q${-waist} ${-waist} 0 ${-radius}Z`;
}

const FIR_HALF_PATH =
  'M0 -190C14 -140 44 -96 84 -66Q62 -58 40 -64C60 -20 92 14 130 38Q96 52 62 42C88 88 126 122 172 146Q100 176 18 156L22 214H0Z';

/**
 * A fir in a ring of twelve stars, crowned by a larger thirteenth. It is centred on the origin and
 * has a radius of 420.
 */
export function drawMark(starPaint: Paint, firPaint: Paint, accentPaint: Paint): Markup {
  const stars = createSequence(12, (index) => {
    const rotation = 37 + index * 26;
    const [x, y] = getPolarPoint([0, 0], 322, rotation);
    return placeMarkup({ x, y, rotation }, fillPath(toStarPath(48), starPaint));
  });
  const firHalf = fillPath(FIR_HALF_PATH, firPaint);
  return [
    stars,
    placeMarkup({ x: 0.5, y: 0, isMirrored: true }, firHalf),
    placeMarkup({ x: -0.5, y: 0 }, firHalf),
    placeMarkup({ x: 0, y: -310 }, fillPath(toStarPath(108), accentPaint)),
  ];
}

export function drawLuminousMark(): Markup {
  return [
    drawGlow([0, -310], [190, 190], LIGHT.gold, 0.4),
    drawMark(
      '#eef1ec',
      createVerticalGradient([-190, 214], '#f6efd6', '#a9c4a6', '#7fa88c'),
      createVerticalGradient([-90, 90], '#ffe9b0', '#e9b552'),
    ),
  ];
}

export function drawIconBackground(): Markup {
  return fillBox(
    [-512, -512, 1024, 1024],
    createVerticalGradient([-512, 512], '#07161e', '#0e3236', '#1f5a50'),
  );
}
