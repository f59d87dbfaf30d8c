import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_IMAGES } from '../../content/images';
import { getCardThemeName } from '../../domain/cardDeck';
import { spacing } from '../../theme';
import type { QuestionCard } from '../../types/content';
import { AppText } from '../common';
import { CardSurface, useCardWidth } from './CardSurface';

/** Below this width, the longest words of the questions need the smaller type. */
const MIN_WIDTH_FOR_LARGE_TYPE = 280;
const MAX_FONT_SCALE = 1.3;

export function CardFace({ card }: { card: QuestionCard }): ReactElement {
  const isNarrow = useCardWidth() < MIN_WIDTH_FOR_LARGE_TYPE;
  return (
    <CardSurface image={CARD_IMAGES[card.themeId].full}>
      <View style={isNarrow ? styles.narrowTexts : styles.texts}>
        <AppText variant="overline" color="accent" centered maxFontSizeMultiplier={MAX_FONT_SCALE}>
          Karte {card.id} · {getCardThemeName(card.themeId)}
        </AppText>
        <AppText
          variant={isNarrow ? 'heading' : 'quote'}
          centered
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {card.question}
        </AppText>
      </View>
    </CardSurface>
  );
}

const styles = StyleSheet.create({
  texts: { gap: spacing.xl, paddingTop: spacing.md },
  narrowTexts: { gap: spacing.md },
});
