import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { type ColorToken, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export type BadgeTone = 'primary' | 'accent' | 'neutral';

interface BadgeProps {
  label: string;
  tone?: BadgeTone;
  icon?: IconName;
}

const TONE_COLORS: Record<BadgeTone, { content: ColorToken; fill: ColorToken }> = {
  primary: { content: 'primary', fill: 'primaryTint' },
  accent: { content: 'accent', fill: 'accentTint' },
  neutral: { content: 'text', fill: 'border' },
};

export function Badge({ label, tone = 'primary', icon }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { content, fill } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} size={13} color={content} />}
      <AppText variant="small" color={content} maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
});
