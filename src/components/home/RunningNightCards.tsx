import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { getChapter } from '../../content/chapters';
import { getNightAccess } from '../../domain/access';
import { toDateString } from '../../domain/calendar';
import { formatInflectedOrdinal } from '../../domain/format';
import { getNightEntry } from '../../domain/nightEntries';
import { getCurrentNight, getFeaturedNight, getNightDate } from '../../domain/season';
import { useAccessContext } from '../../hooks/useAccessContext';
import type { Cycle } from '../../types/cycle';
import { ListGroup, ListRow } from '../common';
import { TaskCard } from '../night/TaskCard';

/** On the day after its evening: the current night's task, and a link once Home has moved on. */
export function RunningNightCards({ cycle }: { cycle: Cycle }): ReactElement | null {
  const navigation = useNavigation();
  const context = useAccessContext();
  const night = getCurrentNight(cycle, context.now);
  if (night === null || getNightDate(cycle, night) === toDateString(context.now)) return null;

  const access = getNightAccess(cycle, night, context);
  const isClosed = getNightEntry(cycle, night).closedAt !== null;
  return (
    <>
      {night !== getFeaturedNight(cycle, context.now) && (
        <ListGroup>
          <ListRow
            icon="moon-outline"
            label={`Zur ${formatInflectedOrdinal(night)} Nacht`}
            detail={`${getChapter(night).theme} · ${isClosed ? 'abgeschlossen' : 'noch offen'}`}
            onPress={() => navigation.navigate('Night', { night })}
          />
        </ListGroup>
      )}
      {access.canWrite && <TaskCard cycle={cycle} night={night} access={access} />}
    </>
  );
}
