import type { ReactElement } from 'react';
import { formatNight } from '../../domain/format';
import { getNightFacts } from '../../domain/nightFacts';
import type { Cycle } from '../../types/cycle';
import { HeroTitle } from '../common';

export function NightHeroTitle({ cycle, night }: { cycle: Cycle; night: number }): ReactElement {
  const { monthName, moonPhase } = getNightFacts(cycle, night);
  return (
    <HeroTitle
      overline={`${formatNight(night)} · ${monthName.name}`}
      title={monthName.oldName}
      moonPhase={moonPhase}
    />
  );
}
