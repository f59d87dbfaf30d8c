import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Toast from 'react-native-toast-message';
import { useStores } from '../../contexts/AppContext';
import { formatCycleCounts } from '../../domain/cycleText';
import { formatSeason } from '../../domain/format';
import type { Cycle } from '../../types/cycle';
import type { JournalEntry } from '../../types/journal';
import { AppText, Button, ConfirmDialog } from '../common';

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
      message="Du löschst Wünsche, Monatsnotizen, deinen Übergang und:"
      confirmLabel="Endgültig löschen"
      destructive
      onConfirm={() => void handleDelete()}
      onCancel={onDismiss}
    >
      <View>
        {formatCycleCounts(cycle, entries).map((countLabel) => (
          <AppText key={countLabel} variant="bodyStrong">
            {countLabel}
          </AppText>
        ))}
      </View>
      <AppText variant="label" color="textSecondary">
        Das übrige Journal, Visionboard und Kartennotizen bleiben.
      </AppText>
      <Button label="Zuerst sichern" variant="secondary" onPress={handleBackup} />
    </ConfirmDialog>
  );
}
