import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { spacing } from '../../theme';

export function LoadingState(): ReactElement {
  const { colors } = useTheme();
  return (
    <ActivityIndicator aria-label="Wird geladen" color={colors.primary} style={styles.indicator} />
  );
}

const styles = StyleSheet.create({
  indicator: { flexGrow: 1, padding: spacing.xxl },
});
