import type { MonthlyState } from './monthlyStore';

type LoadedMonths<Item> = Pick<MonthlyState<Item>, 'monthKeys' | 'recordsByMonth'>;

/** Newest first. */
export function listLoadedRecords<Item>({ monthKeys, recordsByMonth }: LoadedMonths<Item>): Item[] {
  return monthKeys.flatMap((monthKey) => recordsByMonth[monthKey] ?? []);
}

export function isFullyLoaded<Item>({ monthKeys, recordsByMonth }: LoadedMonths<Item>): boolean {
  return monthKeys.every((monthKey) => monthKey in recordsByMonth);
}

/** A month without stored records counts as loaded. */
export function isMonthLoaded<Item>(
  { monthKeys, recordsByMonth }: LoadedMonths<Item>,
  monthKey: string,
): boolean {
  return monthKey in recordsByMonth || !monthKeys.includes(monthKey);
}
