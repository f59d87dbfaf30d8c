import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { NIGHT_NUMBERS } from '../../domain/season';
import { sizes, spacing } from '../../theme';
import type { Cycle } from '../../types/cycle';
import { DeferredChildren } from '../common';
import { NightTile } from '../night/NightTile';

const TILE_WIDTH = 104;

/** The twelve nights in one row that scrolls past the screen margins. */
export function NightStrip({ cycle }: { cycle: Cycle }): ReactElement {
  const navigation = useNavigation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.tiles}
    >
      <DeferredChildren initialCount={4}>
        {NIGHT_NUMBERS.map((night) => (
          <NightTile
            key={night}
            cycle={cycle}
            night={night}
            width={TILE_WIDTH}
            onPress={() => navigation.navigate('Night', { night, year: cycle.year })}
          />
        ))}
      </DeferredChildren>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -sizes.screenMargin },
  tiles: { gap: spacing.sm, paddingHorizontal: sizes.screenMargin, paddingVertical: spacing.xs },
});
