import { type ReactElement, useState } from 'react';
import { EntryForm } from '../components/journal/EntryForm';
import { useServices } from '../contexts/AppContext';
import { createEntry } from '../domain/entryEdits';
import { useCurrentCycle } from '../hooks/useCycles';
import { useRouteParams } from '../hooks/useRouteParams';
import type { JournalEntry } from '../types/journal';

export function NewEntryScreen(): ReactElement {
  const preset = useRouteParams<'NewEntry'>();
  const { clock, random } = useServices();
  const cycle = useCurrentCycle();
  const createStart = (): { preset: typeof preset; entry: JournalEntry } => ({
    preset,
    entry: createEntry(random.createId(), preset, cycle, clock.now()),
  });
  const [start, setStart] = useState(createStart);
  // The morning reminder can arrive while last evening's entry is still open on this screen.
  if (start.preset !== preset) setStart(createStart());

  return <EntryForm key={start.entry.id} initialEntry={start.entry} isNew />;
}
