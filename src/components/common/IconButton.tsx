import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type ColorToken, sizes } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorToken;
  disabled?: boolean;
}

export function IconButton({ icon, color, ...touchableProps }: IconButtonProps): ReactElement {
  return (
    <Touchable style={styles.button} {...touchableProps}>
      <Icon name={icon} size={sizes.iconLarge} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
