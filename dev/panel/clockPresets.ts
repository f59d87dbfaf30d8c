import type { ChoiceOption } from '../../src/components/common';
import { getNightDate, getSeasonYear, NIGHT_NUMBERS } from '../../src/domain/season';

/** Moments of the running or coming season at `now`, for a start on 24 December. */
export function getClockPresets(now: Date): ChoiceOption<string>[] {
  const year = getSeasonYear(now);
  return [
    { label: 'System clock', value: '' },
    { label: '22 Dec', value: `${year - 1}-12-22T12:00` },
    { label: '24 Dec 17:59', value: `${year - 1}-12-24T17:59` },
    ...NIGHT_NUMBERS.map((night) => ({
      label: `Night ${night}`,
      value: `${getNightDate({ year, startDay: 24 }, night)}T18:05`,
    })),
    { label: '6 Jan', value: `${year}-01-06T12:00` },
    { label: '7 Jan', value: `${year}-01-07T09:00` },
    { label: '15 May', value: `${year}-05-15T12:00` },
    { label: '1 Oct', value: `${year}-10-01T12:00` },
  ];
}
