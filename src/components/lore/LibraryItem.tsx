import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LibraryRow } from '../../domain/librarySelection';
import { formatCount } from '../../domain/text';
import { sizes, spacing } from '../../theme';
import { AppText, Card } from '../common';
import { LoreBody } from './LoreBody';

export function LibraryItem({ row }: { row: LibraryRow }): ReactElement {
  if (row.kind === 'topic') {
    return (
      <View style={styles.topic}>
        <AppText variant="heading" role="heading" style={styles.topicName}>
          {row.topic}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatCount(row.entryCount, 'Beitrag', 'Beiträge')}
        </AppText>
      </View>
    );
  }
  return (
    <Card style={styles.entry}>
      <LoreBody entry={row.entry} titleVariant="story" />
    </Card>
  );
}

const styles = StyleSheet.create({
  topic: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    paddingHorizontal: sizes.screenMargin,
    paddingVertical: spacing.md,
  },
  topicName: { flexGrow: 1, flexShrink: 1 },
  entry: { gap: spacing.sm, marginHorizontal: sizes.screenMargin, marginBottom: spacing.md },
});
