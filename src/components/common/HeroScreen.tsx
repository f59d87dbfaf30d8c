import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { HeroContent, type HeroContentProps } from './HeroContent';
import { HeroHeader } from './HeroHeader';
import { ScreenFooter } from './ScreenFooter';
import type { ScreenHeaderProps } from './ScreenHeader';

interface HeroScreenProps extends ScreenHeaderProps, Omit<HeroContentProps, 'footerHeight'> {
  footer?: ReactNode;
}

/** A screen that opens with a scene. Its first child should be a card. */
export function HeroScreen({
  title,
  left,
  right,
  footer,
  ...contentProps
}: HeroScreenProps): ReactElement {
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View style={styles.screen}>
      <HeroHeader title={title} left={left} right={right} imageScheme={contentProps.imageScheme} />
      <HeroContent {...contentProps} footerHeight={footer ? footerHeight : 0} />
      {footer && (
        <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </ScreenFooter>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
