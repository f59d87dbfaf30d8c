import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../theme';
import { Card } from '../common';
import { NightBanner, type NightBannerProps } from './NightBanner';

interface BannerCardProps extends Omit<NightBannerProps, 'style'> {
  children: ReactNode;
}

/** A card that opens with a night's scene. */
export function BannerCard({ children, ...bannerProps }: BannerCardProps): ReactElement {
  return (
    <Card>
      <NightBanner {...bannerProps} style={styles.banner} />
      {children}
    </Card>
  );
}

const CARD_BORDER_WIDTH = 1;

const styles = StyleSheet.create({
  banner: {
    margin: -(spacing.lg + CARD_BORDER_WIDTH),
    marginBottom: spacing.xs,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
});
