import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { startOfDay } from 'date-fns/startOfDay';
import { APP_NAME } from '../constants/app';
import { NIGHT_COUNT } from '../constants/limits';
import { MOON_PHASE_LABELS } from '../content/labels';
import type { Cycle } from '../types/cycle';
import type { WidgetSnapshot, WidgetTimeline } from '../types/widget';
import { toDateString } from './calendar';
import { formatDay, formatNight, formatSeason, formatShortDay } from './format';
import { getMoonPhase } from './moon';
import { getNightFacts } from './nightFacts';
import {
  canStartNextCycle,
  getCurrentNight,
  getNightOpeningTime,
  getSeasonEnd,
  OPENING_HOUR,
} from './season';

/** WidgetKit renders all entries in advance and with little memory, so their number is limited. */
const MOON_DAY_COUNT = 45;
const OCTOBER = 9;
const DECEMBER = 11;

/** A no-break space keeps the time from standing alone on a line. */
const FROM_OPENING_HOUR = `ab\u00A0${OPENING_HOUR}:00`;

/** From midnight at `start` up to, but not including, midnight at `end`. */
interface DayRange {
  start: Date;
  end: Date;
}

const INVITATION: WidgetSnapshot = {
  overline: APP_NAME,
  title: 'Rauhnächte',
  detail: 'Bereite deine zwölf Nächte vor',
  summary: 'Rauhnächte vorbereiten',
  badge: '12',
  openNightCount: 0,
  path: '/',
};

function getCountdownStart(cycle: Cycle): Date {
  return new Date(cycle.year - 1, DECEMBER, 1);
}

function getEvening(day: Date): Date {
  return new Date(day.getFullYear(), day.getMonth(), day.getDate(), OPENING_HOUR);
}

/** "Nacht 4 morgen ab 18:00" */
function formatOpening(cycle: Cycle, night: number, time: Date): string {
  const openingTime = getNightOpeningTime(cycle, night);
  const dayCount = differenceInCalendarDays(openingTime, time);
  const day = ['heute', 'morgen'][dayCount] ?? `am ${formatShortDay(toDateString(openingTime))}`;
  return `Nacht ${night} ${day} ${FROM_OPENING_HOUR}`;
}

function getPreparationSnapshot(cycle: Cycle, time: Date): WidgetSnapshot {
  const openingTime = getNightOpeningTime(cycle, 1);
  const openingDate = toDateString(openingTime);
  const path = cycle.wishes.status === 'draft' ? '/wishes' : '/preparation';
  if (time < getCountdownStart(cycle)) {
    return {
      overline: `Nächte ${formatSeason(cycle.year)}`,
      title: formatDay(openingDate),
      detail: `Erste Nacht ${FROM_OPENING_HOUR}`,
      summary: `Rauhnächte ab ${formatShortDay(openingDate)}`,
      badge: 'Dez.',
      openNightCount: 0,
      path,
    };
  }
  const dayCount = differenceInCalendarDays(openingTime, time);
  const title = ['Heute', 'Morgen'][dayCount] ?? `Noch ${dayCount} Tage`;
  return {
    overline: 'Vorbereitung',
    title,
    detail: formatOpening(cycle, 1, time),
    summary: `Nacht 1 · ${title}`,
    badge: dayCount === 0 ? title : `${dayCount} Tg.`,
    openNightCount: 0,
    path,
  };
}

function getNightSnapshot(cycle: Cycle, night: number, time: Date): WidgetSnapshot {
  const { oldName } = getNightFacts(cycle, night).monthName;
  return {
    overline: formatNight(night),
    title: oldName,
    detail: night < NIGHT_COUNT ? formatOpening(cycle, night + 1, time) : getClosingDetail(cycle),
    summary: `Nacht ${night} · ${oldName}`,
    badge: `${night}/${NIGHT_COUNT}`,
    openNightCount: night,
    path: `/nights/${night}`,
  };
}

function getClosingDetail({ wishes }: Cycle): string {
  return wishes.status === 'sealed'
    ? 'Dein 13. Wunsch wartet bis 7. Januar'
    : 'Alle zwölf Nächte sind geöffnet';
}

