import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getNightEntry } from '../../domain/nightEntries';
import { findRelease } from '../../domain/wishes';
import { spacing } from '../../theme';
import type { Cycle } from '../../types/cycle';
import { Badge } from '../common';

interface NightCheckoffsProps {
  cycle: Cycle;
  night: number;
}

/** What the user has done in a night. What is not done is left out, so that nothing reproaches. */
export function NightCheckoffs({ cycle, night }: NightCheckoffsProps): ReactElement | null {
  const { ritualDone, taskDone, closedAt, closedLate } = getNightEntry(cycle, night);
  const checkoffs = [
    { label: 'Ritual', isDone: ritualDone },
    { label: 'Tagesaufgabe', isDone: taskDone },
    { label: 'Wunsch losgelassen', isDone: findRelease(cycle, night) !== undefined },
    { label: closedLate ? 'Nachgeholt' : 'Abgeschlossen', isDone: closedAt !== null },
  ].filter(({ isDone }) => isDone);
  if (checkoffs.length === 0) return null;
  return (
    <View
      accessible
      aria-label={`Getan: ${checkoffs.map(({ label }) => label).join(', ')}`}
      style={styles.badges}
    >
      {checkoffs.map(({ label }) => (
        <Badge key={label} label={label} icon="checkmark" />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
