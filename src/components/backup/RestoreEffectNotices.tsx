import type { ReactElement } from 'react';
import { formatSeason } from '../../domain/format';
import { getRestoreEffects } from '../../domain/merge/mergeCycleLists';
import { useAllCycles } from '../../hooks/useCycles';
import { useNow } from '../../hooks/useNow';
import type { BackupData } from '../../types/backup';
import { Notice } from '../common';

/** Names what restoring `data` archives or replaces. */
export function RestoreEffectNotices({ data }: { data: BackupData }): ReactElement {
  const storedCycles = useAllCycles() ?? [];
  const { archivedYear, replacesDrafts } = getRestoreEffects(storedCycles, data.cycles, useNow());
  return (
    <>
      {archivedYear !== null && (
        <Notice
          icon="archive-outline"
          tone="accent"
          text={`Die Rauhnächte ${formatSeason(archivedYear)} kommen ins Archiv, weil es neuere gibt. Dort kannst du sie lesen, aber nicht mehr ändern.`}
        />
      )}
      {replacesDrafts && (
        <Notice
          icon="mail-outline"
          tone="accent"
          text="In der Sicherung sind deine Wünsche schon versiegelt. Sie ersetzen die Entwürfe auf diesem Telefon. Neue Wünsche, die du seit dem Versiegeln geschrieben hast, kommen ins Journal."
        />
      )}
    </>
  );
}
