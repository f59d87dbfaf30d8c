import { mixColors } from '../core/color';
import {
  createLinearGradient,
  drawGlow,
  fillCircle,
  fillPath,
  strokePath,
  toEllipsePath,
  type Markup,
  type Paint,
} from '../core/svg';
import { LIGHT, type Palette } from '../palettes';
import { drawLantern } from './lights';

// Every figure stands on the origin and faces right.

/** 100 units tall. */
export function drawChild(color: string): Markup {
  return [
    strokePath('M-8 -22L-15 -3l6 1M6 -22L11 -2h6M2 -61Q13 -50 25 -56', color, 6),
    fillCircle([4, -81], 10, '#f4c48e'),
    fillPath(
      'M14 -88C10 -99 -4 -100 -11 -95C-16 -92 -22 -91 -29 -94C-25 -82 -16 -73 -8 -69L7 -70C0 -76 2 -87 14 -88Z',
      color,
    ),
    fillPath('M-8 -72C-16 -58 -22 -40 -31 -24Q-4 -14 18 -22C16 -42 13 -60 7 -72Z', color),
  ];
}

export function drawLanternChild(color: string): Markup {
  return [
    drawLantern([45, -72], 0.52, color),
    drawChild(color),
    strokePath('M21 -49Q32 -84 45 -89', color, 2),
  ];
}

/** Perchta in a pale gown and veil, 300 units tall. */
export function drawPaleWoman({ snow, shade }: Palette): Markup {
  const foldColor = mixColors(snow, shade, 0.45);
  const gownPaint = createLinearGradient(
    [-110, 0],
    [40, -30],
    [
      [0, foldColor],
      [0.6, '#f6eef6'],
      [1, LIGHT.core],
    ],
  );
  return [
    drawGlow([-10, -140], [130, 190], '#ffffff', 0.22),
    fillPath(
      'M-6 -246C-40 -200 -70 -130 -168 -84C-130 -80 -110 -84 -92 -90C-110 -60 -130 -44 -156 -30C-90 -30 -30 -80 0 -180Z',
      foldColor,
      0.75,
    ),
    fillPath(
      'M2 -258H12C13 -246 25 -238 25 -222C25 -208 18 -200 19 -188C28 -130 36 -60 46 2C0 10 -70 10 -128 10C-70 -26 -30 -110 -12 -188C-12 -205 -20 -230 -10 -244Z',
      gownPaint,
    ),
    fillPath(
      'M-4 -180C-14 -110 -40 -40 -74 8C-34 -30 -10 -110 -4 -180ZM6 -176C6 -110 -2 -46 -18 7C4 -40 10 -110 6 -176ZM14 -150C20 -90 22 -40 22 5C28 -40 22 -100 14 -150Z',
      foldColor,
      0.6,
    ),
    strokePath('M-11 -190Q4 -183 18 -190', '#d9a850', 3.5),
    fillPath(
      'M-3 -276C-2 -291 18 -292 20 -279L23 -271L20 -269C20 -262 18 -257 11 -258C2 -259 -3 -266 -3 -276Z',
      '#ffe4c4',
    ),
    fillPath(
      'M19 -285C10 -298 -10 -294 -13 -276C-19 -246 -50 -228 -88 -224C-116 -220 -134 -208 -150 -190C-110 -204 -60 -186 -22 -214C-6 -226 2 -250 5 -266C7 -276 11 -282 19 -285Z',
      createLinearGradient(
        [-150, 0],
        [0, 0],
        [
          [0, '#ffffff', 0.3],
          [1, '#ffffff'],
        ],
      ),
    ),
    fillPath('M-8 -289L-11 -303L-2 -296L3 -308L9 -296L18 -303L16 -288Q4 -294 -8 -289Z', LIGHT.gold),
    fillPath(
      'M6 -240C20 -234 28 -212 40 -205L60 -210L61 -200C54 -188 52 -160 42 -140C24 -170 0 -200 -2 -228Z',
      '#fffaf0',
    ),
    strokePath('M-1 -224C4 -196 26 -168 41 -142', foldColor, 1.4, 0.7),
    fillPath(toEllipsePath([65, -206], 7, 5), '#ffe4c4'),
  ];
}

