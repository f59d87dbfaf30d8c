import type { ReactElement } from 'react';
import { EntryForm } from '../components/journal/EntryForm';
import { EntryUnavailable } from '../components/journal/EntryUnavailable';
import { useLinkedEntry } from '../hooks/useLinkedEntry';
import { useRouteParams } from '../hooks/useRouteParams';

export function EntryScreen(): ReactElement {
  const { id, date } = useRouteParams<'Entry'>();
  const entry = useLinkedEntry(id, date);
  if (typeof entry === 'string') return <EntryUnavailable reason={entry} />;
  return <EntryForm key={entry.id} initialEntry={entry} isNew={false} />;
}
