import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ILLUSTRATIONS } from '../../content/images';
import { EmptyState, LoadingState, Screen } from '../common';

/** Stands in for a screen whose entry is still loading or does not exist. */
export function EntryUnavailable({ reason }: { reason: 'loading' | 'missing' }): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen title="Eintrag">
      {reason === 'loading' ? (
        <LoadingState />
      ) : (
        <EmptyState
          illustration={ILLUSTRATIONS.search}
          title="Eintrag nicht gefunden"
          text="Er wurde gelöscht oder hat ein anderes Datum bekommen."
          action={{
            label: 'Zum Journal',
            onPress: () => navigation.navigate('Tabs', { screen: 'Journal' }, { pop: true }),
          }}
        />
      )}
    </Screen>
  );
}
