import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStores } from '../../contexts/AppContext';
import { getMonthKey, toDateString } from '../../domain/calendar';
import { selectEntriesOfType } from '../../domain/entrySelection';
import { formatMonthKey, formatWeekdayAndDay } from '../../domain/format';
import { formatCount } from '../../domain/text';
import { useNow } from '../../hooks/useNow';
import { useStoreWhileFocused } from '../../hooks/useStoreWhileFocused';
import { isMonthLoaded } from '../../stores/monthlySelectors';
import { spacing } from '../../theme';
import type { EntryType } from '../../types/journal';
import { AppText, Button, Card, LoadingState } from '../common';
import { AddEntryButton } from './AddEntryButton';
import { EntryList } from './EntryList';
import { CALENDAR_MIN_WIDTH, MonthCalendar } from './MonthCalendar';

/** One month as a calendar, above the entries of the selected day or else of the whole month. */
export function JournalCalendarView({ type }: { type: EntryType | null }): ReactElement {
  const navigation = useNavigation();
  const today = toDateString(useNow());
  const [monthKey, setMonthKey] = useState(getMonthKey(today));
  const [selectedDate, setSelectedDate] = useState<string | null>(today);
  const { monthKeys, recordsByMonth, loadMonths } = useStoreWhileFocused(useStores().journal);
  const isLoading = !isMonthLoaded({ monthKeys, recordsByMonth }, monthKey);
  const monthEntries = selectEntriesOfType(recordsByMonth[monthKey] ?? [], type);
  const entries = monthEntries.filter(({ date }) => selectedDate === null || date === selectedDate);
  const lastMonthKey = monthKeys.find((key) => key > getMonthKey(today)) ?? getMonthKey(today);

  useEffect(() => {
    if (isLoading) void loadMonths([monthKey]);
  }, [isLoading, loadMonths, monthKey]);

  function handleAdd(): void {
    navigation.navigate('NewEntry', {
      ...(type && { type }),
      ...(selectedDate && { date: selectedDate }),
    });
  }

  const header = (
    <View>
      <Card style={styles.calendarCard}>
        <MonthCalendar
          monthKey={monthKey}
          lastMonthKey={lastMonthKey}
          onMonthChange={(key) => {
            setMonthKey(key);
            setSelectedDate(null);
          }}
          selectedDate={selectedDate}
          onSelectDate={(date) => setSelectedDate(date === selectedDate ? null : date)}
          entries={monthEntries}
        />
      </Card>
      {!isLoading && (
        <AppText variant="story" role="heading" style={styles.heading}>
          {selectedDate === null
            ? `${formatCount(entries.length, 'Eintrag', 'Einträge')} im ${formatMonthKey(monthKey)}`
            : formatWeekdayAndDay(selectedDate)}
        </AppText>
      )}
      {isLoading && <LoadingState />}
      {!isLoading && entries.length === 0 && (
        <Card>
          <AppText color="textSecondary" centered>
            {selectedDate === null
              ? 'Wähle einen Tag, um etwas nachzutragen.'
              : 'Hier steht noch nichts.'}
          </AppText>
          {selectedDate !== null && (
            <Button
              label="Zu diesem Tag schreiben"
              icon="create-outline"
              variant="plain"
              onPress={handleAdd}
            />
          )}
        </Card>
      )}
    </View>
  );

  return (
    <>
      <EntryList data={entries} ListHeaderComponent={header} />
      <AddEntryButton onPress={handleAdd} />
    </>
  );
}

const styles = StyleSheet.create({
  calendarCard: {
    width: '100%',
    minWidth: CALENDAR_MIN_WIDTH,
    alignSelf: 'center',
    marginTop: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  heading: { marginTop: spacing.lg, marginBottom: spacing.sm },
});
