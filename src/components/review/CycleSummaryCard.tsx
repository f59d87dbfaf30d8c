import type { ReactElement } from 'react';
import { countAnswers } from '../../domain/answers';
import { formatCycleDates } from '../../domain/cycleText';
import { NIGHT_NUMBERS } from '../../domain/season';
import { findRelease } from '../../domain/wishes';
import type { Cycle } from '../../types/cycle';
import { AppText, Card, CardCaption } from '../common';
import { CountRow } from './CountRow';

interface CycleSummaryCardProps {
  cycle: Cycle;
  /** The number of journal entries in the cycle's season. */
  entryCount: number;
}

export function CycleSummaryCard({ cycle, entryCount }: CycleSummaryCardProps): ReactElement {
  const nightCount = NIGHT_NUMBERS.filter(
    (night) => night in cycle.nights || findRelease(cycle, night),
  ).length;
  const counts = [
    { count: nightCount, singular: 'Nacht', plural: 'Nächte' },
    { count: countAnswers(cycle), singular: 'Antwort', plural: 'Antworten' },
    { count: entryCount, singular: 'Eintrag', plural: 'Einträge' },
  ];
  return (
    <Card>
      <CardCaption icon="moon-outline" label={formatCycleDates(cycle)} />
      {counts.every(({ count }) => count === 0) ? (
        <AppText color="textSecondary" centered>
          {cycle.archivedAt === null
            ? 'Was du in den zwölf Nächten schreibst, findest du hier wieder.'
            : 'Aus diesen Nächten gibt es keine Einträge.'}
        </AppText>
      ) : (
        <CountRow counts={counts} />
      )}
    </Card>
  );
}
