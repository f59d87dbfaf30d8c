import type { ReactElement } from 'react';
import { CycleCard } from '../components/archive/CycleCard';
import { EmptyState, ListGroup, LoadingState, Screen } from '../components/common';
import { ExportAllRow } from '../components/export/ExportAllRow';
import { NextCycleCard } from '../components/review/NextCycleCard';
import { ILLUSTRATIONS } from '../content/images';
import { useAllCycles } from '../hooks/useCycles';

export function ArchiveScreen(): ReactElement {
  const cycles = useAllCycles();
  if (!cycles) {
    return (
      <Screen title="Archiv">
        <LoadingState />
      </Screen>
    );
  }
  return (
    <Screen title="Archiv">
      <NextCycleCard />
      {cycles.map((cycle) => (
        <CycleCard key={cycle.year} cycle={cycle} />
      ))}
      {cycles.length === 1 && (
        <EmptyState
          illustration={ILLUSTRATIONS.archive}
          title="Hier sammeln sich deine Winter"
          text="Schreib deine ersten Rauhnächte. Sobald du die nächsten beginnst, werden sie hier aufbewahrt."
        />
      )}
      <ListGroup>
        <ExportAllRow />
      </ListGroup>
    </Screen>
  );
}
