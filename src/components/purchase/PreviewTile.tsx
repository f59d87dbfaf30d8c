import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getNightImages } from '../../content/images';
import { ThemeProvider } from '../../contexts/ThemeContext';
import { darkColors, radii, spacing } from '../../theme';
import { AppText } from '../common';

interface PreviewTileProps {
  night: number;
  overline?: string;
  title?: string;
}

export const PREVIEW_TILE_SIZE = { width: 116, height: 152 };

/** Its text is part of a picture of fixed size, so it does not scale. */
export function PreviewTile({ night, overline, title }: PreviewTileProps): ReactElement {
  return (
    <View style={styles.tile}>
      <Image source={getNightImages(night).tile} style={StyleSheet.absoluteFill} alt="" />
      <ThemeProvider scheme="dark">
        <AppText variant="tiny" color="accent" centered allowFontScaling={false}>
          {overline}
        </AppText>
        <AppText variant="tileTitle" centered numberOfLines={1} allowFontScaling={false}>
          {title}
        </AppText>
      </ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...PREVIEW_TILE_SIZE,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.sm,
    borderRadius: radii.button,
    overflow: 'hidden',
    backgroundColor: darkColors.background,
  },
});
