import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MOON_PHASE_LABELS } from '../../content/labels';
import { formatDay, formatSeason, formatWeekdayAndDay } from '../../domain/format';
import { getNightFacts } from '../../domain/nightFacts';
import { spacing } from '../../theme';
import { AppText, Card, Moon, Notice } from '../common';
import type { NightSectionProps } from './nightProps';
import { type NightSection, SectionLinks } from './SectionLinks';
import { ThemeSummary } from './ThemeSummary';

interface NightIntroCardProps extends NightSectionProps {
  onSelectSection: (section: NightSection) => void;
}

export function NightIntroCard({
  cycle,
  night,
  access,
  onSelectSection,
}: NightIntroCardProps): ReactElement {
  const { date, moonPhase } = getNightFacts(cycle, night);
  return (
    <Card>
      <View style={styles.facts}>
        <AppText variant="caption" color="textSecondary" centered>
          {formatWeekdayAndDay(date)}
        </AppText>
        <View style={styles.moon}>
          <Moon phase={moonPhase} size={12} />
          <AppText variant="caption" color="textSecondary" style={styles.moonLabel}>
            {MOON_PHASE_LABELS[moonPhase]}
          </AppText>
        </View>
      </View>
      <ThemeSummary night={night} />
      {!access.canReadStory && (
        <Notice
          icon="time-outline"
          text={`Geschichte, Überlieferung und Archetyp liest du ab dem ${formatDay(date)}, 18:00. Mit der Freischaltung schon jetzt.`}
        />
      )}
      {cycle.archivedAt !== null && (
        <Notice
          icon="archive-outline"
          text={`Aus deinen Rauhnächten ${formatSeason(cycle.year)}. Im Archiv lässt sich nichts mehr ändern.`}
        />
      )}
      <SectionLinks hasStory={access.canReadStory} onSelect={onSelectSection} />
    </Card>
  );
}

const styles = StyleSheet.create({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
  moon: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  moonLabel: { flexShrink: 1 },
});
