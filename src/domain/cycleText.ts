import type { Cycle } from '../types/cycle';
import type { JournalEntry } from '../types/journal';
import { countAnswers } from './answers';
import { formatDay } from './format';
import { getNightDate } from './season';
import { formatCount } from './text';

/** "24. Dezember bis 4. Januar" */
export function formatCycleDates(cycle: Cycle): string {
  return `${formatDay(getNightDate(cycle, 1))} bis ${formatDay(getNightDate(cycle, 12))}`;
}

/** ["36 Antworten", "3 Einträge", "1 Foto"], for a cycle and the `entries` of its season. */
export function formatCycleCounts(cycle: Cycle, entries: readonly JournalEntry[]): string[] {
  return [
    formatCount(countAnswers(cycle), 'Antwort', 'Antworten'),
    formatCount(entries.length, 'Eintrag', 'Einträge'),
    formatCount(entries.flatMap(({ photos }) => photos).length, 'Foto', 'Fotos'),
  ];
}
