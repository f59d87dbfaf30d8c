import type { JournalEntry } from '../src/types/journal';

/** A valid entry whose id defaults to its date. */
export function createTestEntry(date: string, patch: Partial<JournalEntry> = {}): JournalEntry {
  const writtenAt = `${date}T10:00:00.000Z`;
  return {
    id: date,
    date,
    type: 'thought',
    night: null,
    text: `Notiz vom ${date}`,
    photos: [],
    createdAt: writtenAt,
    updatedAt: writtenAt,
    ...patch,
  };
}
