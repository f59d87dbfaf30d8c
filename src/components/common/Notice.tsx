import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface NoticeProps {
  icon: IconName;
  text: string;
  tone?: 'primary' | 'accent' | 'error';
  action?: { label: string; onPress: () => void };
}

/** A tinted hint inside a screen or card. */
export function Notice({ icon, text, tone = 'primary', action }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon name={icon} color={tone} />
      <View style={styles.texts}>
        <AppText variant="label">{text}</AppText>
        {action && (
          <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
            <AppText variant="labelStrong" color={tone}>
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
  action: { justifyContent: 'center', marginBottom: -spacing.md },
});
