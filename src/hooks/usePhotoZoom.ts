import { useState } from 'react';
import type { LayoutChangeEvent, ViewStyle } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clampZoom, NO_ZOOM, scaleZoom, type Size } from '../domain/photoZoom';

interface PhotoZoom {
  gesture: ComposedGesture;
  animatedStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  isZoomed: boolean;
  handleLayout(event: LayoutChangeEvent): void;
  /** Does what a double tap in the centre does. */
  toggleZoom(): void;
}

const TAP_ZOOM_SCALE = 2.5;
const SWIPE_DISTANCE = 60;

/** Pinch, pan and double tap on the UI thread. Without zoom, a swipe calls `onSwipe`. */
export function usePhotoZoom(photo: Size, onSwipe: (step: 1 | -1) => void): PhotoZoom {
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const [isZoomed, setIsZoomed] = useState(false);
  const zoom = useSharedValue({ ...NO_ZOOM });

  const toggleZoomAt = (focus: { x: number; y: number }): void => {
    'worklet';
    const zoomsIn = zoom.get().scale === 1;
    const target = zoomsIn ? scaleZoom(NO_ZOOM, TAP_ZOOM_SCALE, focus, viewport) : NO_ZOOM;
    zoom.set(withTiming({ ...clampZoom(target, photo, viewport) }));
    scheduleOnRN(setIsZoomed, zoomsIn);
  };

  const pinch = Gesture.Pinch()
    .withTestId('photo-pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      const scaled = scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, viewport);
      zoom.set(clampZoom(scaled, photo, viewport));
    })
    .onEnd(() => scheduleOnRN(setIsZoomed, zoom.get().scale > 1));

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(clampZoom({ scale, x: x + changeX, y: y + changeY }, photo, viewport));
    });

  const swipe = Gesture.Pan()
    .withTestId('photo-swipe')
    .enabled(!isZoomed)
    .maxPointers(1)
    .onEnd(({ translationX }, isSuccessful) => {
      if (!isSuccessful || Math.abs(translationX) < SWIPE_DISTANCE) return;
      scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => toggleZoomAt({ x, y }));

  const animatedStyle = useAnimatedStyle<ViewStyle>(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan, swipe)),
    animatedStyle,
    isZoomed,
    handleLayout: ({ nativeEvent }) => setViewport(nativeEvent.layout),
    toggleZoom: () => toggleZoomAt({ x: viewport.width / 2, y: viewport.height / 2 }),
  };
}
