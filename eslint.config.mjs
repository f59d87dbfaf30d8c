import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import reactNative from 'eslint-plugin-react-native';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

/** Directories of `src`, from top to bottom. A layer imports only from itself and later layers. */
const LAYERS = [
  ['screens'],
  ['components'],
  ['hooks'],
  ['contexts'],
  ['stores'],
  ['storage', 'services', 'export', 'widgets'],
  ['domain'],
  ['content', 'constants', 'types', 'theme'],
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map((directory) => `./src/${directory}`),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map((directory) => `./src/${directory}`),
}));

/** Importing the root of these packages adds megabytes to the bundle. */
const BARREL_IMPORTS = [
  'date-fns',
  'date-fns/locale',
  '@expo/vector-icons',
  '@expo-google-fonts/lora',
  '@expo-google-fonts/noto-sans',
].map((name) => ({ name, message: 'Import by path to keep the bundle small.' }));

export default defineConfig(
  globalIgnores(['dist', 'android', 'ios', '**/.expo']),
  js.configs.recommended,
  typescript.configs.strict,
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  reactHooks.configs.flat.recommended,
  {
    plugins: { 'import-x': importX, 'react-native': reactNative },
    languageOptions: { globals: globals.node },
    settings: {
      react: { version: 'detect' },
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-restricted-imports': ['error', { paths: BARREL_IMPORTS }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import-x/no-duplicates': 'error',
      'import-x/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'never',
        },
      ],
      'react/prop-types': 'off',
      'react-native/no-unused-styles': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**', 'App.tsx', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: ['./src', './App.tsx', './index.ts'], from: './dev' }] },
      ],
      'react-native/no-color-literals': 'error',
    },
  },
  {
    files: ['src/screens/**', 'src/components/**'],
    ignores: ['src/components/common/**', ...TEST_FILES],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            ...BARREL_IMPORTS,
            {
              name: 'react-native',
              importNames: [
                'Text',
                'TextInput',
                'Pressable',
                'TouchableOpacity',
                'Button',
                'Alert',
              ],
              allowTypeImports: true,
              message: 'Use components/common: it sets theme, role, label and target size.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: BARREL_IMPORTS, patterns: ['react', 'react-*', 'expo', 'expo-*'] },
      ],
    },
  },
  {
    files: ['**/*.js', ...TEST_FILES],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
