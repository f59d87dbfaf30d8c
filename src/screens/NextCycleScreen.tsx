import type { ReactElement } from 'react';
import { NextCycleForm } from '../components/archive/NextCycleForm';
import { EmptyState, LoadingState, Screen } from '../components/common';
import { ILLUSTRATIONS } from '../content/images';
import { canStartNextCycle, getSeasonYear } from '../domain/season';
import { useAllCycles, useCurrentCycle } from '../hooks/useCycles';
import { useNow } from '../hooks/useNow';

export function NextCycleScreen(): ReactElement {
  const currentCycle = useCurrentCycle();
  // The archive must be loaded before the current cycle joins it.
  const isArchiveLoaded = useAllCycles() !== null;
  const now = useNow();
  if (isArchiveLoaded && canStartNextCycle(currentCycle.year, now)) {
    return <NextCycleForm currentCycle={currentCycle} />;
  }

  const octoberYear = Math.max(currentCycle.year, getSeasonYear(now) - 1);
  return (
    <Screen title="Neue Rauhnächte" left="close">
      {isArchiveLoaded ? (
        <EmptyState
          illustration={ILLUSTRATIONS.archive}
          title="Noch ist Zeit"
          text={`Die nächsten Rauhnächte kannst du ab dem 1. Oktober ${octoberYear} vorbereiten.`}
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
