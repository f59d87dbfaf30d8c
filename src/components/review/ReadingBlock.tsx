import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { radii, spacing } from '../../theme';
import { AppText } from '../common';

interface ReadingBlockProps {
  caption: string;
  text: string;
}

/** A text of the user below its caption, on a faint tint. For use inside a card or sheet. */
export function ReadingBlock({ caption, text }: ReadingBlockProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.block, { backgroundColor: colors.background }]}>
      <AppText variant="caption" color="textSecondary">
        {caption}
      </AppText>
      <AppText selectable>{text.trim()}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: spacing.xs, padding: spacing.md, borderRadius: radii.input },
});
