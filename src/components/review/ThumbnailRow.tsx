import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText, Touchable } from '../common';
import { NightThumbnail } from './NightThumbnail';

interface ThumbnailRowProps {
  night: number;
  caption: string;
  title: string;
  detail: string;
  /** Colours the caption gold. */
  isHighlighted?: boolean;
  accessory: ReactNode;
  onPress: () => void;
}

/** Below this window width per font scale, the longest theme no longer fits beside the image. */
const MIN_WIDTH_WITH_THUMBNAIL = 320;
const MAX_TITLE_FONT_SCALE = 1.4;

/** A list row that leads with a night's image. */
export function ThumbnailRow({
  night,
  caption,
  title,
  detail,
  isHighlighted = false,
  accessory,
  onPress,
}: ThumbnailRowProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  return (
    <Touchable label={`${caption}, ${title}, ${detail}`} onPress={onPress} style={styles.row}>
      {width / fontScale >= MIN_WIDTH_WITH_THUMBNAIL && <NightThumbnail night={night} />}
      <View style={styles.texts}>
        <AppText variant="caption" color={isHighlighted ? 'accent' : 'primary'}>
          {caption}
        </AppText>
        <AppText variant="heading" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      </View>
      {accessory}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1, marginRight: -spacing.sm },
});
