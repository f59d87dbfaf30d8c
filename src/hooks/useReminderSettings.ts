import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../contexts/AppContext';
import type { ReminderChoices } from '../domain/reminders';
import type { NotificationPermission } from '../services/notifications';
import { useForegroundListener } from './useForegroundListener';
import { useSetting, useUpdateSettings } from './useSettings';

interface ReminderSettings extends ReminderChoices {
  /** Whether the user asks for reminders that the system does not permit. */
  isBlocked: boolean;
  /** Switching on requests the permission; a denial keeps the toggles and resolves to false. */
  changeReminders(changes: Partial<ReminderChoices>): Promise<boolean>;
}

export function useReminderSettings(): ReminderSettings {
  const { notifications } = useServices();
  const remind9 = useSetting('remind9');
  const remind18 = useSetting('remind18');
  const updateSettings = useUpdateSettings();
  const [permission, setPermission] = useState<NotificationPermission | null>(null);
  const [wasRequestDenied, setWasRequestDenied] = useState(false);

  const refreshPermission = useCallback(() => {
    notifications.getPermission().then(setPermission, () => setPermission(null));
  }, [notifications]);
  useEffect(refreshPermission, [refreshPermission]);
  useForegroundListener(refreshPermission);

  async function requestPermission(): Promise<boolean> {
    const result = await notifications.requestPermission().catch(() => 'denied' as const);
    setPermission(result);
    setWasRequestDenied(result === 'denied');
    return result === 'granted';
  }

  async function changeReminders(changes: Partial<ReminderChoices>): Promise<boolean> {
    const isAllowed = !Object.values(changes).includes(true) || (await requestPermission());
    updateSettings({ ...(isAllowed && changes), reminderOfferAnswered: true });
    return isAllowed;
  }

  const isBlocked = permission === 'denied' && (wasRequestDenied || remind9 || remind18);
  return { remind9, remind18, isBlocked, changeReminders };
}
