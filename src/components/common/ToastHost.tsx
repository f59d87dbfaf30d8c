import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { shadows, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';

interface ToastCardProps {
  icon: IconName;
  color: 'primary' | 'error';
  text?: string;
  /** The library keeps the last toast mounted, and only moves it out of sight. */
  isVisible: boolean;
}

const VISIBILITY_MS = 5000;

function ToastCard({ icon, color, text, isVisible }: ToastCardProps): ReactElement | null {
  useAnnouncement(isVisible ? text : null);

  if (!text) return null;
  return (
    <Card aria-hidden={!isVisible} style={styles.toast}>
      <Icon name={icon} color={color} />
      <AppText variant="label" style={styles.text}>
        {text}
      </AppText>
    </Card>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) => (
    <ToastCard icon="checkmark-circle" color="primary" text={text1} isVisible={isVisible} />
  ),
  info: ({ text1, isVisible }) => (
    <ToastCard icon="information-circle" color="primary" text={text1} isVisible={isVisible} />
  ),
  error: ({ text1, isVisible }) => (
    <ToastCard icon="alert-circle" color="error" text={text1} isVisible={isVisible} />
  ),
};

/** Renders what `Toast.show({ type, text1 })` asks for. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + sizes.headerHeight}
      visibilityTime={VISIBILITY_MS}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: sizes.screenMargin,
    paddingVertical: spacing.md,
    boxShadow: shadows.floating,
  },
  text: { flexShrink: 1 },
});
