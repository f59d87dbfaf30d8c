import { MAIN_NIGHTS } from '../content/mainNights';
import type { MainNight, MonthName } from '../types/content';
import type { Cycle, CycleChoices } from '../types/cycle';
import { getMonthName } from './format';
import { getMonthOfNight } from './monthMapping';
import { getMoonPhase, type MoonPhase } from './moon';
import { getNightDate, getNightOpeningTime, type Schedule } from './season';

/** What follows for a night from the cycle's year and choices. */
export interface NightFacts {
  date: string;
  month: number;
  monthName: MonthName;
  moonPhase: MoonPhase;
  mainNight: MainNight | undefined;
}

export function findMainNight(date: string): MainNight | undefined {
  return MAIN_NIGHTS.find(({ monthDay }) => date.endsWith(monthDay));
}

/** The date of the main night that the twelve do not cover: Perchtennacht or Christnacht. */
export function getUncoveredMainNightDate({ year, startDay }: Schedule): string {
  return startDay === 24 ? `${year}-01-05` : `${year - 1}-12-24`;
}

export function getNightFacts(
  cycle: CycleChoices & Pick<Cycle, 'year'>,
  night: number,
): NightFacts {
  const date = getNightDate(cycle, night);
  const month = getMonthOfNight(cycle, night);
  return {
    date,
    month,
    monthName: getMonthName(month),
    moonPhase: getMoonPhase(getNightOpeningTime(cycle, night)),
    mainNight: findMainNight(date),
  };
}
