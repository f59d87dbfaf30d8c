import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { CycleCard } from '../components/archive/CycleCard';
import {
  DeferredChildren,
  EmptyState,
  ListGroup,
  LoadingState,
  Screen,
} from '../components/common';
import { ExportAllRow } from '../components/export/ExportAllRow';
import { NextCycleCard } from '../components/review/NextCycleCard';
import { ILLUSTRATIONS } from '../content/images';
import { useAllCycles } from '../hooks/useCycles';
import type { RootStackParamList } from '../navigation/types';

export function ArchiveScreen(): ReactElement {
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  const cycles = useAllCycles();
  if (!cycles) {
    return (
      <Screen title="Archiv">
        <LoadingState />
      </Screen>
    );
  }
  return (
    <Screen title="Archiv">
      <NextCycleCard />
      <DeferredChildren initialCount={3}>
        {cycles.map((cycle) => (
          <CycleCard key={cycle.year} cycle={cycle} />
        ))}
        {cycles.length === 1 && (
          <EmptyState
            illustration={ILLUSTRATIONS.archive}
            title="Hier sammeln sich deine Winter"
            text="Sobald du neue Rauhnächte beginnst, bleiben die vorigen hier aufbewahrt, mit allem, was du geschrieben hast."
            action={{
              label: 'Zu den Nächten',
              onPress: () => navigation.popTo('Tabs', { screen: 'Nights' }),
            }}
          />
        )}
        <ListGroup>
          <ExportAllRow />
        </ListGroup>
      </DeferredChildren>
    </Screen>
  );
}
