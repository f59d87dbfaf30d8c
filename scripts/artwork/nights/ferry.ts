import type { Random } from '../core/random';
import { drawGlow, fillPath, placeMarkup, strokePath, type Markup } from '../core/svg';
import { drawClouds, drawNightSky } from '../landscape/sky';
import { drawGroundFade, drawRidge } from '../landscape/terrain';
import { drawReedBanks } from '../landscape/trees';
import { drawLake, drawLightStreak, drawReflection } from '../landscape/water';
import { drawLanternPost } from '../motifs/lights';
import { drawChild, drawFerryman, drawPaleWoman } from '../motifs/people';
import { PALETTES } from '../palettes';

const palette = PALETTES.peach;

export function drawFerry(random: Random): Markup {
  const color = palette.silhouette;
  const ferry = placeMarkup({ x: 530, y: 1124, scale: 1.1 }, [
    placeMarkup({ x: -136, y: -26, scale: 1.02 }, drawFerryman(color)),
    placeMarkup({ x: 146, y: -30, scale: 1.25 }, drawLanternPost(color)),
    placeMarkup({ x: 98, y: -22, scale: 0.7 }, drawPaleWoman(palette)),
    [-52, -12, 28].map((x, index) =>
      placeMarkup({ x, y: -8, scale: 0.78 + (index % 2) * 0.14 }, drawChild(color)),
    ),
    fillPath(
      'M-226 -56C-150 -22 130 -20 236 -68C218 -34 196 -10 166 2H-170C-196 -10 -214 -30 -226 -56Z',
      color,
    ),
    strokePath('M-212 -42C-130 -12 130 -12 220 -52', '#a8704c', 2, 0.7),
  ]);
  return [
    drawNightSky(random, palette, 40, 950),
    drawGlow([540, 950], [440, 170], '#ffdcae', 0.6),
    drawClouds(random, [0, 790, 1080, 110], palette.horizon, 0.3),
    drawLake(random, palette, 1000, [
      drawRidge(random, palette, { heights: [850, 905, 965, 950, 880, 840], proximity: 0.1 }),
      drawRidge(random, palette, {
        heights: [880, 950, 1010, 1020, 965, 900],
        proximity: 0.35,
        treeHeights: [18, 34],
      }),
      drawRidge(random, palette, {
        heights: [930, 1000, 1080, 1090, 1030, 950],
        proximity: 0.7,
        treeHeights: [36, 66],
      }),
    ]),
    drawReflection(1125, 0.5, ferry),
    drawLightStreak(random, [732, 1140], 170),
    ferry,
    drawGlow([530, 1127], [260, 4], palette.horizon, 0.9),
    drawReedBanks(random, 1340, color),
    drawGroundFade(color),
  ];
}
