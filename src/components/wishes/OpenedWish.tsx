import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { ThemeProvider } from '../../contexts/ThemeContext';
import { countCharacters } from '../../domain/text';
import { fixedColors, radii, shadows, spacing } from '../../theme';
import { AppText, Icon } from '../common';

/** A longer wish is set in smaller type, so that it fits on one screen. */
const MAX_QUOTE_LENGTH = 90;

/** The unfolded slip, on which the wish appears slowly. */
export function OpenedWish({ text }: { text: string }): ReactElement {
  return (
    <ThemeProvider scheme="light">
      <View style={styles.shadow}>
        <LinearGradient colors={[fixedColors.paper, fixedColors.paperShade]} style={styles.paper}>
          <Icon name="sparkles" color="accent" />
          <Animated.View entering={FadeIn.duration(1600)} style={styles.text}>
            <AppText
              variant={countCharacters(text) > MAX_QUOTE_LENGTH ? 'story' : 'quote'}
              centered
              selectable
            >
              {text}
            </AppText>
          </Animated.View>
        </LinearGradient>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  shadow: { borderRadius: radii.input, boxShadow: shadows.floating },
  paper: {
    minHeight: 170,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radii.input,
  },
  text: { alignSelf: 'stretch' },
});
