import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getChapter } from '../../content/chapters';
import { useStores } from '../../contexts/AppContext';
import { type CycleMonth, findCycleMonth, getCycleMonth } from '../../domain/cycleMonths';
import { formatMonthKey, formatNight, getMonthName } from '../../domain/format';
import { getCycleState } from '../../domain/season';
import { useCurrentMonthKey } from '../../hooks/useCurrentMonthKey';
import { useCurrentCycleWhileFocused } from '../../hooks/useCycles';
import { useNow } from '../../hooks/useNow';
import { useStoreWhileFocused } from '../../hooks/useStoreWhileFocused';
import { spacing } from '../../theme';
import { AppText, Button, Card, CardCaption } from '../common';
import { NightSentence } from './NightSentence';
import { NightThumbnail } from './NightThumbnail';

/**
 * The current month with its night, from the newest cycle that covers it. Between the nights and
 * a year that begins in March, it shows that first month.
 */
export function CurrentMonthCard(): ReactElement | null {
  const currentCycle = useCurrentCycleWhileFocused();
  const { cycles } = useStoreWhileFocused(useStores().cycles);
  const monthKey = useCurrentMonthKey();
  const state = getCycleState(currentCycle, useNow());
  for (const cycle of cycles) {
    const cycleMonth = findCycleMonth(cycle, monthKey);
    if (cycleMonth) return <MonthCard year={cycle.year} cycleMonth={cycleMonth} />;
  }

  const firstMonth = getCycleMonth(currentCycle, 1);
  if (state !== 'reflection' || monthKey > firstMonth.monthKey) return null;
  const caption = `Dein Jahr beginnt im ${getMonthName(firstMonth.month).name}`;
  return <MonthCard year={currentCycle.year} cycleMonth={firstMonth} caption={caption} />;
}

interface MonthCardProps {
  year: number;
  cycleMonth: CycleMonth;
  caption?: string;
}

function MonthCard({ year, cycleMonth, caption }: MonthCardProps): ReactElement {
  const navigation = useNavigation();
  const { night, month, monthKey } = cycleMonth;
  return (
    <Card>
      <CardCaption icon="calendar-outline" label={caption ?? `Dein ${formatMonthKey(monthKey)}`} />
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
