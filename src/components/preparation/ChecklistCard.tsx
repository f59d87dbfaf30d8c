import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DEFAULT_CHECKLIST } from '../../content/preparation';
import { useCycleActions } from '../../hooks/useCycles';
import { spacing } from '../../theme';
import type { Cycle } from '../../types/cycle';
import { Card, CardCaption, CheckRow, IconButton } from '../common';
import { AddChecklistItem } from './AddChecklistItem';

const DEFAULT_ITEM_IDS = new Set(DEFAULT_CHECKLIST.map(({ id }) => id));

export function ChecklistCard({ cycle }: { cycle: Cycle }): ReactElement {
  const actions = useCycleActions(cycle.year);
  return (
    <Card>
      <CardCaption icon="basket-outline" label="Was du bereitlegst" />
      <View style={styles.list}>
        {cycle.checklist.map((item) => (
          <View key={item.id} style={styles.row}>
            <CheckRow
              label={item.label}
              isChecked={item.done}
              onChange={(done) => actions.saveChecklistItem({ ...item, done })}
            />
            {!DEFAULT_ITEM_IDS.has(item.id) && (
              <IconButton
                icon="close"
                color="textSecondary"
                label={`${item.label} entfernen`}
                onPress={() => actions.removeChecklistItem(item.id)}
              />
            )}
          </View>
        ))}
        <AddChecklistItem onAdd={actions.addChecklistItem} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { marginBottom: -spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
});
