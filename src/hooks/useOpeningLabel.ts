import { formatOpening } from '../domain/format';
import { getNightDate, isNightOpen } from '../domain/season';
import type { Cycle } from '../types/cycle';
import { useNow } from './useNow';

/** The label for the disabled actions of `night`, or undefined once it is open. */
export function useOpeningLabel(cycle: Cycle, night: number): string | undefined {
  const now = useNow();
  if (isNightOpen(cycle, night, now)) return undefined;
  return formatOpening(getNightDate(cycle, night), now);
}
