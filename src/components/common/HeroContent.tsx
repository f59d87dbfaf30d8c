import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThemeProvider, useTheme } from '../../contexts/ThemeContext';
import { type ColorScheme, getColors, shadows, sizes, spacing } from '../../theme';
import { ScrollContent, type ScrollContentRef } from './ScrollContent';

export interface HeroContentProps {
  /** A scene from `content/images`. */
  image: number;
  /** The scheme of the text on the image: `dark` for a night scene. */
  imageScheme?: ColorScheme;
  /** Shown on the image's sky, below the header. */
  hero: ReactNode;
  footerHeight?: number;
  scrollRef?: Ref<ScrollContentRef>;
  children: ReactNode;
}

/** A scene's lower 45 %, per point of its width. Its motif is there, so no text is. */
const MOTIF_HEIGHT_RATIO = 0.56;
const CARD_OVERLAP = 28;
const HEADER_FADE_DISTANCE = 32;

/**
 * A scrolling column whose first card overlaps a scene. It leaves room for a header on top, and
 * once scrolled it keeps that strip of the scene's sky behind the header.
 */
export function HeroContent({
  image,
  imageScheme = 'dark',
  hero,
  footerHeight,
  scrollRef,
  children,
}: HeroContentProps): ReactElement {
  const { colors, scheme } = useTheme();
  const { width } = useWindowDimensions();
  const headerBottom = useSafeAreaInsets().top + sizes.headerHeight;
  const [sceneHeight, setSceneHeight] = useState(0);
  const scrollOffset = useSharedValue(0);
  const skyStyle = useAnimatedStyle(() => ({
    opacity: Math.min(Math.max(scrollOffset.get() / HEADER_FADE_DISTANCE, 0), 1),
  }));
  const imageBackground = getColors(imageScheme).background;

  return (
    <View style={styles.fill}>
      <ScrollContent
        ref={scrollRef}
        footerHeight={footerHeight}
        bounces={false}
        scrollEventThrottle={16}
        onScroll={(event) => scrollOffset.set(event.nativeEvent.contentOffset.y)}
        contentContainerStyle={styles.content}
      >
        <View
          onLayout={(event) => setSceneHeight(event.nativeEvent.layout.height)}
          style={[
            styles.scene,
            {
              paddingTop: headerBottom,
              paddingBottom: width * MOTIF_HEIGHT_RATIO,
              backgroundColor: imageBackground,
            },
          ]}
        >
          <Image source={image} contentPosition="bottom" style={StyleSheet.absoluteFill} alt="" />
          {scheme === imageScheme && (
            <LinearGradient
              colors={[`${colors.background}00`, colors.background]}
              style={styles.fade}
            />
          )}
          <ThemeProvider scheme={imageScheme}>{hero}</ThemeProvider>
        </View>
        {children}
      </ScrollContent>
      <Animated.View
        style={[styles.sky, { height: headerBottom, backgroundColor: imageBackground }, skyStyle]}
      >
        <Image source={image} contentPosition="bottom" style={{ height: sceneHeight }} alt="" />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingTop: 0 },
  scene: {
    marginHorizontal: -sizes.screenMargin,
    marginBottom: -(CARD_OVERLAP + spacing.md),
    paddingHorizontal: sizes.screenMargin,
  },
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, height: spacing.xxl },
  sky: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    overflow: 'hidden',
    boxShadow: shadows.card,
    pointerEvents: 'none',
  },
});
