import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, type TextStyle, View } from 'react-native';
import { APP_NAME } from '../../constants/app';
import { getChapter } from '../../content/chapters';
import { getNightImages } from '../../content/images';
import { ThemeProvider } from '../../contexts/ThemeContext';
import { formatNight } from '../../domain/format';
import type { NightFacts } from '../../domain/nightFacts';
import { darkColors, fixedColors, type TextVariant, textVariants } from '../../theme';
import { AppText, Moon } from '../common';

/** In pixels. */
export const SHARE_CARD_SIZE = { width: 1080, height: 1350 };

interface NightShareCardProps {
  night: number;
  /** The card takes no cycle, so it cannot show the user's text. */
  facts: Pick<NightFacts, 'monthName' | 'moonPhase'>;
  /** In points. Everything on the card scales with it. */
  width: number;
  onImageDisplay(): void;
  onImageError(): void;
  ref: Ref<View>;
}

/** The width, in points, at which the text variants and the sizes below apply unscaled. */
const DESIGN_WIDTH = 420;
const MOON_SIZE = 26;

function scaleVariant(variant: TextVariant, scale: number): TextStyle {
  const {
    fontSize,
    lineHeight,
    letterSpacing = 0,
  }: TextStyle & { fontSize: number; lineHeight: number } = textVariants[variant];
  return {
    fontSize: fontSize * scale,
    lineHeight: lineHeight * scale,
    letterSpacing: letterSpacing * scale,
  };
}

export function NightShareCard({
  night,
  facts: { monthName, moonPhase },
  width,
  onImageDisplay,
  onImageError,
  ref,
}: NightShareCardProps): ReactElement {
  const scale = width / DESIGN_WIDTH;
  const getTextProps = (variant: TextVariant): Parameters<typeof AppText>[0] => ({
    variant,
    centered: true,
    allowFontScaling: false,
    android_hyphenationFrequency: 'none',
    style: scaleVariant(variant, scale),
  });
  return (
    <ThemeProvider scheme="dark">
      <View ref={ref} collapsable={false} accessible style={[styles.card, { width }]}>
        <Image
          testID="share-card-image"
          source={getNightImages(night).scene}
          allowDownscaling={false}
          onDisplay={onImageDisplay}
          onError={onImageError}
          style={StyleSheet.absoluteFill}
          alt=""
        />
        <LinearGradient colors={[fixedColors.scrimClear, fixedColors.scrim]} style={styles.scrim} />
        <View style={styles.sky}>
          <Moon phase={moonPhase} size={MOON_SIZE * scale} hasHalo />
          <AppText {...getTextProps('overline')} color="accent">
            {`${formatNight(night)} · ${monthName.name}`}
          </AppText>
          <AppText {...getTextProps('display')}>{monthName.oldName}</AppText>
          <View style={styles.sentence}>
            <AppText {...getTextProps('heading')}>
              {`„${getChapter(night).archetype.sentence}“`}
            </AppText>
          </View>
        </View>
        <View style={styles.wordmark}>
          <AppText {...getTextProps('tileTitle')}>{APP_NAME}</AppText>
        </View>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  card: {
    aspectRatio: SHARE_CARD_SIZE.width / SHARE_CARD_SIZE.height,
    backgroundColor: darkColors.background,
  },
  scrim: { position: 'absolute', left: 0, right: 0, bottom: 0, height: '14%' },
  sky: { position: 'absolute', left: 0, right: 0, top: '2%', alignItems: 'center' },
  sentence: { width: '78%', marginTop: '3%' },
  wordmark: { position: 'absolute', left: 0, right: 0, bottom: '2.5%' },
});
