import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { getChapter } from '../content/chapters';
import { REMINDER_TEXTS } from '../content/reminders';
import type { Reminder } from '../types/reminder';
import type { Settings } from '../types/settings';
import { getItem } from './arrays';
import { toDateString } from './calendar';
import { formatNight } from './format';
import { getNightOpeningTime, NIGHT_NUMBERS, type Schedule } from './season';

export type ReminderChoices = Pick<Settings, 'remind9' | 'remind18'>;

const MORNING_HOUR = 9;

function createEveningReminder(schedule: Schedule, night: number): Reminder {
  return {
    id: `evening-${schedule.year}-${night}`,
    date: getNightOpeningTime(schedule, night),
    title: `${formatNight(night)} · ${getChapter(night).theme}`,
    body: getItem(REMINDER_TEXTS, night - 1).evening,
    path: `/nights/${night}`,
  };
}

function createMorningReminder(schedule: Schedule, night: number): Reminder {
  const date = setHours(addDays(getNightOpeningTime(schedule, night), 1), MORNING_HOUR);
  return {
    id: `morning-${schedule.year}-${night}`,
    date,
    title: `${formatNight(night)} · Dein Traum`,
    body: getItem(REMINDER_TEXTS, night - 1).morning,
    // With date and night, a late tap still files the dream under the night that it belongs to.
    path: `/journal/new?type=dream&date=${toDateString(date)}&night=${night}`,
  };
}

/** The reminders that lie after `now`, in ascending order. Without a `schedule` there are none. */
export function getReminderSchedule(
  schedule: Schedule | null,
  { remind9, remind18 }: ReminderChoices,
  now: Date,
): Reminder[] {
  if (schedule === null) return [];
  return NIGHT_NUMBERS.flatMap((night) => [
    ...(remind18 ? [createEveningReminder(schedule, night)] : []),
    ...(remind9 ? [createMorningReminder(schedule, night)] : []),
  ]).filter(({ date }) => date > now);
}

export function isSameReminder(first: Reminder, second: Reminder): boolean {
  return (
    first.id === second.id &&
    first.date.getTime() === second.date.getTime() &&
    first.title === second.title &&
    first.body === second.body &&
    first.path === second.path
  );
}
