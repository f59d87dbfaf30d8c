import { createFakeRandom } from '../../dev/random.fake';
import type { BoardItem } from '../types/board';
import { NEVER_UPDATED } from '../types/record';
import { createSequence } from './arrays';
import { createInitialTransform, selectFullPhotoTileIds } from './board';

function createPhotoTiles(getScale: (number: number) => number): BoardItem[] {
  return createSequence(100).map((number) => ({
    ...{ id: `tile-${number}`, x: 0.5, y: 0.5, scale: getScale(number), rotation: 0 },
    kind: 'image',
    photo: { id: `photo-${number}`, width: 4, height: 3 },
    updatedAt: NEVER_UPDATED,
  }));
}

test('places a new tile away from the existing tiles', () => {
  const tiles = [0.3, 0.7].map((x) => ({ x, y: 0.2 }));

  expect(createInitialTransform(tiles, createFakeRandom().getFraction).y).toBeGreaterThan(0.6);
});

test('selects the ten largest photos for full resolution', () => {
  const ids = selectFullPhotoTileIds(createPhotoTiles((number) => 2 - number / 100));

  expect([...ids]).toEqual(createSequence(10).map((number) => `tile-${number}`));
});

test('selects the same photos for full resolution in any stacking order', () => {
  const tiles = createPhotoTiles(() => 1);

  expect(selectFullPhotoTileIds([...tiles].reverse())).toEqual(selectFullPhotoTileIds(tiles));
});
