import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import Svg, { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { fixedColors } from '../../theme';
import { FRONT_ANGLE_RADIANS, getFrontY } from './burnFront';
import { Slip } from './Slip';
import {
  SCORCH_EDGE_PATH,
  SCORCH_HEIGHT,
  SCORCH_PATH,
  SCORCH_WIDTH,
  SLIP_WIDTH,
} from './slipGeometry';

interface ScorchedPaperProps {
  progress: SharedValue<number>;
  width: number;
}

/** The part of the slip above the burn front, with a charred band and a glowing edge. */
export function ScorchedPaper({ progress, width }: ScorchedPaperProps): ReactElement {
  const gradientId = useId();
  const scale = width / SLIP_WIDTH;
  const bandWidth = SCORCH_WIDTH * scale;
  const bandHeight = SCORCH_HEIGHT * scale;
  const overhang = (bandWidth - width) / 2;

  const frontY = useDerivedValue(() => getFrontY(SLIP_WIDTH / 2, progress.get()) * scale);
  // The clip follows the front and the paper inside undoes that transform, which crops the paper
  // without a new layout. All three views turn about the centre of the front.
  const clipStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: frontY.get() }, { rotate: `${FRONT_ANGLE_RADIANS}rad` }],
  }));
  const paperStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-FRONT_ANGLE_RADIANS}rad` }, { translateY: -frontY.get() }],
  }));
  const bandStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.04], [0, 1], 'clamp'),
    transform: [{ translateY: frontY.get() }, { rotate: `${FRONT_ANGLE_RADIANS}rad` }],
  }));
  const clipFrame = { left: -overhang, top: -bandWidth, width: bandWidth, height: bandWidth };

  return (
    <View style={styles.bounds}>
      <Animated.View style={[styles.clip, clipFrame, clipStyle]}>
        <Animated.View style={[styles.paper, { left: overhang, top: bandWidth }, paperStyle]}>
          <Slip width={width} />
        </Animated.View>
      </Animated.View>
      <Animated.View style={[styles.band, { left: -overhang, top: -bandHeight / 2 }, bandStyle]}>
        <Svg width={bandWidth} height={bandHeight} viewBox={`0 0 ${SCORCH_WIDTH} ${SCORCH_HEIGHT}`}>
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={fixedColors.gold} stopOpacity={0} />
              <Stop offset={0.22} stopColor={fixedColors.gold} stopOpacity={0.45} />
              <Stop offset={0.46} stopColor={fixedColors.char} stopOpacity={0.8} />
              <Stop offset={0.62} stopColor={fixedColors.char} />
            </LinearGradient>
          </Defs>
          <Path d={SCORCH_PATH} fill={`url(#${gradientId})`} />
          <G fill="none" strokeLinejoin="round">
            <Path d={SCORCH_EDGE_PATH} stroke={fixedColors.ember} strokeWidth={10} opacity={0.25} />
            <Path d={SCORCH_EDGE_PATH} stroke={fixedColors.ember} strokeWidth={3.5} />
            <Path d={SCORCH_EDGE_PATH} stroke={fixedColors.flameCore} strokeWidth={1.2} />
          </G>
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  bounds: { position: 'absolute', inset: 0, overflow: 'hidden' },
  clip: { position: 'absolute', overflow: 'hidden', transformOrigin: 'bottom' },
  paper: { position: 'absolute', transformOrigin: 'top' },
  band: { position: 'absolute' },
});
