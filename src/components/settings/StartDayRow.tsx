import { type ReactElement, useState } from 'react';
import { canChangeStartDay } from '../../domain/cycleEdits';
import { isSealingOpen } from '../../domain/wishes';
import { useCurrentCycle, useCycleActions } from '../../hooks/useCycles';
import { useNow } from '../../hooks/useNow';
import type { Cycle } from '../../types/cycle';
import { ConfirmDialog, ListRow, Notice } from '../common';
import { StartDayChoice } from '../cycle/StartDayChoice';

const LABEL = 'Erster Abend';

function StartDayDialog({ onClose }: { onClose: () => void }): ReactElement {
  const cycle = useCurrentCycle();
  const actions = useCycleActions(cycle.year);
  const now = useNow();
  const [startDay, setStartDay] = useState<Cycle['startDay']>(cycle.startDay);
  const changedCycle = { ...cycle, startDay };
  const opensFirstNight = !canChangeStartDay(changedCycle, now);
  const endsSealing = isSealingOpen(cycle, now) && !isSealingOpen(changedCycle, now);

  const handleConfirm = (): void => {
    actions.setStartDay(startDay);
    onClose();
  };

  return (
    <ConfirmDialog
      title={LABEL}
      message="Wann beginnst du?"
      confirmLabel={endsSealing ? 'Ohne Versiegeln beginnen' : 'Übernehmen'}
      destructive={endsSealing}
      onConfirm={handleConfirm}
      onCancel={onClose}
    >
      <StartDayChoice year={cycle.year} value={startDay} onChange={setStartDay} />
      {opensFirstNight && (
        <Notice
          icon="alert-circle-outline"
          tone={endsSealing ? 'error' : 'accent'}
          text={
            endsSealing
              ? 'Deine erste Nacht öffnet sich sofort. Du kannst deine Wünsche dann nicht mehr versiegeln und den Abend nicht mehr ändern.'
              : 'Deine erste Nacht öffnet sich sofort. Danach lässt sich der Abend nicht mehr ändern.'
          }
        />
      )}
    </ConfirmDialog>
  );
}

/** A row for a `ListGroup`. It is plain information once night 1 has opened. */
export function StartDayRow(): ReactElement {
  const cycle = useCurrentCycle();
  const isEditable = canChangeStartDay(cycle, useNow());
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const startDate = `${cycle.startDay}. Dezember`;
  return (
    <>
      <ListRow
        icon="calendar-outline"
        label={LABEL}
        detail={isEditable ? startDate : `${startDate} · steht jetzt fest`}
        onPress={isEditable ? () => setIsDialogOpen(true) : undefined}
      />
      {isEditable && isDialogOpen && <StartDayDialog onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}
