import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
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

export function HeroTitle({ overline, title, subtitle, moonPhase }: HeroTitleProps): ReactElement {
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
      <AppText variant={title.length > 14 ? 'title' : 'display'} role="heading" centered>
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
