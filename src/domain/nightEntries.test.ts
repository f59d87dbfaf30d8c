import { createEmptyCycle } from '../../dev/scenarios/sampleCycles';
import { closeNight, getAnswer, getNightEntry, setAnswer, setCheckoff } from './nightEntries';

const CYCLE = createEmptyCycle(2027);
const FREE = { now: new Date('2026-12-25T19:00'), unlocked: false };
const UNLOCKED = { ...FREE, unlocked: true };

test('an answer leaves the other answers of its night', () => {
  const first = setAnswer(CYCLE, { night: 1, questionId: 'a', text: 'Eins' }, FREE);
  const cycle = setAnswer(first, { night: 1, questionId: 'b', text: 'Zwei' }, FREE);

  expect(['a', 'b', 'c'].map((id) => getAnswer(cycle, 1, id))).toEqual(['Eins', 'Zwei', '']);
});

test('a checkoff changes only its own flag', () => {
  const cycle = setCheckoff(CYCLE, { night: 2, checkoff: 'taskDone', isDone: true }, UNLOCKED);

  expect(getNightEntry(cycle, 2)).toMatchObject({ taskDone: true, ritualDone: false });
});

test.each([
  ['without the purchase', 2, FREE],
  ['before the opening', 3, UNLOCKED],
])('answers and checkoffs are refused %s', (_, night, context) => {
  expect(setAnswer(CYCLE, { night, questionId: 'a', text: 'Eins' }, context)).toBe(CYCLE);
  expect(setCheckoff(CYCLE, { night, checkoff: 'ritualDone', isDone: true }, context)).toBe(CYCLE);
});

test.each([
  ['2026-12-26T18:00', false],
  ['2026-12-26T18:01', true],
])('closing night 2 at %s is free and sets closedLate to %s', (time, closedLate) => {
  const now = new Date(time);

  expect(getNightEntry(closeNight(CYCLE, 2, { ...FREE, now }), 2)).toMatchObject({
    closedAt: now.toISOString(),
    closedLate,
  });
});

test('a night cannot be closed before its opening', () => {
  expect(closeNight(CYCLE, 3, FREE)).toBe(CYCLE);
});

test('closing twice changes nothing', () => {
  const closed = closeNight(CYCLE, 1, FREE);

  expect(closeNight(closed, 1, FREE)).toBe(closed);
});

test('answers stay editable in a closed night', () => {
  const cycle = setAnswer(
    closeNight(CYCLE, 1, FREE),
    { night: 1, questionId: 'a', text: 'Eins' },
    FREE,
  );

  expect(getAnswer(cycle, 1, 'a')).toBe('Eins');
});
