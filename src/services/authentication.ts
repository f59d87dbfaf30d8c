import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

/** 'unavailable' means that the device has no passcode. A cancelled prompt is 'failed'. */
export type AuthenticationResult = 'succeeded' | 'failed' | 'unavailable';

export interface Authentication {
  /** Whether the device has a passcode or biometrics. */
  isAvailable(): Promise<boolean>;
  authenticate(): Promise<AuthenticationResult>;
  /**
   * Hides the content whenever the app switcher shows it. On Android this also blocks
   * screenshots. On iOS it blurs the root view, which excludes natively presented modals.
   */
  setContentHidden(isHidden: boolean): Promise<void>;
}

const MAX_BLUR_INTENSITY = 1;

async function isAvailable(): Promise<boolean> {
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

export function createDeviceAuthentication(): Authentication {
  return {
    isAvailable,

    async authenticate() {
      const { success } = await authenticateAsync({
        promptMessage: 'Zwölfnacht entsperren',
        cancelLabel: 'Abbrechen',
        fallbackLabel: 'Code eingeben',
        disableDeviceFallback: false,
      });
      if (success) return 'succeeded';
      // The error code cannot decide: Android reports 'not_available' for a busy sensor too,
      // and that must not open the app.
      return (await isAvailable()) ? 'failed' : 'unavailable';
    },

    setContentHidden(isHidden) {
      if (Platform.OS === 'ios') {
        return isHidden
          ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
          : disableAppSwitcherProtectionAsync();
      }
      return isHidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    },
  };
}
