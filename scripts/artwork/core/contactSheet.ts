import sharp from 'sharp';

const SHEET_WIDTH = 2000;
const GAP = 12;

/** Lays out `images` in a grid with cells in the aspect ratio of the first. Returns a PNG. */
export async function renderContactSheet(images: readonly Buffer[]): Promise<Buffer> {
  const { width, height } = await sharp(images[0]).metadata();
  const columnCount = Math.min(images.length, Math.ceil(Math.sqrt(images.length * 2)));
  const cellWidth = Math.min(width, Math.floor(SHEET_WIDTH / columnCount));
  const cellHeight = Math.round((cellWidth * height) / width);
  const background = '#7c8582';
  const cells = await Promise.all(
    images.map(async (image, index) => ({
      input: await sharp(image)
        .resize(cellWidth, cellHeight, { fit: 'contain', background })
        .png()
        .toBuffer(),
      left: (index % columnCount) * (cellWidth + GAP),
      top: Math.floor(index / columnCount) * (cellHeight + GAP),
    })),
  );
  const size = {
    width: columnCount * (cellWidth + GAP) - GAP,
    height: Math.ceil(images.length / columnCount) * (cellHeight + GAP) - GAP,
  };
  return sharp({ create: { ...size, channels: 3, background } })
    .composite(cells)
    .png()
    .toBuffer();
}
