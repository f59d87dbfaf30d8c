import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme';

/** From this font scale on, two labels no longer fit side by side. */
const STACKING_FONT_SCALE = 1.4;

/** Controls of equal width in one row, or stacked when the text is large. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const isStacked = useWindowDimensions().fontScale >= STACKING_FONT_SCALE;
  return (
    <View style={[styles.group, !isStacked && styles.row]}>
      {Children.toArray(children).map((child, index) => (
        <View key={index} style={!isStacked && styles.cell}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  cell: { flex: 1, justifyContent: 'center' },
});
