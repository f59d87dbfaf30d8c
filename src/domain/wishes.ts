// Each action returns the unchanged `cycle` when the rules refuse it.
import { MAX_WISH_LENGTH } from '../constants/limits';
import type { Cycle, Release, ReleaseMode } from '../types/cycle';
import type { Note } from '../types/record';
import { type AccessContext, getNightAccess } from './access';
import { getItem } from './arrays';
import { createNote } from './note';
import { getCurrentNight, getCycleState, getSeasonEnd, NIGHT_NUMBERS } from './season';
import { countCharacters, isBlank } from './text';
import { decodeWish, encodeWish } from './wishEncoding';

/** Returns a number in [0, 1). */
export type RandomSource = () => number;

export type DraftError = 'empty' | 'tooLong';

export type ReleaseStatus = 'available' | 'released' | 'notYet' | 'unsealed' | 'archived';

export function getDraftError(text: string): DraftError | null {
  if (isBlank(text)) return 'empty';
  return countCharacters(text) > MAX_WISH_LENGTH ? 'tooLong' : null;
}

export function countWrittenDrafts(drafts: readonly Note[]): number {
  return drafts.filter(({ text }) => !isBlank(text)).length;
}

/** Whether the wishes are still drafts and night 1 has not opened. */
export function isSealingOpen(cycle: Cycle, now: Date): boolean {
  return cycle.wishes.status === 'draft' && getCycleState(cycle, now) === 'preparation';
}

/** Also accepted after the deadline, so that text typed just before 18:00 is not lost. */
export function setWishDraft(cycle: Cycle, index: number, text: string, now: Date): Cycle {
  const { wishes } = cycle;
  if (wishes.status !== 'draft' || cycle.archivedAt !== null) return cycle;
  const drafts = wishes.drafts.map((draft, draftIndex) =>
    draftIndex === index ? createNote(text, now) : draft,
  );
  return { ...cycle, wishes: { ...wishes, drafts } };
}

function drawWish(
  encodedTexts: readonly string[],
  random: RandomSource,
): { drawn: string; remaining: string[] } {
  const drawnIndex = Math.floor(random() * encodedTexts.length);
  return {
    drawn: getItem(encodedTexts, drawnIndex),
    remaining: encodedTexts.filter((_, index) => index !== drawnIndex),
  };
}

export function sealWishes(cycle: Cycle, now: Date, random: RandomSource): Cycle {
  const { wishes } = cycle;
  if (wishes.status !== 'draft' || !isSealingOpen(cycle, now)) return cycle;
  if (wishes.drafts.some(({ text }) => getDraftError(text) !== null)) return cycle;

  const { drafts, ...keptFields } = wishes;
  const encodedTexts = drafts.map(({ text }) => encodeWish(text.trim()));
  const { drawn, remaining } = drawWish(encodedTexts, random);
  return {
    ...cycle,
    wishes: {
      ...keptFields,
      status: 'sealed',
      sealedAt: now.toISOString(),
      unreleased: remaining,
      releases: [],
      thirteenth: { encodedText: drawn, openedAt: null, note: null },
    },
  };
}

export function findRelease({ wishes }: Cycle, night: number): Release | undefined {
  if (wishes.status !== 'sealed') return undefined;
  return wishes.releases.find((release) => release.night === night);
}

export function getReleaseStatus(
  cycle: Cycle,
  night: number,
  context: AccessContext,
): ReleaseStatus {
  if (findRelease(cycle, night)) return 'released';
  if (cycle.archivedAt !== null) return 'archived';
  if (!getNightAccess(cycle, night, context).canAct) return 'notYet';
  return cycle.wishes.status === 'sealed' ? 'available' : 'unsealed';
}

/** The current night if its wish is waiting, otherwise the earliest missed one. */
export function getNextReleasableNight(cycle: Cycle, context: AccessContext): number | null {
  const nights = NIGHT_NUMBERS.filter(
    (night) => getReleaseStatus(cycle, night, context) === 'available',
  );
  const currentNight = getCurrentNight(cycle, context.now);
  return nights.find((night) => night === currentNight) ?? nights[0] ?? null;
}

/** Erases one random wish for good. */
export function releaseWish(
  cycle: Cycle,
  { night, mode }: { night: number; mode: ReleaseMode },
  context: AccessContext,
  random: RandomSource,
): Cycle {
  const { wishes } = cycle;
  if (wishes.status !== 'sealed' || getReleaseStatus(cycle, night, context) !== 'available') {
    return cycle;
  }
  return {
    ...cycle,
    wishes: {
      ...wishes,
      unreleased: drawWish(wishes.unreleased, random).remaining,
      releases: [...wishes.releases, { night, mode, releasedAt: context.now.toISOString() }],
    },
  };
}

export function canOpenThirteenthWish(cycle: Cycle, now: Date): boolean {
  return cycle.archivedAt !== null || now >= getSeasonEnd(cycle.year);
}

export function openThirteenthWish(cycle: Cycle, now: Date): Cycle {
  const { wishes } = cycle;
  if (wishes.status !== 'sealed' || wishes.thirteenth.openedAt !== null) return cycle;
  if (!canOpenThirteenthWish(cycle, now)) return cycle;
  const thirteenth = { ...wishes.thirteenth, openedAt: now.toISOString() };
  return { ...cycle, wishes: { ...wishes, thirteenth } };
}

/** The only way to the text of a sealed wish. Null until the thirteenth has been opened. */
export function readThirteenthWish({ wishes }: Cycle): { text: string; note: string } | null {
  if (wishes.status !== 'sealed' || wishes.thirteenth.openedAt === null) return null;
  const { encodedText, note } = wishes.thirteenth;
  return { text: decodeWish(encodedText), note: note?.text ?? '' };
}

export function setThirteenthNote(cycle: Cycle, text: string, now: Date): Cycle {
  const { wishes } = cycle;
  if (wishes.status !== 'sealed' || wishes.thirteenth.openedAt === null) return cycle;
  if (cycle.archivedAt !== null) return cycle;
  const thirteenth = { ...wishes.thirteenth, note: createNote(text, now) };
  return { ...cycle, wishes: { ...wishes, thirteenth } };
}
