import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

export interface Check {
  name: string;
  /** Throws if the generated project fails the check. */
  run(projectDirectory: string): void | Promise<void>;
}

/** Stands in for the publisher's key, to show that it reaches the Android manifest. */
export const TEST_LICENSE_KEY = 'prebuild-check-license-key';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'modules', 'plugins', 'src'];

function runCommand(projectDirectory: string, commandArguments: string[]): string {
  return execFileSync('npx', ['--no', '--', ...commandArguments], {
    cwd: projectDirectory,
    encoding: 'utf8',
    stdio: 'pipe',
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      PLAY_LICENSE_KEY: TEST_LICENSE_KEY,
    },
  });
}

export function generateProject(rootDirectory: string, projectDirectory: string): void {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(rootDirectory, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(rootDirectory, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  runCommand(projectDirectory, ['expo', 'prebuild', '--no-install']);
}

/** Runs the command through which Gradle and CocoaPods find the native modules. */
export function runAutolinking<Result>(
  projectDirectory: string,
  command: 'resolve' | 'react-native-config',
  platform: 'android' | 'apple',
): Result {
  const commandArguments = ['expo-modules-autolinking', command, '--platform', platform, '--json'];
  return JSON.parse(runCommand(projectDirectory, commandArguments)) as Result;
}

export function readText(...pathSegments: string[]): string {
  return readFileSync(path.join(...pathSegments), 'utf8');
}
