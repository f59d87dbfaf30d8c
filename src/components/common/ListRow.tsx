import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface ListRowProps {
  icon: IconName;
  label: string;
  /** The current value or a short explanation, below the label. */
  detail?: string;
  /** Without it the row is plain information. */
  onPress?: () => void;
  /** Replaces the chevron. */
  accessory?: ReactNode;
  /** Shows a lock: the row leads to the purchase. */
  locked?: boolean;
  destructive?: boolean;
  disabled?: boolean;
}

/** The window width, divided by the font scale, below which a long word needs the icon's room. */
const MIN_WIDTH_WITH_ICON = 280;

export function ListRow({
  icon,
  label,
  detail,
  onPress,
  accessory,
  locked = false,
  destructive = false,
  disabled,
}: ListRowProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const hasIcon = width / fontScale >= MIN_WIDTH_WITH_ICON;
  const content = (
    <>
      {hasIcon && <IconTile name={icon} tone={destructive ? 'error' : 'primary'} />}
      <View style={styles.texts}>
        <AppText color={destructive ? 'error' : 'text'} maxFontSizeMultiplier={1.6}>
          {label}
        </AppText>
        {detail !== undefined && (
          <AppText variant="label" color="textSecondary">
            {detail}
          </AppText>
        )}
      </View>
      {accessory}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={label}
      aria-valuetext={[detail, locked && 'Gehört zur Freischaltung'].filter(Boolean).join(', ')}
      onPress={onPress}
      disabled={disabled}
      style={styles.row}
    >
      {content}
      {!accessory && (
        <Icon
          name={locked ? 'lock-closed-outline' : 'chevron-forward'}
          size={18}
          color={locked ? 'accent' : 'textSecondary'}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1 },
});
