import { type ReactElement, useId } from 'react';
import Svg, { ClipPath, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { fixedColors } from '../../theme';
import { SLIP_HEIGHT, SLIP_PATHS, SLIP_WIDTH, type SlipPart, TEAR_PATH } from './slipGeometry';
import { WaxSeal } from './WaxSeal';

interface SlipProps {
  width: number;
  part?: SlipPart;
  hasSeal?: boolean;
}

const FOLD_Y = SLIP_HEIGHT / 2;
const FLAP_PATH = `M0 0H${SLIP_WIDTH}V${FOLD_Y - 22}L${SLIP_WIDTH / 2} ${FOLD_Y + 6}L0 ${FOLD_Y - 22}Z`;

export function getSlipHeight(width: number): number {
  return (width * SLIP_HEIGHT) / SLIP_WIDTH;
}

/** A folded slip. It carries no text and no number. */
export function Slip({ width, part = 'whole', hasSeal = true }: SlipProps): ReactElement {
  const id = useId();
  return (
    <Svg width={width} height={getSlipHeight(width)} viewBox={`0 0 ${SLIP_WIDTH} ${SLIP_HEIGHT}`}>
      <Defs>
        <ClipPath id={`${id}clip`}>
          <Path d={SLIP_PATHS[part]} />
        </ClipPath>
        <LinearGradient id={`${id}paper`} x1={0} y1={0} x2={0.3} y2={1}>
          <Stop offset={0} stopColor={fixedColors.paper} />
          <Stop offset={1} stopColor={fixedColors.paperShade} />
        </LinearGradient>
      </Defs>
      <G clipPath={`url(#${id}clip)`}>
        <Path d={SLIP_PATHS.whole} fill={`url(#${id}paper)`} />
        <Path
          d={FLAP_PATH}
          transform="translate(0 5)"
          fill={fixedColors.paperFold}
          opacity={0.25}
        />
        <Path d={FLAP_PATH} transform="translate(0 1.5)" fill={fixedColors.paperFold} />
        <Path d={FLAP_PATH} fill={fixedColors.paper} />
        {/* Only the left half is frayed: below the tear, the right half lies on top of it. */}
        {part === 'left' && (
          <Path d={TEAR_PATH} stroke={fixedColors.paperFibre} strokeWidth={5} fill="none" />
        )}
        {hasSeal && <WaxSeal />}
      </G>
    </Svg>
  );
}
