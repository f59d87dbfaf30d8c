// A draft is plain text, and can be a copy of a wish that is sealed in another cycle or backup.
import type { Cycle, SealedWishes } from '../types/cycle';
import type { Note } from '../types/record';
import { isBlank } from './text';
import { decodeWish } from './wishEncoding';

/** A tombstone: its `updatedAt` marks it, so that no merge brings the sealed text back. */
const ERASED_DRAFT: Note = { text: '', updatedAt: '9999-12-31T00:00:00.000Z' };

export function isDraftErased({ updatedAt }: Note): boolean {
  return updatedAt === ERASED_DRAFT.updatedAt;
}

function decodeSealedTexts({ unreleased, thirteenth }: SealedWishes): string[] {
  return [...unreleased, thirteenth.encodedText].map(decodeWish);
}

/** Lower case without punctuation, and one space before and after each word. */
function normalizeWords(text: string): string {
  return ` ${text.toLowerCase()} `.replace(/[\s.,;:!?…"„“'()–-]+/g, ' ');
}

/** Whether `draft` was written after the sealing and contains none of the sealed wishes. */
export function isDraftUnrelated(draft: Note, wishes: SealedWishes): boolean {
  const draftWords = normalizeWords(draft.text);
  return (
    draft.updatedAt > wishes.sealedAt &&
    !decodeSealedTexts(wishes).some((text) => draftWords.includes(normalizeWords(text)))
  );
}

/**
 * Erases the drafts of `cycle` that a later one of `cycles` has sealed. If they were carried over,
 * all are erased, since an edited copy cannot be told from a new wish. Otherwise only equal ones.
 */
export function eraseSealedDrafts(cycle: Cycle, cycles: readonly Cycle[]): Cycle {
  const { wishes } = cycle;
  if (wishes.status !== 'draft') return cycle;
  const laterWishes = cycles.flatMap((other) =>
    other.year > cycle.year && other.wishes.status === 'sealed' ? other.wishes : [],
  );
  const isCarriedOver = laterWishes.some(
    ({ carriedFromYear = Infinity }) => carriedFromYear <= cycle.year,
  );
  const sealedTexts = laterWishes.flatMap(decodeSealedTexts);
  const shouldErase = (draft: Note): boolean =>
    isCarriedOver
      ? !isDraftErased(draft)
      : !isBlank(draft.text) && sealedTexts.includes(draft.text.trim());
  if (!wishes.drafts.some(shouldErase)) return cycle;
  const drafts = wishes.drafts.map((draft) => (shouldErase(draft) ? ERASED_DRAFT : draft));
  return { ...cycle, wishes: { ...wishes, drafts } };
}
