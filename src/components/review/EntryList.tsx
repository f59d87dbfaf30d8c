import { type ReactElement, useState } from 'react';
import { formatCount } from '../../domain/text';
import type { JournalEntry } from '../../types/journal';
import { Button } from '../common';
import { EntryRow } from '../journal/EntryRow';

interface EntryListProps {
  /** Newest first. */
  entries: readonly JournalEntry[];
  initialCount: number;
}

const PAGE_SIZE = 30;

/** Entries in reading order, oldest first. Those after `initialCount` appear on request. */
export function EntryList({ entries, initialCount }: EntryListProps): ReactElement {
  const [visibleCount, setVisibleCount] = useState(initialCount);
  const nextCount = Math.min(entries.length - visibleCount, PAGE_SIZE);
  return (
    <>
      {[...entries]
        .reverse()
        .slice(0, visibleCount)
        .map((entry) => (
          <EntryRow key={entry.id} entry={entry} />
        ))}
      {nextCount > 0 && (
        <Button
          label={`${formatCount(nextCount, 'weiteren Eintrag', 'weitere Einträge')} zeigen`}
          variant="plain"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
