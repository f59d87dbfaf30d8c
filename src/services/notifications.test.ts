import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Reminder } from '../types/reminder';
import { createDeviceNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = ExpoNotifications as unknown as Record<keyof typeof ExpoNotifications, jest.Mock>;

const REMINDER: Reminder = {
  id: 'evening-3',
  date: new Date('2026-12-26T18:00'),
  title: 'Dritte Nacht',
  body: 'Die Nacht ist geöffnet.',
  path: '/nights/3',
};

const REQUEST = {
  identifier: REMINDER.id,
  content: {
    title: REMINDER.title,
    body: REMINDER.body,
    data: { path: REMINDER.path, timestamp: REMINDER.date.getTime() },
  },
  trigger: { type: 'timeInterval', seconds: 3600, repeats: false },
};

const RESPONSE = { notification: { date: REMINDER.date.getTime(), request: REQUEST } };

function createNotifications(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  return createDeviceNotifications();
}

function emitResponse(response: typeof RESPONSE) {
  library.addNotificationResponseReceivedListener.mock.lastCall[0](response);
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2026-12-26T12:00') });
  jest.resetAllMocks();
  library.getPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });
  library.getAllScheduledNotificationsAsync.mockResolvedValue([REQUEST]);
  library.getLastNotificationResponse.mockReturnValue(null);
});

describe('permission', () => {
  it.each([
    ['granted', 'granted'],
    ['denied', 'denied'],
    ['undetermined', 'denied'],
  ])('maps the status %s to %s', async (status, expectedPermission) => {
    library.getPermissionsAsync.mockResolvedValue({ status });
    expect(await createNotifications('ios').getPermission()).toBe(expectedPermission);
  });

  it('is denied when Android grants it but has notifications switched off', async () => {
    library.getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: true });
    expect(await createNotifications('android').getPermission()).toBe('denied');
  });

  it('is denied when the Android channel is blocked', async () => {
    const importance = ExpoNotifications.AndroidImportance.NONE;
    library.getNotificationChannelAsync.mockResolvedValue({ importance });
    expect(await createNotifications('android').getPermission()).toBe('denied');
  });

  it('creates the Android channel before the request', async () => {
    const calls: string[] = [];
    library.setNotificationChannelAsync.mockImplementation(() => calls.push('channel'));
    library.requestPermissionsAsync.mockImplementation(() => calls.push('request'));
    await createNotifications('android').requestPermission();
    expect(calls).toEqual(['channel', 'request']);
  });
});

describe('schedule', () => {
  it('schedules a reminder under its id with a date trigger', async () => {
    await createNotifications('android').scheduleReminder(REMINDER);
    expect(library.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
      identifier: REMINDER.id,
      content: REQUEST.content,
      trigger: { type: 'date', date: REMINDER.date, channelId: 'reminders' },
    });
  });

  it('lists a reminder with its date although iOS reports an interval', async () => {
    expect(await createNotifications('ios').getScheduledReminders()).toEqual([REMINDER]);
  });

  it('omits a notification without reminder data', async () => {
    library.getAllScheduledNotificationsAsync.mockResolvedValue([{ ...REQUEST, content: {} }]);
    expect(await createNotifications('ios').getScheduledReminders()).toEqual([]);
  });

  it('sets the Android alarms again once per launch', async () => {
    const notifications = createNotifications('android');
    await notifications.getScheduledReminders();
    await notifications.getScheduledReminders();
    expect(library.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  });

  it('does not set an Android alarm whose date has passed', async () => {
    jest.setSystemTime(new Date('2026-12-26T19:00'));
    await createNotifications('android').getScheduledReminders();
    expect(library.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  it('cancels a reminder by its id', async () => {
    await createNotifications('ios').cancelReminder(REMINDER.id);
    expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith(REMINDER.id);
  });
});

describe('subscribeToTaps', () => {
  it('delivers the path of a tap', () => {
    const listener = jest.fn();
    createNotifications('ios').subscribeToTaps(listener);
    emitResponse(RESPONSE);
    expect(listener.mock.calls).toEqual([['/nights/3']]);
  });

  it('delivers the launch tap once although it also arrives as an event', () => {
    library.getLastNotificationResponse.mockReturnValue(RESPONSE);
    const listener = jest.fn();
    createNotifications('ios').subscribeToTaps(listener);
    expect(listener).toHaveBeenCalledTimes(1);
    emitResponse(RESPONSE);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('clears the launch tap, so that a reload does not repeat it', () => {
    library.getLastNotificationResponse.mockReturnValue(RESPONSE);
    createNotifications('ios').subscribeToTaps(jest.fn());
    expect(library.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('delivers a later reminder that has the same id', () => {
    const listener = jest.fn();
    createNotifications('ios').subscribeToTaps(listener);
    emitResponse(RESPONSE);
    emitResponse({ notification: { date: RESPONSE.notification.date + 1000, request: REQUEST } });
    expect(listener).toHaveBeenCalledTimes(2);
  });
});
