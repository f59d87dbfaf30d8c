import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { createSequence } from '../../domain/arrays';
import { getIgnitionProgress } from './burnFront';
import { Firelight } from './Firelight';
import { Flame } from './Flame';
import { getScatter } from './scatter';
import { ScorchedPaper } from './ScorchedPaper';
import { getSlipHeight } from './Slip';
import { SLIP_HEIGHT, SLIP_WIDTH } from './slipGeometry';
import { type SparkOrigin, Sparks } from './Sparks';

export const BURN_DURATION_MS = 5500;

const FLAME_COUNT = 14;
const FLAME_COLUMNS = createSequence(FLAME_COUNT).map(
  (number) => ((number - 0.5) / FLAME_COUNT) * SLIP_WIDTH,
);

/** Each spark leaves the paper at the moment when the fire reaches it. */
const SPARK_ORIGINS: SparkOrigin[] = createSequence(40).map((number) => {
  const x = getScatter(number, 'x') * SLIP_WIDTH;
  const y = getScatter(number, 'y') * SLIP_HEIGHT;
  return { x, y, startProgress: getIgnitionProgress(x, y) };
});

/** Burns from corner to corner as soon as it is mounted. */
export function BurningSlip({ width }: { width: number }): ReactElement {
  const progress = useSharedValue(0);
  const scale = width / SLIP_WIDTH;

  useEffect(() => {
    progress.set(withTiming(1, { duration: BURN_DURATION_MS, easing: Easing.linear }));
  }, [progress]);

  return (
    <View
      accessible
      role="img"
      aria-label="Der Zettel verbrennt"
      style={{ width, height: getSlipHeight(width) }}
    >
      <Firelight progress={progress} slipWidth={width} />
      <ScorchedPaper progress={progress} width={width} />
      {FLAME_COLUMNS.map((x, index) => (
        <Flame key={x} index={index} x={x} progress={progress} scale={scale} />
      ))}
      <Sparks origins={SPARK_ORIGINS} progress={progress} lifetime={0.36} scale={scale} />
    </View>
  );
}
