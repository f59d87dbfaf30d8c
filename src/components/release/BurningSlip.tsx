import { type ReactElement, useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { createSequence } from '../../domain/arrays';
import { fixedColors } from '../../theme';
import { Flame } from './Flame';
import { getSlipHeight, Slip } from './Slip';
import { SCORCH_EDGE_PATH, SCORCH_HEIGHT, SCORCH_PATH, SLIP_WIDTH } from './slipGeometry';
import { Sparks } from './Sparks';

export const BURN_DURATION_MS = 4500;

const FLAME_COUNT = 13;

/** Burns from the bottom up as soon as it is mounted. */
export function BurningSlip({ width }: { width: number }): ReactElement {
  const gradientId = useId();
  const progress = useSharedValue(0);
  const height = getSlipHeight(width);
  const scorchHeight = (SCORCH_HEIGHT * width) / SLIP_WIDTH;

  useEffect(() => {
    progress.set(withTiming(1, { duration: BURN_DURATION_MS, easing: Easing.linear }));
  }, [progress]);

  const burnedHeight = useDerivedValue(() =>
    interpolate(progress.get(), [0.05, 0.85], [0, height], 'clamp'),
  );
  // The clip moves up while the paper inside it moves down, which crops without a new layout.
  const clipStyle = useAnimatedStyle(() => ({ transform: [{ translateY: -burnedHeight.get() }] }));
  const paperStyle = useAnimatedStyle(() => ({ transform: [{ translateY: burnedHeight.get() }] }));
  const scorchStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.08, 0.78, 0.9], [0, 1, 1, 0], 'clamp'),
    transform: [{ translateY: -burnedHeight.get() }],
  }));

  return (
    <View accessible role="img" aria-label="Der Zettel verbrennt" style={{ width, height }}>
      <Animated.View style={[styles.clip, clipStyle]}>
        <Animated.View style={paperStyle}>
          <Slip width={width} />
        </Animated.View>
      </Animated.View>
      <Animated.View style={[styles.scorch, { bottom: -scorchHeight / 2 }, scorchStyle]}>
        <Svg width={width} height={scorchHeight} viewBox={`0 0 ${SLIP_WIDTH} ${SCORCH_HEIGHT}`}>
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={fixedColors.char} stopOpacity={0} />
              <Stop offset={0.55} stopColor={fixedColors.char} />
            </LinearGradient>
          </Defs>
          <Path d={SCORCH_PATH} fill={`url(#${gradientId})`} />
          <Path d={SCORCH_EDGE_PATH} fill="none" stroke={fixedColors.ember} strokeWidth={5} />
          <Path d={SCORCH_EDGE_PATH} fill="none" stroke={fixedColors.flameCore} strokeWidth={1.5} />
        </Svg>
        {createSequence(FLAME_COUNT).map((number) => (
          <Flame
            key={number}
            index={number}
            progress={progress}
            centerX={((number - 0.5) / FLAME_COUNT) * width}
            width={width * (0.1 + 0.09 * ((number * 0.618) % 1))}
          />
        ))}
      </Animated.View>
      <Sparks progress={progress} spread={width / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  scorch: { position: 'absolute', left: 0 },
});
