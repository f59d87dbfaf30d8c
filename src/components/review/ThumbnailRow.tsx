import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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
  return (
    <Touchable label={`${caption}, ${title}, ${detail}`} onPress={onPress} style={styles.row}>
      <NightThumbnail night={night} />
      <View style={styles.texts}>
        <AppText variant="caption" color={isHighlighted ? 'accent' : 'primary'}>
          {caption}
        </AppText>
        <AppText variant="heading">{title}</AppText>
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
  texts: { flex: 1 },
});
