import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../contexts/ThemeContext';
import { sizes, spacing } from '../../theme';

interface ScreenFooterProps {
  /** Whether the footer rides above the keyboard instead of being covered by it. */
  followsKeyboard?: boolean;
  onLayout?: ViewProps['onLayout'];
  children: ReactNode;
}

/** The pinned bar with a stack screen's main actions. */
export function ScreenFooter({
  followsKeyboard = true,
  onLayout,
  children,
}: ScreenFooterProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView enabled={followsKeyboard} offset={{ opened: insets.bottom }}>
      <View
        style={[
          styles.footer,
          {
            backgroundColor: colors.surface,
            borderColor: colors.border,
            paddingBottom: insets.bottom,
          },
        ]}
      >
        <View onLayout={onLayout} style={styles.content}>
          {children}
        </View>
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: { borderTopWidth: StyleSheet.hairlineWidth },
  content: { gap: spacing.xs, paddingHorizontal: sizes.screenMargin, paddingVertical: spacing.md },
});
