import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getMonthKey } from '../../domain/calendar';
import { EARLIEST_ENTRY_DATE } from '../../domain/entryEdits';
import { formatMonthKey } from '../../domain/format';
import { DAYS_PER_WEEK, MONTHS_PER_YEAR, shiftMonthKey } from '../../domain/monthGrid';
import { sizes, spacing } from '../../theme';
import type { JournalEntry } from '../../types/journal';
import { AppText, Icon, IconButton, Touchable } from '../common';
import { DayGrid } from './DayGrid';
import { MonthGrid } from './MonthGrid';

interface MonthCalendarProps {
  monthKey: string;
  /** The last month that the user can turn to. */
  lastMonthKey: string;
  onMonthChange: (monthKey: string) => void;
  selectedDate: string | null;
  onSelectDate: (date: string) => void;
  /** Their days are marked. */
  entries?: readonly JournalEntry[];
}

/** Wider than the column of a small phone, so that every day keeps a full touch target. */
export const CALENDAR_MIN_WIDTH = DAYS_PER_WEEK * sizes.touchTarget;

const FIRST_MONTH_KEY = getMonthKey(EARLIEST_ENTRY_DATE);
const DAY_VIEW = { step: 1, previous: 'Voriger Monat', next: 'Nächster Monat' };
const YEAR_VIEW = { step: MONTHS_PER_YEAR, previous: 'Voriges Jahr', next: 'Nächstes Jahr' };

/** The days of a month. Its title switches to the months of the year, for a longer jump. */
export function MonthCalendar({
  monthKey,
  lastMonthKey,
  onMonthChange,
  selectedDate,
  onSelectDate,
  entries = [],
}: MonthCalendarProps): ReactElement {
  const [isYearView, setIsYearView] = useState(false);
  const { step, previous, next } = isYearView ? YEAR_VIEW : DAY_VIEW;
  const year = monthKey.slice(0, 4);
  const title = isYearView ? year : formatMonthKey(monthKey);
  const previousKey = shiftMonthKey(monthKey, -step);
  const nextKey = shiftMonthKey(monthKey, step);

  return (
    <View style={styles.calendar}>
      <View style={styles.header}>
        <IconButton
          icon="chevron-back"
          label={previous}
          color="textSecondary"
          disabled={previousKey < FIRST_MONTH_KEY}
          onPress={() => onMonthChange(previousKey)}
        />
        <Touchable
          label={title}
          accessibilityHint="Wechselt zwischen Tagen und Monaten"
          aria-expanded={isYearView}
          onPress={() => setIsYearView(!isYearView)}
          style={styles.title}
        >
          <AppText variant="heading" maxFontSizeMultiplier={1.2}>
            {title}
          </AppText>
          <Icon
            name={isYearView ? 'chevron-up' : 'chevron-down'}
            size={sizes.iconSmall}
            color="textSecondary"
          />
        </Touchable>
        <IconButton
          icon="chevron-forward"
          label={next}
          color="textSecondary"
          disabled={isYearView ? lastMonthKey.startsWith(year) : monthKey >= lastMonthKey}
          onPress={() => onMonthChange(nextKey > lastMonthKey ? lastMonthKey : nextKey)}
        />
      </View>
      {isYearView ? (
        <MonthGrid
          monthKey={monthKey}
          lastMonthKey={lastMonthKey}
          onSelect={(key) => {
            onMonthChange(key);
            setIsYearView(false);
          }}
        />
      ) : (
        <DayGrid
          monthKey={monthKey}
          selectedDate={selectedDate}
          onSelect={onSelectDate}
          entries={entries}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { width: '100%', minWidth: CALENDAR_MIN_WIDTH, alignSelf: 'center' },
  header: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: spacing.xs },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
