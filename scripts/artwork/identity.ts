import { createSequence, getPolarPoint } from './core/geometry';
import type { ImageDefinition } from './core/render';
import {
  createVerticalGradient,
  drawGlow,
  fillBox,
  fillPath,
  placeMarkup,
  type Markup,
  type Paint,
} from './core/svg';
import { ICON_FORMAT } from './formats';
import { LIGHT } from './palettes';

function toStarPath(radius: number): string {
  const waist = radius * 0.17;
  return `M0 ${-radius}Q${waist} ${-waist} ${radius} 0Q${waist} ${waist} 0 ${radius}Q${-waist} ${waist} ${-radius} 0Q${-waist} ${-waist} 0 ${-radius}Z`;
}

/** The inner cone runs against the outline's direction, which cuts it out. */
const FLAME_PATH =
  'M16 -190C6 -120 92 -70 92 14C92 70 52 104 0 104C-52 104 -92 70 -92 14C-92 -70 -40 -136 16 -190ZM2 -28C-14 0 -36 22 -36 48C-36 70 -20 82 0 82C20 82 36 70 36 48C36 20 6 2 2 -28Z';
const CANDLE_PATH =
  'M-7 116H7V140Q44 138 62 128Q76 122 76 138V222Q0 252 -76 222V150Q-76 134 -60 137Q-34 141 -7 140Z';

/**
 * A candle in a ring of twelve stars, crowned by a larger thirteenth. It is centred on the origin and
 * has a radius of 420.
 */
function drawMark(basePaint: Paint, accentPaint: Paint): Markup {
  const stars = createSequence(12, (index) => {
    const angle = 37 + index * 26;
    const [x, y] = getPolarPoint([0, 0], 326, angle);
    return placeMarkup({ x, y }, fillPath(toStarPath(50), basePaint));
  });
  return [
    stars,
    fillPath(FLAME_PATH, accentPaint),
    fillPath(CANDLE_PATH, basePaint),
    placeMarkup({ x: 0, y: -322 }, fillPath(toStarPath(98), accentPaint)),
  ];
}

export function drawLuminousMark(): Markup {
  return [
    drawGlow([0, 0], [290, 310], LIGHT.gold, 0.3),
    drawMark('#eef1ec', createVerticalGradient([-190, 104], '#fff0c0', '#f8d88c', '#eaae50')),
  ];
}

function drawIconBackground(): Markup {
  return fillBox(
    [-512, -512, 1024, 1024],
    createVerticalGradient([-512, 512], '#07161e', '#0e3236', '#1f5a50'),
  );
}

const WHITE = '#ffffff';

/** Android masks adaptive icons to the central 66 of 108 dp, a radius of 313 here. */
const SAFE_ZONE_SCALE = 0.68;

function defineLayer(name: string, scale: number, markup: Markup): ImageDefinition {
  const draw = (): Markup => placeMarkup({ x: 0, y: 0, scale }, markup);
  return { ...ICON_FORMAT, path: `icons/${name}.png`, seed: 0, isTransparent: true, draw };
}

export const ICON_DEFINITIONS: ImageDefinition[] = [
  {
    ...defineLayer('icon', 1, [
      drawIconBackground(),
      placeMarkup({ x: 0, y: 16 }, drawLuminousMark()),
    ]),
    isTransparent: false,
  },
  { ...defineLayer('adaptive-background', 1, drawIconBackground()), isTransparent: false },
  defineLayer('adaptive-foreground', SAFE_ZONE_SCALE, drawLuminousMark()),
  defineLayer('adaptive-monochrome', SAFE_ZONE_SCALE, drawMark(WHITE, WHITE)),
  { ...defineLayer('notification', 1.2, drawMark(WHITE, WHITE)), width: 96, height: 96 },
  defineLayer('splash-light', 1, drawMark('#4a6750', '#b8892c')),
  defineLayer('splash-dark', 1, drawMark('#eef1ec', '#e3c27d')),
];
