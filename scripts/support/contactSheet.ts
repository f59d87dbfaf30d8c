import sharp from 'sharp';

const GAP = 16;

/** Writes `images` side by side into one picture. */
export async function writeContactSheet(images: string[], outputPath: string): Promise<void> {
  const sizes = await Promise.all(images.map((image) => sharp(image).metadata()));
  let width = GAP;
  const layers = sizes.map((size, index) => {
    const layer = { input: images[index], left: width, top: GAP };
    width += size.width + GAP;
    return layer;
  });
  const height = Math.max(...sizes.map((size) => size.height)) + 2 * GAP;
  await sharp({ create: { width, height, channels: 3, background: '#8A948F' } })
    .composite(layers)
    .toFile(outputPath);
}
