import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { isSealingOpen } from '../../domain/wishes';
import { useNow } from '../../hooks/useNow';
import type { Cycle } from '../../types/cycle';
import { ListGroup, ListRow } from '../common';
import { DraftWishesCard } from './DraftWishesCard';
import { SealedWishesCard } from './SealedWishesCard';

/** The next wish step, whatever state the wishes are in. */
export function WishesCard({ cycle }: { cycle: Cycle }): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  if (cycle.wishes.status === 'sealed') return <SealedWishesCard cycle={cycle} />;
  if (isSealingOpen(cycle, now)) {
    return <DraftWishesCard cycle={cycle} drafts={cycle.wishes.drafts} />;
  }
  return (
    <ListGroup>
      <ListRow
        icon="mail-open-outline"
        label="Wünsche auf Papier"
        detail="So machst du mit Zetteln mit"
        onPress={() => navigation.navigate('Preparation')}
      />
    </ListGroup>
  );
}
