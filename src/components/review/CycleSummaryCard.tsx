import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { countAnswers } from '../../domain/answers';
import { formatCycleDates } from '../../domain/cycleText';
import { NIGHT_NUMBERS } from '../../domain/season';
import { findRelease } from '../../domain/wishes';
import { spacing } from '../../theme';
import type { Cycle } from '../../types/cycle';
import { AppText, Card, CardCaption } from '../common';

interface CycleSummaryCardProps {
  cycle: Cycle;
  /** The number of journal entries in the cycle's season. */
  entryCount: number;
}

export function CycleSummaryCard({ cycle, entryCount }: CycleSummaryCardProps): ReactElement {
  const nightCount = NIGHT_NUMBERS.filter(
    (night) => night in cycle.nights || findRelease(cycle, night),
  ).length;
  const statistics = [
    { count: nightCount, singular: 'Nacht', plural: 'Nächte' },
    { count: countAnswers(cycle), singular: 'Antwort', plural: 'Antworten' },
    { count: entryCount, singular: 'Eintrag', plural: 'Einträge' },
  ].map(({ count, singular, plural }) => ({ count, noun: count === 1 ? singular : plural }));
  return (
    <Card>
      <CardCaption icon="moon-outline" label={formatCycleDates(cycle)} />
      {statistics.every(({ count }) => count === 0) ? (
        <AppText color="textSecondary" centered>
          Was du in den zwölf Nächten schreibst, findest du hier wieder.
        </AppText>
      ) : (
        <View
          accessible
          aria-label={statistics.map(({ count, noun }) => `${count} ${noun}`).join(', ')}
          style={styles.statistics}
        >
          {statistics.map(({ count, noun }) => (
            <View key={noun} style={styles.statistic}>
              <AppText variant="numeral">{count}</AppText>
              <AppText variant="caption" color="textSecondary">
                {noun}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  statistics: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.xl },
  statistic: { alignItems: 'center' },
});
