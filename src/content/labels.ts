import type { Origin } from '../types/content';
import type { EntryType } from '../types/journal';

export const ORIGIN_LABELS: Record<Origin, string> = {
  custom: 'Brauch',
  symbol: 'Symbol',
  modern: 'Heutige Praxis',
};

export const ENTRY_TYPE_LABELS: Record<EntryType, string> = {
  thought: 'Gedanke',
  dream: 'Traum',
  encounter: 'Begegnung',
  observation: 'Beobachtung',
};

/** Indexed by moon phase, from 0 (new) over 4 (full) to 7. */
export const MOON_PHASE_LABELS = [
  'Neumond',
  'Zunehmende Sichel',
  'Erstes Viertel',
  'Zunehmender Mond',
  'Vollmond',
  'Abnehmender Mond',
  'Letztes Viertel',
  'Abnehmende Sichel',
] as const;

/** Indexed by night number minus 1. */
export const NIGHT_ORDINALS = [
  'Erste',
  'Zweite',
  'Dritte',
  'Vierte',
  'Fünfte',
  'Sechste',
  'Siebte',
  'Achte',
  'Neunte',
  'Zehnte',
  'Elfte',
  'Zwölfte',
] as const;
