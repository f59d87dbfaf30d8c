import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { LIBRARY } from '../../content/library';
import { TOPIC_IMAGES } from '../../content/topicImages';
import { ThemeProvider, useTheme } from '../../contexts/ThemeContext';
import { darkColors, fixedColors, radii, sizes, spacing } from '../../theme';
import { AppText, DeferredChildren, Icon, Touchable } from '../common';

interface TopicPickerProps {
  /** Null shows all topics. */
  value: string | null;
  onChange: (topic: string | null) => void;
}

const TILE_WIDTH = 120;
const MAX_FONT_SCALE = 1.4;
const RING_WIDTH = 2;

/** One scrolling line of picture tiles. Pressing the selected tile clears the selection. */
export function TopicPicker({ value, onChange }: TopicPickerProps): ReactElement {
  const { colors } = useTheme();
  const width = TILE_WIDTH * Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE);
  return (
    <ScrollView
      horizontal
      aria-label="Themen"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.row}
    >
      <DeferredChildren initialCount={4}>
        {LIBRARY.map(({ topic }) => {
          const isSelected = topic === value;
          return (
            <Touchable
              key={topic}
              role="checkbox"
              label={topic}
              aria-checked={isSelected}
              onPress={() => onChange(isSelected ? null : topic)}
              style={[styles.ring, isSelected && { borderColor: colors.primary }]}
            >
              <View style={[styles.tile, { width }]}>
                <Image
                  source={TOPIC_IMAGES[topic]}
                  contentPosition="bottom"
                  style={StyleSheet.absoluteFill}
                  alt=""
                />
                <LinearGradient
                  colors={[fixedColors.scrimClear, fixedColors.scrim]}
                  locations={[0, 0.55]}
                  style={styles.scrim}
                />
                <ThemeProvider scheme="dark">
                  <View style={styles.check}>{isSelected && <Icon name="checkmark-circle" />}</View>
                  <AppText variant="tileTitle" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                    {topic}
                  </AppText>
                </ThemeProvider>
              </View>
            </Touchable>
          );
        })}
      </DeferredChildren>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: sizes.screenMargin - 2 * RING_WIDTH },
  ring: {
    padding: RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderRadius: radii.card,
    borderColor: fixedColors.transparent,
  },
  tile: {
    aspectRatio: 0.8,
    justifyContent: 'space-between',
    padding: spacing.sm,
    borderRadius: radii.button,
    overflow: 'hidden',
    backgroundColor: darkColors.background,
  },
  check: { alignItems: 'flex-end' },
  scrim: { position: 'absolute', bottom: 0, left: 0, right: 0, height: '50%' },
});
