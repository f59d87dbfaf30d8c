import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { selectFullPhotoTileIds } from '../../domain/board';
import { BOARD_SIZE, type TileTransform } from '../../domain/boardGeometry';
import { useBoardGestures } from '../../hooks/useBoardGestures';
import type { ImageLoadListener } from '../../hooks/useBoardShare';
import { darkColors, radii, shadows } from '../../theme';
import type { BoardItem } from '../../types/board';
import { BoardBackdrop } from './BoardBackdrop';
import { BoardTile } from './BoardTile';

export interface BoardCanvasProps {
  items: readonly BoardItem[];
  selectedId: string | undefined;
  /** Points per board unit. */
  unit: number;
  /** Receives the view that is shared as an image. */
  captureRef: Ref<View>;
  onSelect: (id: string | null) => void;
  onTransformEnd: (id: string, transform: TileTransform) => void;
  onImageLoadChange: ImageLoadListener;
}

export function BoardCanvas({
  items,
  selectedId,
  unit,
  captureRef,
  onSelect,
  onTransformEnd,
  onImageLoadChange,
}: BoardCanvasProps): ReactElement {
  const canvasSize = { width: BOARD_SIZE.width * unit, height: BOARD_SIZE.height * unit };
  const { gesture, activeTile, setTileSize } = useBoardGestures({
    items,
    selectedId,
    canvasSize,
    onTap: onSelect,
    onTransformEnd,
  });
  const fullPhotoTileIds = selectFullPhotoTileIds(items);

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.roundedFrame}>
        <View ref={captureRef} collapsable={false} style={[styles.canvas, canvasSize]}>
          <BoardBackdrop unit={unit} onLoadChange={onImageLoadChange} />
          {items.map((item) => (
            <BoardTile
              key={item.id}
              item={item}
              unit={unit}
              isSelected={item.id === selectedId}
              photoVariant={fullPhotoTileIds.has(item.id) ? 'full' : 'thumbnail'}
              activeTile={activeTile}
              onActivate={onSelect}
              onMeasure={setTileSize}
              onImageLoadChange={onImageLoadChange}
            />
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  roundedFrame: { borderRadius: radii.card, overflow: 'hidden', boxShadow: shadows.floating },
  canvas: { overflow: 'hidden', backgroundColor: darkColors.background },
});
