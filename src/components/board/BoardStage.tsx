import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getBoardUnit } from '../../domain/boardGeometry';
import { spacing } from '../../theme';
import { BoardCanvas, type BoardCanvasProps } from './BoardCanvas';

/** Shows the canvas as large as its fixed aspect ratio allows. */
export function BoardStage(canvasProps: Omit<BoardCanvasProps, 'unit'>): ReactElement {
  const [unit, setUnit] = useState(0);
  return (
    <View
      testID="board-stage"
      onLayout={({ nativeEvent }) => setUnit(getBoardUnit(nativeEvent.layout))}
      style={styles.stage}
    >
      {unit > 0 && <BoardCanvas {...canvasProps} unit={unit} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: spacing.lg,
    marginTop: spacing.xs,
  },
});
