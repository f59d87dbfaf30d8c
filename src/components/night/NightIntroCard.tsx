import type { ReactElement } from 'react';
import { MOON_PHASE_LABELS } from '../../content/labels';
import { formatDay, formatSeason, formatWeekdayAndDay } from '../../domain/format';
import { getNightFacts } from '../../domain/nightFacts';
import { AppText, Card, Notice } from '../common';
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
      <AppText variant="caption" color="textSecondary" centered>
        {formatWeekdayAndDay(date)} · {MOON_PHASE_LABELS[moonPhase]}
      </AppText>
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
