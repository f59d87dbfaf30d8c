import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { createSequence } from '../../domain/arrays';
import { createMonthKey } from '../../domain/calendar';
import { formatMonthKey, getMonthName } from '../../domain/format';
import { MONTHS_PER_YEAR } from '../../domain/monthGrid';
import { radii, spacing } from '../../theme';
import { AppText, Touchable } from '../common';

interface MonthGridProps {
  /** The selected month. The grid shows its year. */
  monthKey: string;
  /** Later months are disabled. */
  lastMonthKey: string;
  onSelect: (monthKey: string) => void;
}

export function MonthGrid({ monthKey, lastMonthKey, onSelect }: MonthGridProps): ReactElement {
  const { colors } = useTheme();
  const year = Number(monthKey.slice(0, 4));
  return (
    <View style={styles.grid}>
      {createSequence(MONTHS_PER_YEAR).map((month) => {
        const key = createMonthKey(year, month);
        const isSelected = key === monthKey;
        return (
          <Touchable
            key={key}
            label={formatMonthKey(key)}
            aria-selected={isSelected}
            disabled={key > lastMonthKey}
            onPress={() => onSelect(key)}
            style={[styles.month, isSelected && { backgroundColor: colors.primaryTint }]}
          >
            <AppText
              variant={isSelected ? 'bodyStrong' : 'body'}
              color={isSelected ? 'primary' : 'text'}
              maxFontSizeMultiplier={1.1}
            >
              {getMonthName(month).name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: spacing.sm },
  month: {
    width: '33.3%',
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
  },
});
