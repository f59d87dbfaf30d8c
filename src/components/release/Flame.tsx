import { type ReactElement, useId } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Defs, Ellipse, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';
import { fixedColors } from '../../theme';
import { getFrontY } from './burnFront';
import { getScatter } from './scatter';
import { SLIP_HEIGHT } from './slipGeometry';

interface FlameProps {
  /** The progress of the whole fire, from 0 to 1. */
  progress: SharedValue<number>;
  /** Gives each flame its own size and rhythm. */
  index: number;
  /** The column of the slip that the flame climbs, in drawing units. */
  x: number;
  /** Points per drawing unit. */
  scale: number;
}

const FLAME_WIDTH = 60;
const FLAME_HEIGHT = 120;
const FLAME_PATH =
  'M24 0C40 20 30 40 40 64C52 94 46 120 30 120C14 120 9 100 17 76C26 50 30 26 24 0Z';
/** Nested translucent copies of the outline give a soft edge without a blur filter. */
const LAYER_SCALES = [1, 0.86, 0.7, 0.52];
/** How far the flame's foot reaches below the front, onto the glowing edge. */
const FOOT_OFFSET = 19;

export function Flame({ progress, index, x, scale }: FlameProps): ReactElement {
  const id = useId();
  const size = (0.55 + 0.75 * getScatter(index, 'size') ** 2) * scale;
  const frequency = 30 + 22 * getScatter(index, 'y');
  const direction = index % 2 === 0 ? 1 : -1;
  const width = FLAME_WIDTH * size;
  const height = FLAME_HEIGHT * size;

  const style = useAnimatedStyle(() => {
    const y = getFrontY(x, progress.get()) + FOOT_OFFSET;
    const strength = interpolate(
      y,
      [-6, 40, SLIP_HEIGHT - 40, SLIP_HEIGHT + 8],
      [0, 1, 1, 0],
      'clamp',
    );
    const phase = progress.get() * frequency + index * 2.4;
    const flicker = 0.24 * Math.sin(phase) + 0.09 * Math.sin(phase * 2.3);
    // All flames lean with one slow draught, and each sways a little by itself.
    const degrees = 5 * Math.sin(progress.get() * 13 + x / 90) + 4 * Math.sin(phase * 0.8);
    return {
      opacity: Math.min(3 * strength, 1),
      transform: [
        { translateY: y * scale },
        { rotate: `${degrees}deg` },
        { scaleX: direction * (0.5 + strength / 2) * (1 - flicker / 2) },
        { scaleY: (0.2 + 0.8 * strength) * (1 + flicker) },
      ],
    };
  });

  return (
    <Animated.View style={[styles.flame, { left: x * scale - width / 2, top: -height }, style]}>
      <Svg width={width} height={height} viewBox={`0 0 ${FLAME_WIDTH} ${FLAME_HEIGHT}`}>
        <Defs>
          <RadialGradient id={`${id}halo`}>
            <Stop offset={0} stopColor={fixedColors.ember} stopOpacity={0.45} />
            <Stop offset={1} stopColor={fixedColors.ember} stopOpacity={0} />
          </RadialGradient>
          <LinearGradient id={`${id}body`} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={fixedColors.ember} stopOpacity={0.25} />
            <Stop offset={0.35} stopColor={fixedColors.flame} stopOpacity={0.42} />
            <Stop offset={0.7} stopColor={fixedColors.flameCore} stopOpacity={0.5} />
            <Stop offset={1} stopColor={fixedColors.ember} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Ellipse cx={30} cy={66} rx={30} ry={54} fill={`url(#${id}halo)`} />
        {LAYER_SCALES.map((layerScale) => (
          <Path
            key={layerScale}
            d={FLAME_PATH}
            transform={`translate(${(FLAME_WIDTH / 2) * (1 - layerScale)} ${FLAME_HEIGHT * (1 - layerScale)}) scale(${layerScale})`}
            fill={`url(#${id}body)`}
          />
        ))}
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  flame: { position: 'absolute', transformOrigin: 'bottom' },
});
