import type { BoardItem } from '../types/board';

export type TileTransform = Pick<BoardItem, 'x' | 'y' | 'scale' | 'rotation'>;
export type PlacedTile = TileTransform & { id: string };

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The canvas in board units. Every length on it is a multiple of them, on every phone. */
export const BOARD_SIZE: Size = { width: 360, height: 540 };

export const MIN_TILE_SCALE = 0.4;
export const MAX_TILE_SCALE = 2.6;

/** How close a tile's centre can get to an edge, as a fraction of the canvas. */
export const EDGE_MARGIN = 0.04;

/** Every photo starts with the area of a square of this size, in board units. */
const PHOTO_SQUARE_SIZE = 140;

/** A small tile can be touched within this many board units of its centre. */
const MIN_TOUCH_RADIUS = 32;

function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Keeps a tile on the canvas and at a size that can be touched. */
export function constrainTransform({ x, y, scale, rotation }: TileTransform): TileTransform {
  'worklet';
  return {
    x: clamp(x, EDGE_MARGIN, 1 - EDGE_MARGIN),
    y: clamp(y, EDGE_MARGIN, 1 - EDGE_MARGIN),
    scale: clamp(scale, MIN_TILE_SCALE, MAX_TILE_SCALE),
    rotation: rotation % (2 * Math.PI),
  };
}

/** `change.scale` is a factor; the other fields of `change` are offsets. */
export function applyTransformChange(
  transform: TileTransform,
  change: Partial<TileTransform>,
): TileTransform {
  'worklet';
  // A pinch whose fingers meet divides by zero. JSON cannot hold NaN, so it must not be stored.
  if (!Object.values(change).every((value) => Number.isFinite(value))) return transform;
  return constrainTransform({
    x: transform.x + (change.x ?? 0),
    y: transform.y + (change.y ?? 0),
    scale: transform.scale * (change.scale ?? 1),
    rotation: transform.rotation + (change.rotation ?? 0),
  });
}

/** The points per board unit at which the whole canvas fits into `area`. */
export function getBoardUnit(area: Size): number {
  return Math.min(area.width / BOARD_SIZE.width, area.height / BOARD_SIZE.height);
}

function containsPoint(tile: TileTransform, size: Size | undefined, point: Point): boolean {
  'worklet';
  const offsetX = (point.x - tile.x) * BOARD_SIZE.width;
  const offsetY = (point.y - tile.y) * BOARD_SIZE.height;
  const localX = offsetX * Math.cos(tile.rotation) + offsetY * Math.sin(tile.rotation);
  const localY = offsetY * Math.cos(tile.rotation) - offsetX * Math.sin(tile.rotation);
  return (
    Math.abs(localX) <= Math.max(((size?.width ?? 0) * tile.scale) / 2, MIN_TOUCH_RADIUS) &&
    Math.abs(localY) <= Math.max(((size?.height ?? 0) * tile.scale) / 2, MIN_TOUCH_RADIUS)
  );
}

/**
 * The frontmost tile at `point`, a fraction of the canvas. `sizes` holds each measured tile's size
 * at scale 1, in board units.
 */
export function findTileAt(
  tiles: readonly PlacedTile[],
  sizes: Readonly<Record<string, Size>>,
  point: Point,
): PlacedTile | undefined {
  'worklet';
  return tiles.filter((tile) => containsPoint(tile, sizes[tile.id], point)).pop();
}

/** The size of a photo at scale 1, in board units. A panorama is cropped to 2:1. */
export function getPhotoTileSize(photo: Size): Size {
  const aspectRatio = clamp(photo.width / photo.height || 1, 1 / 2, 2);
  const width = PHOTO_SQUARE_SIZE * Math.sqrt(aspectRatio);
  return { width, height: width / aspectRatio };
}
