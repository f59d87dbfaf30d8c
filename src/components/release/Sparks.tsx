import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { fixedColors, radii } from '../../theme';
import { getScatter } from './scatter';

/** Where on the slip a spark appears, in drawing units, and when. */
export interface SparkOrigin {
  x: number;
  y: number;
  startProgress: number;
}

interface SparksProps {
  origins: readonly SparkOrigin[];
  /** Runs from 0 to 1. */
  progress: SharedValue<number>;
  /** The share of `progress` for which a spark glows. */
  lifetime: number;
  /** Points per drawing unit. */
  scale: number;
}

interface SparkProps extends Omit<SparksProps, 'origins'> {
  origin: SparkOrigin;
  index: number;
}

function Spark({ origin, index, progress, lifetime, scale }: SparkProps): ReactElement {
  const weight = getScatter(index, 'size');
  const size = 2 + 2.5 * weight;
  const riseDistance = 230 - 110 * weight;
  const endProgress = Math.min(origin.startProgress + lifetime, 1);
  const style = useAnimatedStyle(() => {
    const age = interpolate(progress.get(), [origin.startProgress, endProgress], [0, 1], 'clamp');
    const sway = age * (14 * Math.sin(5 * age + index) + 34 * Math.sin(index * 2.4));
    const twinkle = 0.8 + 0.2 * Math.sin(22 * age + index);
    return {
      opacity: twinkle * interpolate(age, [0, 0.1, 0.55, 1], [0, 1, 0.9, 0]),
      transform: [
        { translateX: (origin.x + sway) * scale },
        { translateY: (origin.y - riseDistance * age * (1.3 - 0.3 * age)) * scale },
        { scale: 1 - age / 2 },
      ],
    };
  });
  return <Animated.View style={[styles.spark, { width: size, height: size }, style]} />;
}

export function Sparks({ origins, ...sparkProps }: SparksProps): ReactElement {
  return (
    <>
      {origins.map((origin, index) => (
        <Spark key={index} origin={origin} index={index} {...sparkProps} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  spark: {
    position: 'absolute',
    left: 0,
    top: 0,
    borderRadius: radii.full,
    backgroundColor: fixedColors.flameCore,
    boxShadow: `0 0 6px 1px ${fixedColors.flame}`,
  },
});
