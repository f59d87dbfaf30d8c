import { MIT_LICENSE, OPEN_FONT_LICENSE } from './licenseTexts';

interface LicenseNotice {
  name: string;
  /** As the licence files of `packages` print them. */
  copyrights: readonly string[];
  /** Empty for a work that another package bundles. */
  packages: readonly string[];
}

export interface LicenseGroup {
  title: string;
  licenseName: string;
  licenseParagraphs: readonly string[];
  notices: readonly LicenseNotice[];
}

export const FONT_LICENSES: LicenseGroup = {
  title: 'Schriften',
  licenseName: 'SIL Open Font License 1.1',
  licenseParagraphs: OPEN_FONT_LICENSE,
  notices: [
    {
      name: 'Lora',
      copyrights: [
        'Copyright 2011 The Lora Project Authors (https://github.com/cyrealtype/Lora-Cyrillic), with Reserved Font Name "Lora".',
      ],
      packages: ['@expo-google-fonts/lora'],
    },
    {
      name: 'Noto Sans',
      copyrights: [
        'Copyright 2022 The Noto Project Authors (https://github.com/notofonts/latin-greek-cyrillic)',
      ],
      packages: ['@expo-google-fonts/noto-sans'],
    },
  ],
};

export const LIBRARY_LICENSES: LicenseGroup = {
  title: 'Software und Symbole',
  licenseName: 'MIT License',
  licenseParagraphs: MIT_LICENSE,
  notices: [
    {
      name: 'Expo',
      copyrights: ['Copyright (c) 2015-present 650 Industries, Inc. (aka Expo)'],
      packages: [
        '@expo/ui',
        'expo',
        'expo-asset',
        'expo-constants',
        'expo-crypto',
        'expo-dev-client',
        'expo-document-picker',
        'expo-file-system',
        'expo-font',
        'expo-haptics',
        'expo-image',
        'expo-image-manipulator',
        'expo-image-picker',
        'expo-intent-launcher',
        'expo-linear-gradient',
        'expo-local-authentication',
        'expo-notifications',
        'expo-print',
        'expo-screen-capture',
        'expo-sharing',
        'expo-splash-screen',
        'expo-status-bar',
        'expo-system-ui',
        'expo-widgets',
      ],
    },
    {
      name: 'Expo Google Fonts',
      copyrights: ['Copyright (c) 2020 Expo'],
      packages: ['@expo-google-fonts/lora', '@expo-google-fonts/noto-sans'],
    },
    {
      name: 'Expo Vector Icons',
      copyrights: ['Copyright (c) 2015 Joel Arvidsson', 'Copyright (c) 2020 650 Industries'],
      packages: ['@expo/vector-icons'],
    },
    {
      name: 'Ionicons',
      copyrights: ['Copyright (c) 2015-present Ionic (http://ionic.io/)'],
      packages: [],
    },
    {
      name: 'React und React Native',
      copyrights: ['Copyright (c) Meta Platforms, Inc. and affiliates.'],
      packages: ['react', 'react-native'],
    },
    {
      name: 'React Navigation',
      copyrights: ['Copyright (c) 2017 React Navigation Contributors'],
      packages: [
        '@react-navigation/bottom-tabs',
        '@react-navigation/native',
        '@react-navigation/native-stack',
      ],
    },
    {
      name: 'Android Widget',
      copyrights: ['Copyright (c) 2022 Stefan Aleksovski'],
      packages: ['react-native-android-widget'],
    },
    {
      name: 'Async Storage',
      copyrights: ['Copyright (c) 2015-present, Facebook, Inc.'],
      packages: ['@react-native-async-storage/async-storage'],
    },
    {
      name: 'Bottom Sheet',
      copyrights: ['Copyright (c) 2020 Mo Gorhom'],
      packages: ['@gorhom/bottom-sheet'],
    },
    {
      name: 'date-fns',
      copyrights: ['Copyright (c) 2021 Sasha Koss and Lesha Koss'],
      packages: ['date-fns'],
    },
    { name: 'fflate', copyrights: ['Copyright (c) 2026 Arjun Barrett'], packages: ['fflate'] },
    {
      name: 'FlashList',
      copyrights: ['Copyright 2022-present, Shopify Inc.'],
      packages: ['@shopify/flash-list'],
    },
    {
      name: 'Gesture Handler und Reanimated',
      copyrights: ['Copyright (c) 2016 Software Mansion'],
      packages: ['react-native-gesture-handler', 'react-native-reanimated'],
    },
    {
      name: 'Keyboard Controller',
      copyrights: ['Copyright (c) 2021 Kiryl Ziusko'],
      packages: ['react-native-keyboard-controller'],
    },
    {
      name: 'Safe Area Context',
      copyrights: ['Copyright (c) 2019 Th3rd Wave'],
      packages: ['react-native-safe-area-context'],
    },
    {
      name: 'Screens',
      copyrights: ['Copyright (c) 2018 Software Mansion'],
      packages: ['react-native-screens'],
    },
    {
      name: 'SVG',
      copyrights: ['Copyright (c) [2015-2016] [Horcrux]'],
      packages: ['react-native-svg'],
    },
    {
      name: 'Toast Message',
      copyrights: ['Copyright (c) 2019 Calin Tamas'],
      packages: ['react-native-toast-message'],
    },
    {
      name: 'unicode-segmenter',
      copyrights: [
        'Copyright (c) 2024 Hyeseong Kim',
        'Copyright (c) 2015 The Rust Project Developers',
      ],
      packages: ['unicode-segmenter'],
    },
    { name: 'Valibot', copyrights: ['Copyright (c) Fabian Hiller'], packages: ['valibot'] },
    {
      name: 'View Shot',
      copyrights: ['Copyright (c) 2016 Gaëtan Renaudeau'],
      packages: ['react-native-view-shot'],
    },
    {
      name: 'Worklets (Software Mansion)',
      copyrights: ['Copyright (c) 2024 nobody'],
      packages: ['react-native-worklets'],
    },
    { name: 'Zustand', copyrights: ['Copyright (c) 2019 Paul Henschel'], packages: ['zustand'] },
  ],
};
