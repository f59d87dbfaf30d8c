import { type ReactElement, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createSequence } from '../../domain/arrays';
import { useHaptics } from '../../hooks/useHaptics';
import { getScatter } from './scatter';
import { getSlipHeight, Slip } from './Slip';
import { SLIP_HEIGHT, SLIP_WIDTH } from './slipGeometry';
import { type SparkOrigin, Sparks } from './Sparks';

interface TearableSlipProps {
  width: number;
  /** Whether the release is stored. It finishes the tear and lets the halves drift away. */
  isReleased: boolean;
  onTear: () => void;
}

interface SlipHalfProps {
  width: number;
  part: 'left' | 'right';
  tear: SharedValue<number>;
  drift: SharedValue<number>;
}

const FINISH_DURATION_MS = 450;
const DRIFT_DURATION_MS = 2400;
export const TEAR_DURATION_MS = FINISH_DURATION_MS + DRIFT_DURATION_MS;

/** Letting go beyond this share of the slip's height tears it through. */
const COMMIT_THRESHOLD = 0.7;
const HAPTIC_STEP_COUNT = 10;
const MAX_TEAR_DEGREES = 8;
const SPRING_BACK = { damping: 20, stiffness: 200, mass: 1, overshootClamping: true };

/** The sparks rise from the gap between the halves. */
const SPARK_ORIGINS: SparkOrigin[] = createSequence(24).map((number) => ({
  x: SLIP_WIDTH * (0.42 + 0.16 * getScatter(number, 'x')),
  y: SLIP_HEIGHT * getScatter(number, 'y'),
  startProgress: 0.4 * getScatter(number, 'size'),
}));

function SlipHalf({ width, part, tear, drift }: SlipHalfProps): ReactElement {
  const direction = part === 'left' ? -1 : 1;
  const height = getSlipHeight(width);
  const style = useAnimatedStyle(() => {
    // Both halves turn about the tip of the tear, so the paper parts only above the finger.
    const tipOffset = (tear.get() - 0.5) * height;
    const distance = Math.sin((drift.get() * Math.PI) / 2);
    const degrees = Math.sqrt(Math.max(tear.get(), 0)) * MAX_TEAR_DEGREES + distance * 16;
    return {
      opacity: interpolate(drift.get(), [0.2, 0.8], [1, 0], 'clamp'),
      transform: [
        { translateX: direction * distance * width * 0.1 },
        { translateY: tipOffset - distance * height * (0.45 + 0.1 * direction) },
        { rotate: `${direction * degrees}deg` },
        { scale: 1 - 0.35 * distance },
        { translateY: -tipOffset },
      ],
    };
  });
  return (
    <Animated.View style={[StyleSheet.absoluteFill, style]}>
      <Slip width={width} part={part} />
    </Animated.View>
  );
}

/** Follows the finger on the UI thread; React renders nothing until the slip is torn through. */
export function TearableSlip({ width, isReleased, onTear }: TearableSlipProps): ReactElement {
  const playHaptic = useHaptics();
  const tear = useSharedValue(0);
  const drift = useSharedValue(0);
  const height = getSlipHeight(width);
  // Covers the hairline between the halves until the tear starts.
  const wholeStyle = useAnimatedStyle(() => ({ opacity: tear.get() > 0.005 ? 0 : 1 }));

  useEffect(() => {
    if (!isReleased) return;
    tear.set(withTiming(1, { duration: FINISH_DURATION_MS }));
    drift.set(
      withDelay(
        FINISH_DURATION_MS,
        withTiming(1, { duration: DRIFT_DURATION_MS, easing: Easing.linear }),
      ),
    );
  }, [isReleased, tear, drift]);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('tear')
        .enabled(!isReleased)
        .activeOffsetY(4)
        .onUpdate(({ translationY }) => {
          const progress = Math.min(Math.max(translationY / height, 0), 1);
          const step = Math.floor(progress * HAPTIC_STEP_COUNT);
          if (step > Math.floor(tear.get() * HAPTIC_STEP_COUNT)) scheduleOnRN(playHaptic, 'tick');
          tear.set(progress);
        })
        .onEnd((_, hasEndedNormally) => {
          if (hasEndedNormally && tear.get() >= COMMIT_THRESHOLD) scheduleOnRN(onTear);
          else tear.set(withSpring(0, SPRING_BACK));
        }),
    [isReleased, height, tear, playHaptic, onTear],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label="Ein versiegelter Zettel" style={{ width, height }}>
        <SlipHalf width={width} part="left" tear={tear} drift={drift} />
        <SlipHalf width={width} part="right" tear={tear} drift={drift} />
        <Animated.View style={wholeStyle}>
          <Slip width={width} />
        </Animated.View>
        <Sparks
          origins={SPARK_ORIGINS}
          progress={drift}
          lifetime={0.6}
          scale={width / SLIP_WIDTH}
        />
      </View>
    </GestureDetector>
  );
}
