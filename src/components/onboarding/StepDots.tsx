import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { createSequence } from '../../domain/arrays';
import { radii, spacing } from '../../theme';

interface StepDotsProps {
  /** Counts from 1. */
  step: number;
  stepCount: number;
}

export function StepDots({ step, stepCount }: StepDotsProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={`Schritt ${step} von ${stepCount}`} style={styles.row}>
      {createSequence(stepCount).map((number) => (
        <View
          key={number}
          style={[
            styles.dot,
            { backgroundColor: number === step ? colors.primary : colors.outline },
            number === step && styles.activeDot,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.lg,
  },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.full },
  activeDot: { width: spacing.xl },
});
