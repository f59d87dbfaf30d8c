import { startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';
import { createDeviceSystemSettings } from './systemSettings';

jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'example.app' } } }));
jest.mock('expo-intent-launcher');

const systemSettings = createDeviceSystemSettings();

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

it('opens the app settings', async () => {
  await systemSettings.openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

describe('openNotificationSettings', () => {
  it('opens the app settings on iOS', async () => {
    await systemSettings.openNotificationSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it("opens the app's notification page on Android", async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await systemSettings.openNotificationSettings();

    expect(startActivityAsync).toHaveBeenCalledWith('android.settings.APP_NOTIFICATION_SETTINGS', {
      extra: { 'android.provider.extra.APP_PACKAGE': 'example.app' },
    });
    expect(Linking.openSettings).not.toHaveBeenCalled();
  });

  it('opens the app settings where Android lacks that page', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.mocked(startActivityAsync).mockRejectedValueOnce(new Error('No Activity found'));

    await systemSettings.openNotificationSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
