import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { radii, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import type { SingleChoiceProps } from './choice';
import { Icon } from './Icon';
import { SingleChoice } from './SingleChoice';

/** A single choice as stacked boxes, each with room for its consequence. */
export function RadioGroup<Value>(props: SingleChoiceProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <SingleChoice
      {...props}
      style={styles.group}
      getOptionStyle={(isSelected) => [
        styles.option,
        {
          backgroundColor: isSelected ? colors.primaryTint : colors.surface,
          borderColor: isSelected ? colors.primary : colors.border,
        },
      ]}
      renderOption={({ label, description }, isSelected) => (
        <>
          <Icon
            name={isSelected ? 'radio-button-on' : 'radio-button-off'}
            size={sizes.iconLarge}
            color={isSelected ? 'primary' : 'outline'}
          />
          <View style={styles.texts}>
            <AppText variant="bodyStrong">{label}</AppText>
            {description !== undefined && (
              <AppText variant="label" color="textSecondary">
                {description}
              </AppText>
            )}
          </View>
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1.5,
  },
  texts: { flex: 1, gap: 2 },
});
