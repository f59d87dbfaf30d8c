import { useServices } from '../contexts/AppContext';
import { createCardSeed, getDailyCard } from '../domain/dailyCard';
import type { QuestionCard } from '../types/content';
import { useSetting, useUpdateSettings } from './useSettings';

interface DailyCard {
  /** Null until the card of `date` is turned. */
  card: QuestionCard | null;
  turnCard(): QuestionCard;
}

export function useDailyCard(date: string): DailyCard {
  const { random } = useServices();
  const seed = useSetting('cardSeed');
  const turnedOn = useSetting('cardTurnedOn');
  const updateSettings = useUpdateSettings();
  return {
    card: seed !== null && turnedOn === date ? getDailyCard(seed, date) : null,
    turnCard() {
      const cardSeed = seed ?? createCardSeed(random.getFraction());
      updateSettings({ cardSeed, cardTurnedOn: date });
      return getDailyCard(cardSeed, date);
    },
  };
}
