import { type ReactElement, useState } from 'react';
import { getNightFacts } from '../../domain/nightFacts';
import { useCurrentCycle, useCycleActions } from '../../hooks/useCycles';
import { ListRow } from '../common';
import { NightOneMonthChoice } from '../cycle/NightOneMonthChoice';
import { ChoiceDialog } from './ChoiceDialog';

const LABEL = 'Monat der ersten Nacht';

export function NightOneMonthRow(): ReactElement {
  const cycle = useCurrentCycle();
  const { setNightOneMonth } = useCycleActions(cycle.year);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="swap-horizontal-outline"
        label={LABEL}
        detail={getNightFacts(cycle, 1).monthName.name}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <ChoiceDialog
          title={LABEL}
          message="Antworten bleiben bei ihrer Nacht, Notizen bei ihrem Monat."
          onClose={() => setIsDialogOpen(false)}
        >
          <NightOneMonthChoice value={cycle.nightOneMonth} onChange={setNightOneMonth} />
        </ChoiceDialog>
      )}
    </>
  );
}
