import { CARDS } from '../content/cards';
import type { QuestionCard } from '../types/content';
import { getItem } from './arrays';

const DAY_MS = 86_400_000;
const SEED_RANGE = 2 ** 32;

/** `fraction` is a random number in [0, 1). */
export function createCardSeed(fraction: number): number {
  return Math.floor(fraction * SEED_RANGE);
}

/** An integer hash whose results for neighbouring ids are unrelated. */
function getSortKey(seed: number, cardId: number): number {
  let hash = seed + Math.imul(cardId, 0x9e3779b9);
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return hash ^ (hash >>> 16);
}

/**
 * The days cycle through one order of the deck. Reshuffling after each pass could repeat a card
 * within 64 days.
 */
export function getDailyCard(seed: number, date: string): QuestionCard {
  const deck = [...CARDS].sort(
    (first, second) => getSortKey(seed, first.id) - getSortKey(seed, second.id),
  );
  // A date-only string parses as UTC, where every day has the same length.
  const dayNumber = Math.abs(Date.parse(date) / DAY_MS);
  return getItem(deck, dayNumber % deck.length);
}
