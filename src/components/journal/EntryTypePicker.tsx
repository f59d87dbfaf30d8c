import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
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

export function EntryTypePicker({ value, onChange }: EntryTypePickerProps): ReactElement {
  const { colors } = useTheme();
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
            style={[styles.option, isSelected && { backgroundColor: colors.primary }]}
          >
            <Icon name={ENTRY_TYPE_ICONS[type]} color={color} />
            <AppText variant="small" color={color}>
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
  option: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 3,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
});
