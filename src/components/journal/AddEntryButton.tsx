import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { radii, shadows, sizes, spacing } from '../../theme';
import { Icon, Touchable } from '../common';

const BUTTON_SIZE = 56;

/** The height that the button takes from the bottom of the screen. */
export const ADD_BUTTON_CLEARANCE = BUTTON_SIZE + spacing.lg + spacing.xs;

export function AddEntryButton({ onPress }: { onPress: () => void }): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      label="Neuer Eintrag"
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.primary }]}
    >
      <Icon name="add" size={28} color="onPrimary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: sizes.screenMargin,
    bottom: spacing.lg,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    boxShadow: shadows.floating,
  },
});
