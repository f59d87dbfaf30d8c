import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { darkColors, fixedColors, radii } from '../../theme';
import { WORD_STYLES, type WordStyle } from '../../types/board';
import { AppText, Touchable } from '../common';
import { WordLabel } from './WordLabel';

interface WordStylePickerProps {
  value: WordStyle;
  onChange: (value: WordStyle) => void;
}

const STYLE_NAMES: Record<WordStyle, string> = {
  paper: 'Papier',
  sage: 'Salbei',
  gold: 'Gold',
  plain: 'Schrift',
};

const SWATCH_UNIT = 0.55;

export function WordStylePicker({ value, onChange }: WordStylePickerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label="Stil" style={styles.row}>
      {WORD_STYLES.map((wordStyle) => {
        const isSelected = wordStyle === value;
        return (
          <Touchable
            key={wordStyle}
            role="radio"
            label={STYLE_NAMES[wordStyle]}
            aria-checked={isSelected}
            onPress={() => onChange(wordStyle)}
            style={styles.option}
          >
            <View style={[styles.ring, isSelected && { borderColor: colors.primary }]}>
              <View style={styles.swatch}>
                <WordLabel text="Aa" wordStyle={wordStyle} unit={SWATCH_UNIT} />
              </View>
            </View>
            <AppText
              variant="small"
              color={isSelected ? 'text' : 'textSecondary'}
              centered
              maxFontSizeMultiplier={1.3}
            >
              {STYLE_NAMES[wordStyle]}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -4 },
  option: { flex: 1 },
  ring: {
    padding: 2,
    borderRadius: radii.button,
    borderWidth: 2,
    borderColor: fixedColors.transparent,
  },
  swatch: {
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    backgroundColor: darkColors.primaryTint,
  },
});
