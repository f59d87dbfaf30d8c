import {
  createDraftCycle,
  createEmptyCycle,
  createSealedCycle,
} from '../../dev/scenarios/sampleCycles';
import { saveChecklistItem } from './cycleEdits';
import { createCycle, reconcileArchiveState } from './cycleLifecycle';
import { eraseSealedDrafts } from './sealedDrafts';
import { readThirteenthWish } from './wishes';

const CHOICES = { startDay: 25, nightOneMonth: 'mar' } as const;
const OCTOBER = new Date('2027-10-01T12:00');
const SEALED = createSealedCycle(2027, () => 0);
const ARCHIVED = reconcileArchiveState(SEALED, 2028, OCTOBER);

test('a cycle takes its year from the clock, so a skipped year is no problem', () => {
  expect(createCycle(CHOICES, new Date('2029-11-01T12:00'), SEALED)).toMatchObject({
    ...CHOICES,
    year: 2030,
  });
});

test('unsealed drafts carry over', () => {
  const previous = createDraftCycle(2027, 7);

  expect(createCycle(CHOICES, OCTOBER, previous).wishes).toEqual({
    ...previous.wishes,
    carriedFromYear: 2027,
  });
});

test('sealed wishes do not carry over', () => {
  expect(createCycle(CHOICES, OCTOBER, SEALED).wishes).toEqual(createEmptyCycle(2028).wishes);
});

test('erased drafts do not carry over', () => {
  const previous = eraseSealedDrafts(createDraftCycle(2026, 13), [SEALED]);

  expect(createCycle(CHOICES, OCTOBER, previous).wishes).toEqual(createEmptyCycle(2028).wishes);
});

test('the checklist resets', () => {
  const previous = saveChecklistItem(SEALED, { id: 'pen', label: 'Stift', done: true }, OCTOBER);

  expect(createCycle(CHOICES, OCTOBER, previous).checklist).toEqual(SEALED.checklist);
});

test('a successor archives a cycle and opens its thirteenth wish', () => {
  expect(ARCHIVED.archivedAt).toBe(OCTOBER.toISOString());
  expect(readThirteenthWish(ARCHIVED)?.text).toBe('Testwunsch 1');
});

test('the newest cycle becomes current again while its season runs', () => {
  expect(reconcileArchiveState(ARCHIVED, 2027, new Date('2027-01-06T23:59')).archivedAt).toBeNull();
});

test('the newest cycle stays archived after its season', () => {
  expect(reconcileArchiveState(ARCHIVED, 2027, OCTOBER)).toBe(ARCHIVED);
});

test('time alone archives nothing', () => {
  expect(reconcileArchiveState(SEALED, 2027, new Date('2035-01-01T12:00'))).toBe(SEALED);
});
