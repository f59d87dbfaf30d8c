import type { ReactElement } from 'react';
import { StyleSheet, type TextStyle, View, type ViewStyle } from 'react-native';
import { darkColors, fixedColors, fontFamilies, shadows } from '../../theme';
import type { WordStyle } from '../../types/board';
import { AppText } from '../common';
import { Tape } from './Tape';

interface WordLabelProps {
  text: string;
  wordStyle: WordStyle;
  /** Points per board unit. */
  unit: number;
}

/** Lengths are in board units. The colours are the same in both themes, like a printed board. */
interface WordLook {
  fontSize: number;
  letterSpacing: number;
  radius: number;
  surface: ViewStyle;
  type: TextStyle;
}

const WORD_LOOKS: Record<WordStyle, WordLook> = {
  paper: {
    fontSize: 20,
    letterSpacing: 0,
    radius: 1,
    surface: { backgroundColor: fixedColors.paper, boxShadow: shadows.floating },
    type: { fontFamily: fontFamilies.serif, color: fixedColors.ink },
  },
  sage: {
    fontSize: 14,
    letterSpacing: 1.8,
    radius: 20,
    surface: { backgroundColor: darkColors.primary, boxShadow: shadows.floating },
    type: {
      fontFamily: fontFamilies.semiBold,
      color: darkColors.onPrimary,
      textTransform: 'uppercase',
    },
  },
  gold: {
    fontSize: 26,
    letterSpacing: 0,
    radius: 5,
    surface: { backgroundColor: darkColors.accent, boxShadow: shadows.floating },
    type: { fontFamily: fontFamilies.serif, color: fixedColors.char },
  },
  plain: {
    fontSize: 32,
    letterSpacing: 0,
    radius: 0,
    surface: {},
    type: {
      fontFamily: fontFamilies.serif,
      color: fixedColors.paperFibre,
      textShadowColor: fixedColors.scrim,
      textShadowOffset: { width: 0, height: 1 },
      textShadowRadius: 6,
    },
  },
};

const MAX_WIDTH = 224;
/** A text with more UTF-16 units than this is set in smaller type. */
const MAX_SHORT_TEXT_LENGTH = 12;
const LONG_TEXT_FONT_FACTOR = 0.8;
const LINE_HEIGHT_FACTOR = 1.35;

export function WordLabel({ text, wordStyle, unit }: WordLabelProps): ReactElement {
  const look = WORD_LOOKS[wordStyle];
  const fontFactor = text.length > MAX_SHORT_TEXT_LENGTH ? LONG_TEXT_FONT_FACTOR : 1;
  const fontSize = look.fontSize * fontFactor * unit;
  return (
    <View
      style={[
        look.surface,
        {
          maxWidth: MAX_WIDTH * unit,
          paddingHorizontal: 18 * unit,
          paddingVertical: (wordStyle === 'paper' ? 13 : 10) * unit,
          borderRadius: look.radius * unit,
        },
      ]}
    >
      {wordStyle === 'paper' && <Tape unit={unit} />}
      {wordStyle === 'gold' && (
        <View
          style={[styles.frame, { inset: 4 * unit, borderWidth: unit, borderRadius: 2 * unit }]}
        />
      )}
      <AppText
        centered
        // A tile has its own scale, and the board must look the same on every phone.
        allowFontScaling={false}
        android_hyphenationFrequency="none"
        style={[
          look.type,
          {
            fontSize,
            lineHeight: fontSize * LINE_HEIGHT_FACTOR,
            letterSpacing: look.letterSpacing * unit,
          },
        ]}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', borderColor: fixedColors.char, opacity: 0.3 },
});
