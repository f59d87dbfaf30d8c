import type { Box } from './core/geometry';
import type { Random } from './core/random';
import type { ImageDefinition } from './core/render';
import { applyClip, placeMarkup, toEllipsePath, type Markup } from './core/svg';
import { drawIconBackground, drawLuminousMark, drawMark } from './identity';
import { drawMilkyWay, drawSky, drawStars } from './landscape/sky';
import { drawGroundFade, drawPeak, drawRidge, drawSnowField } from './landscape/terrain';
import { drawFir } from './landscape/trees';
import { PALETTES, type Palette } from './palettes';

const drawLandscape =
  (palette: Palette, groundColor = palette.silhouette) =>
  (random: Random): Markup => [
    drawSky(palette),
    drawMilkyWay(random, palette, -30),
    drawStars(random),
    drawPeak(random, palette, { summit: [300, 760], baseY: 1020, brightness: 0.7 }),
    drawPeak(random, palette, { summit: [780, 800], baseY: 1020, brightness: 0.7 }),
    drawRidge(random, palette, { heights: [940, 980, 1000, 950], proximity: 0.3 }),
    drawRidge(random, palette, {
      heights: [1010, 1060, 1050, 1000],
      proximity: 0.6,
      treeHeights: [40, 75],
    }),
    drawSnowField(random, palette, [1100, 1080, 1110, 1090], 0.1),
    drawSnowField(random, palette, [1180, 1220, 1210, 1160], 0.5),
    drawFir(random, { x: 80, y: 1290, height: 520 }, palette.silhouette, palette.shade),
    drawFir(random, { x: 980, y: 1260, height: 380 }, palette.silhouette, palette.shade),
    drawGroundFade(groundColor, [1170, 1350]),
  ];
const P = PALETTES;
const define = (
  path: string,
  width: number,
  height: number,
  viewBox: Box,
  draw: ImageDefinition['draw'],
  isTransparent = false,
): ImageDefinition => ({
  path,
  width,
  height,
  viewBox,
  draw,
  seed: path.length + path.charCodeAt(path.length - 6),
  isTransparent,
});
const SCENE: Box = [0, 0, 1080, 1350];
const ICON: Box = [-512, -512, 1024, 1024];
const scale = (factor: number, markup: Markup): Markup =>
  placeMarkup({ x: 0, y: 0, scale: factor }, markup);

export const IMAGE_DEFINITIONS: ImageDefinition[] = [
  ...[
    P.deepBlue,
    P.violet,
    P.firGreen,
    P.plum,
    P.petrol,
    P.peach,
    P.olive,
    P.wine,
    P.indigo,
    P.amber,
    P.silver,
    P.firstLight,
  ].flatMap((palette, index) => {
    const name = `night-${String(index + 1).padStart(2, '0')}.webp`;
    return [
      define(`nights/${name}`, 1080, 1350, SCENE, drawLandscape(palette)),
      define(`tiles/${name}`, 330, 440, [135, 470, 810, 1080], drawLandscape(palette)),
    ];
  }),
  ...Object.entries({
    'preparation-light': drawLandscape(P.paleSage, '#f4f5f2'),
    'preparation-dark': drawLandscape(P.spruce, '#0c1416'),
    'reflection-light': drawLandscape(P.paleRose, '#f4f5f2'),
    'reflection-dark': drawLandscape(P.slate, '#0c1416'),
    onboarding: drawLandscape(P.spruce),
    purchase: drawLandscape(P.peach),
    thirteenth: drawLandscape(P.sunrise),
  }).map(([name, draw]) => define(`scenes/${name}.webp`, 1080, 1350, SCENE, draw)),
  define('scenes/release.webp', 900, 1950, [180, -150, 720, 1560], drawLandscape(P.teal)),
  ...Object.entries({
    roots: P.moss,
    body: P.lagoon,
    closeness: P.rose,
    work: P.copper,
    courage: P.deepBlue,
    farewell: P.violet,
    joy: P.summer,
    stillness: P.silver,
  }).flatMap(([name, palette]) => [
    define(`cards/${name}.webp`, 720, 1010, SCENE, drawLandscape(palette)),
    define(`thumbnails/${name}.webp`, 240, 336, SCENE, drawLandscape(palette)),
  ]),
  define('cards/back.webp', 720, 1010, ICON, () => [
    drawIconBackground(),
    scale(0.6, drawLuminousMark()),
  ]),
  ...['journal', 'cards', 'board', 'archive', 'search', 'error'].map((name) =>
    define(
      `illustrations/${name}.webp`,
      400,
      400,
      [240, 650, 600, 600],
      (random) => applyClip(toEllipsePath([540, 950], 296), drawLandscape(P.spruce)(random)),
      true,
    ),
  ),
  define('icons/icon.png', 1024, 1024, ICON, () => [drawIconBackground(), drawLuminousMark()]),
  define('icons/adaptive-background.png', 1024, 1024, ICON, drawIconBackground),
  define(
    'icons/adaptive-foreground.png',
    1024,
    1024,
    ICON,
    () => scale(0.7, drawLuminousMark()),
    true,
  ),
  define(
    'icons/adaptive-monochrome.png',
    1024,
    1024,
    ICON,
    () => scale(0.7, drawMark('#fff', '#fff', '#fff')),
    true,
  ),
  define(
    'icons/notification.png',
    96,
    96,
    ICON,
    () => scale(1.2, drawMark('#fff', '#fff', '#fff')),
    true,
  ),
  define(
    'icons/splash-light.png',
    1024,
    1024,
    ICON,
    () => drawMark('#4a6750', '#4a6750', '#b8892c'),
    true,
  ),
  define('icons/splash-dark.png', 1024, 1024, ICON, drawLuminousMark, true),
];
