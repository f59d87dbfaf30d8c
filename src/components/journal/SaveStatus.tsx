import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useStores } from '../../contexts/AppContext';
import { spacing } from '../../theme';
import { AppText, Icon } from '../common';

const STATUSES = {
  empty: { icon: 'create-outline', color: 'textSecondary', label: 'Speichert automatisch' },
  saving: {
    icon: 'ellipsis-horizontal-circle-outline',
    color: 'textSecondary',
    label: 'Speichert …',
  },
  saved: { icon: 'checkmark-circle', color: 'primary', label: 'Gespeichert' },
  failing: { icon: 'alert-circle', color: 'error', label: 'Nicht gespeichert' },
} as const;

/** Says whether the storage holds what the editor has handed to the journal. */
export function SaveStatus({ isStored }: { isStored: boolean }): ReactElement {
  const saveState = useStore(useStores().storageStatus, (state) => state.saveState);
  const { icon, color, label } = STATUSES[isStored ? saveState : 'empty'];
  return (
    <View style={styles.status}>
      <Icon name={icon} size={18} color={color} />
      <AppText variant="label" color={color} maxFontSizeMultiplier={1.4} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flexShrink: 1 },
});
