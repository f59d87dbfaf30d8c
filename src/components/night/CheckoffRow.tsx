import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Checkoff, getNightEntry } from '../../domain/nightEntries';
import { useCycleActions } from '../../hooks/useCycles';
import { useOpeningLabel } from '../../hooks/useOpeningLabel';
import { spacing } from '../../theme';
import { Badge, CheckRow } from '../common';
import type { NightSectionProps } from './nightProps';

const CHECKOFF_LABELS: Record<Checkoff, string> = {
  ritualDone: 'Ritual gemacht',
  taskDone: 'Tagesaufgabe erledigt',
};

export function CheckoffRow({
  cycle,
  night,
  access,
  checkoff,
}: NightSectionProps & { checkoff: Checkoff }): ReactElement {
  const actions = useCycleActions(cycle.year);
  const openingLabel = useOpeningLabel(cycle, night);
  return (
    <View style={styles.row}>
      <CheckRow
        label={CHECKOFF_LABELS[checkoff]}
        isChecked={getNightEntry(cycle, night)[checkoff]}
        onChange={(isDone) => actions.setCheckoff(night, checkoff, isDone)}
        disabled={!access.canWrite}
      />
      {openingLabel && <Badge icon="time-outline" label={openingLabel} tone="neutral" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: -spacing.sm },
});
