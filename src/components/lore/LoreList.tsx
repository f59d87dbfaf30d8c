import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { radii, spacing } from '../../theme';
import type { LoreEntry } from '../../types/content';
import { AppText, OriginTag } from '../common';
import { SourceLine } from './SourceLine';

/** Lore entries as faintly tinted blocks, for use inside a card or sheet. */
export function LoreList({ entries }: { entries: readonly LoreEntry[] }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.list}>
      {entries.map((entry) => (
        <View key={entry.id} style={[styles.block, { backgroundColor: colors.background }]}>
          <View style={styles.titleRow}>
            <AppText variant="labelStrong" role="heading" style={styles.title}>
              {entry.title}
            </AppText>
            <OriginTag origin={entry.origin} />
          </View>
          <AppText>{entry.text}</AppText>
          <SourceLine region={entry.region} sources={entry.sources} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  block: { gap: spacing.sm, padding: spacing.md, borderRadius: radii.input },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
