import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { getMonthKey, toDateString } from '../../domain/calendar';
import { formatFullDate, formatShortDay, formatWeekday } from '../../domain/format';
import { useNow } from '../../hooks/useNow';
import { sizes, spacing } from '../../theme';
import { AppText, Icon, Sheet, Touchable } from '../common';
import { MonthCalendar } from './MonthCalendar';

interface EntryDateFieldProps {
  date: string;
  /** Abbreviates the month, to leave room for a neighbour on a small phone. */
  isCompact: boolean;
  onChange: (date: string) => void;
}

export function EntryDateField({ date, isCompact, onChange }: EntryDateFieldProps): ReactElement {
  const today = toDateString(useNow());
  /** The month in the sheet, or null while the sheet is closed. */
  const [monthKey, setMonthKey] = useState<string | null>(null);

  function handleOpen(): void {
    Keyboard.dismiss();
    setMonthKey(getMonthKey(date));
  }

  function handleSelect(selectedDate: string): void {
    onChange(selectedDate);
    setMonthKey(null);
  }

  return (
    <>
      <Touchable label={`Datum: ${formatFullDate(date)}`} onPress={handleOpen} style={styles.field}>
        <AppText variant="overline" color="textSecondary">
          {date === today ? 'Heute' : formatWeekday(date)}
        </AppText>
        <AppText variant="heading">
          {isCompact ? `${formatShortDay(date)} ${date.slice(0, 4)}` : formatFullDate(date)}{' '}
          <Icon name="chevron-down" size={sizes.iconSmall} color="textSecondary" />
        </AppText>
      </Touchable>
      {monthKey !== null && (
        <Sheet title="Datum wählen" onDismiss={() => setMonthKey(null)}>
          <MonthCalendar
            monthKey={monthKey}
            lastMonthKey={getMonthKey(date > today ? date : today)}
            onMonthChange={setMonthKey}
            selectedDate={date}
            onSelectDate={handleSelect}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { flexShrink: 1, paddingRight: spacing.xs },
});
