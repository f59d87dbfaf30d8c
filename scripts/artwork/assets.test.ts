import { readdirSync, statSync } from 'node:fs';
import { join, relative } from 'node:path';
import sharp from 'sharp';
import { IMAGE_DEFINITIONS } from './catalog';
import type { Range } from './core/geometry';

const ASSET_DIRECTORY = join(__dirname, '../../assets');
const AA_CONTRAST = 4.5;
const GOLD = [0xe3, 0xc2, 0x7d];
const WHITE = [0xff, 0xff, 0xff];
const DARK_TEXT = [0x23, 0x2a, 0x27];

/** A cell is then about 4 pt wide in a scene: narrower than a letter, wider than a star. */
const SAMPLE_COLUMN_COUNT = 90;

const getPaths = (pattern: RegExp) =>
  IMAGE_DEFINITIONS.map(({ path }) => path).filter((path) => pattern.test(path));

const listAssetFiles = () =>
  readdirSync(ASSET_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .map((path) => join(ASSET_DIRECTORY, path))
    .filter((path) => /\.(webp|png)$/.test(path));

function getLuminance(channels: Iterable<number>) {
  const [red = 0, green = 0, blue = 0] = Array.from(channels, (channel) => {
    const value = channel / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The lowest WCAG contrast of `textColor` between two fractions of the image height. */
async function measureContrast(path: string, textColor: number[], [top, bottom]: Range) {
  const { data, info } = await sharp(join(ASSET_DIRECTORY, path))
    .resize({ width: SAMPLE_COLUMN_COUNT, kernel: 'linear' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const rowLength = info.width * info.channels;
  const endOffset = Math.floor(bottom * info.height) * rowLength;
  const textLuminance = getLuminance(textColor) + 0.05;
  let minContrast = Infinity;
  for (
    let offset = Math.ceil(top * info.height) * rowLength;
    offset < endOffset;
    offset += info.channels
  ) {
    const ratio = textLuminance / (getLuminance(data.subarray(offset, offset + 3)) + 0.05);
    minContrast = Math.min(minContrast, Math.max(ratio, 1 / ratio));
  }
  return minContrast;
}

describe('text contrast', () => {
  it.each(getPaths(/^nights\/|^cards\/(?!back)|-dark\.webp|onboarding|purchase|thirteenth/))(
    'gold passes AA on the top 55 percent of %s',
    async (path) => {
      expect(await measureContrast(path, GOLD, [0, 0.55])).toBeGreaterThanOrEqual(AA_CONTRAST);
    },
  );

  it.each(getPaths(/-light\.webp/))(
    'dark text passes AA on the top 55 percent of %s',
    async (path) => {
      expect(await measureContrast(path, DARK_TEXT, [0, 0.55])).toBeGreaterThanOrEqual(AA_CONTRAST);
    },
  );

  it.each(getPaths(/^tiles\//))('white passes AA on the top 25 percent of %s', async (path) => {
    expect(await measureContrast(path, WHITE, [0, 0.25])).toBeGreaterThanOrEqual(AA_CONTRAST);
  });

  it.each(getPaths(/^tiles\//))('gold passes AA on the bottom 32 percent of %s', async (path) => {
    expect(await measureContrast(path, GOLD, [0.68, 1])).toBeGreaterThanOrEqual(AA_CONTRAST);
  });

  it('white passes AA anywhere on the release scene', async () => {
    expect(await measureContrast('scenes/release.webp', WHITE, [0, 1])).toBeGreaterThanOrEqual(
      AA_CONTRAST,
    );
  });
});

describe('committed files', () => {
  it('are exactly those of the catalog', () => {
    const actualPaths = listAssetFiles().map((path) => relative(ASSET_DIRECTORY, path));
    expect(actualPaths.sort()).toEqual(getPaths(/./).sort());
  });

  it('stay under 3 MB in total', () => {
    const byteCount = listAssetFiles().reduce((sum, path) => sum + statSync(path).size, 0);
    expect(byteCount).toBeLessThan(3_000_000);
  });

  it.each(IMAGE_DEFINITIONS)(
    '$path has its declared format',
    async ({ path, width, height, isTransparent = false }) => {
      const metadata = await sharp(join(ASSET_DIRECTORY, path)).metadata();
      expect(metadata).toMatchObject({ width, height, hasAlpha: isTransparent });
    },
  );
});
