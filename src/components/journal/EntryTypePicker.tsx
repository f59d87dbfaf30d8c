import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { ENTRY_TYPE_LABELS } from '../../content/labels';
import { useTheme } from '../../contexts/ThemeContext';
import { radii, spacing } from '../../theme';
import { ENTRY_TYPES, type EntryType } from '../../types/journal';
import { AppText, Card, Icon, Touchable } from '../common';
import { ENTRY_TYPE_ICONS } from './entryTypeIcons';

interface EntryTypePickerProps {
  value: EntryType;
  onChange: (type: EntryType) => void;
}

/** The narrowest window in which "Beobachtung" fits a quarter of the row, at a font scale of 1. */
const MIN_WIDTH_FOR_ONE_ROW = 360;

export function EntryTypePicker({ value, onChange }: EntryTypePickerProps): ReactElement {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const layoutStyle = width / fontScale >= MIN_WIDTH_FOR_ONE_ROW ? styles.quarter : styles.half;
  return (
    <Card role="radiogroup" aria-label="Art des Eintrags" style={styles.track}>
      {ENTRY_TYPES.map((type) => {
        const isSelected = type === value;
        const color = isSelected ? 'onPrimary' : 'textSecondary';
        return (
          <Touchable
            key={type}
            role="radio"
            label={ENTRY_TYPE_LABELS[type]}
            aria-checked={isSelected}
            onPress={() => onChange(type)}
            style={[styles.option, layoutStyle, isSelected && { backgroundColor: colors.primary }]}
          >
            <Icon name={ENTRY_TYPE_ICONS[type]} color={color} />
            <AppText
              variant="small"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.3}
            >
              {ENTRY_TYPE_LABELS[type]}
            </AppText>
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: 3 },
  option: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.button },
  quarter: { width: '25%', gap: 2, paddingVertical: spacing.sm },
  half: { width: '50%', flexDirection: 'row', gap: spacing.sm },
});
