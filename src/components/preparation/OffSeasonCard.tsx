import type { ReactElement } from 'react';
import { canStartNextCycle, getCycleState } from '../../domain/season';
import { useNow } from '../../hooks/useNow';
import type { Cycle } from '../../types/cycle';
import { AppText, Card, CardCaption } from '../common';
import { NextCycleCard } from '../review/NextCycleCard';

/** After the nights of `cycle`: says when the next ones can be prepared, and then offers them. */
export function OffSeasonCard({ cycle }: { cycle: Cycle }): ReactElement | null {
  const now = useNow();
  if (getCycleState(cycle, now) !== 'reflection') return null;
  if (canStartNextCycle(cycle.year, now)) return <NextCycleCard />;
  return (
    <Card>
      <CardCaption icon="snow-outline" label="Bis zum nächsten Winter" />
      <AppText centered>Die nächsten Rauhnächte kannst du ab dem 1. Oktober vorbereiten.</AppText>
    </Card>
  );
}
