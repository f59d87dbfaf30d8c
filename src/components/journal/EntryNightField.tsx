import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { formatNight, formatShortDay } from '../../domain/format';
import { getNightDate, NIGHT_NUMBERS, type Schedule } from '../../domain/season';
import { radii, spacing } from '../../theme';
import { AppText, Badge, Button, Sheet, Touchable } from '../common';

interface EntryNightFieldProps {
  night: number | null;
  /** Gives each night the date of its evening. Null for an entry of another season. */
  schedule: Schedule | null;
  onChange: (night: number | null) => void;
}

const NO_NIGHT_LABEL = 'Keine Nacht';

export function EntryNightField({ night, schedule, onChange }: EntryNightFieldProps): ReactElement {
  const { colors } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = night === null ? NO_NIGHT_LABEL : formatNight(night);

  function handleOpen(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  function handleSelect(selectedNight: number | null): void {
    onChange(selectedNight);
    setIsSheetOpen(false);
  }

  function renderOption(option: number): ReactElement {
    const isSelected = option === night;
    const detail = schedule ? formatShortDay(getNightDate(schedule, option)) : 'Nacht';
    return (
      <Touchable
        key={option}
        role="radio"
        label={formatNight(option)}
        accessibilityHint={schedule ? detail : undefined}
        aria-checked={isSelected}
        onPress={() => handleSelect(option)}
        style={[
          styles.option,
          { backgroundColor: isSelected ? colors.primary : colors.background },
        ]}
      >
        <AppText variant="heading" color={isSelected ? 'onPrimary' : 'text'}>
          {option}
        </AppText>
        <AppText variant="small" color={isSelected ? 'onPrimary' : 'textSecondary'} centered>
          {detail}
        </AppText>
      </Touchable>
    );
  }

  return (
    <>
      <Touchable label={`Nacht: ${label}`} onPress={handleOpen} style={styles.field}>
        <Badge label={label} icon="moon-outline" tone={night === null ? 'neutral' : 'primary'} />
      </Touchable>
      {isSheetOpen && (
        <Sheet title="Nacht wählen" onDismiss={() => setIsSheetOpen(false)}>
          <AppText color="textSecondary">
            Eine Nacht reicht von 18:00 bis 18:00. Was du morgens notierst, gehört also zum Abend
            davor.
          </AppText>
          <View role="radiogroup" aria-label="Nacht" style={styles.options}>
            {NIGHT_NUMBERS.map(renderOption)}
          </View>
          <Button label={NO_NIGHT_LABEL} variant="secondary" onPress={() => handleSelect(null)} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexGrow: 1,
    flexBasis: '21%',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
});
