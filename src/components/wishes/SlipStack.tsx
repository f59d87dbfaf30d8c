import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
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
  /** Gathers the slips and presses the seal onto them. */
  playsSealing: boolean;
}

const SEALING_DURATION_MS = 2200;
/** The share of the animation in which the slips gather; the seal follows. */
const GATHER_SHARE = 0.65;
const SLIP_ANGLES = [-9, 7, -5, 3, 0];

function StackedSlip(props: {
  width: number;
  degrees: number;
  progress: SharedValue<number>;
}): ReactElement {
  const { width, degrees, progress } = props;
  const style = useAnimatedStyle(() => {
    const distance = interpolate(progress.get(), [0, GATHER_SHARE], [1, 0], 'clamp') ** 2;
    return {
      opacity: 1 - distance,
      transform: [
        { translateX: degrees * 14 * distance },
        { rotate: `${degrees * (1 + 4 * distance)}deg` },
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
  const height = getSlipHeight(width);

  useEffect(() => {
    if (!playsSealing) return;
    progress.set(
      withTiming(1, { duration: SEALING_DURATION_MS, easing: Easing.linear }, (hasFinished) => {
        if (hasFinished) scheduleOnRN(playHaptic, 'heavy');
      }),
    );
  }, [playsSealing, progress, playHaptic]);

  const sealStyle = useAnimatedStyle(() => {
    const pressure = interpolate(progress.get(), [GATHER_SHARE, 1], [0, 1], 'clamp') ** 2;
    return { opacity: pressure, transform: [{ scale: 2.4 - 1.4 * pressure }] };
  });

  return (
    <View accessible role="img" aria-label="Versiegelte Zettel" style={{ width, height }}>
      {SLIP_ANGLES.map((degrees) => (
        <StackedSlip key={degrees} width={width} degrees={degrees} progress={progress} />
      ))}
      <Animated.View style={sealStyle}>
        <Svg width={width} height={height} viewBox={`0 0 ${SLIP_WIDTH} ${SLIP_HEIGHT}`}>
          <WaxSeal />
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  slip: { position: 'absolute', boxShadow: shadows.floating },
});
