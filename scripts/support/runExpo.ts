import { spawnSync } from 'node:child_process';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist/preview');
export const NATIVE_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist/native');

/** Runs Expo CLI in offline mode, and exits if it fails. */
export function runExpo(
  expoArguments: string[],
  { workingDirectory = ROOT_DIRECTORY, isInteractive = false } = {},
): void {
  const { status } = spawnSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...expoArguments],
    {
      cwd: workingDirectory,
      stdio: 'inherit',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        // Headless mode skips the download of the DevTools, but also the QR code and the keys.
        EXPO_UNSTABLE_HEADLESS: isInteractive ? '0' : '1',
      },
    },
  );
  if (status !== 0) process.exit(status ?? 1);
}
