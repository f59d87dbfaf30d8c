import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from './AppText';

export function NumberedList({ items }: { items: readonly string[] }): ReactElement {
  return (
    <View style={styles.list}>
      {items.map((item, index) => (
        <View key={index} accessible style={styles.item}>
          <AppText variant="bodyStrong" color="primary" style={styles.number}>
            {index + 1}
          </AppText>
          <AppText style={styles.text}>{item}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  item: { flexDirection: 'row', gap: spacing.sm },
  number: { minWidth: spacing.lg },
  text: { flex: 1 },
});
