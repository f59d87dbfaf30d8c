import type { NotificationPermission, Notifications } from '../src/services/notifications';
import type { Reminder } from '../src/types/reminder';

export interface FakeNotifications extends Notifications {
  /** What `getPermission` and `requestPermission` return. */
  permission: NotificationPermission;
  permissionRequestCount: number;
  scheduled: Reminder[];
  /** Without a subscriber, the tap waits for the first one, as on a cold start. */
  simulateTap(path: string): void;
}

export function createFakeNotifications(): FakeNotifications {
  const listeners = new Set<(path: string) => void>();
  let launchPath: string | null = null;

  const notifications: FakeNotifications = {
    permission: 'granted',
    permissionRequestCount: 0,
    scheduled: [],

    getPermission: async () => notifications.permission,

    async requestPermission() {
      notifications.permissionRequestCount += 1;
      return notifications.permission;
    },

    getScheduledReminders: async () => [...notifications.scheduled],

    async scheduleReminder(reminder) {
      const otherReminders = notifications.scheduled.filter(({ id }) => id !== reminder.id);
      notifications.scheduled = [...otherReminders, reminder];
    },

    async cancelReminder(id) {
      notifications.scheduled = notifications.scheduled.filter((reminder) => reminder.id !== id);
    },

    subscribeToTaps(listener) {
      listeners.add(listener);
      if (launchPath !== null) notifications.simulateTap(launchPath);
      return () => {
        listeners.delete(listener);
      };
    },

    simulateTap(path) {
      launchPath = listeners.size === 0 ? path : null;
      listeners.forEach((listener) => listener(path));
    },
  };
  return notifications;
}
