import { mixColors } from '../core/color';
import type { Random } from '../core/random';
import { drawGlow, fillBox, fillPath, placeMarkup, strokePath, type Markup } from '../core/svg';
import { drawClouds, drawNightSky, drawSky, drawSnowfall } from '../landscape/sky';
import {
  drawFootprints,
  drawGroundFade,
  drawMist,
  drawPeak,
  drawRidge,
  drawSnowField,
} from '../landscape/terrain';
import { drawFirs } from '../landscape/trees';
import { drawLake, drawLightStreak, drawReflection } from '../landscape/water';
import { drawDoe, drawStag } from '../motifs/animals';
import { drawHouse } from '../motifs/buildings';
import { drawLanternPost } from '../motifs/lights';
import { drawTraveller } from '../motifs/people';
import type { Palette } from '../palettes';

export type Scheme = 'light' | 'dark';

/** The screen backgrounds that these scenes fade into. */
const BACKGROUND_COLORS = { light: '#f4f5f2', dark: '#0c1416' };

function drawSchemeSky(random: Random, palette: Palette, scheme: Scheme): Markup {
  if (scheme === 'dark') return drawNightSky(random, palette, -28);
  return [
    drawSky(palette),
    drawGlow([600, 860], [520, 300], '#fff2cc', 0.7),
    drawClouds(random, [0, 380, 1080, 440], '#ffffff', 0.4),
  ];
}

/** Deer at the edge of a valley, looking towards a lit house. */
export function drawPreparation(random: Random, palette: Palette, scheme: Scheme): Markup {
  const deerColor = mixColors(palette.silhouette, '#2a2018', 0.45);
  return [
    drawSchemeSky(random, palette, scheme),
    drawPeak(random, palette, { summit: [560, 830], baseY: 1010, brightness: 0.9 }),
    drawPeak(random, palette, { summit: [850, 750], baseY: 1020, brightness: 0.9 }),
    drawPeak(random, palette, { summit: [190, 790], baseY: 1020, brightness: 0.9 }),
    drawRidge(random, palette, {
      heights: [940, 1000, 1010, 975, 940],
      proximity: 0.3,
      treeHeights: [20, 38],
    }),
    drawRidge(random, palette, {
      heights: [1030, 1085, 1080, 1040, 1000],
      proximity: 0.55,
      treeHeights: [40, 76],
    }),
    drawMist(random, 1085, palette.horizon, 0.3),
    drawSnowField(random, palette, [1120, 1115, 1096, 1078, 1085], 0.15),
    placeMarkup({ x: 725, y: 1104, scale: 0.62 }, drawHouse(palette, 100)),
    drawSnowField(random, palette, [1150, 1138, 1150, 1190, 1200], 0.1),
    drawFootprints([150, 1240], [170, 1190], [270, 1176], palette.shade),
    placeMarkup({ x: 440, y: 1168, scale: 1.5 }, drawStag(deerColor)),
    placeMarkup({ x: 300, y: 1166 }, drawDoe(deerColor)),
    drawFirs(random, palette, [
      [900, 1130, 190],
      [130, 1200, 300],
      [20, 1290, 520],
      [1045, 1290, 460],
    ]),
    drawSnowfall(random, 90),
    drawGroundFade(BACKGROUND_COLORS[scheme], [1180, 1345]),
  ];
}

/** A traveller on a jetty, above a lake that mirrors the peaks. */
export function drawReflectionLake(random: Random, palette: Palette, scheme: Scheme): Markup {
  const color = mixColors(palette.silhouette, '#141820', 0.4);
  const jetty = [
    [70, 190, 310, 430, 555].map((x) => fillBox([x, 1152, 11, 36], color)),
    fillPath('M0 1150H584V1163H0Z', color),
    strokePath('M0 1149H580', palette.snow, 5),
    placeMarkup({ x: 480, y: 1148 }, drawTraveller(color)),
    placeMarkup({ x: 560, y: 1148, scale: 1.05 }, drawLanternPost(color)),
  ];
  return [
    drawSchemeSky(random, palette, scheme),
    drawLake(random, palette, 1010, [
      drawPeak(random, palette, { summit: [300, 820], baseY: 1030, brightness: 0.9 }),
      drawPeak(random, palette, { summit: [690, 760], baseY: 1040, brightness: 1 }),
      drawRidge(random, palette, {
        heights: [900, 970, 1030, 1020, 980, 910],
        proximity: 0.4,
        treeHeights: [20, 40],
      }),
      drawRidge(random, palette, {
        heights: [960, 1040, 1120, 1120, 1030, 965],
        proximity: 0.75,
        treeHeights: [44, 84],
      }),
    ]),
    drawReflection(1186, 0.4, jetty),
    drawLightStreak(random, [592, 1200], 110),
    jetty,
    drawFirs(random, palette, [[1050, 1360, 480]]),
    drawGroundFade(BACKGROUND_COLORS[scheme], [1190, 1345]),
  ];
}
