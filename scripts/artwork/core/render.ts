import sharp from 'sharp';
import type { Box } from './geometry';
import { createRandom, type Random } from './random';
import { createElement, type Markup } from './svg';

export interface ImageDefinition {
  /** Relative to `assets`. The extension selects the encoder. */
  path: string;
  width: number;
  height: number;
  viewBox: Box;
  seed: number;
  draw: (random: Random) => Markup;
  isTransparent?: boolean;
}

const GRAIN_AMPLITUDE = 3;
const RGB_CHANNEL_COUNT = 3;

/** Monochrome noise dithers the gradients, which would otherwise band at 8 bits. */
function addGrain(pixels: Buffer, random: Random): Uint8ClampedArray {
  let offset = 0;
  return Uint8ClampedArray.from(pixels, (value, index) => {
    if (index % RGB_CHANNEL_COUNT === 0) offset = random(-GRAIN_AMPLITUDE, GRAIN_AMPLITUDE);
    return value + offset;
  });
}

/** Returns the encoded file content. */
export async function renderImage(definition: ImageDefinition): Promise<Buffer> {
  const { path, width, height, viewBox, seed, draw, isTransparent } = definition;
  const random = createRandom(seed);
  const svg = createElement(
    'svg',
    {
      xmlns: 'http://www.w3.org/2000/svg',
      width,
      height,
      viewBox: viewBox.join(' '),
      preserveAspectRatio: 'xMidYMid slice',
    },
    draw(random),
  );
  const image = sharp(Buffer.from(svg));
  if (!isTransparent) image.removeAlpha();
  if (path.endsWith('.png'))
    return image.png({ compressionLevel: 9, adaptiveFiltering: true }).toBuffer();
  if (isTransparent) return image.webp({ quality: 90 }).toBuffer();
  const pixels = addGrain(await image.raw().toBuffer(), random);
  return sharp(pixels, { raw: { width, height, channels: RGB_CHANNEL_COUNT } })
    .webp({ quality: 86, smartSubsample: true })
    .toBuffer();
}
