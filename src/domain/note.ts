import type { Note } from '../types/record';

export function createNote(text: string, now: Date): Note {
  return { text, updatedAt: now.toISOString() };
}
