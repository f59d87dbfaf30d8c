import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import { getNightImages } from '../../content/images';
import { ThemeProvider } from '../../contexts/ThemeContext';
import { fixedColors, spacing } from '../../theme';
import { AppText } from '../common';
import { PREVIEW_TILE_SIZE } from './PreviewTile';

interface PreviewSheetProps {
  night: number;
  /** Without it, the page shows a blank line in its place. */
  title?: string;
}

const LINE_WIDTHS: readonly DimensionValue[] = ['100%', '92%', '64%', '100%', '44%'];

/** A written page in miniature. */
export function PreviewSheet({ night, title = ' ' }: PreviewSheetProps): ReactElement {
  return (
    <View style={styles.sheet}>
      <Image
        source={getNightImages(night).tile}
        contentPosition={{ top: '35%' }}
        style={styles.image}
        alt=""
      />
      <ThemeProvider scheme="light">
        <AppText variant="tileTitle" numberOfLines={1} allowFontScaling={false}>
          {title}
        </AppText>
      </ThemeProvider>
      {LINE_WIDTHS.map((width, index) => (
        <View key={index} style={[styles.line, { width }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    ...PREVIEW_TILE_SIZE,
    justifyContent: 'space-between',
    padding: spacing.sm,
    paddingBottom: spacing.md,
    borderRadius: spacing.xs,
    backgroundColor: fixedColors.paperFibre,
  },
  image: { height: 68, borderRadius: 2 },
  line: { height: 2, borderRadius: 1, backgroundColor: fixedColors.paperShade },
});
