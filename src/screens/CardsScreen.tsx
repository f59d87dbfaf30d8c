import { useNavigationState } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardBrowser } from '../components/cards/CardBrowser';
import { DailyCardView } from '../components/cards/DailyCardView';
import { type ChoiceOption, Screen, SegmentedControl } from '../components/common';
import { sizes, spacing } from '../theme';

type CardsView = 'daily' | 'all';

const VIEW_OPTIONS: ChoiceOption<CardsView>[] = [
  { value: 'daily', label: 'Tageskarte' },
  { value: 'all', label: 'Alle 64' },
];

export function CardsScreen(): ReactElement {
  const [view, setView] = useState<CardsView>('daily');
  const isCurrentTab = useNavigationState(({ routes, index }) => routes[index]?.name === 'Cards');
  // The tab always opens on the daily card, which is what the teaser on Home leads to.
  if (!isCurrentTab && view !== 'daily') setView('daily');

  return (
    <Screen title="Karten" left={null} scrollable={false}>
      <View style={styles.switcher}>
        <SegmentedControl label="Ansicht" options={VIEW_OPTIONS} value={view} onChange={setView} />
      </View>
      {view === 'daily' ? <DailyCardView /> : <CardBrowser />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  switcher: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.sm },
});
