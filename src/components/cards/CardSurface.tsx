import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ThemeProvider } from '../../contexts/ThemeContext';
import { darkColors, radii, shadows, sizes, spacing } from '../../theme';

interface CardSurfaceProps {
  image: number;
  children?: ReactNode;
}

const MAX_WIDTH = 298;
const ASPECT_RATIO = 5 / 7;

/** Leaves room for a button on either side of the card. */
export function useCardWidth(): number {
  return Math.min(MAX_WIDTH, useWindowDimensions().width - 2 * sizes.touchTarget);
}

/** One side of a card. It grows with large text. */
export function CardSurface({ image, children }: CardSurfaceProps): ReactElement {
  const width = useCardWidth();
  return (
    <View style={[styles.card, { width, minHeight: width / ASPECT_RATIO }]}>
      <Image source={image} style={styles.image} alt="" />
      <ThemeProvider scheme="dark">{children}</ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: darkColors.surface,
    boxShadow: shadows.floating,
  },
  image: { position: 'absolute', inset: 0, borderRadius: radii.card },
});
