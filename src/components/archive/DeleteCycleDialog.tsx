import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import Toast from 'react-native-toast-message';
import { useStores } from '../../contexts/AppContext';
import { formatCycleCounts } from '../../domain/cycleText';
import { formatSeason } from '../../domain/format';
import { getCycleState } from '../../domain/season';
import { useNow } from '../../hooks/useNow';
import type { Cycle } from '../../types/cycle';
import type { JournalEntry } from '../../types/journal';
import { AppText, Button, ConfirmDialog, Notice } from '../common';

interface DeleteCycleDialogProps {
  cycle: Cycle;
  /** The entries of the cycle's season. Exactly these are counted and deleted. */
  entries: readonly JournalEntry[];
  onDismiss: () => void;
}

export function DeleteCycleDialog({
  cycle,
  entries,
  onDismiss,
}: DeleteCycleDialogProps): ReactElement {
  const navigation = useNavigation();
  const { cycles, journal } = useStores();
  const hasSeasonBegun = getCycleState(cycle, useNow()) === 'active';
  // A no-break space keeps each number on the line of its noun.
  const countsText = formatCycleCounts(cycle, entries)
    .map((label) => label.replace(' ', '\u00A0'))
    .join(', ');
  const season = formatSeason(cycle.year);

  const handleBackup = (): void => {
    onDismiss();
    navigation.navigate('Backup');
  };

  const handleDelete = async (): Promise<void> => {
    onDismiss();
    navigation.goBack();
    // Entries go first: after an interruption the cycle is still there and can be deleted again.
    journal.getState().removeRecords(entries.map(({ id }) => id));
    await cycles.getState().removeCycle(cycle.year);
    Toast.show({ type: 'success', text1: `Die Rauhnächte ${season} sind gelöscht.` });
  };

  return (
    <ConfirmDialog
      title={`Rauhnächte ${season} löschen?`}
      message="Deine Wünsche, Monatsnotizen und dein Übergang werden gelöscht. Dazu kommen:"
      confirmLabel="Endgültig löschen"
      destructive
      onConfirm={() => void handleDelete()}
      onCancel={onDismiss}
    >
      <AppText variant="bodyStrong">{countsText}</AppText>
      <AppText variant="label" color="textSecondary">
        Gemeint sind die Einträge vom 21. Dezember bis 6. Januar. Das übrige Journal bleibt.
      </AppText>
      {hasSeasonBegun && (
        <Notice
          icon="mail-outline"
          tone="accent"
          text="Neue Wünsche kannst du in diesem Winter nicht mehr versiegeln."
        />
      )}
      <Button label="Zuerst sichern" variant="secondary" onPress={handleBackup} />
    </ConfirmDialog>
  );
}
