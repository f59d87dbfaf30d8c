import { NIGHT_COUNT } from '../../constants/limits';
import type { AccessContext } from '../../domain/access';
import { toDateString } from '../../domain/calendar';
import { formatDay, formatInflectedOrdinal } from '../../domain/format';
import { getCurrentNight, getNightDate, NIGHT_NUMBERS } from '../../domain/season';
import { canOpenThirteenthWish, getReleaseStatus, type ReleaseStatus } from '../../domain/wishes';
import type { Cycle, Wishes } from '../../types/cycle';

function countReleases(wishes: Wishes): number {
  return wishes.status === 'sealed' ? wishes.releases.length : 0;
}

export function describeReleases(wishes: Wishes): string {
  const releaseCount = countReleases(wishes);
  if (releaseCount === 0) return 'Alle dreizehn sind versiegelt.';
  if (releaseCount === NIGHT_COUNT) return 'Zwölf sind losgelassen. Einer bleibt bei dir.';
  return `${releaseCount} von ${NIGHT_COUNT} ${releaseCount === 1 ? 'ist' : 'sind'} losgelassen.`;
}

/** Null if the current night's wish is the only one waiting, or if no step is left. */
export function describeNextStep(cycle: Cycle, context: AccessContext): string | null {
  const findNight = (status: ReleaseStatus): number | undefined =>
    NIGHT_NUMBERS.find((night) => getReleaseStatus(cycle, night, context) === status);

  const availableNight = findNight('available');
  if (availableNight !== undefined) {
    const isMissed = availableNight !== getCurrentNight(cycle, context.now);
    return isMissed ? 'Frühere Nächte holst du nach, wann du magst.' : null;
  }
  const comingNight = findNight('notYet');
  if (comingNight !== undefined) {
    const ordinal = countReleases(cycle.wishes) === 0 ? 'ersten' : 'nächsten';
    const date = getNightDate(cycle, comingNight);
    const evening = date === toDateString(context.now) ? 'heute Abend' : `am ${formatDay(date)}`;
    return `Den ${ordinal} lässt du ${evening} los.`;
  }
  return canOpenThirteenthWish(cycle, context.now)
    ? null
    : 'Den dreizehnten öffnest du am 7. Januar.';
}

export function formatReleaseLabel(night: number): string {
  return `Wunsch der ${formatInflectedOrdinal(night)} Nacht loslassen`;
}
