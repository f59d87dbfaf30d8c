import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { getNightOpeningTime, type Schedule } from '../../domain/season';
import { useNow } from '../../hooks/useNow';
import type { Cycle } from '../../types/cycle';
import { Notice, RadioGroup } from '../common';

interface StartDayChoiceProps {
  year: number;
  value: Cycle['startDay'];
  onChange: (startDay: Cycle['startDay']) => void;
}

const CONSEQUENCES = {
  24: 'Die Christnacht ist deine erste Nacht. Die letzte beginnt am 4. Januar, vor der Perchtennacht.',
  25: 'Heiligabend bleibt frei, die Christnacht zählt nicht mit. Deine letzte Nacht ist die Perchtennacht am 5. Januar.',
};

/** Adds the sealing deadline to the consequence, if it is today or has passed. */
function describeWithDeadline(schedule: Schedule, now: Date): string {
  const consequence = CONSEQUENCES[schedule.startDay];
  const deadline = getNightOpeningTime(schedule, 1);
  if (now >= deadline) {
    return `${consequence} Für versiegelte Wünsche ist es dann zu spät.`;
  }
  return isSameDay(now, deadline)
    ? `${consequence} Die dreizehn Wünsche müssen dann heute bis 18:00 versiegelt sein.`
    : consequence;
}

export function StartDayChoice({ year, value, onChange }: StartDayChoiceProps): ReactElement {
  const now = useNow();
  const haveBothBegun = now >= getNightOpeningTime({ year, startDay: 25 }, 1);
  const options = ([24, 25] as const).map((startDay) => ({
    value: startDay,
    label: `${startDay}. Dezember`,
    description: haveBothBegun
      ? CONSEQUENCES[startDay]
      : describeWithDeadline({ year, startDay }, now),
  }));
  return (
    <>
      {haveBothBegun && (
        <Notice
          icon="moon-outline"
          tone="accent"
          text="Die Rauhnächte haben schon begonnen. Vergangene Nächte kannst du nachholen, und deine dreizehn Wünsche schreibst du diesmal auf Papier."
        />
      )}
      <RadioGroup label="Erster Abend" options={options} value={value} onChange={onChange} />
    </>
  );
}
