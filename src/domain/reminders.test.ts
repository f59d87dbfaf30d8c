import fc from 'fast-check';
import { CHAPTERS } from '../content/chapters';
import { getReminderSchedule } from './reminders';
import { getSeasonEnd } from './season';

const SCHEDULE = { year: 2027, startDay: 24 } as const;
const BOTH = { remind9: true, remind18: true };
const BEFORE_SEASON = new Date('2026-12-01T12:00');
const ALL_REMINDERS = getReminderSchedule(SCHEDULE, BOTH, BEFORE_SEASON);

test('gives the five remaining evenings on 30 December at 19:00', () => {
  const choices = { remind9: false, remind18: true };

  const reminders = getReminderSchedule(SCHEDULE, choices, new Date('2026-12-30T19:00'));

  expect(reminders.map(({ date }) => date)).toEqual(
    ['2026-12-31', '2027-01-01', '2027-01-02', '2027-01-03', '2027-01-04'].map(
      (date) => new Date(`${date}T18:00`),
    ),
  );
});

test('puts each morning after its night', () => {
  const choices = { remind9: true, remind18: false };

  const reminders = getReminderSchedule({ year: 2027, startDay: 25 }, choices, BEFORE_SEASON);

  expect(reminders).toHaveLength(12);
  expect(reminders.at(0)?.date).toEqual(new Date('2026-12-26T09:00'));
  expect(reminders.at(-1)?.date).toEqual(new Date('2027-01-06T09:00'));
});

test('links an evening to its night and a morning to a dream of that night', () => {
  expect(ALL_REMINDERS.slice(4, 6).map(({ path }) => path)).toEqual([
    '/nights/3',
    '/journal/new?type=dream&date=2026-12-27&night=3',
  ]);
});

test('gives nothing without a cycle', () => {
  expect(getReminderSchedule(null, BOTH, BEFORE_SEASON)).toEqual([]);
});

test('gives only dates after now and within the season', () => {
  const range = { min: new Date('2026-12-20'), max: new Date('2027-01-10'), noInvalidDate: true };
  fc.assert(
    fc.property(fc.date(range), fc.constantFrom(24, 25), (now, startDay) => {
      const reminders = getReminderSchedule({ year: 2027, startDay }, BOTH, now);
      expect(reminders.filter(({ date }) => date <= now || date >= getSeasonEnd(2027))).toEqual([]);
    }),
    { seed: 1 },
  );
});

test.each(['id', 'body'] as const)('gives each of the 24 reminders its own %s', (field) => {
  expect(new Set(ALL_REMINDERS.map((reminder) => reminder[field])).size).toBe(24);
});

test('uses no word that becomes false when a reminder arrives late', () => {
  const texts = ALL_REMINDERS.map(({ title, body }) => `${title} ${body}`).join('\n');

  expect(texts).not.toMatch(/\b(heute|jetzt|gleich|gestern|morgen)\b|\d/i);
});

test('quotes no ritual, task or question', () => {
  const texts = ALL_REMINDERS.map(({ title, body }) => `${title} ${body}`).join('\n');
  const paidTexts = CHAPTERS.flatMap(({ ritual, task, questions }) => [
    ritual.title,
    ...ritual.steps,
    task.text,
    ...questions.map(({ text }) => text),
  ]);

  expect(paidTexts.filter((text) => texts.includes(text))).toEqual([]);
});
