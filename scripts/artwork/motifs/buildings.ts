import { mixColors } from '../core/color';
import { createSequence, type Point } from '../core/geometry';
import {
  applyBlur,
  createFade,
  createVerticalGradient,
  fillBox,
  fillCircle,
  fillPath,
  placeMarkup,
  strokePath,
  type Markup,
} from '../core/svg';
import { LIGHT, type Palette } from '../palettes';
import { drawLightPool, drawWindow } from './lights';

export function drawSmoke([x, y]: Point, color: string): Markup {
  const path =
    'M-4 0C-14 -30 14 -44 6 -70C0 -96 30 -116 70 -128C44 -104 30 -92 32 -68C32 -40 0 -28 4 0Z';
  return placeMarkup({ x, y }, applyBlur(3, fillPath(path, createFade([-130, 0], color, 0.6))));
}

/** A snowed-in house in three-quarter view. The origin is the base of the gable wall's centre. */
export function drawHouse(palette: Palette, length: number): Markup {
  const { silhouette, shade, snow } = palette;
  const wallColor = mixColors(silhouette, '#6a4030', 0.4);
  const chimneyX = length * 0.62;
  const roofPath = `M-2 -143Q${length / 2} -139 ${length} -141q8 0 14 8L${length + 74} -68q5 11 -8 11Q${length / 2 + 66} -50 72 -55Q62 -56 58 -64L0 -126L-62 -62q-14 5 -14 -7Q-44 -106 -2 -143Z`;
  return [
    drawLightPool([length * 0.3, 14], 120 + length * 0.6),
    fillPath(`M56 2V-70H${length + 60}V0Z`, mixColors(silhouette, wallColor, 0.35)),
    fillPath('M-57 2V-70L0 -132L57 -70V2Z', wallColor),
    strokePath(
      createSequence(6, (index) => `M-56 ${-9 - index * 11}h112`).join(''),
      silhouette,
      1.2,
      0.55,
    ),
    strokePath(`M-66 -58L0 -126L64 -56H${length + 64}`, silhouette, 8),
    [-38, 14].map((x) => drawWindow([x, -50, 24, 28], silhouette)),
    drawWindow([-8, -98, 16, 20], silhouette),
    createSequence(Math.floor(length / 44), (index) =>
      drawWindow([76 + index * 42, -42, 17, 22], silhouette),
    ),
    fillPath(
      roofPath,
      createVerticalGradient(
        [-150, -30],
        mixColors(snow, '#ffffff', 0.35),
        snow,
        mixColors(snow, shade, 0.55),
      ),
    ),
    createSequence(Math.floor(length / 13), (index) =>
      fillPath(
        `M${76 + index * 12.5} -56l2 ${7 + ((index * 7) % 9)}l2 -${7 + ((index * 7) % 9)}Z`,
        snow,
        0.8,
      ),
    ),
    drawSmoke([chimneyX + 9, -162], snow),
    fillPath(`M${chimneyX} -160h18v40l-18 -8Z`, wallColor),
    strokePath(`M${chimneyX} -161h18`, snow, 7),
    fillPath(
      `M-84 8Q-56 -12 -24 -2T40 -2T${length} -2Q${length + 56} -14 ${length + 90} 8Z`,
      createFade([9, -6], mixColors(snow, LIGHT.gold, 0.2)),
    ),
  ];
}

/** A church tower with an onion dome, standing on the origin and 340 units tall. */
export function drawSteeple({ silhouette, shade, snow }: Palette): Markup {
  const domePath =
    'M-30 -196C-54 -226 -30 -248 -12 -260C-4 -268 -2 -290 0 -312C2 -290 4 -268 12 -260C30 -248 54 -226 30 -196Z';
  return [
    fillBox(
      [-30, -196, 60, 200],
      createVerticalGradient([-196, 0], mixColors(shade, snow, 0.4), '#e8c89c'),
    ),
    fillBox([12, -196, 18, 200], silhouette, 0.45),
    fillPath(domePath, silhouette),
    fillPath(
      'M-38 -220C-36 -240 -22 -250 -10 -260L-2 -282C0 -256 10 -252 26 -243C4 -246 -18 -240 -38 -220Z',
      snow,
    ),
    strokePath('M-34 -195H34M-31 -132H31M0 -310V-338M-8 -328H8', silhouette, 4),
    [-20, -4].map((x) => fillPath(`M${x} -146v-26a5.500 6 0 0 1 11 0v26Z`, silhouette)),
    fillCircle([-8, -106], 13, silhouette),
    fillCircle([-8, -106], 10.5, LIGHT.gold),
    strokePath('M-8 -114v8l5 3', silhouette, 1.8),
  ];
}

/** A smock mill, standing on the origin. The hub is 170 units high. */
export function drawWindmill(color: string): Markup {
  const slats = createSequence(8, (index) => `M0 ${-34 - index * 15}h27`).join('');
  const sail = [
    fillBox([0, -139, 27, 105], color, 0.3),
    strokePath('M0 0V-146', color, 4.5),
    strokePath(`${slats}M27 -34V-139M13 -34V-139`, color, 1.7),
  ];
  return [
    fillPath(
      'M-52 6L-46 -46Q-30 -100 -26 -158H-31C-30 -198 30 -198 31 -158H26Q30 -100 46 -46L52 6Z',
      color,
    ),
    strokePath(
      'M-68 -48H68M-68 -61H68M-68 -48V-61M68 -48V-61M-55 -48V-61M55 -48V-61M-66 -48L-46 -22M66 -48L46 -22',
      color,
      2.6,
    ),
    drawWindow([-7, -104, 14, 19], color),
    drawWindow([-10, -32, 20, 28], color),
    createSequence(4, (index) => placeMarkup({ x: 0, y: -170, rotation: 38 + index * 90 }, sail)),
  ];
}

/** A picket fence with snow caps between two points, shrinking towards `end`. */
export function drawFence(start: Point, end: Point, { silhouette, snow }: Palette): Markup {
  const [width, rise] = [end[0] - start[0], end[1] - start[1]];
  const posts = createSequence(6, (index) => {
    const ratio = (index / 5) ** 0.85;
    const placement = {
      x: start[0] + width * ratio,
      y: start[1] + rise * ratio,
      scale: 1 - ratio * 0.5,
      rotation: ((index * 5) % 9) - 4,
    };
    return placeMarkup(placement, [
      fillBox([-5, -64, 10, 66], silhouette),
      strokePath('M-3 -66h6', snow, 8),
    ]);
  });
  const rails = [48, 22].map(
    (height) => `M${start[0]} ${start[1] - height}L${end[0]} ${end[1] - height / 2}`,
  );
  return [strokePath(rails.join(''), silhouette, 4), posts];
}
