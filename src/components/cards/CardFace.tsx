import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_IMAGES } from '../../content/images';
import { getCardThemeName } from '../../domain/cardDeck';
import { darkColors, radii, spacing, type TextVariant } from '../../theme';
import type { QuestionCard } from '../../types/content';
import { AppText } from '../common';
import { CardSurface, useCardWidth } from './CardSurface';

/** Below this width, the longest words of the questions need the smaller type. */
const MIN_WIDTH_FOR_LARGE_TYPE = 280;
/** A longer question would reach from the sky into the motif. */
const MAX_LENGTH_FOR_LARGE_TYPE = 58;
const MAX_FONT_SCALE = 1.3;

function getQuestionVariant(isNarrow: boolean, isLong: boolean): TextVariant {
  if (isNarrow) return isLong ? 'story' : 'heading';
  return isLong ? 'heading' : 'quote';
}

export function CardFace({ card }: { card: QuestionCard }): ReactElement {
  const isNarrow = useCardWidth() < MIN_WIDTH_FOR_LARGE_TYPE;
  const isLong = card.question.length > MAX_LENGTH_FOR_LARGE_TYPE;
  return (
    <CardSurface image={CARD_IMAGES[card.themeId].full}>
      <View style={styles.frame} />
      <View style={isNarrow ? styles.narrowTexts : styles.texts}>
        <AppText variant="overline" color="accent" centered maxFontSizeMultiplier={MAX_FONT_SCALE}>
          Karte {card.id} · {getCardThemeName(card.themeId)}
        </AppText>
        <AppText
          variant={getQuestionVariant(isNarrow, isLong)}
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
  frame: {
    position: 'absolute',
    inset: 10,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: darkColors.accent,
    opacity: 0.6,
  },
  texts: { gap: spacing.xl, paddingTop: spacing.md },
  narrowTexts: { gap: spacing.md },
});
