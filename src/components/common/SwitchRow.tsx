import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { lightColors, spacing } from '../../theme';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  icon: IconName;
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      accessory={
        <Switch
          // Switch ignores `aria-label` in React Native 0.86.
          accessibilityLabel={rowProps.label}
          value={value}
          onValueChange={onChange}
          hitSlop={spacing.md}
          trackColor={{ false: colors.outline, true: colors.primary }}
          thumbColor={lightColors.surface}
        />
      }
    />
  );
}
