import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import type { LoreEntry } from '../../types/content';
import { AppText, OriginTag } from '../common';
import { SourceLine } from './SourceLine';

interface LoreBodyProps {
  entry: LoreEntry;
  titleVariant: 'labelStrong' | 'story';
}

/** Title, origin, text and sources, for a container that spaces its children. */
export function LoreBody({ entry, titleVariant }: LoreBodyProps): ReactElement {
  return (
    <>
      <View style={styles.titleRow}>
        <AppText variant={titleVariant} role="heading" style={styles.title}>
          {entry.title}
        </AppText>
        <OriginTag origin={entry.origin} />
      </View>
      <AppText>{entry.text}</AppText>
      <SourceLine region={entry.region} sources={entry.sources} />
    </>
  );
}

const styles = StyleSheet.create({
  // A title that needs the whole line moves the tag below it instead of breaking within a word.
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
