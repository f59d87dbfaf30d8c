import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { useHaptics } from '../../hooks/useHaptics';
import { shadows } from '../../theme';
import { getSlipHeight, Slip } from '../release/Slip';
import { SLIP_HEIGHT, SLIP_WIDTH } from '../release/slipGeometry';
import { WaxSeal } from '../release/WaxSeal';

interface SlipStackProps {
  width: number;
  /** Stacks the slips one by one and presses the seal onto them. */
  playsSealing: boolean;
}

interface StackedSlipProps {
  width: number;
  index: number;
  degrees: number;
  progress: SharedValue<number>;
}

const SEALING_DURATION_MS = 2600;
const SLIP_ANGLES = [-9, 7, -5, 3, 0];
/** Shares of the animation: between two slips, for one slip's flight, and before the seal. */
const SLIP_INTERVAL = 0.11;
const FLIGHT_SHARE = 0.34;
const SEAL_START = 0.78;

function StackedSlip({ width, index, degrees, progress }: StackedSlipProps): ReactElement {
  const direction = index % 2 === 0 ? -1 : 1;
  const start = index * SLIP_INTERVAL;
  const style = useAnimatedStyle(() => {
    const flight = interpolate(progress.get(), [start, start + FLIGHT_SHARE], [0, 1], 'clamp');
    const distance = (1 - flight) ** 3;
    return {
      opacity: Math.min(5 * flight, 1),
      transform: [
        { translateX: direction * distance * width },
        { translateY: (distance * width) / 5 },
        { rotate: `${degrees + direction * distance * 24}deg` },
      ],
    };
  });
  return (
    <Animated.View style={[styles.slip, style]}>
      <Slip width={width} hasSeal={false} />
    </Animated.View>
  );
}

export function SlipStack({ width, playsSealing }: SlipStackProps): ReactElement {
  const playHaptic = useHaptics();
  const progress = useSharedValue(playsSealing ? 0 : 1);
  const stackScale = useSharedValue(1);
  const height = getSlipHeight(width);

  useEffect(() => {
    if (!playsSealing) return;
    progress.set(
      withTiming(1, { duration: SEALING_DURATION_MS, easing: Easing.linear }, (hasFinished) => {
        if (!hasFinished) return;
        scheduleOnRN(playHaptic, 'heavy');
        stackScale.set(
          withSequence(withTiming(0.96, { duration: 90 }), withTiming(1, { duration: 450 })),
        );
      }),
    );
  }, [playsSealing, progress, stackScale, playHaptic]);

  const stackStyle = useAnimatedStyle(() => ({ transform: [{ scale: stackScale.get() }] }));
  const sealStyle = useAnimatedStyle(() => {
    const descent = interpolate(progress.get(), [SEAL_START, 1], [0, 1], 'clamp');
    return {
      opacity: Math.min(2.5 * descent, 1),
      transform: [{ scale: 1.9 - 0.9 * descent ** 3 }],
    };
  });

  return (
    <Animated.View
      accessible
      role="img"
      aria-label="Versiegelte Zettel"
      style={[{ width, height }, stackStyle]}
    >
      {SLIP_ANGLES.map((degrees, index) => (
        <StackedSlip
          key={degrees}
          width={width}
          index={index}
          degrees={degrees}
          progress={progress}
        />
      ))}
      <Animated.View style={sealStyle}>
        <Svg width={width} height={height} viewBox={`0 0 ${SLIP_WIDTH} ${SLIP_HEIGHT}`}>
          <WaxSeal />
        </Svg>
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  slip: { position: 'absolute', boxShadow: shadows.floating },
});
