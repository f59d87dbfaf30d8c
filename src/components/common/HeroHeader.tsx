import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from '../../contexts/ThemeContext';
import type { ColorScheme } from '../../theme';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ScreenStatusBar } from './ScreenStatusBar';

interface HeroHeaderProps extends ScreenHeaderProps {
  imageScheme?: ColorScheme;
}

/** A transparent header above `HeroContent`. Render it first, for the reading order. */
export function HeroHeader({
  imageScheme = 'dark',
  ...headerProps
}: HeroHeaderProps): ReactElement {
  return (
    <ThemeProvider scheme={imageScheme}>
      <ScreenStatusBar />
      <View style={styles.header}>
        <ScreenHeader {...headerProps} />
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  // Starts above the scroller: of two views at one origin, TalkBack reads the taller one first.
  header: { position: 'absolute', top: -1, paddingTop: 1, left: 0, right: 0, zIndex: 1 },
});
