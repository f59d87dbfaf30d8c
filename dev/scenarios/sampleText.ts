import { getItem } from '../../src/domain/arrays';
import type { RandomSource } from '../../src/domain/wishes';

const SENTENCES = [
  'Ein Haus mit einem Zimmer, das ich nicht kannte. Es roch nach Äpfeln.',
  'Kurz vor der Dämmerung war das ganze Tal für einen Moment golden.',
  'Am Zaun stehen geblieben und zum ersten Mal richtig zugehört.',
  'Weniger vornehmen, mehr bemerken.',
  'Auf der Straße lag Raureif, und niemand war vor mir darübergegangen.',
  'Ich möchte öfter anrufen, statt nur daran zu denken.',
  'Die Fähre legte ab, und ich hatte keine Eile.',
  'Drei Krähen auf dem Schuppendach, den ganzen Vormittag.',
  'Der Anspruch, alles allein zu schaffen, darf kleiner werden.',
  'Beim Bäcker hat jemand für mich mitbezahlt, einfach so.',
  'Spät noch eine Runde um den Weiher. Die Füße kalt, der Kopf frei.',
  'Großmutters Schlüssel passt in kein Schloss mehr. Ich behalte ihn trotzdem.',
  'Zum ersten Mal seit Wochen ohne Wecker aufgewacht.',
  'Es tut gut, eine Sache ganz fertig zu machen.',
  'Im Zug saß mir ein Kind gegenüber, das Wolken zählte.',
  'Die Küche, wenn alle schon schlafen und nur der Ofen knackt.',
];

export function pickItem<Item>(items: readonly Item[], random: RandomSource): Item {
  return getItem(items, Math.floor(random() * items.length));
}

/** Between one and `maxSentenceCount` German sentences. */
export function createSampleText(random: RandomSource, maxSentenceCount: number): string {
  const sentenceCount = 1 + Math.floor(random() * maxSentenceCount);
  return Array.from({ length: sentenceCount }, () => pickItem(SENTENCES, random)).join(' ');
}
