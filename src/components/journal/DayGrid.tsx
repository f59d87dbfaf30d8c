import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { toDateString } from '../../domain/calendar';
import { getMonthWeeks } from '../../domain/monthGrid';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../theme';
import type { JournalEntry } from '../../types/journal';
import { AppText } from '../common';
import { CalendarDay } from './CalendarDay';

interface DayGridProps {
  monthKey: string;
  selectedDate: string | null;
  onSelect: (date: string) => void;
  /** Their days are marked. */
  entries: readonly JournalEntry[];
}

const WEEKDAY_LABELS = ['Mo', 'Di', 'Mi', 'Do', 'Fr', 'Sa', 'So'];

export function DayGrid({ monthKey, selectedDate, onSelect, entries }: DayGridProps): ReactElement {
  const today = toDateString(useNow());
  return (
    <>
      <View style={styles.week} aria-hidden>
        {WEEKDAY_LABELS.map((label) => (
          <AppText
            key={label}
            variant="small"
            color="textSecondary"
            centered
            maxFontSizeMultiplier={1.4}
            style={styles.cell}
          >
            {label}
          </AppText>
        ))}
      </View>
      {getMonthWeeks(monthKey).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, dayIndex) =>
            date === null ? (
              <View key={dayIndex} style={styles.cell} />
            ) : (
              <CalendarDay
                key={date}
                date={date}
                today={today}
                entryCount={entries.filter((entry) => entry.date === date).length}
                isSelected={date === selectedDate}
                onPress={() => onSelect(date)}
              />
            ),
          )}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  cell: { flex: 1, paddingVertical: spacing.xs },
});
