import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ILLUSTRATIONS } from '../../content/images';
import { useAllCycles, useCurrentCycle } from '../../hooks/useCycles';
import type { Cycle } from '../../types/cycle';
import { EmptyState, LoadingState, Screen } from '../common';

interface CycleLoaderProps {
  /** Undefined selects the current cycle. */
  year: number | undefined;
  /** The screen title while the cycle is loading or missing. */
  title: string;
  children: (cycle: Cycle) => ReactElement;
}

/** Renders a screen for the cycle of `year`, and never another cycle in its place. */
export function CycleLoader(props: CycleLoaderProps): ReactElement {
  const currentCycle = useCurrentCycle();
  const isCurrent = props.year === undefined || props.year === currentCycle.year;
  return isCurrent ? props.children(currentCycle) : <ArchivedCycleLoader {...props} />;
}

/** A component of its own, so that the archive loads only when it is needed. */
function ArchivedCycleLoader({ year, title, children }: CycleLoaderProps): ReactElement {
  const navigation = useNavigation();
  const cycles = useAllCycles();
  const cycle = cycles?.find((candidate) => candidate.year === year);
  if (cycle) return children(cycle);
  return (
    <Screen title={title}>
      {cycles ? (
        <EmptyState
          illustration={ILLUSTRATIONS.archive}
          title="Nicht im Archiv"
          text="Diese Rauhnächte sind auf diesem Telefon nicht gespeichert."
          action={{ label: 'Zum Archiv', onPress: () => navigation.navigate('Archive') }}
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
