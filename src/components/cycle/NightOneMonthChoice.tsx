import type { ReactElement } from 'react';
import type { Cycle } from '../../types/cycle';
import { type ChoiceOption, RadioGroup } from '../common';

interface NightOneMonthChoiceProps {
  value: Cycle['nightOneMonth'];
  onChange: (nightOneMonth: Cycle['nightOneMonth']) => void;
}

const OPTIONS: ChoiceOption<Cycle['nightOneMonth']>[] = [
  {
    value: 'jan',
    label: 'Januar',
    description: 'So ist es überliefert. Die zwölfte Nacht steht dann für den Dezember.',
  },
  {
    value: 'mar',
    label: 'März',
    description:
      'Unsere eigene Idee, angelehnt an das römische Jahr. Die zwölfte Nacht steht dann für den Februar danach.',
  },
];

export function NightOneMonthChoice(props: NightOneMonthChoiceProps): ReactElement {
  return <RadioGroup label="Monat der ersten Nacht" options={OPTIONS} {...props} />;
}
