import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { type ColorToken, type TextVariant, textVariants } from '../../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  centered?: boolean;
}

export const MAX_FONT_SCALE = 2;
/** Large type scales less, so that a long German word still fits one line. */
const MAX_LARGE_FONT_SCALE = 1.2;
const LARGE_FONT_SIZE = 24;

export function AppText({
  variant = 'body',
  color = 'text',
  centered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const typography = textVariants[variant];
  return (
    <Text
      android_hyphenationFrequency="normal"
      maxFontSizeMultiplier={
        typography.fontSize >= LARGE_FONT_SIZE ? MAX_LARGE_FONT_SCALE : MAX_FONT_SCALE
      }
      style={[
        styles.text,
        typography,
        { color: colors[color] },
        centered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { includeFontPadding: false },
  centered: { textAlign: 'center' },
});
