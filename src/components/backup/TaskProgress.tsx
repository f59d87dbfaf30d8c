import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { radii, spacing } from '../../theme';
import { AppText, Button } from '../common';

interface TaskProgressProps {
  label: string;
  percent: number;
  onCancel: () => void;
}

/** Takes the place of a footer's buttons while a task runs. */
export function TaskProgress({ label, percent, onCancel }: TaskProgressProps): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.progress}
      >
        <View style={styles.labels}>
          <AppText variant="label" style={styles.label}>
            {label}
          </AppText>
          <AppText variant="label" color="textSecondary">{`${percent} %`}</AppText>
        </View>
        <View style={[styles.track, { backgroundColor: colors.border }]}>
          <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.primary }]} />
        </View>
      </View>
      <Button label="Abbrechen" variant="plain" onPress={onCancel} />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm, paddingTop: spacing.xs },
  labels: { flexDirection: 'row', gap: spacing.md },
  label: { flex: 1 },
  track: { height: 6, borderRadius: radii.full, overflow: 'hidden' },
  bar: { height: '100%' },
});
