import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface CardCaptionProps {
  icon: IconName;
  label: string;
  /** Shown at the right, or below with large text. A caption without it is centred. */
  accessory?: ReactNode;
}

export function CardCaption({ icon, label, accessory }: CardCaptionProps): ReactElement {
  return (
    <View style={[styles.row, accessory ? styles.spread : styles.centered]}>
      <View style={[styles.row, styles.shrinking]}>
        <Icon name={icon} size={sizes.iconSmall} color="textSecondary" />
        <AppText variant="caption" color="textSecondary" role="heading" style={styles.shrinking}>
          {label}
        </AppText>
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  spread: { flexWrap: 'wrap', justifyContent: 'space-between' },
  centered: { justifyContent: 'center' },
  shrinking: { flexShrink: 1 },
});
