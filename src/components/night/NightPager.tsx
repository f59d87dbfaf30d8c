import { type ReactElement, useEffect, useRef, useState } from 'react';
import {
  AccessibilityInfo,
  FlatList,
  Keyboard,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { formatNight } from '../../domain/format';
import { NIGHT_NUMBERS } from '../../domain/season';
import { useHaptics } from '../../hooks/useHaptics';
import type { Cycle } from '../../types/cycle';
import { NightPage } from './NightPage';

interface NightPagerProps {
  cycle: Cycle;
  night: number;
  onChange: (night: number) => void;
}

/** One page per night. Only the visible page and its neighbours are mounted. */
export function NightPager({ cycle, night, onChange }: NightPagerProps): ReactElement {
  const { width } = useWindowDimensions();
  const playHaptic = useHaptics();
  const listRef = useRef<FlatList<number>>(null);
  const scrolledNight = useRef(night);
  const [initialIndex] = useState(night - 1);
  const [height, setHeight] = useState<number>();

  useEffect(() => {
    if (scrolledNight.current === night) return;
    scrolledNight.current = night;
    listRef.current?.scrollToIndex({ index: night - 1, animated: false });
  }, [night]);

  const selectNight = (selectedNight: number): void => {
    Keyboard.dismiss();
    playHaptic('tick');
    AccessibilityInfo.announceForAccessibility(formatNight(selectedNight));
    onChange(selectedNight);
  };

  const handleScroll = (event: NativeSyntheticEvent<NativeScrollEvent>): void => {
    const nearestNight = NIGHT_NUMBERS[Math.round(event.nativeEvent.contentOffset.x / width)];
    if (nearestNight === undefined || nearestNight === scrolledNight.current) return;
    scrolledNight.current = nearestNight;
    selectNight(nearestNight);
  };

  return (
    <FlatList
      ref={listRef}
      testID="night-pager"
      data={NIGHT_NUMBERS}
      keyExtractor={String}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      // Android otherwise detaches a neighbouring page, and its field loses focus.
      removeClippedSubviews={false}
      initialScrollIndex={initialIndex}
      initialNumToRender={1}
      maxToRenderPerBatch={1}
      windowSize={3}
      getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
      onScroll={handleScroll}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={styles.pager}
      renderItem={({ item }) => (
        // Not collapsable, or a change of `aria-hidden` would re-attach the page's native views.
        <View collapsable={false} aria-hidden={item !== night} style={{ width, height }}>
          <NightPage cycle={cycle} night={item} onSelectNight={selectNight} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
});
