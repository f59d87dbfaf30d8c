import type { ReactElement } from 'react';
import { getNightOpeningTime } from '../../domain/season';
import { useNow } from '../../hooks/useNow';
import type { Cycle } from '../../types/cycle';
import { RadioGroup } from '../common';

interface StartDayChoiceProps {
  year: number;
  value: Cycle['startDay'];
  onChange: (startDay: Cycle['startDay']) => void;
}

const CONSEQUENCES = {
  24: 'Die Christnacht ist deine erste Nacht. Die letzte beginnt am 4. Januar, vor der Perchtennacht.',
  25: 'Heiligabend bleibt frei, die Christnacht zählt nicht mit. Die letzte ist die Perchtennacht am 5. Januar.',
};

export function StartDayChoice({ year, value, onChange }: StartDayChoiceProps): ReactElement {
  const now = useNow();
  const options = ([24, 25] as const).map((startDay) => {
    const hasBegun = now >= getNightOpeningTime({ year, startDay }, 1);
    const deadlineNote = hasBegun ? ' Die Zeit zum Versiegeln ist dann schon vorbei.' : '';
    return {
      value: startDay,
      label: `${startDay}. Dezember`,
      description: CONSEQUENCES[startDay] + deadlineNote,
    };
  });
  return <RadioGroup label="Erster Abend" options={options} value={value} onChange={onChange} />;
}
