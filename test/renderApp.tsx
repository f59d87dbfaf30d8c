import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus, Linking } from 'react-native';
import { App } from '../App';
import type { ScenarioData, ScenarioName } from '../dev/scenarios/scenarios';
import { loadScenario, seedStorage } from '../dev/scenarios/seedStorage';
import { createFakeServices, type FakeServices } from '../dev/services.fake';
import { AUTOSAVE_DELAY_MS } from '../src/hooks/useAutosave';
import type { Settings } from '../src/types/settings';

export { readStores } from './readStores';

interface AppOptions {
  /** Local time in Berlin. */
  now?: string;
  scenario?: ScenarioName;
  data?: ScenarioData;
  settings?: Partial<Settings>;
  /** The deep link that starts the app. */
  path?: string;
  /** Pass your own to steer a fake before the start. */
  services?: FakeServices;
}

const appStateListeners = new Set<(status: AppStateStatus) => void>();

/** Lets timers and promises run for `durationMs`. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function setAppState(status: AppStateStatus) {
  AppState.currentState = status;
  await act(async () => [...appStateListeners].forEach((listener) => listener(status)));
}

/** Starts the real app on fake services. */
export async function renderApp({
  now,
  scenario,
  data,
  settings,
  path,
  services = createFakeServices(),
}: AppOptions = {}) {
  if (now) services.clock.setNow(now);
  if (scenario) await loadScenario(scenario, services, services.photos.createSamplePhoto);
  if (data || settings) await seedStorage(services, data ?? {}, settings);
  services.storage.reads.length = 0;
  services.storage.writes.length = 0;

  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((type, listener) => {
    if (type === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(path ? `zwoelfnacht:/${path}` : null);

  render(<App services={services} />);
  await advanceTime(50);
  await advanceTime(50);
  return services;
}

/** Kills the app without a chance to save, and starts it again on what was stored. */
export async function restartApp(services: FakeServices, options: AppOptions = {}) {
  const { values } = services.storage;
  const storedValues = [...values];
  screen.unmount();
  await advanceTime();
  jest.clearAllTimers();
  values.clear();
  storedValues.forEach(([key, value]) => values.set(key, value));
  await renderApp({ ...options, services });
}

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(50);
}

/** Replaces the text of the field, and waits for the autosave. */
export async function typeText(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(AUTOSAVE_DELAY_MS);
}
