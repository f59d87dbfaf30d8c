import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { formatWeekdayAndDay } from '../../domain/format';
import { useDailyCard } from '../../hooks/useDailyCard';
import { useHaptics } from '../../hooks/useHaptics';
import { useWritingDate } from '../../hooks/useWritingDate';
import { spacing } from '../../theme';
import { AppText, ScrollContent } from '../common';
import { CardThoughts } from './CardThoughts';
import { TurningCard } from './TurningCard';

const FADE_DURATION_MS = 600;

export function DailyCardView(): ReactElement {
  const { date, setIsWriting } = useWritingDate();
  const { card, turnCard } = useDailyCard(date);
  const playHaptic = useHaptics();

  const handleTurn = (): void => {
    playHaptic('light');
    turnCard();
  };

  return (
    <ScrollContent>
      <TurningCard key={date} card={card} onTurn={handleTurn} />
      {card ? (
        <Animated.View key={`${card.id} ${date}`} entering={FadeIn.duration(FADE_DURATION_MS)}>
          <CardThoughts cardId={card.id} date={date} onWritingChange={setIsWriting} />
        </Animated.View>
      ) : (
        <View style={styles.invitation}>
          <AppText variant="heading" role="heading" centered>
            {formatWeekdayAndDay(date)}
          </AppText>
          <AppText color="textSecondary" centered>
            Eine Frage liegt für dich bereit. Dreh die Karte um, wenn du einen ruhigen Moment hast.
          </AppText>
        </View>
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  invitation: { gap: spacing.xs, marginTop: spacing.md },
});
