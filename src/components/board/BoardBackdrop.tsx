import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCENES } from '../../content/images';
import { type ImageLoadListener, useImageLoadReport } from '../../hooks/useBoardShare';
import { darkColors } from '../../theme';

interface BoardBackdropProps {
  /** Points per board unit. */
  unit: number;
  onLoadChange: ImageLoadListener;
}

export function BoardBackdrop({ unit, onLoadChange }: BoardBackdropProps): ReactElement {
  const handleLoadEnd = useImageLoadReport('backdrop', onLoadChange);
  return (
    <View style={styles.backdrop}>
      <Image
        testID="board-backdrop"
        source={SCENES.release}
        onDisplay={handleLoadEnd}
        onError={handleLoadEnd}
        style={StyleSheet.absoluteFill}
        alt=""
      />
      <View style={[styles.frame, { inset: 10 * unit, borderRadius: 8 * unit }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  frame: { position: 'absolute', borderWidth: 1, borderColor: darkColors.accent, opacity: 0.4 },
});
