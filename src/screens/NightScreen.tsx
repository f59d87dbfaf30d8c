import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CycleLoader } from '../components/archive/CycleLoader';
import { HeroHeader, IconButton, ScreenFooter } from '../components/common';
import { NightActions } from '../components/night/NightActions';
import { NightPager } from '../components/night/NightPager';
import { NIGHT_COUNT } from '../constants/limits';
import { getNightAccess } from '../domain/access';
import { formatNight } from '../domain/format';
import { useAccessContext } from '../hooks/useAccessContext';
import { useRouteParams } from '../hooks/useRouteParams';
import type { RootStackParamList } from '../navigation/types';
import type { Cycle } from '../types/cycle';

export function NightScreen(): ReactElement {
  const { night, year } = useRouteParams<'Night'>();
  return (
    <CycleLoader year={year} title={formatNight(night)}>
      {(cycle) => <NightDetail key={cycle.year} cycle={cycle} night={night} />}
    </CycleLoader>
  );
}

function NightDetail({ cycle, night }: { cycle: Cycle; night: number }): ReactElement {
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList, 'Night'>>();
  const { needsPurchase } = getNightAccess(cycle, night, useAccessContext());

  const handleShare = (): void => {
    if (needsPurchase) navigation.navigate('Purchase', { feature: 'shareCard' });
    else navigation.navigate('ShareCard', { night, year: cycle.year });
  };

  return (
    <View style={styles.screen}>
      <HeroHeader
        title={`${night} von ${NIGHT_COUNT}`}
        right={
          <IconButton icon="share-outline" label="Nacht als Bild teilen" onPress={handleShare} />
        }
      />
      <NightPager
        cycle={cycle}
        night={night}
        onChange={(selectedNight) => navigation.setParams({ night: selectedNight })}
      />
      {cycle.archivedAt === null && (
        <ScreenFooter followsKeyboard={false}>
          <NightActions cycle={cycle} night={night} />
        </ScreenFooter>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
