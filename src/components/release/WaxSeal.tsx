import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { NIGHT_NUMBERS } from '../../domain/season';
import { fixedColors } from '../../theme';
import { SEAL_PATH, SLIP_HEIGHT, SLIP_WIDTH } from './slipGeometry';

const STAR_PATH = 'M0 -12Q1.5 -1.5 12 0Q1.5 1.5 0 12Q-1.5 1.5 -12 0Q-1.5 -1.5 0 -12Z';
const DOT_RING_RADIUS = 19;

/** The seal in the middle of a slip's SVG: twelve dots around a star. */
export function WaxSeal(): ReactElement {
  return (
    <G transform={`translate(${SLIP_WIDTH / 2} ${SLIP_HEIGHT / 2})`}>
      <Path d={SEAL_PATH} transform="translate(1 3)" fill={fixedColors.ink} opacity={0.25} />
      <Path d={SEAL_PATH} fill={fixedColors.wax} />
      <Circle r={25.5} cy={0.8} fill={fixedColors.waxHighlight} opacity={0.55} />
      <Circle r={25.5} fill={fixedColors.waxShade} />
      <Path d={STAR_PATH} fill={fixedColors.waxHighlight} />
      {NIGHT_NUMBERS.map((night) => (
        <Circle
          key={night}
          cx={DOT_RING_RADIUS * Math.cos((night * Math.PI) / 6)}
          cy={DOT_RING_RADIUS * Math.sin((night * Math.PI) / 6)}
          r={1.4}
          fill={fixedColors.waxHighlight}
        />
      ))}
    </G>
  );
}
