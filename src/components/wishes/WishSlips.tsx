import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WISH_COUNT } from '../../constants/limits';
import { useTheme } from '../../contexts/ThemeContext';
import { createSequence } from '../../domain/arrays';
import { countWrittenDrafts } from '../../domain/wishes';
import { fixedColors, spacing } from '../../theme';
import type { Wishes } from '../../types/cycle';

const SLIP_POSITIONS = createSequence(WISH_COUNT);

/** A row of small slips that shows how many there are, never which. The text beside it is read out. */
export function WishSlips({ wishes }: { wishes: Wishes }): ReactElement {
  const { colors, scheme } = useTheme();
  const getFill = (position: number): string | null => {
    if (wishes.status === 'draft') {
      return position <= countWrittenDrafts(wishes.drafts) ? colors.primary : null;
    }
    if (position === WISH_COUNT) return scheme === 'dark' ? colors.accent : fixedColors.gold;
    return position > wishes.releases.length ? colors.primary : null;
  };
  return (
    <View aria-hidden style={styles.row}>
      {SLIP_POSITIONS.map((position) => {
        const fill = getFill(position);
        return (
          <View
            key={position}
            style={[
              styles.slip,
              fill ? { backgroundColor: fill } : [styles.empty, { borderColor: colors.outline }],
            ]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xs + 1 },
  slip: { flex: 1, maxWidth: 18, height: 26, borderRadius: 3 },
  empty: { borderWidth: 1, borderStyle: 'dashed' },
});
