import { createEmptyCycle } from '../../dev/scenarios/sampleCycles';
import { canWriteMonthNote, canWriteTransition, getNightAccess } from './access';

const CYCLE = createEmptyCycle(2027);
const ARCHIVED = { ...CYCLE, archivedAt: '2027-10-01T10:00:00.000Z' };
const BEFORE = '2026-12-24T15:00';
const AFTER = '2026-12-25T18:00';

const createContext = (time: string, unlocked = true) => ({ now: new Date(time), unlocked });

test.each([
  [1, BEFORE, false, ['canReadStory']],
  [1, AFTER, false, ['isOpen', 'canReadStory', 'canAct', 'canWrite']],
  [2, BEFORE, false, ['needsPurchase']],
  [2, AFTER, false, ['isOpen', 'needsPurchase', 'canReadStory', 'canAct']],
  [2, BEFORE, true, ['canReadStory']],
  [2, AFTER, true, ['isOpen', 'canReadStory', 'canAct', 'canWrite']],
])('night %i at %s with unlocked %s has only %j', (night, time, unlocked, expected) => {
  const access = getNightAccess(CYCLE, night, createContext(time, unlocked));

  expect(Object.entries(access).flatMap(([name, isSet]) => (isSet ? name : []))).toEqual(expected);
});

test('an archived night is read-only', () => {
  expect(getNightAccess(ARCHIVED, 1, createContext(AFTER))).toMatchObject({
    canReadStory: true,
    canAct: false,
    canWrite: false,
  });
});

test.each([0, 1.5, 13])('no action is allowed on night %d', (night) => {
  expect(getNightAccess(CYCLE, night, createContext('2027-02-01T12:00')).canAct).toBe(false);
});

test('the transition needs the purchase and a cycle that is not archived', () => {
  expect(canWriteTransition(CYCLE, createContext(AFTER))).toBe(true);
  expect(canWriteTransition(CYCLE, createContext(AFTER, false))).toBe(false);
  expect(canWriteTransition(ARCHIVED, createContext(AFTER))).toBe(false);
});

test('a month note needs the purchase', () => {
  expect(canWriteMonthNote(CYCLE, 1, createContext(AFTER, false))).toBe(false);
});

test('the note of an ended month stays editable in the current cycle', () => {
  expect(canWriteMonthNote(CYCLE, 1, createContext('2027-11-01T00:00'))).toBe(true);
});

test('in an archived cycle a month note is editable until its month ends', () => {
  expect(canWriteMonthNote(ARCHIVED, 10, createContext('2027-10-31T23:59'))).toBe(true);
  expect(canWriteMonthNote(ARCHIVED, 10, createContext('2027-11-01T00:00'))).toBe(false);
});

test.each([0, 13, NaN])('month %d takes no note', (month) => {
  expect(canWriteMonthNote(CYCLE, month, createContext(AFTER))).toBe(false);
});
