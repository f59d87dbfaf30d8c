import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import * as v from 'valibot';
import type { Reminder } from '../types/reminder';

/** `denied` includes "not asked yet", which Android does not report apart. */
export type NotificationPermission = 'granted' | 'denied';

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt, if the system still allows one. */
  requestPermission(): Promise<NotificationPermission>;
  getScheduledReminders(): Promise<Reminder[]>;
  /** `reminder.date` must lie in the future. */
  scheduleReminder(reminder: Reminder): Promise<void>;
  cancelReminder(id: string): Promise<void>;
  /**
   * Delivers the path of each tapped reminder once. A tap that launched the app is delivered
   * during the call. Returns the function that unsubscribes.
   */
  subscribeToTaps(listener: (path: string) => void): () => void;
}

const CHANNEL_ID = 'reminders';

/** The date travels in the data because iOS reports a date trigger as a relative interval. */
const reminderDataSchema = v.object({ path: v.string(), timestamp: v.number() });

function toReminder({ identifier, content }: ExpoNotifications.NotificationRequest): Reminder[] {
  if (!v.is(reminderDataSchema, content.data)) return [];
  const { path, timestamp } = content.data;
  const title = content.title ?? '';
  const body = content.body ?? '';
  return [{ id: identifier, date: new Date(timestamp), title, body, path }];
}

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Erinnerungen',
    description: 'Morgens und abends während der zwölf Nächte',
    importance: ExpoNotifications.AndroidImportance.DEFAULT,
  });
}

async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await ExpoNotifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === ExpoNotifications.AndroidImportance.NONE;
}

async function getPermission(): Promise<NotificationPermission> {
  // On Android only `status`, not `granted`, reflects the app's switch in the system settings.
  const { status } = await ExpoNotifications.getPermissionsAsync();
  return status === 'granted' && !(await isChannelBlocked()) ? 'granted' : 'denied';
}

async function requestPermission(): Promise<NotificationPermission> {
  // Android 13 shows no prompt before a channel exists.
  await createChannel();
  await ExpoNotifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  return getPermission();
}

async function scheduleReminder({ id, date, title, body, path }: Reminder): Promise<void> {
  await createChannel();
  await ExpoNotifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { path, timestamp: date.getTime() } },
    trigger: {
      type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
      date,
      channelId: CHANNEL_ID,
    },
  });
}

export function createDeviceNotifications(): Notifications {
  // A force stop on Android drops the alarms but keeps the library's list of them.
  let mayHaveLostAlarms = Platform.OS === 'android';
  let lastTapKey: string | null = null;

  // Without a handler, a reminder that arrives while the app is open is discarded.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  async function getScheduledReminders(): Promise<Reminder[]> {
    const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
    const reminders = requests.flatMap(toReminder);
    if (mayHaveLostAlarms) {
      await Promise.all(reminders.filter(({ date }) => date > new Date()).map(scheduleReminder));
      mayHaveLostAlarms = false;
    }
    return reminders;
  }

  function subscribeToTaps(listener: (path: string) => void): () => void {
    function handleResponse({ notification }: ExpoNotifications.NotificationResponse): void {
      ExpoNotifications.clearLastNotificationResponse();
      // The tap that launched the app can arrive both as the last response and as an event.
      const tapKey = `${notification.request.identifier}@${notification.date}`;
      if (tapKey === lastTapKey) return;
      lastTapKey = tapKey;
      toReminder(notification.request).forEach(({ path }) => listener(path));
    }

    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = ExpoNotifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  }

  return {
    getPermission,
    requestPermission,
    getScheduledReminders,
    scheduleReminder,
    cancelReminder: (id) => ExpoNotifications.cancelScheduledNotificationAsync(id),
    subscribeToTaps,
  };
}
