import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useSetting } from '../../hooks/useSettings';
import type { Cycle } from '../../types/cycle';
import { ListGroup, ListRow } from '../common';

/** Leads to every page that holds words of the cycle. */
export function CycleReadingGroup({ cycle }: { cycle: Cycle }): ReactElement {
  const navigation = useNavigation();
  const unlocked = useSetting('unlocked');
  const { year } = cycle;
  return (
    <ListGroup>
      <ListRow
        icon="moon-outline"
        label="Rückblick auf die Nächte"
        detail="Was du notiert hast"
        onPress={() => navigation.navigate('Review', { year })}
      />
      {cycle.wishes.status === 'sealed' && (
        <ListRow
          icon="mail-open-outline"
          label="Der dreizehnte Wunsch"
          onPress={() => navigation.navigate('ThirteenthWish', { year })}
        />
      )}
      <ListRow
        icon="calendar-outline"
        label="Monatsseiten"
        locked={!unlocked}
        onPress={() => navigation.navigate('Months', { year })}
      />
      <ListRow
        icon="trail-sign-outline"
        label="Jahresrückblick"
        detail="Mit „Dein Übergang“"
        locked={!unlocked}
        onPress={() => navigation.navigate('YearReview', { year })}
      />
    </ListGroup>
  );
}
