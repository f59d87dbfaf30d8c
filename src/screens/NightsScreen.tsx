import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PurchaseHint, Screen } from '../components/common';
import { MainNightCard } from '../components/cycle/MainNightCard';
import { NightTile } from '../components/night/NightTile';
import { NextCycleCard } from '../components/review/NextCycleCard';
import { formatDay, formatSeason } from '../domain/format';
import { getUncoveredMainNightDate } from '../domain/nightFacts';
import { NIGHT_NUMBERS } from '../domain/season';
import { useCurrentCycleWhileFocused } from '../hooks/useCycles';
import { useSetting } from '../hooks/useSettings';
import { sizes, spacing } from '../theme';

const TILE_GAP = 10;
const TWO_COLUMN_FONT_SCALE = 1.1;

export function NightsScreen(): ReactElement {
  const navigation = useNavigation();
  const cycle = useCurrentCycleWhileFocused();
  const unlocked = useSetting('unlocked');
  const { width, fontScale } = useWindowDimensions();
  const columnCount = fontScale > TWO_COLUMN_FONT_SCALE ? 2 : 3;
  const tileWidth =
    Math.floor((width - 2 * sizes.screenMargin + TILE_GAP) / columnCount) - TILE_GAP;
  const uncoveredDate = getUncoveredMainNightDate(cycle);
  const uncoveredPosition = cycle.startDay === 24 ? 'nach deiner letzten' : 'vor deiner ersten';

  return (
    <Screen title={`Rauhnächte ${formatSeason(cycle.year)}`} left={null}>
      <NextCycleCard />
      <View style={styles.grid}>
        {NIGHT_NUMBERS.map((night) => (
          <NightTile
            key={night}
            cycle={cycle}
            night={night}
            width={tileWidth}
            onPress={() => navigation.navigate('Night', { night })}
          />
        ))}
      </View>
      <MainNightCard
        date={uncoveredDate}
        detail={`Am ${formatDay(uncoveredDate)}, ${uncoveredPosition} Nacht`}
      />
      {!unlocked && (
        <PurchaseHint
          feature="nights"
          text="Ritual, Tagesaufgabe und Fragen der Nächte 2 bis 12 gehören zur Freischaltung. Lesen, loslassen und abschließen kannst du jede Nacht ab ihrem Abend."
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP, marginBottom: spacing.xs },
});
