import { NIGHT_COUNT } from '../constants/limits';
import type { Cycle } from '../types/cycle';
import type { Settings } from '../types/settings';
import { isCycleEmpty } from './backupData';
import { getNightOpeningTime } from './season';

/** From the closing or the end of the twelfth night, until a backup is made or it is declined. */
export function shouldOfferBackup(
  cycle: Cycle,
  settings: Pick<Settings, 'lastBackupAt' | 'backupOfferDismissedYear'>,
  now: Date,
): boolean {
  if (settings.backupOfferDismissedYear === cycle.year || isCycleEmpty(cycle)) return false;
  const endedAt = getNightOpeningTime(cycle, NIGHT_COUNT + 1).toISOString();
  const closedAt = cycle.nights[NIGHT_COUNT]?.closedAt ?? endedAt;
  const isClosedEarly = closedAt < endedAt;
  if (!isClosedEarly && now.toISOString() < endedAt) return false;
  const offeredAt = isClosedEarly ? closedAt : endedAt;
  return settings.lastBackupAt === null || settings.lastBackupAt < offeredAt;
}
