import {
  createDraftCycle,
  createEmptyCycle,
  createSealedCycle,
} from '../../dev/scenarios/sampleCycles';
import type { Cycle } from '../types/cycle';
import { createSequence } from './arrays';
import { createCycle } from './cycleLifecycle';
import { mergeCycles } from './merge/mergeCycles';
import { eraseSealedDrafts } from './sealedDrafts';
import { sealWishes, setWishDraft } from './wishes';

const CHOICES = { startDay: 24, nightOneMonth: 'jan' } as const;
const DRAFTS = createDraftCycle(2027, 12);
const drawFirst = () => 0;
const getOctober = (cycle: Cycle) => new Date(cycle.year, 9, 2);
const startNextCycle = (previous: Cycle) => createCycle(CHOICES, getOctober(previous), previous);

/** Replaces every draft with a text that equals no earlier one, and seals. */
function sealEditedDrafts(cycle: Cycle) {
  const now = new Date(cycle.year - 1, 11, 1);
  const edited = createSequence(13).reduce(
    (result, number) => setWishDraft(result, number - 1, `Testwunsch ${number}, neu`, now),
    cycle,
  );
  return sealWishes(edited, now, drawFirst);
}

describe('drafts that were carried over', () => {
  test('stay while the later cycle is not sealed', () => {
    expect(eraseSealedDrafts(DRAFTS, [startNextCycle(DRAFTS)])).toBe(DRAFTS);
  });

  test('are erased also if they were edited before the sealing', () => {
    const erased = eraseSealedDrafts(DRAFTS, [sealEditedDrafts(startNextCycle(DRAFTS))]);

    expect(JSON.stringify(erased)).not.toContain('Testwunsch');
  });

  test('are erased also if they were sealed two years later', () => {
    const sealed = sealEditedDrafts(startNextCycle(startNextCycle(DRAFTS)));

    expect(JSON.stringify(eraseSealedDrafts(DRAFTS, [sealed]))).not.toContain('Testwunsch');
  });

  test('are erased also if the later cycle was merged with a copy that lacks them', () => {
    const merged = mergeCycles(createEmptyCycle(2028), startNextCycle(DRAFTS)).value;

    const erased = eraseSealedDrafts(DRAFTS, [sealEditedDrafts(merged)]);

    expect(JSON.stringify(erased)).not.toContain('Testwunsch');
  });

  test('are erased only once', () => {
    const sealed = sealEditedDrafts(startNextCycle(DRAFTS));
    const erased = eraseSealedDrafts(DRAFTS, [sealed]);

    expect(eraseSealedDrafts(erased, [sealed])).toBe(erased);
  });

  test('do not return from a backup that holds one under another index', () => {
    const erased = eraseSealedDrafts(DRAFTS, [sealEditedDrafts(startNextCycle(DRAFTS))]);
    const restored = setWishDraft(DRAFTS, 12, 'Testwunsch 1', new Date('2026-12-01T12:00'));

    expect(JSON.stringify(mergeCycles(erased, restored))).not.toContain('Testwunsch');
  });
});

describe('drafts that were never carried over', () => {
  test('stay when a later cycle seals other texts', () => {
    expect(eraseSealedDrafts(DRAFTS, [sealEditedDrafts(createEmptyCycle(2028))])).toBe(DRAFTS);
  });

  test('are erased only where they equal a sealed wish', () => {
    const earlier = setWishDraft(DRAFTS, 0, 'Ruhe', new Date('2026-12-01T12:00'));

    const json = JSON.stringify(eraseSealedDrafts(earlier, [createSealedCycle(2028, drawFirst)]));

    expect(json.match(/Ruhe|Testwunsch/g)).toEqual(['Ruhe']);
  });

  test('stay when they repeat a wish of an earlier year', () => {
    expect(eraseSealedDrafts(DRAFTS, [createSealedCycle(2026, drawFirst)])).toBe(DRAFTS);
  });
});