/** The Sterntaler girl holding out her shirt, 200 units tall. */
export function drawGirl(color: string): Markup {
  const skinColor = '#f2bd8c';
  return [
    fillPath(
      'M-18 -46C-22 -30 -21 -18 -23 -7L-24 0H-6C-7 -3 -13 -4 -16 -8C-13 -20 -9 -32 -7 -46ZM3 -46C1 -30 4 -18 4 -7L3 0H22C21 -3 14 -4 10 -8C11 -20 14 -32 14 -46Z',
      mixColors(skinColor, color, 0.45),
    ),
    fillPath(
      'M4 -146C18 -147 26 -150 31 -156L42 -176L41 -185L45 -181L53 -190L53 -181L47 -173C44 -162 40 -153 35 -147C28 -140 18 -136 6 -134Z',
      skinColor,
    ),
    strokePath('M4 -140L17 -143', '#fff4e0', 13),
    fillPath(
      'M-16 -176C-14 -194 8 -198 16 -186L18 -181L22 -178L20 -173C22 -166 18 -160 8 -158L6 -146H-7L-8 -158C-14 -162 -17 -168 -16 -176Z',
      skinColor,
    ),
    fillPath(toEllipsePath([44, -103], 22, 9), LIGHT.amber),
    [30, 42, 53].map((x) => fillPath(toEllipsePath([x, -106 - (x % 7)], 7, 5), LIGHT.gold)),
    fillPath(
      'M-9 -149Q0 -145 9 -149C16 -138 16 -126 15 -114C28 -94 48 -92 68 -108C62 -76 44 -56 26 -44C6 -36 -22 -38 -44 -46C-28 -68 -18 -94 -14 -114C-16 -128 -16 -140 -9 -149Z',
      createLinearGradient(
        [-44, 0],
        [50, -20],
        [
          [0, '#b9a2e0'],
          [0.5, '#fff4e0'],
          [1, '#ffffff'],
        ],
      ),
    ),
    fillPath(
      'M-8 -108C-12 -80 -18 -60 -24 -41C-12 -60 -8 -84 -8 -108ZM62 -100C46 -74 24 -62 0 -56C26 -58 50 -72 62 -100Z',
      '#a88cd0',
      0.7,
    ),
    strokePath('M4 -130Q14 -111 32 -108L64 -108', skinColor, 7),
    strokePath('M-2 -140L7 -124', '#eadcf0', 13),
    fillPath(
      'M14 -189C2 -203 -24 -196 -24 -172C-24 -156 -34 -146 -48 -136C-38 -134 -30 -137 -26 -141C-28 -133 -32 -128 -38 -122C-14 -124 -4 -146 -1 -164C1 -176 6 -184 14 -189Z',
      color,
    ),
  ];
}

/** A hooded figure in a floor-length cloak, 130 units tall. */
export function drawCloakedFigure(paint: Paint, faceColor?: string): Markup {
  return [
    fillPath(
      'M0 -132C10 -131 17 -122 18 -113C17 -106 14 -101 11 -98C20 -90 24 -80 28 -70C27 -62 23 -58 20 -56C21 -38 24 -18 28 0Q10 6 -6 3T-42 0C-28 -26 -27 -60 -23 -82C-21 -92 -17 -96 -12 -100L-19 -104C-15 -114 -15 -131 0 -132Z',
      paint,
    ),
    strokePath('M8 -92C2 -60 8 -30 10 0M-12 -76C-16 -50 -14 -24 -18 0', '#000000', 1.6, 0.22),
    faceColor ? fillPath('M13 -119C16 -111 13 -104 8 -99C0 -104 1 -118 13 -119Z', faceColor) : '',
  ];
}

/** A man with a hat, leaning on a pole. 170 units tall. */
export function drawFerryman(color: string): Markup {
  return [
    fillPath('M-2 -138C-20 -128 -26 -96 -42 -52Q-12 -42 18 -54C16 -80 26 -110 18 -134Z', color),
    strokePath(
      'M-20 -52L-32 4M4 -54L16 -30L12 4M10 -124L30 -112L44 -126M4 -118L10 -92L26 -88',
      color,
      10,
    ),
    fillCircle([13, -147], 11.5, color),
    fillPath(
      'M-12 -154Q-2 -155 2 -159L7 -174L24 -171L26 -156Q32 -151 39 -148Q12 -148 -12 -154Z',
      color,
    ),
    strokePath('M74 -190L-40 62', color, 4),
  ];
}

/** A traveller with a rucksack and staff, 150 units tall. */
export function drawTraveller(color: string): Markup {
  return [
    fillPath('M-5 -138H12L15 -131L12 -130Q12 -123 6 -123V-118H-3Q-8 -128 -5 -138Z', color),
    fillPath(
      'M-15 -134Q-8 -138 -6 -141Q-4 -151 4 -150Q11 -150 12 -142L23 -140Q6 -134 -15 -134Z',
      color,
    ),
    fillPath(
      'M-3 -123C-14 -116 -12 -98 -13 -86C-17 -72 -24 -60 -32 -50Q-8 -42 14 -50C12 -66 11 -80 12 -92C15 -104 14 -116 7 -122ZM-8 -117C-24 -120 -30 -100 -27 -86Q-20 -81 -10 -84Z',
      color,
    ),
    fillPath('M2 -122C-14 -130 -26 -120 -46 -131L-44 -124C-30 -115 -18 -122 -4 -116Z', color),
    fillPath(
      'M-16 -52L-15 -28L-21 -6V0H-6Q-7 -4 -14 -6L-7 -27L-3 -52ZM0 -52L7 -28L7 -6L6 0H23Q22 -4 14 -6L15 -29L12 -52Z',
      color,
    ),
    fillPath('M6 -117Q15 -110 21 -98L37 -102L38 -96L18 -89Q8 -96 2 -106Z', color),
    strokePath('M36 -132L41 0', color, 2.4),
  ];
}
