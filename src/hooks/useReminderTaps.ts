import { useLinkTo } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { useServices, useStores } from '../contexts/AppContext';
import { selectCurrentCycle } from '../stores/cycleStore';

/**
 * Opens the path of a tapped reminder. Its screens exist only while a cycle is current; until then
 * the notification service keeps the tap.
 */
export function useReminderTaps(): void {
  const { notifications } = useServices();
  const hasCycle = useStore(useStores().cycles, (state) => selectCurrentCycle(state) !== null);
  const openPath = useEffectEvent(useLinkTo());

  useEffect(() => {
    if (!hasCycle) return undefined;
    return notifications.subscribeToTaps((path) => openPath(path));
  }, [notifications, hasCycle]);
}
