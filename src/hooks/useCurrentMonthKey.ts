import { getMonthKey, toDateString } from '../domain/calendar';
import { useNow } from './useNow';

/** The local calendar month, as `yyyy-MM`. */
export function useCurrentMonthKey(): string {
  return getMonthKey(toDateString(useNow()));
}
