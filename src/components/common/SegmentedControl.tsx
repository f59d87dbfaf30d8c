import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { radii, spacing } from '../../theme';
import { AppText } from './AppText';
import type { SingleChoiceProps } from './choice';
import { SingleChoice } from './SingleChoice';

export function SegmentedControl<Value>(props: SingleChoiceProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <SingleChoice
      {...props}
      style={[styles.track, { backgroundColor: colors.surface }]}
      getOptionStyle={(isSelected) => [
        styles.segment,
        isSelected && { backgroundColor: colors.primaryTint },
      ]}
      renderOption={({ label }, isSelected) => (
        <AppText
          variant={isSelected ? 'labelStrong' : 'label'}
          color={isSelected ? 'text' : 'textSecondary'}
          centered
          maxFontSizeMultiplier={1.5}
        >
          {label}
        </AppText>
      )}
    />
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: 2, borderRadius: radii.button },
  segment: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.button - 2,
  },
});
