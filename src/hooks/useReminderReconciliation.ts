import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useServices, useStores } from '../contexts/AppContext';
import { getReminderSchedule } from '../domain/reminders';
import { selectCurrentCycle } from '../stores/cycleStore';
import { createReminderReconciler } from '../stores/reminderReconciler';
import { useForegroundListener } from './useForegroundListener';
import { useSetting } from './useSettings';

/** Reconciles on start, on foreground, and when a toggle or the cycle's dates change. */
export function useReminderReconciliation(): void {
  const { clock, notifications } = useServices();
  const { cycles, settings } = useStores();
  const remind9 = useSetting('remind9');
  const remind18 = useSetting('remind18');
  const year = useStore(cycles, (state) => selectCurrentCycle(state)?.year);
  const startDay = useStore(cycles, (state) => selectCurrentCycle(state)?.startDay);
  const [reconcileReminders] = useState(() =>
    createReminderReconciler(notifications, () =>
      getReminderSchedule(
        selectCurrentCycle(cycles.getState()),
        settings.getState().settings,
        clock.now(),
      ),
    ),
  );

  useEffect(
    () => void reconcileReminders(),
    [reconcileReminders, remind9, remind18, year, startDay],
  );
  useForegroundListener(reconcileReminders);
}
