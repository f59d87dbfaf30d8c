import { type ReactElement, useId } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { fixedColors } from '../../theme';

interface FlameProps {
  /** The progress of the whole fire, from 0 to 1. */
  progress: SharedValue<number>;
  /** Gives each flame its own rhythm. */
  index: number;
  centerX: number;
  width: number;
}

const FLAME_PATH = 'M21 0C23 26 40 46 40 74C40 92 31 100 20 100C9 100 0 92 0 74C0 50 16 34 21 0Z';

export function Flame({ progress, index, centerX, width }: FlameProps): ReactElement {
  const gradientId = useId();
  const style = useAnimatedStyle(() => {
    const phase = progress.get() * (34 + (index % 4) * 7) + index * 2.4;
    const strength = interpolate(progress.get(), [0, 0.12, 0.75, 0.92], [0, 1, 1, 0], 'clamp');
    return {
      opacity: strength * 0.85,
      transform: [
        { scaleY: strength * (0.8 + 0.3 * Math.sin(phase)) },
        { skewX: `${7 * Math.sin(phase * 0.7)}deg` },
      ],
    };
  });
  return (
    <Animated.View style={[styles.flame, { left: centerX - width / 2 }, style]}>
      <Svg width={width} height={width * 2.5} viewBox="0 0 40 100">
        <Defs>
          <RadialGradient id={gradientId} cx="50%" cy="80%" rx="70%" ry="115%" fx="50%" fy="80%">
            <Stop offset={0} stopColor={fixedColors.flameCore} />
            <Stop offset={0.4} stopColor={fixedColors.flame} />
            <Stop offset={0.75} stopColor={fixedColors.ember} stopOpacity={0.7} />
            <Stop offset={1} stopColor={fixedColors.ember} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Path d={FLAME_PATH} fill={`url(#${gradientId})`} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  flame: { position: 'absolute', bottom: '22%', transformOrigin: 'bottom' },
});
