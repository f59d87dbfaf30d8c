import { ENTRY_TYPE_LABELS } from '../content/labels';
import type { JournalEntry } from '../types/journal';
import { formatNight } from './format';

/** More UTF-16 units than the lines of a preview can show. */
const PREVIEW_LENGTH = 200;

/** "Traum · Dritte Nacht" */
export function formatEntryCaption({ type, night }: Pick<JournalEntry, 'type' | 'night'>): string {
  const typeLabel = ENTRY_TYPE_LABELS[type];
  return night === null ? typeLabel : `${typeLabel} · ${formatNight(night)}`;
}

/** The start of `text` as one paragraph, so that a row never lays out a long entry. */
export function getPreviewText(text: string): string {
  const paragraph = text.trim().replace(/\s+/g, ' ');
  if (paragraph.length <= PREVIEW_LENGTH) return paragraph;
  return `${paragraph.slice(0, PREVIEW_LENGTH).replace(/[\uD800-\uDBFF]$/, '')} …`;
}
