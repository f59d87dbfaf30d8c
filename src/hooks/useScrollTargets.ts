import { type RefObject, useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

interface ScrollTargets<Key> {
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  /** For the `onLayout` of a direct child of the scroll view. */
  recordTarget(key: Key, event: LayoutChangeEvent): void;
  scrollToTarget(key: Key): void;
}

/** Scrolls a child to `topOffset` points below the top edge of its scroll view. */
export function useScrollTargets<Key>(topOffset: number): ScrollTargets<Key> {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const targetOffsets = useRef(new Map<Key, number>());
  const isMotionReduced = useReducedMotion();
  return {
    scrollRef,
    recordTarget(key, event) {
      targetOffsets.current.set(key, event.nativeEvent.layout.y);
    },
    scrollToTarget(key) {
      const offset = targetOffsets.current.get(key);
      if (offset === undefined) return;
      scrollRef.current?.scrollTo({ y: offset - topOffset, animated: !isMotionReduced });
    },
  };
}
