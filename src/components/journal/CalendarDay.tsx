import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { formatFullDate, getDayOfMonth } from '../../domain/format';
import { formatCount } from '../../domain/text';
import { fixedColors, radii } from '../../theme';
import { AppText, Touchable } from '../common';

interface CalendarDayProps {
  date: string;
  today: string;
  entryCount: number;
  isSelected: boolean;
  onPress: () => void;
}

export function CalendarDay({
  date,
  today,
  entryCount,
  isSelected,
  onPress,
}: CalendarDayProps): ReactElement {
  const { colors } = useTheme();
  const hasEntries = entryCount > 0;
  const label = [
    formatFullDate(date),
    date === today && 'heute',
    hasEntries && formatCount(entryCount, 'Eintrag', 'Einträge'),
  ];
  return (
    <Touchable
      label={label.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      // A wrong clock or a flight west can leave an entry in the future.
      disabled={date > today && !hasEntries}
      onPress={onPress}
      style={styles.cell}
    >
      <View
        style={[
          styles.disc,
          hasEntries && { backgroundColor: colors.primaryTint },
          date === today && { borderColor: colors.primary },
          isSelected && { backgroundColor: colors.primary },
        ]}
      >
        <AppText
          variant={hasEntries || isSelected ? 'labelStrong' : 'label'}
          color={isSelected ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={1.4}
        >
          {getDayOfMonth(date)}
        </AppText>
        {hasEntries && (
          <View
            style={[
              styles.dot,
              { backgroundColor: isSelected ? colors.onPrimary : colors.primary },
            ]}
          />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  disc: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1.5,
    borderColor: fixedColors.transparent,
  },
  dot: { position: 'absolute', bottom: 3, width: 4, height: 4, borderRadius: radii.full },
});
