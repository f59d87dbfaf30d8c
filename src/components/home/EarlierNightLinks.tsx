import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { getChapter } from '../../content/chapters';
import { formatInflectedOrdinal } from '../../domain/format';
import { isNightClosed } from '../../domain/nightEntries';
import { getCurrentNight, hasNightAction } from '../../domain/season';
import { useAccessContext } from '../../hooks/useAccessContext';
import type { Cycle } from '../../types/cycle';
import { ListGroup, ListRow } from '../common';

interface EarlierNightLinksProps {
  cycle: Cycle;
  featuredNight: number;
}

/** Links to the current night once Home has moved on, and to the free night 1 if it was missed. */
export function EarlierNightLinks({
  cycle,
  featuredNight,
}: EarlierNightLinksProps): ReactElement | null {
  const navigation = useNavigation();
  const { now, unlocked } = useAccessContext();
  const currentNight = getCurrentNight(cycle, now);
  if (currentNight === null) return null;

  const links: { night: number; detail: string }[] = [];
  if (currentNight !== featuredNight) {
    const progress = isNightClosed(cycle, currentNight) ? 'abgeschlossen' : 'offen';
    links.push({ night: currentNight, detail: `${getChapter(currentNight).theme} · ${progress}` });
  }
  if (currentNight > 1 && !hasNightAction(cycle, 1)) {
    const detail = unlocked ? 'Du kannst sie nachholen' : 'Ritual und Fragen, ohne Kauf';
    links.push({ night: 1, detail });
  }
  if (links.length === 0) return null;

  return (
    <ListGroup>
      {links.map(({ night, detail }) => (
        <ListRow
          key={night}
          icon="moon-outline"
          label={`Zur ${formatInflectedOrdinal(night)} Nacht`}
          detail={detail}
          onPress={() => navigation.navigate('Night', { night })}
        />
      ))}
    </ListGroup>
  );
}
