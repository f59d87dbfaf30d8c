import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { radii, spacing } from '../../theme';
import { AppText, IconButton, Touchable } from '../common';

interface PeriodBarProps {
  label: string;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep: (offset: -1 | 1) => void;
  onOpenOverview: () => void;
}

/** Two chevrons around the month on screen. */
export function PeriodBar({
  label,
  hasPrevious,
  hasNext,
  onStep,
  onOpenOverview,
}: PeriodBarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.bar}>
      <IconButton
        icon="chevron-back"
        label="Voriger Monat"
        disabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <Touchable
        label={label}
        accessibilityHint="Zeigt alle zwölf Monate"
        onPress={onOpenOverview}
        style={[styles.month, { borderColor: colors.border }]}
      >
        <AppText variant="bodyStrong" centered>
          {label}
        </AppText>
      </Touchable>
      <IconButton
        icon="chevron-forward"
        label="Nächster Monat"
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -spacing.sm },
  month: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.button,
  },
});
