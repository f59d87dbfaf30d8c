import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { createSequence } from '../../domain/arrays';
import { fixedColors, radii } from '../../theme';

interface SparksProps {
  /** Runs from 0 to 1 while the sparks rise. */
  progress: SharedValue<number>;
  /** How far they scatter sideways from the centre, in points. */
  spread: number;
}

const SPARK_NUMBERS = createSequence(22);
const RISE_DISTANCE = 260;

function Spark({ progress, spread, number }: SparksProps & { number: number }): ReactElement {
  // Irrational multiples scatter the sparks evenly without a random source.
  const offset = ((number * 0.618) % 1) * 2 - 1;
  const delay = ((number * 0.414) % 1) * 0.55;
  const size = 2 + (number % 3);
  const style = useAnimatedStyle(() => {
    const age = interpolate(progress.get(), [delay, delay + 0.45], [0, 1], 'clamp');
    return {
      opacity: interpolate(age, [0, 0.15, 1], [0, 1, 0]),
      transform: [
        { translateX: offset * spread * (0.5 + age / 2) + 8 * Math.sin(age * 6 + number) },
        { translateY: 40 - age * RISE_DISTANCE },
      ],
    };
  });
  return <Animated.View style={[styles.spark, { width: size, height: size }, style]} />;
}

export function Sparks(props: SparksProps): ReactElement {
  return (
    <>
      {SPARK_NUMBERS.map((number) => (
        <Spark key={number} number={number} {...props} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  spark: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    borderRadius: radii.full,
    backgroundColor: fixedColors.flameCore,
    boxShadow: `0 0 6px ${fixedColors.flame}`,
  },
});
