import { type RefObject, useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

interface ScrollTargets<Key> {
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  /** For the `onLayout` of a direct child of the scroll view. */
  recordTarget(key: Key, event: LayoutChangeEvent): void;
  /** A target that has not mounted yet is scrolled to on its first layout. */
  scrollToTarget(key: Key): void;
}

/** Scrolls a child to `topOffset` points below the top edge of its scroll view. */
export function useScrollTargets<Key>(topOffset: number): ScrollTargets<Key> {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const targetOffsets = useRef(new Map<Key, number>());
  const pendingKey = useRef<Key | null>(null);
  const isMotionReduced = useReducedMotion();

  function scrollToTarget(key: Key): void {
    const offset = targetOffsets.current.get(key);
    pendingKey.current = offset === undefined ? key : null;
    if (offset === undefined) return;
    scrollRef.current?.scrollTo({ y: offset - topOffset, animated: !isMotionReduced });
  }

  function recordTarget(key: Key, event: LayoutChangeEvent): void {
    targetOffsets.current.set(key, event.nativeEvent.layout.y);
    if (key === pendingKey.current) scrollToTarget(key);
  }

  return { scrollRef, recordTarget, scrollToTarget };
}
