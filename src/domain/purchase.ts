import { FEATURE_OFFERS } from '../content/purchase';
import type { Cycle } from '../types/cycle';
import type { PaidFeature } from '../types/purchase';
import { getCycleMonth } from './cycleMonths';
import { formatFullDate, formatMonthKey, formatSeason } from './format';
import { getCycleState, getNightDate, getNightOpeningTime, getSeasonYear } from './season';

/** A link can carry any `value`; an unknown one gives the nights. */
export function parsePaidFeature(value: string): PaidFeature {
  return Object.hasOwn(FEATURE_OFFERS, value) ? (value as PaidFeature) : 'nights';
}

/** Tells a buyer outside the season when the nights open. Null while they run. */
export function getSeasonNote(cycle: Cycle, now: Date): string | null {
  if (getCycleState(cycle, now) === 'preparation') {
    const firstDate = formatFullDate(getNightDate(cycle, 1));
    const firstMonth = formatMonthKey(getCycleMonth(cycle, 1).monthKey);
    return `Lesen kannst du alle Nächte gleich nach dem Kauf. Zum Schreiben öffnen sie sich ab dem ${firstDate}, jeden Abend eine. Deine Monatsseiten beginnen im ${firstMonth}.`;
  }
  const year = getSeasonYear(now);
  if (year === cycle.year || now >= getNightOpeningTime({ year, startDay: 24 }, 1)) return null;
  return `Die Rauhnächte ${formatSeason(cycle.year)} kannst du noch nachholen. Die nächsten öffnen sich ab dem 24. Dezember ${year - 1}, und dein Kauf gilt auch für sie.`;
}
