import { Image, type ImageProps } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useServices } from '../../contexts/AppContext';
import { useTheme } from '../../contexts/ThemeContext';
import type { PhotoVariant } from '../../services/fileNames';
import { sizes, spacing } from '../../theme';
import type { Photo } from '../../types/photo';
import { AppText, Icon } from '../common';

interface PhotoImageProps {
  photo: Photo;
  variant: PhotoVariant;
  /** Must give the photo its size. */
  style: StyleProp<ViewStyle>;
  contentFit?: ImageProps['contentFit'];
  /** Called once the photo or its missing state shows. */
  onLoadEnd?: () => void;
}

/** A stored photo, or a placeholder if its file is missing or unreadable. */
export function PhotoImage({
  photo,
  variant,
  style,
  contentFit = 'cover',
  onLoadEnd,
}: PhotoImageProps): ReactElement {
  const { colors } = useTheme();
  const uri = useServices().photos.getUri(photo.id, variant);
  // A URI and not a flag, because a list recycles this component for other photos.
  const [failedUri, setFailedUri] = useState<string | null>(null);

  if (failedUri === uri) {
    return (
      <View style={[styles.frame, styles.missing, { backgroundColor: colors.border }, style]}>
        <Icon name="image-outline" size={sizes.icon} />
        <AppText
          variant={variant === 'full' ? 'body' : 'tiny'}
          centered
          maxFontSizeMultiplier={1.2}
        >
          Foto fehlt
        </AppText>
      </View>
    );
  }
  return (
    <View style={[styles.frame, style]}>
      <Image
        testID="photo-image"
        source={{ uri }}
        recyclingKey={photo.id}
        // A disk cache would keep a copy of a photo that the user has deleted.
        cachePolicy="memory"
        contentFit={contentFit}
        // A full photo can be zoomed, so it keeps all its pixels.
        allowDownscaling={variant === 'thumbnail'}
        onDisplay={onLoadEnd}
        onError={() => {
          setFailedUri(uri);
          onLoadEnd?.();
        }}
        style={StyleSheet.absoluteFill}
        alt=""
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  missing: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});
