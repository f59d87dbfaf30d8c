import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getChapter } from '../../content/chapters';
import { type CycleMonth, findCycleMonth } from '../../domain/cycleMonths';
import { formatMonthKey, formatNight, getMonthName } from '../../domain/format';
import { useCurrentMonthKey } from '../../hooks/useCurrentMonthKey';
import { useAllCycles, useCurrentCycleWhileFocused } from '../../hooks/useCycles';
import { spacing } from '../../theme';
import { AppText, Button, Card, CardCaption } from '../common';
import { NightSentence } from './NightSentence';
import { NightThumbnail } from './NightThumbnail';

/** The current month with its night, from the newest cycle that covers it. */
export function CurrentMonthCard(): ReactElement {
  const cycle = useCurrentCycleWhileFocused();
  const monthKey = useCurrentMonthKey();
  const cycleMonth = findCycleMonth(cycle, monthKey);
  if (!cycleMonth) return <ArchivedMonthCard monthKey={monthKey} />;
  return <MonthCard year={cycle.year} cycleMonth={cycleMonth} />;
}

/** A component of its own, so that the archive loads only when it is needed. */
function ArchivedMonthCard({ monthKey }: { monthKey: string }): ReactElement | null {
  for (const cycle of useAllCycles() ?? []) {
    const cycleMonth = findCycleMonth(cycle, monthKey);
    if (cycleMonth) return <MonthCard year={cycle.year} cycleMonth={cycleMonth} />;
  }
  return null;
}

function MonthCard({ year, cycleMonth }: { year: number; cycleMonth: CycleMonth }): ReactElement {
  const navigation = useNavigation();
  const { night, month, monthKey } = cycleMonth;
  return (
    <Card>
      <CardCaption icon="calendar-outline" label={`Dein ${formatMonthKey(monthKey)}`} />
      <View style={styles.night}>
        <NightThumbnail night={night} />
        <View style={styles.titles}>
          <AppText variant="quote">{getMonthName(month).oldName}</AppText>
          <AppText variant="label" color="textSecondary">
            {`${formatNight(night)} · ${getChapter(night).theme}`}
          </AppText>
        </View>
      </View>
      <NightSentence night={night} />
      <Button
        label="Zur Monatsseite"
        onPress={() => navigation.navigate('Month', { month, year })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  night: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
  titles: { flexShrink: 1 },
});
