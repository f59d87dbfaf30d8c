import { createSequence, getPolarPoint } from '../core/geometry';
import {
  drawGlow,
  fillBox,
  fillCircle,
  fillPath,
  placeMarkup,
  strokePath,
  toEllipsePath,
  type Markup,
} from '../core/svg';
import { drawLuminousMark } from '../identity';
import { toSparklePath } from '../landscape/sky';

const GOLD = '#e3c27d';

function drawFirSprig(length: number): Markup {
  const needles = createSequence(Math.floor(length / 9), (index) => {
    const size = 20 - (index * 90) / length;
    return `M${-size} ${-index * 9 - size - 10}L0 ${-index * 9 - 10}l${size} ${-size}`;
  });
  return strokePath(`M0 0V${-length - 8}${needles.join('')}`, GOLD, 1.5, 0.8);
}

/** One half of the ornament, to be repeated upside down. */
function drawOrnamentHalf(): Markup {
  const corner = [
    strokePath('M0 -471H290A36 36 0 0 0 326 -435V0', GOLD, 2.6),
    strokePath('M0 -459H280A48 48 0 0 0 314 -425V0', GOLD, 1, 0.7),
    fillPath(toSparklePath([322, -467], 13), GOLD),
    placeMarkup({ x: 18, y: -352, rotation: 76 }, drawFirSprig(150)),
    placeMarkup({ x: 14, y: -366, rotation: 42 }, drawFirSprig(84)),
    fillPath(toSparklePath([252, -300], 14) + toSparklePath([244, -402], 8), GOLD, 0.85),
  ];
  return [
    corner,
    placeMarkup({ x: 0, y: 0, isMirrored: true }, corner),
    fillPath(toSparklePath([0, -396], 30), GOLD),
    fillCircle([0, -346], 5, GOLD),
  ];
}

/** Centred on the origin, 720 by 1010 units. */
export function drawCardBack(): Markup {
  const rays = createSequence(96, (index) => {
    const angle = index * 3.75;
    return `M${getPolarPoint([0, 0], 244, angle)}L${getPolarPoint([0, 0], index % 4 === 0 ? 292 : 266, angle)}`;
  });
  return [
    fillBox([-360, -505, 720, 1010], '#081c22'),
    drawGlow([0, 0], [560, 680], '#1f5a50', 0.9),
    drawOrnamentHalf(),
    placeMarkup({ x: 0, y: 0, rotation: 180 }, drawOrnamentHalf()),
    strokePath(rays.join(''), GOLD, 1.3, 0.6),
    strokePath(toEllipsePath([0, 0], 232), GOLD, 2.4),
    strokePath(toEllipsePath([0, 0], 223), GOLD, 1, 0.6),
    placeMarkup({ x: 0, y: 4, scale: 0.5 }, drawLuminousMark()),
  ];
}
