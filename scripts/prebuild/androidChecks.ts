import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';
import { WIDGET_NAME } from '../../src/constants/app';
import { fontFamilies } from '../../src/theme/fonts';
import { type Check, readText, runAutolinking, TEST_LICENSE_KEY } from './project';

interface ExpoModules {
  modules: { projects?: { sourceDir: string; modules: { classifier: string }[] }[] }[];
}

interface ReactNativeModules {
  dependencies: Record<string, { platforms: { android: { sourceDir: string } | null } }>;
}

const MAIN_DIRECTORY = 'android/app/src/main';

const EXPECTED_PERMISSIONS = [
  // Store billing.
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'com.android.vending.BILLING',
  // Photos. The two storage permissions apply up to Android 12.
  'android.permission.CAMERA',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // Reminders.
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  // App lock. expo-screen-capture needs its permission at start-up from Android 14 on.
  'android.permission.DETECT_SCREEN_CAPTURE',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // Haptics.
  'android.permission.VIBRATE',
];

function getExpoProjects(directory: string): NonNullable<ExpoModules['modules'][0]['projects']> {
  const { modules } = runAutolinking<ExpoModules>(directory, 'resolve', 'android');
  return modules.flatMap(({ projects }) => projects ?? []);
}

function getLibraryManifestPaths(directory: string): string[] {
  const config = runAutolinking<ReactNativeModules>(directory, 'react-native-config', 'android');
  const libraries = Object.values(config.dependencies).flatMap(
    ({ platforms }) => platforms.android ?? [],
  );
  return [...getExpoProjects(directory), ...libraries]
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath));
}

function readAppManifest(directory: string): Promise<AndroidConfig.Manifest.AndroidManifest> {
  const manifestPath = path.join(directory, MAIN_DIRECTORY, 'AndroidManifest.xml');
  return AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
}

/** The permissions of the app and its libraries, less those that the app's manifest removes. */
async function getMergedPermissions(directory: string): Promise<string[]> {
  const manifests = await Promise.all([
    readAppManifest(directory),
    ...getLibraryManifestPaths(directory).map(AndroidConfig.Manifest.readAndroidManifestAsync),
  ]);
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const permissions = new Set(entries.map((entry) => entry.$['android:name']));
  for (const entry of entries) {
    if (entry.$['tools:node'] === 'remove') permissions.delete(entry.$['android:name']);
  }
  return [...permissions];
}

export const ANDROID_CHECKS: Check[] = [
  {
    name: 'Android: the widget is declared and updates every 30 minutes',
    async run(directory) {
      const manifest = await readAppManifest(directory);
      const { receiver = [] } = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
      const receiverNames = receiver.map((entry) => entry.$['android:name']);
      assert.deepEqual(receiverNames, [`.widget.${WIDGET_NAME}`]);
      const providerPath = `res/xml/widgetprovider_${WIDGET_NAME.toLowerCase()}.xml`;
      assert.match(readText(directory, MAIN_DIRECTORY, providerPath), /PeriodMillis="1800000"/);
    },
  },
  {
    name: "Android: the widget's fonts are bundled",
    run(directory) {
      for (const family of [fontFamilies.regular, fontFamilies.serif]) {
        const fontPath = path.join(directory, MAIN_DIRECTORY, `assets/fonts/${family}.ttf`);
        assert.ok(existsSync(fontPath), `${fontPath} is missing`);
      }
    },
  },
  {
    name: 'Android: the billing module is autolinked',
    run(directory) {
      const modules = getExpoProjects(directory).flatMap((project) => project.modules);
      const className = 'expo.modules.storebilling.StoreBillingModule';
      assert.ok(
        modules.some(({ classifier }) => classifier === className),
        `${className} is not autolinked`,
      );
    },
  },
  {
    name: 'Android: PLAY_LICENSE_KEY reaches the manifest',
    async run(directory) {
      const licenseKey = AndroidConfig.Manifest.getMainApplicationMetaDataValue(
        await readAppManifest(directory),
        'expo.modules.storebilling.LICENSE_KEY',
      );
      assert.equal(licenseKey, TEST_LICENSE_KEY);
    },
  },
  {
    name: 'Android: the database may grow to 512 MB',
    run(directory) {
      const properties = readText(directory, 'android/gradle.properties');
      assert.match(properties, /^AsyncStorage_db_size_in_MB=512$/m);
    },
  },
  {
    name: 'Android: app and libraries request exactly the expected permissions',
    async run(directory) {
      const permissions = await getMergedPermissions(directory);
      assert.deepEqual(permissions.sort(), [...EXPECTED_PERMISSIONS].sort());
    },
  },
];
