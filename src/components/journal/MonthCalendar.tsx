import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createSequence } from '../../domain/arrays';
import { createMonthKey, getMonthKey, toDateString } from '../../domain/calendar';
import { EARLIEST_ENTRY_DATE } from '../../domain/entryEdits';
import { formatMonthKey, getMonthName } from '../../domain/format';
import { DAYS_PER_WEEK, getMonthWeeks, shiftMonthKey } from '../../domain/monthGrid';
import { useNow } from '../../hooks/useNow';
import { sizes, spacing } from '../../theme';
import type { JournalEntry } from '../../types/journal';
import { AppText, Icon, IconButton, Touchable } from '../common';
import { CalendarDay } from './CalendarDay';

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
const MONTHS_PER_YEAR = 12;
const WEEKDAY_LABELS = ['Mo', 'Di', 'Mi', 'Do', 'Fr', 'Sa', 'So'];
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
  const today = toDateString(useNow());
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
        <View style={styles.months}>
          {createSequence(MONTHS_PER_YEAR).map((month) => {
            const key = createMonthKey(Number(year), month);
            const isShown = key === monthKey;
            return (
              <Touchable
                key={key}
                label={formatMonthKey(key)}
                aria-selected={isShown}
                disabled={key > lastMonthKey}
                onPress={() => {
                  onMonthChange(key);
                  setIsYearView(false);
                }}
                style={styles.month}
              >
                <AppText
                  variant={isShown ? 'bodyStrong' : 'body'}
                  color={isShown ? 'primary' : 'text'}
                  maxFontSizeMultiplier={1.1}
                >
                  {getMonthName(month).name}
                </AppText>
              </Touchable>
            );
          })}
        </View>
      ) : (
        <>
          <View style={styles.week} aria-hidden>
            {WEEKDAY_LABELS.map((label) => (
              <AppText
                key={label}
                variant="small"
                color="textSecondary"
                centered
                maxFontSizeMultiplier={1.4}
                style={styles.weekday}
              >
                {label}
              </AppText>
            ))}
          </View>
          {getMonthWeeks(monthKey).map((week, weekIndex) => (
            <View key={weekIndex} style={styles.week}>
              {week.map((date, dayIndex) =>
                date === null ? (
                  <View key={dayIndex} style={styles.weekday} />
                ) : (
                  <CalendarDay
                    key={date}
                    date={date}
                    today={today}
                    entryCount={entries.filter((entry) => entry.date === date).length}
                    isSelected={date === selectedDate}
                    onPress={() => onSelectDate(date)}
                  />
                ),
              )}
            </View>
          ))}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { width: '100%', minWidth: CALENDAR_MIN_WIDTH, alignSelf: 'center' },
  header: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: spacing.xs },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingVertical: spacing.xs },
  months: { flexDirection: 'row', flexWrap: 'wrap' },
  month: { width: '33.3%', minHeight: 60, alignItems: 'center', justifyContent: 'center' },
});
