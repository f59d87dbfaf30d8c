import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { spacing } from '../../theme';

export function LoadingState(): ReactElement {
  const { colors } = useTheme();
  return (
    // The native ActivityIndicator ignores `aria-label`.
    <View accessible role="progressbar" aria-label="Wird geladen" style={styles.container}>
      <ActivityIndicator aria-hidden color={colors.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: spacing.xxl },
});
