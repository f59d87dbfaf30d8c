import type { ReactElement } from 'react';
import { NightHome } from '../components/home/NightHome';
import { PreparationHome } from '../components/home/PreparationHome';
import { ReflectionHome } from '../components/home/ReflectionHome';
import { SeasonEndHome } from '../components/home/SeasonEndHome';
import { getCycleState, getFeaturedNight } from '../domain/season';
import { useCurrentCycleWhileFocused } from '../hooks/useCycles';
import { useNow } from '../hooks/useNow';

export function HomeScreen(): ReactElement {
  const cycle = useCurrentCycleWhileFocused();
  const now = useNow();
  const state = getCycleState(cycle, now);
  if (state === 'preparation') return <PreparationHome cycle={cycle} />;
  if (state === 'reflection') return <ReflectionHome cycle={cycle} />;

  const night = getFeaturedNight(cycle, now);
  return night === null ? (
    <SeasonEndHome cycle={cycle} />
  ) : (
    <NightHome cycle={cycle} night={night} />
  );
}
