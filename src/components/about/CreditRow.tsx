import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../common';

/** A row for a `ListGroup`, which a screen reader reads as one element. */
export function CreditRow({ name, detail }: { name: string; detail: string }): ReactElement {
  return (
    <View accessible style={styles.row}>
      <AppText variant="labelStrong">{name}</AppText>
      <AppText variant="label" color="textSecondary">
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
