import { NIGHT_COUNT } from '../../constants/limits';
import type { Wishes } from '../../types/cycle';

export function describeReleases(wishes: Wishes): string {
  const releaseCount = wishes.status === 'sealed' ? wishes.releases.length : 0;
  if (releaseCount === 0) return 'Alle dreizehn sind versiegelt.';
  if (releaseCount === NIGHT_COUNT) return 'Zwölf sind losgelassen. Einer bleibt bei dir.';
  return `${releaseCount} von ${NIGHT_COUNT} ${releaseCount === 1 ? 'ist' : 'sind'} losgelassen.`;
}
