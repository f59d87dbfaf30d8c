import { seedStorage } from '../../dev/scenarios/seedStorage';
import { createFakeServices } from '../../dev/services.fake';
import { launchStores } from '../../test/storeHarness';
import { formatKey } from '../storage/keys';
import { createAppLockStore, LOCK_TIMEOUT_MS, SYSTEM_DIALOG_TIMEOUT_MS } from './appLockStore';
import { trackSystemDialogs } from './trackSystemDialogs';

beforeEach(() => jest.useFakeTimers());

/** Starts the lock. Its first prompt succeeds, and every later one fails. */
async function startLock({ appLock = true, device = createFakeServices() } = {}) {
  if (appLock) await seedStorage(device, {}, { appLock });
  const stores = await launchStores(device);
  const store = createAppLockStore(device, stores);
  const lock = store.getState();
  const setAppState = async (appState) => {
    lock.handleAppStateChange(appState);
    await jest.advanceTimersByTimeAsync(0);
  };
  lock.start();
  await setAppState('active');
  device.authentication.result = 'failed';
  return {
    device,
    lock,
    services: trackSystemDialogs(device, lock),
    setAppState,
    getStatus: () => store.getState().status,
    isEnabled: () => stores.settings.getState().settings.appLock,
    async leaveFor(durationMs, whileAway?) {
      await setAppState('background');
      jest.advanceTimersByTime(durationMs);
      whileAway?.();
      await setAppState('active');
    },
  };
}

function createDeviceWithResult(result) {
  const device = createFakeServices();
  device.authentication.result = result;
  return device;
}

const createPendingPromise = () => new Promise(() => undefined);

test.each([
  ['succeeded', 'unlocked'],
  ['failed', 'locked'],
  ['unavailable', 'unlocked'],
])('a prompt on start with the result %s leaves the app %s', async (result, expected) => {
  const { getStatus } = await startLock({ device: createDeviceWithResult(result) });

  expect(getStatus()).toBe(expected);
});

test('a prompt that rejects leaves the app locked', async () => {
  const device = createFakeServices();
  device.authentication.authenticate = () => Promise.reject(new Error('no activity'));

  expect((await startLock({ device })).getStatus()).toBe('locked');
});

test('starts locked if the settings cannot be read', async () => {
  const device = createDeviceWithResult('failed');
  device.storage.values.set(formatKey('settings'), '{"appLock":tr');

  expect((await startLock({ appLock: false, device })).getStatus()).toBe('locked');
});

test('never prompts while switched off', async () => {
  const { device, leaveFor } = await startLock({ appLock: false });

  await leaveFor(LOCK_TIMEOUT_MS);

  expect(device.authentication.promptCount).toBe(0);
});

test.each([
  [LOCK_TIMEOUT_MS - 1, 'unlocked'],
  [LOCK_TIMEOUT_MS, 'locked'],
])('after %d ms in the background the app is %s', async (durationMs, expected) => {
  const { getStatus, leaveFor } = await startLock();

  await leaveFor(durationMs);

  expect(getStatus()).toBe(expected);
});

test('covers the content while the app is inactive', async () => {
  const { getStatus, setAppState } = await startLock();

  await setAppState('inactive');

  expect(getStatus()).toBe('covered');
});

test.each([
  ['before the time of leaving', 1000, -3_600_000],
  ['to just after the time of leaving', 3_600_000, -3_590_000],
])('locks although the clock was set back %s', async (_, durationMs, offsetMs) => {
  const { getStatus, leaveFor } = await startLock();

  await leaveFor(durationMs, () => jest.setSystemTime(Date.now() + offsetMs));

  expect(getStatus()).toBe('locked');
});

test.each([
  ['photos', 'pick'],
  ['sharing', 'shareFile'],
  ['fileSystem', 'pickFile'],
  ['billing', 'buy'],
  ['billing', 'restore'],
  ['notifications', 'requestPermission'],
])('five minutes in the dialog of %s.%s do not lock', async (serviceName, methodName) => {
  const { device, services, getStatus, leaveFor } = await startLock();
  device[serviceName][methodName] = createPendingPromise;
  void services[serviceName][methodName]();
  await jest.advanceTimersByTimeAsync(0);

  await leaveFor(5 * LOCK_TIMEOUT_MS);

  expect(getStatus()).toBe('unlocked');
});

test('a system dialog that is left open locks in the end', async () => {
  const { lock, getStatus, leaveFor } = await startLock();
  void lock.trackSystemDialog(createPendingPromise);

  await leaveFor(SYSTEM_DIALOG_TIMEOUT_MS);

  expect(getStatus()).toBe('locked');
});

test('a closed system dialog no longer delays the lock', async () => {
  const { services, getStatus, leaveFor } = await startLock();
  await services.fileSystem.pickFile();

  await leaveFor(LOCK_TIMEOUT_MS);

  expect(getStatus()).toBe('locked');
});

test('a cancelled passcode screen does not open the prompt again', async () => {
  const { device, lock, setAppState } = await startLock({
    device: createDeviceWithResult('failed'),
  });

  const prompt = lock.unlock();
  await setAppState('background');
  await prompt;
  await setAppState('active');

  expect(device.authentication.promptCount).toBe(2);
});

test('the share sheet waits until the app is unlocked', async () => {
  const { device, lock, services } = await startLock({ device: createDeviceWithResult('failed') });
  const shareFile = jest.spyOn(device.sharing, 'shareFile').mockResolvedValue();
  const share = services.sharing.shareFile('uri', { mimeType: 'application/zip', title: '' });
  await jest.advanceTimersByTimeAsync(1000);
  expect(shareFile).not.toHaveBeenCalled();

  device.authentication.result = 'succeeded';
  await lock.unlock();
  await share;

  expect(shareFile).toHaveBeenCalled();
});

test.each([
  [true, 'succeeded', true],
  [true, 'failed', false],
  [true, 'unavailable', false],
  [false, 'succeeded', false],
  [false, 'failed', true],
  [false, 'unavailable', false],
])('setEnabled(%s) with the result %s gives %s', async (value, result, expected) => {
  const { device, lock, isEnabled } = await startLock({ appLock: !value });
  device.authentication.result = result;

  await lock.setEnabled(value);

  expect(isEnabled()).toBe(expected);
});
