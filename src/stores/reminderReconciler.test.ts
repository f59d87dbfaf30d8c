import { createFakeNotifications } from '../../dev/notifications.fake';
import { getReminderSchedule } from '../domain/reminders';
import { createReminderReconciler } from './reminderReconciler';

const REMINDERS = getReminderSchedule(
  { year: 2027, startDay: 24 },
  { remind9: true, remind18: true },
  new Date('2026-12-01T12:00'),
);

function setUpReconciler() {
  const notifications = createFakeNotifications();
  const expected = { reminders: REMINDERS };
  const reconcileReminders = createReminderReconciler(notifications, () => expected.reminders);
  return { notifications, expected, reconcileReminders };
}

test('leaves a correct schedule untouched', async () => {
  const { notifications, reconcileReminders } = setUpReconciler();
  notifications.scheduled = REMINDERS;

  await reconcileReminders();

  expect(notifications.scheduled).toBe(REMINDERS);
});

test('ends with the newest schedule when it changes during a run', async () => {
  const { notifications, expected, reconcileReminders } = setUpReconciler();
  const { scheduleReminder } = notifications;
  let secondRun: Promise<void> | undefined;
  jest.spyOn(notifications, 'scheduleReminder').mockImplementationOnce((reminder) => {
    expected.reminders = [];
    secondRun = reconcileReminders();
    return scheduleReminder(reminder);
  });

  await reconcileReminders();
  await secondRun;

  expect(notifications.scheduled).toEqual([]);
});

test('completes the schedule in the run after a failure', async () => {
  const { notifications, reconcileReminders } = setUpReconciler();
  jest.spyOn(notifications, 'scheduleReminder').mockRejectedValueOnce(new Error('unavailable'));

  await reconcileReminders();
  await reconcileReminders();

  expect(notifications.scheduled).toEqual(REMINDERS);
});

test('schedules nothing without the permission', async () => {
  const { notifications, reconcileReminders } = setUpReconciler();
  notifications.permission = 'denied';

  await reconcileReminders();

  expect(notifications.scheduled).toEqual([]);
});

test('cancels obsolete reminders also without the permission', async () => {
  const { notifications, expected, reconcileReminders } = setUpReconciler();
  await reconcileReminders();
  notifications.permission = 'denied';
  expected.reminders = [];

  await reconcileReminders();

  expect(notifications.scheduled).toEqual([]);
});
