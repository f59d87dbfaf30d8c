import type { BoardItem, WordStyle } from '../types/board';
import type { Photo } from '../types/photo';
import { createSequence } from './arrays';
import { BOARD_SIZE, type Point, type TileTransform } from './boardGeometry';

export interface WordContent {
  kind: 'word';
  text: string;
  style: WordStyle;
}

export type TileContent = WordContent | { kind: 'image'; photo: Photo };

const FIRST_POSITION: Point = { x: 0.5, y: 0.42 };
const CANDIDATE_COUNT = 24;
/** New tiles keep this distance from the edges, as a fraction of the canvas. */
const PLACEMENT_MARGIN: Point = { x: 0.32, y: 0.16 };
const MAX_INITIAL_ROTATION = 0.1;

/** A full photo takes about 8 MB of memory once decoded, so the others show their thumbnail. */
const MAX_FULL_PHOTO_COUNT = 10;

function getDistanceToNearest(point: Point, tiles: readonly Point[]): number {
  return Math.min(
    ...tiles.map(({ x, y }) =>
      Math.hypot((x - point.x) * BOARD_SIZE.width, (y - point.y) * BOARD_SIZE.height),
    ),
  );
}

function findFreePosition(tiles: readonly Point[], getFraction: () => number): Point {
  if (tiles.length === 0) return FIRST_POSITION;
  const drawCoordinate = (margin: number): number => margin + getFraction() * (1 - 2 * margin);
  return createSequence(CANDIDATE_COUNT)
    .map(() => ({ x: drawCoordinate(PLACEMENT_MARGIN.x), y: drawCoordinate(PLACEMENT_MARGIN.y) }))
    .reduce((best, candidate) =>
      getDistanceToNearest(candidate, tiles) > getDistanceToNearest(best, tiles) ? candidate : best,
    );
}

/** Puts a new tile, slightly tilted, where the board has the most room. */
export function createInitialTransform(
  tiles: readonly Point[],
  getFraction: () => number,
): TileTransform {
  return {
    ...findFreePosition(tiles, getFraction),
    scale: 1,
    rotation: (2 * getFraction() - 1) * MAX_INITIAL_ROTATION,
  };
}

/** The ids of the largest photo tiles. The result does not depend on the stacking order. */
export function selectFullPhotoTileIds(items: readonly BoardItem[]): Set<string> {
  return new Set(
    items
      .filter(({ kind }) => kind === 'image')
      .sort((first, second) => second.scale - first.scale || (first.id < second.id ? -1 : 1))
      .slice(0, MAX_FULL_PHOTO_COUNT)
      .map(({ id }) => id),
  );
}
