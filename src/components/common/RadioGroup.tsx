import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { radii, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import type { SingleChoiceProps } from './choice';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A single choice as stacked boxes, each with room for its consequence. */
export function RadioGroup<Value>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            accessibilityHint={option.description}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.option,
              {
                backgroundColor: isSelected ? colors.primaryTint : colors.surface,
                borderColor: isSelected ? colors.primary : colors.border,
              },
            ]}
          >
            <Icon
              name={isSelected ? 'radio-button-on' : 'radio-button-off'}
              size={sizes.iconLarge}
              color={isSelected ? 'primary' : 'outline'}
            />
            <View style={styles.texts}>
              <AppText variant="bodyStrong">{option.label}</AppText>
              {option.description !== undefined && (
                <AppText variant="label" color="textSecondary">
                  {option.description}
                </AppText>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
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
