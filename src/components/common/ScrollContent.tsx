import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type Ref, useContext } from 'react';
import { type ScrollViewProps, StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../theme';

export type ScrollContentRef = KeyboardAwareScrollViewRef;

interface ScrollContentProps extends ScrollViewProps {
  /** The height of a footer that rides above the keyboard; the caret stays clear of it. */
  footerHeight?: number;
  ref?: Ref<ScrollContentRef>;
}

/** Room below the caret for the field's padding and counter, in points. */
const CARET_CLEARANCE = 48;

/** One scrolling column within the screen margins, which keeps the caret above the keyboard. */
export function ScrollContent({
  footerHeight = 0,
  contentContainerStyle,
  ...scrollProps
}: ScrollContentProps): ReactElement {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar || footerHeight > 0 ? 0 : insets.bottom;
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + CARET_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { paddingBottom: bottomInset + spacing.xl },
        contentContainerStyle,
      ]}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: sizes.screenMargin,
    paddingTop: spacing.sm,
  },
});
