import assert from 'node:assert/strict';
import path from 'node:path';
import { IOSConfig } from 'expo/config-plugins';
import { WIDGET_NAME } from '../../src/constants/app';
import { type Check, readText, runAutolinking } from './project';

interface ExpoModules {
  modules: { modules: { class: string }[] }[];
}

const WIDGET_TARGET = 'ExpoWidgetsTarget';

function readAppFile(directory: string, name: string): string {
  return readText(IOSConfig.Paths.getSourceRoot(directory), name);
}

function readAppEntitlements(directory: string): string {
  const appName = path.basename(IOSConfig.Paths.getSourceRoot(directory));
  return readAppFile(directory, `${appName}.entitlements`);
}

function readXcodeProject(directory: string): string {
  return readText(IOSConfig.Paths.getPBXProjectPath(directory));
}

function getAppGroup(entitlements: string): string | undefined {
  return /<string>(group\.[^<]+)</.exec(entitlements)?.[1];
}

/** The permission texts of a release build, by key. */
function getPermissionTexts(directory: string): Record<string, string> {
  const pattern = /<key>(\w+UsageDescription)<\/key>\s*<string>([^<]*)</g;
  const matches = [...readAppFile(directory, 'Info.plist').matchAll(pattern)];
  const texts = Object.fromEntries(matches.map(([, key, text]) => [key, text]));
  // expo-dev-launcher adds this key, and a build phase that deletes it outside debug builds.
  if (readXcodeProject(directory).includes('Strip Local Network Keys for Release')) {
    delete texts.NSLocalNetworkUsageDescription;
  }
  return texts;
}

export const IOS_CHECKS: Check[] = [
  {
    name: 'iOS: the widget target exists with home and lock screen families',
    run(directory) {
      assert.ok(readXcodeProject(directory).includes(`${WIDGET_TARGET}.appex`), 'target missing');
      const source = readText(directory, 'ios', WIDGET_TARGET, `${WIDGET_NAME}.swift`);
      assert.match(source, /\.systemSmall, \.systemMedium, \.accessoryCircular/);
    },
  },
  {
    name: 'iOS: app and widget share an app group',
    run(directory) {
      const appGroup = getAppGroup(readAppEntitlements(directory));
      const entitlements = readText(
        directory,
        'ios',
        WIDGET_TARGET,
        `${WIDGET_TARGET}.entitlements`,
      );
      assert.ok(appGroup, 'the app has no app group');
      assert.equal(getAppGroup(entitlements), appGroup);
    },
  },
  {
    name: 'iOS: the billing module is autolinked',
    run(directory) {
      const { modules } = runAutolinking<ExpoModules>(directory, 'resolve', 'apple');
      const classNames = modules.flatMap((linked) => linked.modules.map((entry) => entry.class));
      assert.ok(classNames.includes('StoreBillingModule'), 'StoreBillingModule is not autolinked');
    },
  },
  {
    name: "iOS: stored data is part of the phone's backup",
    run(directory) {
      const infoPlist = readAppFile(directory, 'Info.plist');
      assert.match(infoPlist, /<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<false\/>/);
    },
  },
  {
    name: 'iOS: the app asks for exactly the expected permissions',
    run(directory) {
      assert.deepEqual(Object.keys(getPermissionTexts(directory)).sort(), [
        'NSCameraUsageDescription',
        'NSFaceIDUsageDescription',
        'NSPhotoLibraryUsageDescription',
      ]);
    },
  },
  {
    name: 'iOS: every permission text is German',
    run(directory) {
      for (const text of Object.values(getPermissionTexts(directory))) assert.match(text, /\bdu\b/);
    },
  },
  {
    name: 'iOS: the app has no push entitlement',
    run(directory) {
      assert.doesNotMatch(readAppEntitlements(directory), /aps-environment/);
    },
  },
  {
    name: 'iOS: the privacy manifest declares no tracking',
    run(directory) {
      const privacyManifest = readAppFile(directory, 'PrivacyInfo.xcprivacy');
      assert.match(privacyManifest, /<key>NSPrivacyTracking<\/key>\s*<false\/>/);
    },
  },
];
