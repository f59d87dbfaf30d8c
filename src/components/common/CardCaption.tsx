import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface CardCaptionProps {
  icon: IconName;
  label: string;
  /** Shown at the right. A caption with it is left-aligned; one without is centred. */
  accessory?: ReactNode;
}

export function CardCaption({ icon, label, accessory }: CardCaptionProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={sizes.iconSmall} color="textSecondary" />
      <AppText
        variant="caption"
        color="textSecondary"
        role="heading"
        style={accessory ? styles.leadingLabel : styles.centeredLabel}
      >
        {label}
      </AppText>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  leadingLabel: { flex: 1 },
  centeredLabel: { flexShrink: 1 },
});
