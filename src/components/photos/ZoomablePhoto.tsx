import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePhotoZoom } from '../../hooks/usePhotoZoom';
import { sizes, spacing } from '../../theme';
import type { Photo } from '../../types/photo';
import { IconButton } from '../common';
import { PhotoImage } from './PhotoImage';

interface ZoomablePhotoProps {
  photo: Photo;
  /** Asks for the next or the previous photo. Absent if there is no other. */
  onStep?: (step: 1 | -1) => void;
}

/** A photo that fills its parent, above a button for each of its gestures. */
export function ZoomablePhoto({ photo, onStep }: ZoomablePhotoProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { gesture, animatedStyle, isZoomed, handleLayout, toggleZoom } = usePhotoZoom(
    photo,
    (step) => onStep?.(step),
  );
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View onLayout={handleLayout} style={styles.viewport}>
          <Animated.View style={[styles.fill, animatedStyle]}>
            <PhotoImage photo={photo} variant="full" contentFit="contain" style={styles.fill} />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={[styles.buttons, { marginBottom: insets.bottom }]}>
        {onStep && (
          <IconButton icon="chevron-back" label="Voriges Foto" onPress={() => onStep(-1)} />
        )}
        <IconButton
          icon={isZoomed ? 'contract-outline' : 'expand-outline'}
          label={isZoomed ? 'Verkleinern' : 'Vergrößern'}
          onPress={toggleZoom}
        />
        {onStep && (
          <IconButton icon="chevron-forward" label="Nächstes Foto" onPress={() => onStep(1)} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  buttons: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.xxl,
    paddingHorizontal: sizes.screenMargin,
    paddingVertical: spacing.sm,
  },
});
