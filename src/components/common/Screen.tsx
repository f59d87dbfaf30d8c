import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { ScreenFooter } from './ScreenFooter';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ScreenStatusBar } from './ScreenStatusBar';
import { ScrollContent, type ScrollContentRef } from './ScrollContent';

interface ScreenProps extends ScreenHeaderProps {
  /** Set to false for content that scrolls by itself, such as a list; it then gets no margins. */
  scrollable?: boolean;
  scrollRef?: Ref<ScrollContentRef>;
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  scrollable = true,
  scrollRef,
  footer,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      <ScreenStatusBar />
      <ScreenHeader {...headerProps} />
      {scrollable ? (
        <ScrollContent ref={scrollRef} footerHeight={footer ? footerHeight : 0}>
          {children}
        </ScrollContent>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && (
        <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </ScreenFooter>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
