import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FREE_FEATURES } from '../../content/purchase';
import { spacing } from '../../theme';
import { AppText, Card, CardCaption, Icon } from '../common';

export function FreeFeaturesCard(): ReactElement {
  return (
    <Card>
      <CardCaption icon="gift-outline" label="Bleibt immer kostenlos" />
      {FREE_FEATURES.map((text) => (
        <View key={text} style={styles.row}>
          <Icon name="checkmark" color="primary" />
          <AppText variant="label" style={styles.text}>
            {text}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
