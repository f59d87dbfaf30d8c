import { isSameReminder } from '../domain/reminders';
import type { Notifications } from '../services/notifications';
import type { Reminder } from '../types/reminder';

/**
 * Returns a function that makes the system's schedule equal to `getExpectedReminders()`. Its runs
 * are serialized, so an older run cannot undo a newer one. It never rejects: the next run repeats
 * what a failed one left out.
 */
export function createReminderReconciler(
  notifications: Notifications,
  getExpectedReminders: () => Reminder[],
): () => Promise<void> {
  let lastRun = Promise.resolve();

  async function applySchedule(): Promise<void> {
    const scheduledReminders = await notifications.getScheduledReminders();
    const permission = await notifications.getPermission();
    const expectedReminders = getExpectedReminders();

    for (const scheduled of scheduledReminders) {
      const isExpected = expectedReminders.some((expected) => isSameReminder(expected, scheduled));
      if (!isExpected) await notifications.cancelReminder(scheduled.id);
    }
    if (permission === 'denied') return;
    for (const expected of expectedReminders) {
      const isScheduled = scheduledReminders.some((scheduled) =>
        isSameReminder(scheduled, expected),
      );
      if (!isScheduled) await notifications.scheduleReminder(expected);
    }
  }

  return () => {
    lastRun = lastRun.then(applySchedule).catch(() => undefined);
    return lastRun;
  };
}
