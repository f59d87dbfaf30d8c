import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { STANCE } from '../../content/stance';
import { getItem } from '../../domain/arrays';
import { spacing } from '../../theme';
import { AppText, Card, Icon, type IconName } from '../common';

const STANCE_ICONS: readonly IconName[] = ['eye-off-outline', 'leaf-outline', 'book-outline'];

export function StanceCard(): ReactElement {
  return (
    <Card style={styles.card}>
      {STANCE.map(({ title, text }, index) => (
        <View key={title} accessible style={styles.principle}>
          <View style={styles.titleRow}>
            <Icon name={getItem(STANCE_ICONS, index)} color="primary" />
            <AppText variant="story" style={styles.title}>
              {title}
            </AppText>
          </View>
          <AppText variant="label" color="textSecondary">
            {text}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  principle: { gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flexShrink: 1 },
});
