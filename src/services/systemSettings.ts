import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';

export interface SystemSettings {
  openAppSettings(): Promise<void>;
  openNotificationSettings(): Promise<void>;
}

export function createDeviceSystemSettings(): SystemSettings {
  return {
    openAppSettings: () => Linking.openSettings(),

    async openNotificationSettings() {
      if (Platform.OS !== 'android') return Linking.openSettings();
      try {
        await startActivityAsync(ActivityAction.APP_NOTIFICATION_SETTINGS, {
          extra: { 'android.provider.extra.APP_PACKAGE': Constants.expoConfig?.android?.package },
        });
      } catch {
        // The notification page exists from Android 8 on.
        await Linking.openSettings();
      }
    },
  };
}
