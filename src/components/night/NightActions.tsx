import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Toast from 'react-native-toast-message';
import { getNightAccess } from '../../domain/access';
import { formatDay } from '../../domain/format';
import { getNightEntry } from '../../domain/nightEntries';
import { getNightDate } from '../../domain/season';
import { getReleaseStatus } from '../../domain/wishes';
import { useAccessContext } from '../../hooks/useAccessContext';
import { useCycleActions } from '../../hooks/useCycles';
import { useHaptics } from '../../hooks/useHaptics';
import { sizes, spacing } from '../../theme';
import type { Cycle } from '../../types/cycle';
import { AppText, Button, ButtonRow, CardCaption, Icon } from '../common';

function DoneLabel({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.done}>
      <Icon name="checkmark-circle" color="primary" />
      <AppText variant="label" color="primary" style={styles.doneText}>
        {text}
      </AppText>
    </View>
  );
}

/** Closing and releasing, which are free in every night. */
export function NightActions({ cycle, night }: { cycle: Cycle; night: number }): ReactElement {
  const navigation = useNavigation();
  const context = useAccessContext();
  const actions = useCycleActions(cycle.year);
  const playHaptic = useHaptics();
  const { isOpen, canAct } = getNightAccess(cycle, night, context);
  const { closedAt, closedLate } = getNightEntry(cycle, night);

  const handleClose = (): void => {
    if (!actions.closeNight(night)) return;
    playHaptic('success');
    Toast.show({
      type: 'success',
      text1: 'Die Nacht ist abgeschlossen. Du kannst später noch etwas ergänzen.',
    });
  };

  return (
    <View style={styles.actions}>
      {!isOpen && (
        <CardCaption
          icon="time-outline"
          label={`${formatDay(getNightDate(cycle, night))}, ab 18:00`}
        />
      )}
      <ButtonRow>
        {closedAt === null ? (
          <Button
            label="Nacht abschließen"
            variant="secondary"
            disabled={!canAct}
            onPress={handleClose}
            style={styles.button}
          />
        ) : (
          <DoneLabel text={closedLate ? 'Nacht nachgeholt' : 'Nacht abgeschlossen'} />
        )}
        {getReleaseStatus(cycle, night, context) === 'released' ? (
          <DoneLabel text="Wunsch losgelassen" />
        ) : (
          <Button
            label="Wunsch loslassen"
            disabled={!canAct}
            onPress={() => navigation.navigate('Release', { night })}
            style={styles.button}
          />
        )}
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  button: { paddingHorizontal: spacing.xs },
  done: {
    minHeight: sizes.buttonHeight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  doneText: { flexShrink: 1 },
});
