import { type ReactElement, useState } from 'react';
import { getNightImages } from '../../content/images';
import { formatSeason } from '../../domain/format';
import { useSeasonEntries } from '../../hooks/useCycleEntries';
import type { Cycle } from '../../types/cycle';
import {
  Card,
  DeferredChildren,
  HeroScreen,
  HeroTitle,
  ListGroup,
  ListRow,
  LoadingState,
} from '../common';
import { CycleExportGroup } from '../export/CycleExportGroup';
import { CycleSummaryCard } from '../review/CycleSummaryCard';
import { ArchivedDrafts } from './ArchivedDrafts';
import { CycleReadingGroup } from './CycleReadingGroup';
import { DeleteCycleDialog } from './DeleteCycleDialog';
import { getCoverNight } from './getCoverNight';
import { NightStrip } from './NightStrip';

export function CyclePage({ cycle }: { cycle: Cycle }): ReactElement {
  const entries = useSeasonEntries(cycle.year);
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);
  return (
    <HeroScreen
      title="Archiv"
      image={getNightImages(getCoverNight(cycle.year)).scene}
      hero={<HeroTitle overline="Rauhnächte" title={formatSeason(cycle.year)} />}
    >
      {entries ? (
        <CycleSummaryCard cycle={cycle} entryCount={entries.length} />
      ) : (
        <Card>
          <LoadingState />
        </Card>
      )}
      <NightStrip cycle={cycle} />
      <DeferredChildren initialCount={0}>
        <CycleReadingGroup cycle={cycle} />
        <CycleExportGroup cycle={cycle} />
        <ArchivedDrafts cycle={cycle} />
        <ListGroup>
          <ListRow
            icon="trash-outline"
            label="Diese Rauhnächte löschen"
            destructive
            disabled={!entries}
            onPress={() => setIsDeleteDialogOpen(true)}
          />
        </ListGroup>
      </DeferredChildren>
      {isDeleteDialogOpen && entries && (
        <DeleteCycleDialog
          cycle={cycle}
          entries={entries}
          onDismiss={() => setIsDeleteDialogOpen(false)}
        />
      )}
    </HeroScreen>
  );
}
