import { type ReactElement, useId } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { fixedColors } from '../../theme';
import { BURN_END_PROGRESS } from './burnFront';
import { getSlipHeight } from './Slip';

interface FirelightProps {
  progress: SharedValue<number>;
  slipWidth: number;
}

/** The warm glow behind the burning slip, which travels and fades with the fire. */
export function Firelight({ progress, slipWidth }: FirelightProps): ReactElement {
  const gradientId = useId();
  const radius = slipWidth * 0.64;
  const style = useAnimatedStyle(() => {
    const strength = interpolate(
      progress.get(),
      [0.05, 0.3, 0.55, BURN_END_PROGRESS],
      [0, 1, 1, 0],
      'clamp',
    );
    const offset = progress.get() / BURN_END_PROGRESS - 0.45;
    return {
      opacity: strength * (0.92 + 0.08 * Math.sin(progress.get() * 60)),
      transform: [
        { translateX: offset * slipWidth * 0.6 },
        { translateY: -offset * slipWidth * 0.8 },
      ],
    };
  });
  const position = { left: slipWidth / 2 - radius, top: getSlipHeight(slipWidth) / 2 - radius };
  return (
    <Animated.View style={[styles.light, position, style]}>
      <Svg width={2 * radius} height={2 * radius}>
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={fixedColors.ember} stopOpacity={0.42} />
            <Stop offset={0.5} stopColor={fixedColors.ember} stopOpacity={0.17} />
            <Stop offset={0.8} stopColor={fixedColors.ember} stopOpacity={0.04} />
            <Stop offset={1} stopColor={fixedColors.ember} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={radius} cy={radius} r={radius} fill={`url(#${gradientId})`} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  light: { position: 'absolute' },
});
