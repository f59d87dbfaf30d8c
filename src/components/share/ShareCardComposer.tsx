import { type ReactElement, useRef, useState } from 'react';
import { PixelRatio, StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatNight } from '../../domain/format';
import { getNightFacts } from '../../domain/nightFacts';
import { getShareCardBaseName } from '../../export/exportFileNames';
import { useImageShare } from '../../hooks/useImageShare';
import { radii, shadows, sizes, spacing } from '../../theme';
import type { Cycle } from '../../types/cycle';
import { AppText, Button, Notice, Screen } from '../common';
import { NightShareCard, SHARE_CARD_SIZE } from './NightShareCard';

/** `awaited` means that the user pressed the button while the image was loading. */
type ImageStatus = 'loading' | 'awaited' | 'displayed' | 'failed';

export function ShareCardComposer({ cycle, night }: { cycle: Cycle; night: number }): ReactElement {
  const cardRef = useRef<View>(null);
  const { isSharing, shareImage } = useImageShare();
  const [imageStatus, setImageStatus] = useState<ImageStatus>('loading');
  // The card is laid out at its size in the file and only scaled for the preview, so that the
  // capture is sharp on a small screen too.
  const cardWidth = SHARE_CARD_SIZE.width / PixelRatio.get();
  const previewWidth = useWindowDimensions().width - 2 * sizes.screenMargin;

  function shareCard(): void {
    void shareImage(cardRef, {
      ...SHARE_CARD_SIZE,
      baseName: getShareCardBaseName(cycle.year, night),
      title: formatNight(night),
    });
  }

  function handleImageDisplay(): void {
    if (imageStatus === 'awaited') shareCard();
    setImageStatus('displayed');
  }

  return (
    <Screen
      title="Nacht als Bild"
      left="close"
      footer={
        <Button
          label="Als Bild teilen"
          icon="share-outline"
          busy={isSharing || imageStatus === 'awaited'}
          disabled={imageStatus === 'failed'}
          onPress={imageStatus === 'displayed' ? shareCard : () => setImageStatus('awaited')}
        />
      }
    >
      <View style={styles.content}>
        {imageStatus === 'failed' ? (
          <Notice
            icon="alert-circle-outline"
            tone="error"
            text="Das Bild dieser Nacht ließ sich nicht laden."
            action={{ label: 'Noch einmal versuchen', onPress: () => setImageStatus('loading') }}
          />
        ) : (
          <View style={[styles.preview, { width: previewWidth }]}>
            <View style={[styles.scaledCard, { transform: [{ scale: previewWidth / cardWidth }] }]}>
              <NightShareCard
                ref={cardRef}
                night={night}
                facts={getNightFacts(cycle, night)}
                width={cardWidth}
                onImageDisplay={handleImageDisplay}
                onImageError={() => setImageStatus('failed')}
              />
            </View>
          </View>
        )}
        <AppText variant="label" color="textSecondary" centered>
          Du teilst nur dieses Bild, ohne deine Texte.
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  preview: {
    aspectRatio: SHARE_CARD_SIZE.width / SHARE_CARD_SIZE.height,
    borderRadius: radii.card,
    boxShadow: shadows.floating,
    overflow: 'hidden',
  },
  scaledCard: { position: 'absolute', top: 0, left: 0, transformOrigin: 'top left' },
});
