import {
  createDraftCycle,
  createFilledCycle,
  createSealedCycle,
} from '../../dev/scenarios/sampleCycles';
import type { Cycle, SealedWishes } from '../types/cycle';
import { encodeWish } from './wishEncoding';
import {
  countWrittenDrafts,
  findRelease,
  getDraftError,
  getNextReleasableNight,
  getReleaseStatus,
  openThirteenthWish,
  readThirteenthWish,
  releaseWish,
  sealWishes,
  setThirteenthNote,
  setWishDraft,
} from './wishes';

const drawFirst = () => 0;
const DRAFTS = createDraftCycle(2027, 13);
const SEALED = createSealedCycle(2027, drawFirst);
const ARCHIVED_AT = '2027-10-01T10:00:00.000Z';
const BEFORE_DEADLINE = new Date('2026-12-24T17:59:59');
const DEADLINE = new Date('2026-12-24T18:00');
const SEASON_END = new Date('2027-01-07T00:00');
const NIGHT_THREE = { now: new Date('2026-12-26T19:00'), unlocked: false };

const tearSlip = (cycle: Cycle, night: number) =>
  releaseWish(cycle, { night, mode: 'tear' }, NIGHT_THREE, drawFirst);
const getSealedWishes = (cycle: Cycle) => cycle.wishes as SealedWishes;

describe('drafts', () => {
  test.each([
    ['whitespace', ' \n\u200B', 'empty'],
    ['279 letters and an emoji', `${'a'.repeat(279)}🌙`, null],
    ['281 letters', 'a'.repeat(281), 'tooLong'],
  ])('the error for %s', (_, text, expected) => {
    expect(getDraftError(text)).toBe(expected);
  });

  test('blank drafts do not count as written', () => {
    expect(
      countWrittenDrafts(['Ruhe', ' ', ''].map((text) => ({ text, updatedAt: ARCHIVED_AT }))),
    ).toBe(1);
  });

  test('a draft that is saved at the deadline is kept', () => {
    expect(JSON.stringify(setWishDraft(DRAFTS, 0, 'Ruhe', DEADLINE))).toContain('Ruhe');
  });

  test.each([
    ['sealed', SEALED],
    ['archived', { ...DRAFTS, archivedAt: ARCHIVED_AT }],
  ])('%s wishes cannot be edited', (_, cycle) => {
    expect(setWishDraft(cycle, 0, 'Ruhe', BEFORE_DEADLINE)).toBe(cycle);
  });
});

describe('sealing', () => {
  test.each([
    [0, 'Testwunsch 1'],
    [0.999, 'Testwunsch 13'],
  ])('the fraction %d sets "%s" apart as the thirteenth', (fraction, text) => {
    const wishes = getSealedWishes(sealWishes(DRAFTS, BEFORE_DEADLINE, () => fraction));

    expect(wishes.thirteenth.encodedText).toBe(encodeWish(text));
    expect(wishes.unreleased).toHaveLength(12);
    expect(wishes.unreleased).not.toContain(encodeWish(text));
  });

  test('leaves no readable text', () => {
    expect(JSON.stringify(SEALED)).not.toContain('Testwunsch');
  });

  test.each([
    ['with twelve wishes', createDraftCycle(2027, 12), BEFORE_DEADLINE],
    [
      'with a wish that is too long',
      setWishDraft(DRAFTS, 4, 'a'.repeat(281), BEFORE_DEADLINE),
      BEFORE_DEADLINE,
    ],
    ['once night 1 has opened', DRAFTS, DEADLINE],
    ['a second time', SEALED, BEFORE_DEADLINE],
  ])('is refused %s', (_, cycle, now) => {
    expect(sealWishes(cycle, now, drawFirst)).toBe(cycle);
  });
});

describe('releasing', () => {
  test('records night, mode and time', () => {
    expect(findRelease(tearSlip(SEALED, 3), 3)).toEqual({
      night: 3,
      mode: 'tear',
      releasedAt: NIGHT_THREE.now.toISOString(),
    });
  });

  test('erases the text of one wish', () => {
    expect(getSealedWishes(tearSlip(SEALED, 3)).unreleased).toEqual(
      getSealedWishes(SEALED).unreleased.slice(1),
    );
  });

  test.each([
    ['released', tearSlip(SEALED, 3), 3],
    ['notYet', SEALED, 4],
    ['unsealed', DRAFTS, 3],
    ['archived', { ...SEALED, archivedAt: ARCHIVED_AT }, 3],
  ])('is refused with the status %s', (status, cycle, night) => {
    expect(getReleaseStatus(cycle, night, NIGHT_THREE)).toBe(status);
    expect(tearSlip(cycle, night)).toBe(cycle);
  });

  test.each([
    [[], 3],
    [[3], 1],
    [[3, 1], 2],
    [[3, 1, 2], null],
  ] as [number[], number | null][])(
    'in night 3, after the releases %j, the next is %s',
    (nights, expected) => {
      expect(getNextReleasableNight(nights.reduce(tearSlip, SEALED), NIGHT_THREE)).toBe(expected);
    },
  );
});

describe('the thirteenth wish', () => {
  const OPENED = openThirteenthWish(SEALED, SEASON_END);

  test('is locked on 6 January at 23:59', () => {
    expect(readThirteenthWish(openThirteenthWish(SEALED, new Date('2027-01-06T23:59')))).toBeNull();
  });

  test('opens on 7 January although others are unreleased', () => {
    expect(readThirteenthWish(OPENED)).toEqual({ text: 'Testwunsch 1', note: '' });
  });

  test('remains after twelve releases', () => {
    const cycle = openThirteenthWish(createFilledCycle(2027, 12, drawFirst), SEASON_END);

    expect(readThirteenthWish(cycle)?.text).toBe('Testwunsch 1');
  });

  test('keeps its note', () => {
    expect(readThirteenthWish(setThirteenthNote(OPENED, 'Im Mai', SEASON_END))?.note).toBe(
      'Im Mai',
    );
  });

  test.each([
    ['unopened', SEALED],
    ['archived', { ...OPENED, archivedAt: ARCHIVED_AT }],
  ])('takes no note while %s', (_, cycle) => {
    expect(setThirteenthNote(cycle, 'Im Mai', SEASON_END)).toBe(cycle);
  });
});
