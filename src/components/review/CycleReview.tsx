import { type ReactElement, useState } from 'react';
import { selectNightEntries } from '../../domain/entrySelection';
import { NIGHT_NUMBERS } from '../../domain/season';
import { useSeasonEntries } from '../../hooks/useCycleEntries';
import type { Cycle } from '../../types/cycle';
import { DeferredChildren, LoadingState } from '../common';
import { CycleSummaryCard } from './CycleSummaryCard';
import { EntryList } from './EntryList';
import { NightReview } from './NightReview';
import { NightSheet } from './NightSheet';
import { SectionTitle } from './SectionTitle';

/** The twelve nights in sequence, then the season's entries that record no night. */
export function CycleReview({ cycle }: { cycle: Cycle }): ReactElement {
  const entries = useSeasonEntries(cycle.year);
  const [sheetNight, setSheetNight] = useState<number | null>(null);
  if (!entries) return <LoadingState />;

  const entriesWithoutNight = entries.filter(({ night }) => night === null);
  return (
    <DeferredChildren initialCount={3}>
      <CycleSummaryCard cycle={cycle} entryCount={entries.length} />
      {NIGHT_NUMBERS.map((night) => (
        <NightReview
          key={night}
          cycle={cycle}
          night={night}
          entries={selectNightEntries(entries, cycle, night)}
          onOpenSheet={() => setSheetNight(night)}
        />
      ))}
      {entriesWithoutNight.length > 0 && <SectionTitle title="Rund um die Nächte" />}
      <EntryList entries={entriesWithoutNight} initialCount={10} />
      {sheetNight !== null && (
        <NightSheet cycle={cycle} night={sheetNight} onDismiss={() => setSheetNight(null)} />
      )}
    </DeferredChildren>
  );
}
