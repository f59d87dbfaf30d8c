import {
  createDraftCycle,
  createEmptyCycle,
  createFilledCycle,
  createSealedCycle,
} from '../../../dev/scenarios/sampleCycles';
import type { Cycle } from '../../types/cycle';
import { setMonthNote, setTransition } from '../cycleEdits';
import { closeNight, getNightEntry, setAnswer, setCheckoff } from '../nightEntries';
import { eraseSealedDrafts } from '../sealedDrafts';
import { openThirteenthWish, readThirteenthWish, setThirteenthNote, setWishDraft } from '../wishes';
import { mergeCycles } from './mergeCycles';

const drawFirst = () => 0;
const EMPTY = createEmptyCycle(2027);
const SEALED = createSealedCycle(2027, drawFirst);
const EARLIER = { now: new Date('2027-01-10T12:00'), unlocked: true };
const LATER = { now: new Date('2027-01-20T12:00'), unlocked: true };
const OPENED = openThirteenthWish(SEALED, EARLIER.now);

const WRITERS: [string, (text: string, context: typeof LATER) => Cycle][] = [
  ['answer', (text, context) => setAnswer(EMPTY, { night: 1, questionId: 'a', text }, context)],
  ['month note', (text, context) => setMonthNote(EMPTY, { month: 1, text }, context)],
  ['transition', (text, context) => setTransition(EMPTY, text, context)],
  ['wish draft', (text, { now }) => setWishDraft(EMPTY, 0, text, now)],
  ['note on the thirteenth wish', (text, { now }) => setThirteenthNote(OPENED, text, now)],
];

test.each(WRITERS)('the newer %s stands, and the older becomes an entry', (_, writeText) => {
  const newer = writeText('Neu', LATER);

  const { value, conflictEntries } = mergeCycles(writeText('Alt', EARLIER), newer);

  expect(value).toEqual(newer);
  expect(conflictEntries).toMatchObject([{ text: expect.stringMatching(/\n\nAlt$/) }]);
});

test.each(WRITERS)('a %s on one side alone is kept without a conflict', (_, writeText) => {
  const written = writeText('Neu', LATER);

  expect(mergeCycles(EMPTY, written)).toEqual({ value: written, conflictEntries: [] });
});

test('merging a cycle with itself changes nothing', () => {
  const cycle = createFilledCycle(2027, 12, drawFirst);

  expect(mergeCycles(cycle, cycle)).toEqual({ value: cycle, conflictEntries: [] });
});

test('newer drafts neither unseal the wishes nor reach the journal', () => {
  const drafts = { ...createDraftCycle(2027, 13), updatedAt: LATER.now.toISOString() };

  const result = mergeCycles(drafts, SEALED);

  expect(result.value.wishes).toEqual(SEALED.wishes);
  expect(JSON.stringify(result)).not.toContain('Testwunsch');
});

describe('a draft that meets sealed wishes', () => {
  const BEFORE_SEALING = new Date('2026-01-07T12:00');
  const AFTER_SEALING = new Date('2026-12-01T12:00');

  function listConflictTexts(text: string, writtenAt: Date) {
    const { conflictEntries } = mergeCycles(setWishDraft(EMPTY, 2, text, writtenAt), SEALED);
    return conflictEntries.map((entry) => entry.text);
  }

  test('goes to the journal if it is new since the sealing', () => {
    expect(listConflictTexts('Ans Meer', AFTER_SEALING)).toEqual([
      'Wunsch 3, Rauhnächte 2026/27 (frühere Fassung)\n\nAns Meer',
    ]);
  });

  test('is dropped if it was written before the sealing', () => {
    expect(listConflictTexts('Testwunsh 1', BEFORE_SEALING)).toEqual([]);
  });

  test.each(['Testwunsch 1', ' testwunsch  5!', 'Testwunsch 7, und zwar bald'])(
    'is dropped if it holds a sealed wish: "%s"',
    (text) => {
      expect(listConflictTexts(text, AFTER_SEALING)).toEqual([]);
    },
  );

  test('goes to the journal if a sealed wish is only the start of one of its words', () => {
    expect(listConflictTexts('Testwunsch 100', AFTER_SEALING)).toHaveLength(1);
  });
});

test('erased drafts neither return nor reach the journal', () => {
  const drafts = createDraftCycle(2026, 13);

  const result = mergeCycles(drafts, eraseSealedDrafts(drafts, [SEALED]));

  expect(JSON.stringify(result)).not.toContain('Testwunsch');
});

test('the wishes come whole from the side with more releases', () => {
  const ahead = createFilledCycle(2027, 5, drawFirst);
  const behind = { ...createFilledCycle(2027, 2, () => 0.9), updatedAt: LATER.now.toISOString() };

  expect(mergeCycles(behind, ahead).value.wishes).toEqual(ahead.wishes);
  expect(mergeCycles(ahead, behind).value.wishes).toEqual(ahead.wishes);
});

test('an opened thirteenth wish stays open', () => {
  expect(
    readThirteenthWish(mergeCycles(createFilledCycle(2027, 5, drawFirst), OPENED).value),
  ).not.toBeNull();
});

test('checkoffs and the closing of both sides are kept', () => {
  const first = closeNight(
    setCheckoff(EMPTY, { night: 1, checkoff: 'ritualDone', isDone: true }, EARLIER),
    1,
    EARLIER,
  );
  const second = setCheckoff(EMPTY, { night: 1, checkoff: 'taskDone', isDone: true }, LATER);

  expect(getNightEntry(mergeCycles(first, second).value, 1)).toMatchObject({
    ritualDone: true,
    taskDone: true,
    closedAt: EARLIER.now.toISOString(),
    closedLate: true,
  });
});
