import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { MoonPhase } from '../../domain/moon';
import { sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { Moon } from './Moon';

interface HeroTitleProps {
  overline?: string;
  title: string;
  subtitle?: string;
  moonPhase?: MoonPhase;
}

const MOON_SIZE = 30;
/** The screen width that a character of the larger title needs. */
const WIDTH_PER_CHARACTER = 30;
const MOON_CLEARANCE = 60;

export function HeroTitle({ overline, title, subtitle, moonPhase }: HeroTitleProps): ReactElement {
  const titleWidth = useWindowDimensions().width - (moonPhase === undefined ? 0 : MOON_CLEARANCE);
  const isLong = title.length * WIDTH_PER_CHARACTER > titleWidth;
  return (
    <View style={styles.container}>
      {moonPhase !== undefined && (
        <View style={styles.moon}>
          <Moon phase={moonPhase} size={MOON_SIZE} hasHalo />
        </View>
      )}
      {overline !== undefined && (
        <AppText
          variant="overline"
          color="accent"
          centered
          style={moonPhase !== undefined && styles.besideMoon}
        >
          {overline}
        </AppText>
      )}
      <AppText variant={isLong ? 'title' : 'display'} role="heading" centered>
        {title}
      </AppText>
      {subtitle !== undefined && <AppText centered>{subtitle}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 2 },
  moon: { position: 'absolute', top: -MOON_SIZE + spacing.xs, right: -sizes.screenMargin },
  besideMoon: { marginHorizontal: MOON_SIZE + spacing.md },
});
