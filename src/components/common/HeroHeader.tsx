import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from '../../contexts/ThemeContext';
import type { ColorScheme } from '../../theme';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ScreenStatusBar } from './ScreenStatusBar';

interface HeroHeaderProps extends ScreenHeaderProps {
  imageScheme?: ColorScheme;
}

/** A transparent header above `HeroContent`. Render it first, so that screen readers start here. */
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
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
});
