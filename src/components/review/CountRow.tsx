import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../domain/text';
import { spacing } from '../../theme';
import { AppText } from '../common';

interface CountRowProps {
  counts: readonly { count: number; singular: string; plural: string }[];
}

/** Large numerals side by side, each above its noun. */
export function CountRow({ counts }: CountRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {counts.map(({ count, singular, plural }) => (
        <View key={plural} accessible aria-label={formatCount(count, singular, plural)}>
          <AppText variant="numeral" centered>
            {count.toLocaleString('de-DE')}
          </AppText>
          <AppText variant="caption" color="textSecondary" centered>
            {count === 1 ? singular : plural}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly', gap: spacing.md },
});
