import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../common';

interface PageIntroProps {
  /** A bundled image, from `content/images`. */
  illustration: number;
  title: string;
  text: string;
}

/** The illustration's share of the window height, so that content shows on a small screen too. */
const ILLUSTRATION_RATIO = 0.14;

export function PageIntro({ illustration, title, text }: PageIntroProps): ReactElement {
  const size = useWindowDimensions().height * ILLUSTRATION_RATIO;
  return (
    <View style={styles.intro}>
      <Image source={illustration} style={[styles.image, { width: size, height: size }]} alt="" />
      <AppText variant="heading" role="heading" centered>
        {title}
      </AppText>
      <AppText variant="label" color="textSecondary" centered>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: spacing.xs, marginBottom: spacing.sm },
  image: { marginBottom: spacing.sm },
});
