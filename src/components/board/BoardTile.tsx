import { memo, type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {
  BOARD_SIZE,
  constrainTransform,
  MAX_TILE_SCALE,
  type PlacedTile,
  type Size,
} from '../../domain/boardGeometry';
import type { ImageLoadListener } from '../../hooks/useBoardShare';
import type { PhotoVariant } from '../../services/fileNames';
import { darkColors, radii, shadows, spacing } from '../../theme';
import type { BoardItem } from '../../types/board';
import { PhotoPrint } from './PhotoPrint';
import { WordLabel } from './WordLabel';

interface BoardTileProps {
  item: BoardItem;
  /** Points per board unit. */
  unit: number;
  isSelected: boolean;
  photoVariant: PhotoVariant;
  activeTile: SharedValue<PlacedTile | null>;
  /** Called by a screen reader. Touches go to the gestures of the canvas. */
  onActivate: (id: string) => void;
  onMeasure: (id: string, size: Size) => void;
  onImageLoadChange: ImageLoadListener;
}

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

export const BoardTile = memo(function BoardTile({
  item,
  unit,
  isSelected,
  photoVariant,
  activeTile,
  onActivate,
  onMeasure,
  onImageLoadChange,
}: BoardTileProps): ReactElement {
  const { id } = item;
  const stored = constrainTransform(item);
  const placement = useSharedValue({ ...stored, zIndex: 0 });

  useEffect(() => {
    placement.set({ ...constrainTransform(item), zIndex: 0 });
  }, [placement, item]);

  // The last transform of a gesture stays until the stored item replaces it, so nothing jumps.
  useAnimatedReaction(
    () => activeTile.get(),
    (tile) => {
      if (tile?.id === id) placement.set({ ...tile, zIndex: 1 });
    },
  );

  const placementStyle = useAnimatedStyle(() => {
    const { x, y, scale, rotation, zIndex } = placement.get();
    return {
      zIndex,
      transform: [
        { translateX: x * BOARD_SIZE.width * unit },
        { translateY: y * BOARD_SIZE.height * unit },
        { rotate: `${rotation}rad` },
        { scale },
      ],
    };
  });

  // The content is laid out at its stored scale and then scaled back, which keeps its text sharp.
  const contentUnit = unit * stored.scale;
  // Large enough that the tile's text wraps at its own maximum width, at every scale.
  const anchorSize = BOARD_SIZE.width * unit * MAX_TILE_SCALE;

  return (
    <Animated.View
      testID="board-tile"
      pointerEvents="box-none"
      style={[
        styles.anchor,
        { width: anchorSize, height: anchorSize, left: -anchorSize / 2, top: -anchorSize / 2 },
        placementStyle,
      ]}
    >
      <View
        accessible
        role="button"
        aria-label={item.kind === 'word' ? `Wortkachel: ${item.text}` : 'Fotokachel'}
        aria-selected={isSelected}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => onActivate(id)}
        onAccessibilityTap={() => onActivate(id)}
        onLayout={({ nativeEvent: { layout } }) =>
          onMeasure(id, { width: layout.width / contentUnit, height: layout.height / contentUnit })
        }
        style={[styles.content, { transform: [{ scale: 1 / stored.scale }] }]}
      >
        {item.kind === 'word' ? (
          <WordLabel text={item.text} wordStyle={item.style} unit={contentUnit} />
        ) : (
          <PhotoPrint
            photo={item.photo}
            variant={photoVariant}
            unit={contentUnit}
            onLoadChange={onImageLoadChange}
          />
        )}
        {isSelected && <View testID="selection-frame" style={styles.selectionFrame} />}
      </View>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
  },
  content: { pointerEvents: 'box-only' },
  selectionFrame: {
    position: 'absolute',
    inset: -spacing.sm,
    borderRadius: radii.input,
    borderWidth: 1.5,
    borderColor: darkColors.text,
    boxShadow: shadows.floating,
  },
});
