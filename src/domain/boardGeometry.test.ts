import fc from 'fast-check';
import {
  applyTransformChange,
  BOARD_SIZE,
  findTileAt,
  getBoardUnit,
  getPhotoTileSize,
  MAX_TILE_SCALE,
  MIN_TILE_SCALE,
} from './boardGeometry';

const TILE = { id: 'back', x: 0.5, y: 0.5, scale: 1, rotation: 0 };
const SIZES = { back: { width: 200, height: 60 }, front: { width: 200, height: 60 } };

/** The point at an offset in board units from the centre of the canvas. */
const createPoint = (offsetX: number, offsetY: number) => ({
  x: 0.5 + offsetX / BOARD_SIZE.width,
  y: 0.5 + offsetY / BOARD_SIZE.height,
});

test('leaves a tile on the canvas and within the scale limits after any changes', () => {
  const number = fc.double({ min: -1000, max: 1000, noNaN: true });
  const change = fc.record({ x: number, y: number, scale: number, rotation: number });
  fc.assert(
    fc.property(fc.array(change), (changes) => {
      const { x, y, scale } = changes.reduce(applyTransformChange, TILE);
      expect(Math.min(x, y)).toBeGreaterThan(0);
      expect(Math.max(x, y)).toBeLessThan(1);
      expect(scale).toBeGreaterThanOrEqual(MIN_TILE_SCALE);
      expect(scale).toBeLessThanOrEqual(MAX_TILE_SCALE);
    }),
    { seed: 1 },
  );
});

test.each([NaN, Infinity])('ignores a change of %d', (scale) => {
  expect(applyTransformChange(TILE, { scale })).toEqual(TILE);
});

test.each([
  [{ width: 180, height: 1000 }, 0.5],
  [{ width: 1000, height: 1080 }, 2],
])('fits the canvas into the area %j', (area, expectedUnit) => {
  expect(getBoardUnit(area)).toBe(expectedUnit);
});

describe('findTileAt', () => {
  test('returns the frontmost of overlapping tiles', () => {
    const tiles = [TILE, { ...TILE, id: 'front' }];

    expect(findTileAt(tiles, SIZES, createPoint(0, 0))?.id).toBe('front');
  });

  test('follows the rotation of a tile', () => {
    const tiles = [{ ...TILE, rotation: Math.PI / 4 }];

    expect(findTileAt(tiles, SIZES, createPoint(60, 60))).toBeDefined();
    expect(findTileAt(tiles, SIZES, createPoint(60, -60))).toBeUndefined();
  });

  test('follows the scale of a tile', () => {
    expect(findTileAt([TILE], SIZES, createPoint(150, 0))).toBeUndefined();
    expect(findTileAt([{ ...TILE, scale: 2 }], SIZES, createPoint(150, 0))).toBeDefined();
  });

  test('gives the smallest tile a touch target of at least 44 units', () => {
    const tiles = [{ ...TILE, scale: MIN_TILE_SCALE }];

    expect(findTileAt(tiles, SIZES, createPoint(0, 22))).toBeDefined();
  });
});

test.each([
  [{ width: 1600, height: 1200 }, 4 / 3],
  [{ width: 1600, height: 100 }, 2],
  [{ width: 0, height: 0 }, 1],
])('gives the photo %j the aspect ratio %d', (photo, expectedRatio) => {
  const { width, height } = getPhotoTileSize(photo);

  expect(width / height).toBeCloseTo(expectedRatio);
});
