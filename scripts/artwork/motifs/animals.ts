import { fillCircle, fillPath, strokePath, type Markup, type Paint } from '../core/svg';

// Every animal faces right. Those that stand or sit do so on the origin.

/** Sitting, 110 units tall. */
export function drawDog(color: string): Markup {
  return [
    fillPath(
      'M-38 0C-50 -4 -49 -22 -40 -36C-32 -48 -16 -54 -11 -68C-9 -76 -10 -84 -6 -90C-11 -98 -12 -106 -11 -114C-4 -110 0 -105 3 -100C3 -106 4 -111 7 -116C12 -110 14 -104 15 -99C20 -98 23 -96 26 -94L41 -97C46 -95 45 -89 41 -85C35 -79 26 -77 21 -71C27 -58 25 -46 19 -36V-7C26 -7 28 -3 27 0H10L5 -28Q2 -16 -7 -7C2 -7 4 -3 3 0Z',
      color,
    ),
    fillPath('M-42 -5C-64 -6 -76 -28 -64 -52C-62 -34 -55 -24 -42 -21Z', color),
  ];
}

/** 100 units tall at the head. */
export function drawDoe(color: string): Markup {
  return fillPath(
    'M-44 -62C-30 -70 -6 -62 14 -67C22 -72 26 -84 28 -96L17 -107C24 -108 29 -104 32 -101C37 -104 42 -102 45 -98L57 -91C57 -86 53 -85 49 -86L42 -86C42 -72 40 -58 32 -46L29 -26V-3L31 0H25L24 -25L21 -40L16 -24L14 -2L16 0H10L11 -25L12 -39C0 -36 -12 -38 -22 -42L-28 -26L-24 -2L-22 0H-28L-34 -26L-33 -36L-43 -24L-44 -2L-42 0H-48L-49 -27L-45 -38C-49 -46 -49 -52 -47 -57L-53 -53C-52 -58 -48 -61 -44 -62Z',
    color,
  );
}

export function drawStag(color: string): Markup {
  const antlers =
    'M35 -101C22 -112 12 -124 16 -146M29 -107Q36 -112 37 -119M20 -118Q28 -123 28 -132M16 -128Q8 -132 5 -141M38 -101C46 -114 52 -126 46 -146M42 -108Q51 -109 55 -115M48 -122Q57 -126 59 -135M48 -130Q41 -133 38 -141';
  return [drawDoe(color), strokePath(antlers, color, 2.2)];
}

/** A galloping horse with a cloaked rider, centred on the origin and 180 units long. */
export function drawRider(paint: Paint): Markup {
  return [
    fillPath(
      'M-42 -12C-28 -20 -12 -10 8 -14C22 -20 28 -38 44 -44L46 -52L51 -43C58 -38 66 -28 72 -22C72 -16 66 -15 62 -18L48 -24C44 -16 42 -6 38 2L58 4L72 20L68 23L55 11L34 13L46 22L38 38L33 36L38 25L22 16C8 18 -8 14 -20 10L-30 22L-48 26L-62 42L-67 39L-53 20L-43 15L-58 13L-80 24L-83 20L-60 6L-50 2C-50 -4 -47 -9 -42 -12Z',
      paint,
    ),
    fillPath('M-44 -11C-62 -26 -80 -10 -112 -20C-90 2 -66 -10 -48 -4Z', paint),
    fillPath('M-8 -12C-8 -26 -2 -38 6 -45L14 -41L28 -26L26 -23L12 -30L8 -12Z', paint),
    fillPath('M8 -46C-8 -44 -24 -30 -62 -32C-44 -20 -24 -24 -6 -16Z', paint),
    fillCircle([13, -51], 6.5, paint),
  ];
}

/** A perched songbird, 70 units tall. */
export function drawSongbird(color: string, breastColor: string): Markup {
  return [
    strokePath('M-4 -16L-2 0M5 -16L6 0', color, 2),
    fillPath(
      'M-62 -16L-28 -34C-18 -44 -6 -48 0 -58C6 -72 24 -72 29 -61L41 -57L29 -53C32 -32 20 -13 0 -13C-12 -13 -20 -17 -28 -21L-58 -8Z',
      color,
    ),
    fillPath('M29 -54C32 -34 22 -17 6 -14C14 -26 6 -38 14 -50Q20 -56 29 -54Z', breastColor),
    fillCircle([20, -61], 1.8, '#ffffff'),
  ];
}

/** A flying crane, centred on the origin. `wingLift` runs from -1 (down) to 1 (up). */
export function drawCrane(color: string, wingLift: number): Markup {
  const tipY = -70 * wingLift;
  return [
    fillPath(
      'M-34 3C-18 -8 8 -8 22 -4C36 -3 46 -8 56 -8L74 -4L56 -3C44 -1 36 3 22 4C6 12 -16 10 -34 3Z',
      color,
    ),
    fillPath(
      `M16 0Q22 ${tipY * 0.55} -2 ${tipY * 0.8}L-34 ${tipY * 1.1}L-24 ${tipY * 0.85}L-32 ${tipY * 0.83}L-21 ${tipY * 0.66}Q-12 ${tipY * 0.35} -18 2Z`,
      color,
    ),
    fillPath(`M18 0Q36 ${tipY * 0.45} 18 ${tipY * 0.9}Q10 ${tipY * 0.4} 0 0Z`, color, 0.75),
    strokePath('M-28 5L-68 11', color, 1.8),
  ];
}

/** 200 units tall. */
export function drawHeron(color: string): Markup {
  return [
    fillPath(
      'M-52 -66C-40 -100 -20 -128 8 -134C22 -136 22 -146 14 -158C4 -174 6 -196 22 -198C28 -199 34 -196 38 -193L70 -185L34 -184C24 -184 20 -180 24 -170C36 -150 40 -132 30 -114L32 -98L24 -106C16 -88 -4 -76 -26 -74Z',
      color,
    ),
    strokePath('M-4 -84L-8 -44L-5 0M4 -88L10 -48L8 0', color, 3),
    strokePath('M18 -196Q2 -198 -10 -186', color, 1.6),
  ];
}
