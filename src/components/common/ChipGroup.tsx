import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { radii, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import type { SingleChoiceProps } from './choice';
import { SingleChoice } from './SingleChoice';

interface ChipGroupProps<Value> extends SingleChoiceProps<Value> {
  /** One scrolling line that brings its own screen margin, instead of wrapping lines. */
  scrollable?: boolean;
}

export function ChipGroup<Value>({
  scrollable = false,
  ...choiceProps
}: ChipGroupProps<Value>): ReactElement {
  const { colors } = useTheme();
  const chips = (
    <SingleChoice
      {...choiceProps}
      style={[styles.group, !scrollable && styles.wrap]}
      getOptionStyle={() => styles.target}
      renderOption={({ label }, isSelected) => (
        <View
          style={[
            styles.chip,
            {
              backgroundColor: isSelected ? colors.primary : colors.surface,
              borderColor: isSelected ? colors.primary : colors.border,
            },
          ]}
        >
          <AppText variant="label" color={isSelected ? 'onPrimary' : 'text'}>
            {label}
          </AppText>
        </View>
      )}
    />
  );
  if (!scrollable) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', columnGap: spacing.sm },
  wrap: { flexWrap: 'wrap' },
  scroller: { flexGrow: 0, flexShrink: 0 },
  scrollerContent: { paddingHorizontal: sizes.screenMargin },
  target: { justifyContent: 'center' },
  chip: {
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: radii.full,
    borderWidth: 1,
  },
});
