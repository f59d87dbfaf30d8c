import { type ReactElement, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { App } from '../App';
import { createDevEnvironment, type DevEnvironment, type DevPlatform } from './devEnvironment';
import type { DevOptions } from './devOptions';
import { DevPanel } from './panel/DevPanel';

/** Loaded lazily, because each platform's modules throw on the other. */
async function loadPlatform(): Promise<DevPlatform> {
  if (Platform.OS === 'web') return (await import('./browser/platform')).createBrowserPlatform();
  return (await import('./phonePlatform')).createPhonePlatform();
}

async function startEnvironment(): Promise<DevEnvironment> {
  const platform = await loadPlatform();
  const environment = createDevEnvironment(platform);
  await environment.applyOptions(platform.initialOptions);
  return environment;
}

export function DevRoot(): ReactElement | null {
  const [environment, setEnvironment] = useState<DevEnvironment | null>(null);
  const [isRestarting, setIsRestarting] = useState(false);
  useEffect(() => void startEnvironment().then(setEnvironment), []);
  if (!environment) return null;

  const handleChange = async (changes: DevOptions): Promise<void> => {
    setIsRestarting(true);
    // Lets the app unmount, and so save its typed text, before the stored data changes.
    await new Promise((resolve) => setTimeout(resolve, 100));
    await environment.applyOptions(changes);
    setIsRestarting(false);
  };

  return (
    <>
      {!isRestarting && <App services={environment.services} />}
      {__DEV__ && (
        <DevPanel
          options={environment.getOptions()}
          now={environment.services.clock.now()}
          onChange={(changes) => void handleChange(changes)}
        />
      )}
    </>
  );
}