function getReflectionSnapshot(cycle: Cycle, time: Date): WidgetSnapshot {
  const overline = `Nächte ${formatSeason(cycle.year)}`;
  if (time < getSeasonEnd(cycle.year)) {
    return {
      overline,
      title: 'Ausklang',
      detail: getClosingDetail(cycle),
      summary: 'Die Rauhnächte klingen aus',
      badge: `${NIGHT_COUNT}/${NIGHT_COUNT}`,
      openNightCount: NIGHT_COUNT,
      path: '/',
    };
  }
  if (cycle.wishes.status === 'sealed' && cycle.wishes.thirteenth.openedAt === null) {
    return {
      overline,
      title: '13. Wunsch',
      detail: 'Du kannst ihn jetzt öffnen',
      summary: 'Dein 13. Wunsch wartet',
      badge: '13.',
      openNightCount: NIGHT_COUNT,
      path: '/wishes/thirteenth',
    };
  }
  return {
    overline: `Nächte ${formatSeason(cycle.year + 1)}`,
    title: 'Im Dezember',
    detail: 'Vorbereitung ab 1.\u00A0Oktober',
    summary: 'Rauhnächte im Dezember',
    badge: 'Dez.',
    openNightCount: 0,
    path: '/',
  };
}

function getSeasonSnapshot(cycle: Cycle | null, time: Date): WidgetSnapshot {
  // `canStartNextCycle` is false again from the following 7 January to 1 October.
  if (cycle === null || canStartNextCycle(cycle.year, time) || time.getFullYear() > cycle.year) {
    return INVITATION;
  }
  if (time < getNightOpeningTime(cycle, 1)) return getPreparationSnapshot(cycle, time);
  const night = getCurrentNight(cycle, time);
  return night === null ? getReflectionSnapshot(cycle, time) : getNightSnapshot(cycle, night, time);
}

/** The moon of the current night, or else of the evening of the day. */
function getMoon(cycle: Cycle | null, time: Date): WidgetSnapshot['moon'] {
  const night = cycle && getCurrentNight(cycle, time);
  const phase = getMoonPhase(cycle && night ? getNightOpeningTime(cycle, night) : getEvening(time));
  return { phase, label: MOON_PHASE_LABELS[phase] };
}

/** The days that the timeline follows one by one: the coming weeks and the season itself. */
function getDetailedRanges(cycle: Cycle | null, now: Date): DayRange[] {
  const today = startOfDay(now);
  const comingWeeks = { start: today, end: addDays(today, MOON_DAY_COUNT) };
  if (cycle === null) return [comingWeeks];
  const season = { start: getCountdownStart(cycle), end: addDays(getSeasonEnd(cycle.year), 1) };
  return [comingWeeks, season];
}

/** Each time after `now` at which a snapshot can change, in ascending order. */
function getChangeTimes(cycle: Cycle | null, ranges: DayRange[], now: Date): Date[] {
  const times = ranges.flatMap((range) => eachDayOfInterval(range));
  if (cycle !== null) {
    for (let night = 1; night <= NIGHT_COUNT + 1; night += 1) {
      times.push(getNightOpeningTime(cycle, night));
    }
    times.push(new Date(cycle.year, OCTOBER, 1));
  }
  return times
    .filter((time) => time > now)
    .sort((first, second) => first.getTime() - second.getTime());
}

/** What the widgets show from `now` on. The last entry stays true until the app is opened again. */
export function getWidgetTimeline(cycle: Cycle | null, now: Date): WidgetTimeline {
  const ranges = getDetailedRanges(cycle, now);
  const entries = [now, ...getChangeTimes(cycle, ranges, now)].map((time) => {
    const snapshot = getSeasonSnapshot(cycle, time);
    const isDetailed = ranges.some(({ start, end }) => time >= start && time < end);
    return {
      startsAt: time.toISOString(),
      snapshot: isDetailed ? { ...snapshot, moon: getMoon(cycle, time) } : snapshot,
    };
  });
  return entries.filter(
    ({ snapshot }, index) =>
      JSON.stringify(snapshot) !== JSON.stringify(entries[index - 1]?.snapshot),
  );
}

/** The snapshot that applies at `time`. Before the first entry, as after a clock change, the first. */
export function getWidgetSnapshot(timeline: WidgetTimeline, time: Date): WidgetSnapshot {
  const startedEntries = timeline.filter(({ startsAt }) => new Date(startsAt) <= time);
  return (startedEntries.at(-1) ?? timeline[0])?.snapshot ?? INVITATION;
}
