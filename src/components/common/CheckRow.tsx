import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useHaptics } from '../../hooks/useHaptics';
import { sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface CheckRowProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  disabled?: boolean;
}

export function CheckRow({ label, isChecked, onChange, disabled }: CheckRowProps): ReactElement {
  const playHaptic = useHaptics();
  const handlePress = (): void => {
    playHaptic('light');
    onChange(!isChecked);
  };
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={handlePress}
      style={styles.row}
    >
      <Icon
        name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
        size={sizes.iconLarge}
        color={isChecked ? 'primary' : 'outline'}
      />
      <AppText style={styles.label}>{label}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flexShrink: 1, minWidth: 0, paddingVertical: spacing.xs },
});
