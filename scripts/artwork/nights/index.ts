import type { Box, Point } from '../core/geometry';
import type { ImageDefinition } from '../core/render';
import { createFade, fillBox } from '../core/svg';
import { SCENE_FORMAT } from '../formats';
import { PALETTES, type Palette } from '../palettes';
import { drawBrookCottage } from './brookCottage';
import { drawDiamondMountain } from './diamondMountain';
import { drawFarmDog } from './farmDog';
import { drawFerry } from './ferry';
import { drawGoldenCart } from './goldenCart';
import { drawGoldenKey } from './goldenKey';
import { drawProcession } from './procession';
import { drawSpinningWheel } from './spinningWheel';
import { drawStarCoins } from './starCoins';
import { drawTwelveMonths } from './twelveMonths';
import { drawVillage } from './village';
import { drawWorkshop } from './workshop';

interface Night extends Pick<ImageDefinition, 'draw' | 'seed'> {
  palette: Palette;
  /** The centre of the motif's base, which the tile places just above its lower text area. */
  motifBase: Point;
  tileCropWidth: number;
}

const NIGHTS: Night[] = [
  {
    draw: drawVillage,
    seed: 101,
    palette: PALETTES.deepBlue,
    motifBase: [560, 1180],
    tileCropWidth: 780,
  },
  {
    draw: drawStarCoins,
    seed: 200,
    palette: PALETTES.violet,
    motifBase: [545, 1185],
    tileCropWidth: 800,
  },
  {
    draw: drawBrookCottage,
    seed: 300,
    palette: PALETTES.firGreen,
    motifBase: [590, 1190],
    tileCropWidth: 740,
  },
  {
    draw: drawProcession,
    seed: 400,
    palette: PALETTES.plum,
    motifBase: [550, 1165],
    tileCropWidth: 720,
  },
  {
    draw: drawGoldenKey,
    seed: 501,
    palette: PALETTES.petrol,
    motifBase: [545, 1175],
    tileCropWidth: 700,
  },
  {
    draw: drawFerry,
    seed: 600,
    palette: PALETTES.peach,
    motifBase: [540, 1170],
    tileCropWidth: 680,
  },
  {
    draw: drawFarmDog,
    seed: 701,
    palette: PALETTES.olive,
    motifBase: [570, 1185],
    tileCropWidth: 770,
  },
  {
    draw: drawWorkshop,
    seed: 800,
    palette: PALETTES.wine,
    motifBase: [560, 1175],
    tileCropWidth: 790,
  },
  {
    draw: drawTwelveMonths,
    seed: 900,
    palette: PALETTES.indigo,
    motifBase: [540, 1190],
    tileCropWidth: 720,
  },
  {
    draw: drawGoldenCart,
    seed: 1000,
    palette: PALETTES.amber,
    motifBase: [550, 1200],
    tileCropWidth: 680,
  },
  {
    draw: drawDiamondMountain,
    seed: 1101,
    palette: PALETTES.silver,
    motifBase: [545, 1170],
    tileCropWidth: 760,
  },
  {
    draw: drawSpinningWheel,
    seed: 1200,
    palette: PALETTES.firstLight,
    motifBase: [540, 1185],
    tileCropWidth: 790,
  },
];

/** A crop of the night's scene, with scrims behind the upper and lower text areas. */
function defineTile(
  path: string,
  { draw, seed, palette, motifBase, tileCropWidth }: Night,
): ImageDefinition {
  const cropHeight = (tileCropWidth * 4) / 3;
  const top = motifBase[1] - cropHeight * 0.645;
  const viewBox: Box = [motifBase[0] - tileCropWidth / 2, top, tileCropWidth, cropHeight];
  const getY = (ratio: number): number => top + cropHeight * ratio;
  const scrims = [
    fillBox(viewBox, createFade([getY(0.36), getY(0.14)], palette.zenith, 0.6)),
    fillBox(viewBox, createFade([getY(0.59), getY(0.71)], palette.silhouette, 0.72)),
  ];
  return { path, width: 330, height: 440, viewBox, seed, draw: (random) => [draw(random), scrims] };
}

export const NIGHT_DEFINITIONS = NIGHTS.flatMap((night, index): ImageDefinition[] => {
  const fileName = `night-${String(index + 1).padStart(2, '0')}.webp`;
  return [
    { ...SCENE_FORMAT, path: `nights/${fileName}`, seed: night.seed, draw: night.draw },
    defineTile(`tiles/${fileName}`, night),
  ];
});
