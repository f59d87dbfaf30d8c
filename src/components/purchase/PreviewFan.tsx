import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, shadows, spacing } from '../../theme';
import { PREVIEW_TILE_SIZE } from './PreviewTile';

interface PreviewFanProps {
  left: ReactElement;
  right: ReactElement;
  /** The item in front. It covers part of the others, so only it should carry text. */
  children: ReactElement;
}

/** Three tiles or sheets, spread like cards in a hand. */
export function PreviewFan({ left, right, children }: PreviewFanProps): ReactElement {
  return (
    <View aria-hidden style={styles.fan}>
      <View style={[styles.item, styles.left]}>{left}</View>
      <View style={[styles.item, styles.right]}>{right}</View>
      <View style={styles.item}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { height: PREVIEW_TILE_SIZE.height, alignItems: 'center' },
  item: { position: 'absolute', borderRadius: radii.input, boxShadow: shadows.floating },
  left: { left: 0, top: spacing.xs, transform: [{ rotate: '-6deg' }, { scale: 0.88 }] },
  right: { right: 0, top: spacing.xs, transform: [{ rotate: '6deg' }, { scale: 0.88 }] },
});
