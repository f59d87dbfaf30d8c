import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { radii, spacing } from '../../theme';
import type { LoreEntry } from '../../types/content';
import { LoreBody } from './LoreBody';

/** Lore entries as faintly tinted blocks, for use inside a card or sheet. */
export function LoreList({ entries }: { entries: readonly LoreEntry[] }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.list}>
      {entries.map((entry) => (
        <View key={entry.id} style={[styles.block, { backgroundColor: colors.background }]}>
          <LoreBody entry={entry} titleVariant="labelStrong" />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  block: { gap: spacing.sm, padding: spacing.md, borderRadius: radii.input },
});
