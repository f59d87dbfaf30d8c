// Workers inherit the zone. The rules under test depend on local time.
process.env.TZ = 'Europe/Berlin';

const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
];

const createProject = (displayName, platform, testMatch) => ({
  displayName,
  preset: `jest-expo/${platform}`,
  testMatch,
  resolver: 'react-native-worklets/jest/resolver.js',
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`],
  // Metro uses this package's source too. The worklets of its CommonJS build capture whole modules.
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  modulePathIgnorePatterns: ['<rootDir>/dist'],
});

const createScreenProject = (platform) => ({
  ...createProject(platform, platform, ['<rootDir>/**/*.test.tsx']),
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    createProject('logic', 'ios', ['<rootDir>/**/*.test.ts']),
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
