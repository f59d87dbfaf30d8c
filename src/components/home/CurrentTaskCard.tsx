import type { ReactElement } from 'react';
import { getNightAccess } from '../../domain/access';
import { toDateString } from '../../domain/calendar';
import { getCurrentNight, getNightDate } from '../../domain/season';
import { useAccessContext } from '../../hooks/useAccessContext';
import type { Cycle } from '../../types/cycle';
import { TaskCard } from '../night/TaskCard';

/** The current night's task, on the day after its evening. */
export function CurrentTaskCard({ cycle }: { cycle: Cycle }): ReactElement | null {
  const context = useAccessContext();
  const night = getCurrentNight(cycle, context.now);
  if (night === null || getNightDate(cycle, night) === toDateString(context.now)) return null;

  const access = getNightAccess(cycle, night, context);
  return access.canWrite ? <TaskCard cycle={cycle} night={night} access={access} /> : null;
}
