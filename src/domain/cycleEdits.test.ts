import { createEmptyCycle, createFilledCycle } from '../../dev/scenarios/sampleCycles';
import {
  removeChecklistItem,
  saveChecklistItem,
  setMonthNote,
  setNightOneMonth,
  setStartDay,
  setTransition,
} from './cycleEdits';

const CYCLE = { ...createEmptyCycle(2027), checklist: [] };
const FILLED = createFilledCycle(2027, 1, () => 0);
const NOW = new Date('2026-12-24T17:59');
const UNLOCKED = { now: NOW, unlocked: true };
const ITEM = { id: 'sage', label: 'Salbei', done: false };

test('the start day is editable until night 1 opens', () => {
  expect(setStartDay(CYCLE, 25, NOW).startDay).toBe(25);
  expect(setStartDay(CYCLE, 25, new Date('2026-12-24T18:00'))).toBe(CYCLE);
});

test('a clock that is set back does not make the start day editable after an action', () => {
  expect(setStartDay(FILLED, 25, NOW)).toBe(FILLED);
});

test('changing the mapping leaves answers with their night and notes with their month', () => {
  const cycle = setMonthNote(FILLED, { month: 1, text: 'Frost' }, UNLOCKED);

  expect(setNightOneMonth(cycle, 'mar')).toEqual({ ...cycle, nightOneMonth: 'mar' });
});

test('the transition needs the purchase', () => {
  expect(setTransition(CYCLE, 'Weite', UNLOCKED).transition?.text).toBe('Weite');
  expect(setTransition(CYCLE, 'Weite', { now: NOW, unlocked: false })).toBe(CYCLE);
});

test('a month note needs the purchase', () => {
  const note = { month: 2, text: 'Frost' };

  expect(setMonthNote(CYCLE, note, UNLOCKED).monthNotes[2]?.text).toBe('Frost');
  expect(setMonthNote(CYCLE, note, { now: NOW, unlocked: false })).toBe(CYCLE);
});

test('saving a checklist item again replaces it', () => {
  const cycle = saveChecklistItem(
    saveChecklistItem(CYCLE, ITEM, NOW),
    { ...ITEM, done: true },
    NOW,
  );

  expect(cycle.checklist).toMatchObject([{ id: 'sage', done: true }]);
});

test('a checklist item can be removed', () => {
  expect(removeChecklistItem(saveChecklistItem(CYCLE, ITEM, NOW), 'sage').checklist).toEqual([]);
});

test('an archived cycle refuses changes to mapping and checklist', () => {
  const archived = { ...FILLED, archivedAt: NOW.toISOString() };

  expect(setNightOneMonth(archived, 'mar')).toBe(archived);
  expect(saveChecklistItem(archived, ITEM, NOW)).toBe(archived);
  expect(removeChecklistItem(archived, 'paper')).toBe(archived);
});
