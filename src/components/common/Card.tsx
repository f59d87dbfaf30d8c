import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { radii, shadows, spacing } from '../../theme';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const { colors, scheme } = useTheme();
  // A shadow separates a light card from its background; a dark card needs an edge.
  const borderColor = scheme === 'dark' ? colors.border : colors.surface;
  return (
    <View
      style={[styles.card, { backgroundColor: colors.surface, borderColor }, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    boxShadow: shadows.card,
  },
});
