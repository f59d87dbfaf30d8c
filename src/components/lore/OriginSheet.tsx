import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ORIGIN_EXPLANATIONS } from '../../content/stance';
import { ORIGINS } from '../../domain/librarySelection';
import { spacing } from '../../theme';
import { AppText, OriginTag, Sheet } from '../common';

export function OriginSheet({ onDismiss }: { onDismiss: () => void }): ReactElement {
  return (
    <Sheet title="Woher etwas stammt" onDismiss={onDismiss}>
      {ORIGINS.map((origin) => (
        <View key={origin} accessible style={styles.explanation}>
          <OriginTag origin={origin} />
          <AppText>{ORIGIN_EXPLANATIONS[origin]}</AppText>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  explanation: { alignItems: 'flex-start', gap: spacing.sm, marginBottom: spacing.sm },
});
