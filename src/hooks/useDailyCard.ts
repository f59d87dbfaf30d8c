import { useServices } from '../contexts/AppContext';
import { createCardSeed, getDailyCard } from '../domain/dailyCard';
import type { QuestionCard } from '../types/content';
import { useSetting, useUpdateSettings } from './useSettings';

interface DailyCard {
  /** Null until the card of `date` is turned. */
  card: QuestionCard | null;
  turnCard(): void;
}

export function useDailyCard(date: string): DailyCard {
  const { random } = useServices();
  const seed = useSetting('cardSeed');
  const turnedOn = useSetting('cardTurnedOn');
  const updateSettings = useUpdateSettings();
  return {
    card: seed !== null && turnedOn === date ? getDailyCard(seed, date) : null,
    turnCard: () =>
      updateSettings({
        cardSeed: seed ?? createCardSeed(random.getFraction()),
        cardTurnedOn: date,
      }),
  };
}
