import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SCENES } from '../../content/images';
import { ThemeProvider } from '../../contexts/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { darkColors, spacing } from '../../theme';
import { AppText, ScreenHeader, ScreenStatusBar, ScrollContent } from '../common';

interface CeremonyScreenProps {
  overline: string;
  title: string;
  text: string;
  /** The buttons at the bottom. */
  actions: ReactNode;
  /** Centred between the title and the buttons. */
  children?: ReactNode;
}

const MAX_SLIP_WIDTH = 310;

/** The width of a slip that leaves room to turn, and for the buttons on a small screen. */
export function useSlipWidth(): number {
  const { width, height } = useWindowDimensions();
  return Math.round(Math.min(MAX_SLIP_WIDTH, width * 0.76, height * 0.38));
}

/** The always dark screen on which wishes are sealed and released. */
export function CeremonyScreen({
  overline,
  title,
  text,
  actions,
  children,
}: CeremonyScreenProps): ReactElement {
  const isCompact = useIsCompactHeight();
  useAnnouncement(title);
  return (
    <ThemeProvider scheme="dark">
      <View style={styles.screen}>
        <Image source={SCENES.release} style={StyleSheet.absoluteFill} alt="" />
        <ScreenStatusBar />
        <ScreenHeader title="" left="close" />
        <ScrollContent bounces={false} contentContainerStyle={styles.content}>
          <View style={styles.titles}>
            <AppText variant="overline" color="accent" centered>
              {overline}
            </AppText>
            <AppText variant={isCompact ? 'quote' : 'title'} role="heading" centered>
              {title}
            </AppText>
            <AppText variant={isCompact ? 'label' : 'body'} color="textSecondary" centered>
              {text}
            </AppText>
          </View>
          <View style={styles.stage}>{children}</View>
          <View style={styles.actions}>{actions}</View>
        </ScrollContent>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: darkColors.background },
  content: { paddingTop: 0 },
  titles: { gap: spacing.xs },
  stage: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
  actions: { gap: spacing.sm },
});
