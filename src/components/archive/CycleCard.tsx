import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { countAnswers } from '../../domain/answers';
import { formatCycleDates } from '../../domain/cycleText';
import { formatSeason } from '../../domain/format';
import { formatCount } from '../../domain/text';
import { spacing } from '../../theme';
import type { Cycle } from '../../types/cycle';
import { AppText, Badge, Icon, Touchable } from '../common';
import { BannerCard } from '../review/BannerCard';
import { getCoverNight } from './getCoverNight';

/** A cycle in the archive's list. It reads no journal month, so the list stays cheap. */
export function CycleCard({ cycle }: { cycle: Cycle }): ReactElement {
  const navigation = useNavigation();
  const { year } = cycle;
  const isCurrent = cycle.archivedAt === null;
  const answerLabel = formatCount(countAnswers(cycle), 'Antwort', 'Antworten');
  return (
    <Touchable
      label={`Rauhnächte ${formatSeason(year)}`}
      accessibilityHint={`${isCurrent ? 'Aktuell' : 'Archiviert'}, ${answerLabel}`}
      onPress={() => navigation.navigate('Cycle', { year })}
    >
      <BannerCard night={getCoverNight(year)} overline="Rauhnächte" title={formatSeason(year)}>
        <View style={styles.row}>
          <View style={styles.texts}>
            <AppText>{formatCycleDates(cycle)}</AppText>
            <View style={styles.details}>
              <AppText variant="label" color="textSecondary">
                {answerLabel}
              </AppText>
              {isCurrent && <Badge label="Aktuell" />}
            </View>
          </View>
          <Icon name="chevron-forward" size={18} color="textSecondary" />
        </View>
      </BannerCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginVertical: -spacing.xs },
  texts: { flex: 1, gap: 2 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
