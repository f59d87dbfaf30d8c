import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fixedColors } from '../../theme';

/** The strip of adhesive tape on a tile's top edge. `unit` is in points per board unit. */
export function Tape({ unit }: { unit: number }): ReactElement {
  return <View style={[styles.tape, { top: -7 * unit, width: 42 * unit, height: 14 * unit }]} />;
}

const styles = StyleSheet.create({
  tape: {
    position: 'absolute',
    alignSelf: 'center',
    backgroundColor: fixedColors.paperFold,
    opacity: 0.8,
    transform: [{ rotate: '-3deg' }],
  },
});
