// Generates the native projects in a temporary directory and checks them. Needs no platform SDK.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { ANDROID_CHECKS } from './prebuild/androidChecks';
import { IOS_CHECKS } from './prebuild/iosChecks';
import { generateProject } from './prebuild/project';

async function checkPrebuild(): Promise<void> {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'zwoelfnacht-prebuild-'));
  try {
    generateProject(path.resolve(__dirname, '..'), projectDirectory);
    for (const check of [...IOS_CHECKS, ...ANDROID_CHECKS]) {
      try {
        await check.run(projectDirectory);
        console.log(`ok      ${check.name}`);
      } catch (error) {
        console.error(`FAILED  ${check.name}\n${String(error)}`);
        process.exitCode = 1;
      }
    }
  } finally {
    rmSync(projectDirectory, { recursive: true, force: true });
  }
}

void checkPrebuild();
