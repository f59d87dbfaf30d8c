import { NIGHT_COUNT } from '../../constants/limits';

/** The night whose scene stands for the cycle of `year`, so that neighbouring years differ. */
export function getCoverNight(year: number): number {
  return (year % NIGHT_COUNT) + 1;
}
