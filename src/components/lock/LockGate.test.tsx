import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { createFakeServices } from '../../../dev/services.fake';
import {
  advanceTime,
  press,
  readStores,
  renderApp,
  restartApp,
  setAppState,
} from '../../../test/renderApp';
import { LOCK_TIMEOUT_MS } from '../../stores/appLockStore';

const OPTIONS = {
  now: '2026-12-27T07:00',
  scenario: 'sealed',
  settings: { appLock: true },
  path: '/journal/new',
} as const;
const DREAM = 'Ein Haus voller Äpfel';

async function startLocked(options = {}) {
  const services = createFakeServices();
  services.authentication.result = 'failed';
  return renderApp({ ...OPTIONS, ...options, services });
}

async function leaveUntilLocked(services) {
  services.authentication.result = 'failed';
  await setAppState('background');
  await advanceTime(LOCK_TIMEOUT_MS);
  await setAppState('active');
}

async function unlock(services) {
  services.authentication.result = 'succeeded';
  fireEvent.press(screen.getAllByRole('button', { name: 'Entsperren' })[0]);
  await advanceTime(50);
}

function listButtonLabels() {
  const buttons = screen.getAllByRole('button');
  return [...new Set(buttons.map(({ props }) => props.accessibilityLabel ?? props['aria-label']))];
}

test('a deep link waits beneath the lock', async () => {
  const services = await startLocked();
  expect(listButtonLabels()).toEqual(['Entsperren']);

  await unlock(services);

  expect(screen.getByLabelText('Dein Eintrag')).toBeVisible();
});

test('a failed unlock is announced', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

  await startLocked();

  expect(announce).toHaveBeenCalledWith(expect.stringContaining('noch gesperrt'));
});

test('a tapped reminder waits beneath the lock', async () => {
  const services = await startLocked({ path: undefined });
  await act(async () => services.notifications.simulateTap('/journal/new'));
  expect(listButtonLabels()).toEqual(['Entsperren']);

  await unlock(services);

  expect(screen.getByLabelText('Dein Eintrag')).toBeVisible();
});

test('the app switcher shows no content', async () => {
  const { authentication } = await renderApp(OPTIONS);

  await setAppState('inactive');

  expect(authentication.isContentHidden).toBe(true);
  expect(screen.getByLabelText('Dein Eintrag', { hidden: true })).not.toBeVisible();
});

test('a dream that is being typed is there after unlocking', async () => {
  const services = await renderApp(OPTIONS);
  fireEvent.changeText(screen.getByLabelText('Dein Eintrag'), DREAM);

  await leaveUntilLocked(services);
  await unlock(services);

  expect(screen.getByLabelText('Dein Eintrag')).toHaveDisplayValue(DREAM);
});

test('a dream that is being typed survives a failed unlock and a restart', async () => {
  const services = await renderApp(OPTIONS);
  fireEvent.changeText(screen.getByLabelText('Dein Eintrag'), DREAM);

  await leaveUntilLocked(services);
  await restartApp(services);

  expect((await readStores(services)).entries).toMatchObject([{ text: DREAM }]);
});

test('locking dismisses the keyboard', async () => {
  const services = await renderApp(OPTIONS);
  const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await leaveUntilLocked(services);

  expect(dismiss).toHaveBeenCalled();
});

test.each([
  ['dialog', /^Foto hinzufügen/, 'Foto hinzufügen'],
  ['sheet', /^Datum/, 'Datum wählen'],
])('an open %s is hidden until the app is unlocked', async (_, buttonName, title) => {
  const services = await renderApp(OPTIONS);
  await press(buttonName);

  await leaveUntilLocked(services);
  expect(listButtonLabels()).toEqual(['Entsperren']);
  await unlock(services);

  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
});

describe('the switch in Settings', () => {
  async function switchOn(result) {
    const services = await renderApp({ ...OPTIONS, settings: {}, path: '/settings' });
    services.authentication.result = result;
    fireEvent.press(screen.getByRole('switch', { name: 'App-Sperre' }));
    await advanceTime(50);
    return (await readStores(services)).settings;
  }

  test('turns the lock on after authentication', async () => {
    expect(await switchOn('succeeded')).toMatchObject({ appLock: true });
  });

  test('explains that the device needs a passcode', async () => {
    await switchOn('unavailable');

    expect(screen.getByText(/keine Bildschirmsperre/)).toBeOnTheScreen();
  });
});
