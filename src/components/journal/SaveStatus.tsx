import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { MAX_TEXT_LENGTH } from '../../constants/limits';
import { useStores } from '../../contexts/AppContext';
import { countCharacters, formatCount } from '../../domain/text';
import { type ColorToken, spacing } from '../../theme';
import { AppText, Icon, type IconName } from '../common';

interface SaveStatusProps {
  isStored: boolean;
  /** The entry's text, as the editor has handed it to the journal. */
  text: string;
}

interface Status {
  icon: IconName;
  color: ColorToken;
  label: string;
}

const STATUSES = {
  empty: { icon: 'create-outline', color: 'textSecondary', label: 'Speichert automatisch' },
  saving: {
    icon: 'ellipsis-horizontal-circle-outline',
    color: 'textSecondary',
    label: 'Speichert …',
  },
  saved: { icon: 'checkmark-circle', color: 'primary', label: 'Gespeichert' },
  failing: { icon: 'alert-circle', color: 'error', label: 'Nicht gespeichert' },
} satisfies Record<string, Status>;

/** The field's own counter is below its last line, which a long text pushes out of view. */
function createExcessStatus(excessCount: number): Status {
  const label = `Gespeichert, aber\n${formatCount(excessCount, 'Zeichen', 'Zeichen')} zu viel`;
  return { icon: 'alert-circle', color: 'error', label };
}

/** Says whether the storage holds what the editor has handed to the journal. */
export function SaveStatus({ isStored, text }: SaveStatusProps): ReactElement {
  const saveState = useStore(useStores().storageStatus, (state) => state.saveState);
  const excessCount = countCharacters(text) - MAX_TEXT_LENGTH;
  const { icon, color, label } =
    excessCount > 0 && saveState === 'saved'
      ? createExcessStatus(excessCount)
      : STATUSES[isStored ? saveState : 'empty'];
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
