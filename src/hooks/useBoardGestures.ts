import { useCallback } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  applyTransformChange,
  constrainTransform,
  findTileAt,
  type PlacedTile,
  type Point,
  type Size,
  type TileTransform,
} from '../domain/boardGeometry';
import type { BoardItem } from '../types/board';

interface BoardGestureOptions {
  items: readonly BoardItem[];
  selectedId: string | undefined;
  /** In points. */
  canvasSize: Size;
  /** `id` is null for a tap beside the tiles. */
  onTap(id: string | null): void;
  /** Called once, when the last of the simultaneous gestures has ended. */
  onTransformEnd(id: string, transform: TileTransform): void;
}

interface BoardGestures {
  gesture: ComposedGesture;
  /** The tile under the fingers, with its current transform. */
  activeTile: SharedValue<PlacedTile | null>;
  /** `size` is the tile's size at scale 1, in board units. */
  setTileSize(id: string, size: Size): void;
}

/** In points. A finger that moves less is a tap. */
const MIN_PAN_DISTANCE = 6;

/**
 * The gestures belong to the canvas and not to each tile, so a tile that is too small for two
 * fingers can still be pinched. They run on the UI thread until they end.
 */
export function useBoardGestures({
  items,
  selectedId,
  canvasSize: { width, height },
  onTap,
  onTransformEnd,
}: BoardGestureOptions): BoardGestures {
  const activeTile = useSharedValue<PlacedTile | null>(null);
  const activeGestureCount = useSharedValue(0);
  const firstTouch = useSharedValue<Point>({ x: 0, y: 0 });
  const tileSizes = useSharedValue<Record<string, Size>>({});
  const tiles = items.map((item) => ({ id: item.id, ...constrainTransform(item) }));

  const setTileSize = useCallback(
    (id: string, size: Size) =>
      tileSizes.modify((sizes) => {
        'worklet';
        return { ...sizes, [id]: size };
      }),
    [tileSizes],
  );

  const findTouchedTile = ({ x, y }: Point): PlacedTile | undefined => {
    'worklet';
    return findTileAt(tiles, tileSizes.get(), { x: x / width, y: y / height });
  };

  const startGesture = (point: Point): void => {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() + 1);
    if (activeTile.get()) return;
    const touchedTile = findTouchedTile(point) ?? findTouchedTile(firstTouch.get());
    activeTile.set(touchedTile ?? tiles.find(({ id }) => id === selectedId) ?? null);
  };

  const changeActiveTile = (change: Partial<TileTransform>): void => {
    'worklet';
    const tile = activeTile.get();
    if (tile) activeTile.set({ id: tile.id, ...applyTransformChange(tile, change) });
  };

  const endGesture = (): void => {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() - 1);
    const tile = activeTile.get();
    if (activeGestureCount.get() > 0 || !tile) return;
    activeTile.set(null);
    scheduleOnRN(onTransformEnd, tile.id, constrainTransform(tile));
  };

  const pan = Gesture.Pan()
    .withTestId('board-pan')
    .averageTouches(true)
    .minDistance(MIN_PAN_DISTANCE)
    .onBegin(({ x, y }) => firstTouch.set({ x, y }))
    .onStart((event) => startGesture(event.numberOfPointers > 1 ? event : firstTouch.get()))
    .onChange(({ changeX, changeY }) =>
      changeActiveTile({ x: changeX / width, y: changeY / height }),
    )
    .onEnd(endGesture);
  const pinch = Gesture.Pinch()
    .withTestId('board-pinch')
    .onStart(({ focalX, focalY }) => startGesture({ x: focalX, y: focalY }))
    .onChange(({ scaleChange }) => changeActiveTile({ scale: scaleChange }))
    .onEnd(endGesture);
  const rotation = Gesture.Rotation()
    .withTestId('board-rotation')
    .onStart(({ anchorX, anchorY }) => startGesture({ x: anchorX, y: anchorY }))
    .onChange(({ rotationChange }) => changeActiveTile({ rotation: rotationChange }))
    .onEnd(endGesture);
  const tap = Gesture.Tap()
    .withTestId('board-tap')
    .onStart((event) => scheduleOnRN(onTap, findTouchedTile(event)?.id ?? null));

  return {
    gesture: Gesture.Race(Gesture.Simultaneous(pan, pinch, rotation), tap),
    activeTile,
    setTileSize,
  };
}
