import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radii, spacing } from '../../theme';
import { AppText, MAX_FONT_SCALE } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface NoticeProps {
  icon: IconName;
  text: string;
  tone?: 'primary' | 'accent' | 'error';
  action?: { label: string; onPress: () => void };
  /** Limits text scaling where the notice cannot scroll, as in a footer. */
  maxFontSizeMultiplier?: number;
}

/** A tinted hint inside a screen or card. An error is announced to screen readers. */
export function Notice({
  icon,
  text,
  tone = 'primary',
  action,
  maxFontSizeMultiplier = MAX_FONT_SCALE,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(tone === 'error' ? text : null);
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon name={icon} color={tone} />
      <View style={styles.texts}>
        <AppText variant="label" maxFontSizeMultiplier={maxFontSizeMultiplier}>
          {text}
        </AppText>
        {action && (
          <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
            <AppText
              variant="labelStrong"
              maxFontSizeMultiplier={maxFontSizeMultiplier}
              color={tone}
            >
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.button,
  },
  texts: { flex: 1 },
  action: { justifyContent: 'center', paddingVertical: spacing.md, marginBottom: -spacing.md },
});
