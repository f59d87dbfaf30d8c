import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { createDeviceAuthentication } from './authentication';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1, BIOMETRIC_STRONG: 3 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture');

const authentication = createDeviceAuthentication();

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

it.each([
  ['NONE', false],
  ['SECRET', true],
  ['BIOMETRIC_STRONG', true],
] as const)('reports availability at level %s as %s', async (level, expected) => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel[level]);

  expect(await authentication.isAvailable()).toBe(expected);
});

it('succeeds through a German prompt with the passcode fallback', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });

  expect(await authentication.authenticate()).toBe('succeeded');
  expect(authenticateAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      promptMessage: 'Zwölfnacht entsperren',
      disableDeviceFallback: false,
    }),
  );
});

it.each(['user_cancel', 'lockout', 'authentication_failed', 'not_available'] as const)(
  'fails on %s while the device has a passcode',
  async (error) => {
    jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.SECRET);
    jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error });

    expect(await authentication.authenticate()).toBe('failed');
  },
);

it('is unavailable on a device without a passcode', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.NONE);
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error: 'passcode_not_set' });

  expect(await authentication.authenticate()).toBe('unavailable');
});

it.each([
  ['ios', true, 'enableAppSwitcherProtectionAsync'],
  ['ios', false, 'disableAppSwitcherProtectionAsync'],
  ['android', true, 'preventScreenCaptureAsync'],
  ['android', false, 'allowScreenCaptureAsync'],
] as const)('on %s, setContentHidden(%s) calls %s', async (platform, isHidden, functionName) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await authentication.setContentHidden(isHidden);

  expect(ScreenCapture[functionName]).toHaveBeenCalledTimes(1);
});
