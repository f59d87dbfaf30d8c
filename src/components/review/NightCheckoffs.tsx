import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { listCompletedSteps } from '../../export/exportContent';
import { spacing } from '../../theme';
import type { Cycle } from '../../types/cycle';
import { Badge } from '../common';

interface NightCheckoffsProps {
  cycle: Cycle;
  night: number;
}

/** What the user has done in a night, in the words of the printed night sheet. */
export function NightCheckoffs({ cycle, night }: NightCheckoffsProps): ReactElement | null {
  const steps = listCompletedSteps(cycle, night);
  if (steps.length === 0) return null;
  return (
    <View style={styles.badges}>
      {steps.map((step) => (
        <Badge key={step} label={step} icon="checkmark" />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
