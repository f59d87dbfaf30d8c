import { type ReactElement, useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { getMoonPath, type MoonPhase } from '../../domain/moon';
import { fixedColors } from '../../theme';

interface MoonProps {
  phase: MoonPhase;
  /** The diameter of the disc, in points. */
  size: number;
  /** Adds a halo, which makes the drawing three times as wide. */
  hasHalo?: boolean;
}

const HALO_RADIUS = 30;
const DISC_RADIUS = 10;

/** Decoration only: the text beside it names the phase. */
export function Moon({ phase, size, hasHalo = false }: MoonProps): ReactElement {
  const haloId = useId();
  const radius = hasHalo ? HALO_RADIUS : DISC_RADIUS + 0.5;
  const width = (size * radius) / DISC_RADIUS;
  const litFraction = (1 - Math.cos((phase * Math.PI) / 4)) / 2;
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={width}
        viewBox={`${-radius} ${-radius} ${2 * radius} ${2 * radius}`}
      >
        {hasHalo && (
          <>
            <Defs>
              <RadialGradient id={haloId}>
                <Stop
                  offset={0.3}
                  stopColor={fixedColors.moonLit}
                  stopOpacity={0.2 * litFraction}
                />
                <Stop offset={1} stopColor={fixedColors.moonLit} stopOpacity={0} />
              </RadialGradient>
            </Defs>
            <Circle r={HALO_RADIUS} fill={`url(#${haloId})`} />
          </>
        )}
        <Circle r={hasHalo ? DISC_RADIUS : radius} fill={fixedColors.moonUnlit} />
        <Path d={getMoonPath(phase, DISC_RADIUS)} fill={fixedColors.moonLit} />
      </Svg>
    </View>
  );
}
