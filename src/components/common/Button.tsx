import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { type ColorToken, fixedColors, radii, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'destructive';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Keeps a label on one line at 320 points, so that a pinned footer leaves room for the content. */
const MAX_LABEL_FONT_SCALE = 1.4;

const VARIANT_COLORS: Record<
  ButtonVariant,
  { content: ColorToken; fill?: ColorToken; edge?: ColorToken }
> = {
  primary: { content: 'onPrimary', fill: 'primary' },
  secondary: { content: 'text', fill: 'surface', edge: 'border' },
  plain: { content: 'primary' },
  destructive: { content: 'onPrimary', fill: 'error' },
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled = false,
  busy = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { content, fill, edge } = VARIANT_COLORS[variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        fill && { backgroundColor: colors[fill] },
        edge && { borderColor: colors[edge] },
        style,
      ]}
    >
      {busy && <ActivityIndicator color={colors[content]} aria-hidden />}
      {icon && !busy && <Icon name={icon} color={content} />}
      <AppText
        variant={fill && !edge ? 'bodyStrong' : 'body'}
        color={content}
        centered
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.buttonHeight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: fixedColors.transparent,
  },
  label: { flexShrink: 1 },
});
