// Expo compiles only this file; tsx lets it import other TypeScript files.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import { APP_NAME, URL_SCHEME, WIDGET_NAME } from './src/constants/app';
import { darkColors, lightColors } from './src/theme/colors';

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'de.zwoelfnacht.app';
const WIDGET_DESCRIPTION = 'Die aktuelle Nacht, die nächste Öffnung und der Mond.';

/** Requested by the project template or by a library, for features that the app does not use. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'com.google.android.gms.permission.AD_ID',
  // Launcher badges, from a Maven dependency of expo-notifications.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** The required-reason APIs that React Native and the libraries call, with Apple's reason codes. */
const ACCESSED_API_REASONS = {
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1', '1C8F.1'],
};

function createWidgetPlugins(rootDirectory: string): NonNullable<ExpoConfig['plugins']> {
  const fontDirectory = `${rootDirectory}/node_modules/@expo-google-fonts`;
  const iosWidget = {
    name: WIDGET_NAME,
    displayName: APP_NAME,
    description: WIDGET_DESCRIPTION,
    ios: {
      contentMarginsDisabled: true,
      supportedFamilies: [
        'systemSmall',
        'systemMedium',
        'accessoryCircular',
        'accessoryRectangular',
        'accessoryInline',
      ],
    },
  };
  const androidWidget = {
    name: WIDGET_NAME,
    label: APP_NAME,
    description: WIDGET_DESCRIPTION,
    minWidth: '130dp',
    minHeight: '110dp',
    targetCellWidth: 3,
    targetCellHeight: 2,
    resizeMode: 'horizontal|vertical',
    updatePeriodMillis: 30 * 60 * 1000,
  };
  return [
    [
      'expo-widgets',
      {
        bundleIdentifier: `${APPLICATION_ID}.widgets`,
        groupIdentifier: `group.${APPLICATION_ID}`,
        widgets: [iosWidget],
      },
    ],
    [
      'react-native-android-widget',
      {
        widgets: [androidWidget],
        fonts: [
          `${fontDirectory}/lora/400Regular/Lora_400Regular.ttf`,
          `${fontDirectory}/noto-sans/400Regular/NotoSans_400Regular.ttf`,
        ],
      },
    ],
  ];
}

/** `rootDirectory` is the repository root: absolute, or relative to the Expo project root. */
export function createAppConfig(rootDirectory: string): ExpoConfig {
  const getIconPath = (name: string): string => `${rootDirectory}/assets/icons/${name}.png`;
  const getPluginPath = (name: string): string => `${rootDirectory}/plugins/${name}.ts`;

  return {
    name: APP_NAME,
    slug: URL_SCHEME,
    scheme: URL_SCHEME,
    version,
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: getIconPath('icon'),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      appleTeamId: process.env.APPLE_TEAM_ID,
      supportsTablet: false,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        // The default is the Xcode product name, which drops the umlaut.
        CFBundleName: APP_NAME,
        CFBundleDevelopmentRegion: 'de',
        CFBundleLocalizations: ['de'],
      },
      privacyManifests: {
        NSPrivacyTracking: false,
        NSPrivacyTrackingDomains: [],
        NSPrivacyCollectedDataTypes: [],
        NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([type, reasons]) => ({
          NSPrivacyAccessedAPIType: type,
          NSPrivacyAccessedAPITypeReasons: reasons,
        })),
      },
    },
    android: {
      package: APPLICATION_ID,
      allowBackup: true,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: getIconPath('adaptive-foreground'),
        backgroundImage: getIconPath('adaptive-background'),
        monochromeImage: getIconPath('adaptive-monochrome'),
      },
    },
    plugins: [
      getPluginPath('withoutUnusedCapabilities'),
      getPluginPath('withStorageSettings'),
      [getPluginPath('withPlayLicenseKey'), { licenseKey: process.env.PLAY_LICENSE_KEY }],
      [
        'expo-splash-screen',
        {
          image: getIconPath('splash-light'),
          imageWidth: 200,
          backgroundColor: lightColors.background,
          dark: { image: getIconPath('splash-dark'), backgroundColor: darkColors.background },
        },
      ],
      [
        'expo-image-picker',
        {
          photosPermission:
            'Damit du Fotos zu deinem Journal und deinem Visionboard hinzufügen kannst. Sie bleiben auf deinem Telefon.',
          cameraPermission:
            'Damit du ein Foto für dein Journal oder dein Visionboard aufnehmen kannst. Es bleibt auf deinem Telefon.',
          microphonePermission: false,
        },
      ],
      [
        'expo-local-authentication',
        { faceIDPermission: 'Damit nur du Zwölfnacht öffnen kannst, wenn die App-Sperre an ist.' },
      ],
      ['expo-notifications', { icon: getIconPath('notification'), color: lightColors.primary }],
      ...createWidgetPlugins(rootDirectory),
    ],
  };
}

export default createAppConfig('.');
