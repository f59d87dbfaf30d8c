import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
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
    AccessibilityInfo.announceForAccessibility(turnCard().question);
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
            Tippe auf deine Karte
          </AppText>
          <AppText color="textSecondary" centered>
            Auf der anderen Seite steht deine Frage für heute. Lass dir Zeit mit ihr.
          </AppText>
        </View>
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  invitation: { gap: spacing.xs, marginTop: spacing.md },
});
