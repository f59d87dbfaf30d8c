import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { getNightImages } from '../../content/images';
import { ThemeProvider } from '../../contexts/ThemeContext';
import { darkColors, fixedColors, spacing } from '../../theme';
import { AppText } from '../common';

export interface NightBannerProps {
  night: number;
  overline: string;
  title: string;
  /** Shown at the top right, in the dark theme. */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A wide crop of a night's scene, with a title on its sky. */
export function NightBanner({
  night,
  overline,
  title,
  accessory,
  style,
}: NightBannerProps): ReactElement {
  return (
    <View style={[styles.banner, style]}>
      <Image
        source={getNightImages(night).scene}
        contentPosition={{ left: '50%', bottom: '16%' }}
        style={StyleSheet.absoluteFill}
        alt=""
      />
      <LinearGradient colors={[fixedColors.scrim, fixedColors.scrimClear]} style={styles.scrim} />
      <ThemeProvider scheme="dark">
        <View style={styles.header}>
          <View style={styles.titles}>
            <AppText variant="overline" color="accent">
              {overline}
            </AppText>
            <AppText variant="quote" role="heading">
              {title}
            </AppText>
          </View>
          {accessory}
        </View>
      </ThemeProvider>
      <View style={styles.motifSpace} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { overflow: 'hidden', backgroundColor: darkColors.background },
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, height: '50%', opacity: 0.7 },
  header: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg, paddingBottom: 0 },
  titles: { flex: 1 },
  motifSpace: { aspectRatio: 2.1 },
});
