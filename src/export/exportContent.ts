// What the text export and the PDF have in common.
import { ENTRY_TYPE_LABELS, MOON_PHASE_LABELS } from '../content/labels';
import { formatFullDate, formatNight, formatWeekday } from '../domain/format';
import { getNightEntry } from '../domain/nightEntries';
import { getNightFacts } from '../domain/nightFacts';
import { findRelease } from '../domain/wishes';
import type { Cycle } from '../types/cycle';
import type { JournalEntry } from '../types/journal';

/** "Samstag, 26. Dezember 2026" */
export function formatLongDate(date: string): string {
  return `${formatWeekday(date)}, ${formatFullDate(date)}`;
}

/** "Traum · Samstag, 26. Dezember 2026 · Zweite Nacht" */
export function formatEntryHeading({
  type,
  date,
  night,
}: Pick<JournalEntry, 'type' | 'date' | 'night'>): string {
  const nightLabels = night === null ? [] : [formatNight(night)];
  return [ENTRY_TYPE_LABELS[type], formatLongDate(date), ...nightLabels].join(' · ');
}

/** "Donnerstag, 31. Dezember 2026 · Silvester · Letztes Viertel" */
export function formatEvening(cycle: Cycle, night: number): string {
  const { date, mainNight, moonPhase } = getNightFacts(cycle, night);
  return [formatLongDate(date), mainNight?.name, MOON_PHASE_LABELS[moonPhase]]
    .filter(Boolean)
    .join(' · ');
}

/** Only what was done: an export does not point out what was missed. */
export function listCompletedSteps(cycle: Cycle, night: number): string[] {
  const { ritualDone, taskDone, closedAt } = getNightEntry(cycle, night);
  return [
    { label: 'Ritual gemacht', isDone: ritualDone },
    { label: 'Tagesaufgabe erledigt', isDone: taskDone },
    { label: 'Wunsch losgelassen', isDone: findRelease(cycle, night) !== undefined },
    { label: 'Nacht abgeschlossen', isDone: closedAt !== null },
  ]
    .filter(({ isDone }) => isDone)
    .map(({ label }) => label);
}
