import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import type { ChoiceOption, SingleChoiceProps } from './choice';
import { Touchable } from './Touchable';

interface SingleChoiceLayoutProps<Value> {
  style: StyleProp<ViewStyle>;
  getOptionStyle: (isSelected: boolean) => StyleProp<ViewStyle>;
  renderOption: (option: ChoiceOption<Value>, isSelected: boolean) => ReactNode;
}

/** The roles, states and presses of a radio group. The caller supplies the look. */
export function SingleChoice<Value>({
  label,
  options,
  value,
  onChange,
  style,
  getOptionStyle,
  renderOption,
}: SingleChoiceProps<Value> & SingleChoiceLayoutProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={style}>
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
            style={getOptionStyle(isSelected)}
          >
            {renderOption(option, isSelected)}
          </Touchable>
        );
      })}
    </View>
  );
}
