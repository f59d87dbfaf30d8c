import { type Bundle, listBundleProblems, MAX_ASSET_SIZE, MAX_BYTECODE_SIZE } from './bundles';

const BUNDLE: Bundle = {
  platform: 'ios',
  bytecodeSize: MAX_BYTECODE_SIZE,
  assetSize: MAX_ASSET_SIZE,
  sourcePaths: ['/App.tsx', '/src/services/deviceServices.ts', '/node_modules/expo/dev/index.js'],
};

test('a bundle at both size limits passes', () => {
  expect(listBundleProblems(BUNDLE)).toEqual([]);
});

test.each([
  ['bytecodeSize', MAX_BYTECODE_SIZE],
  ['assetSize', MAX_ASSET_SIZE],
])('one byte above the limit of %s fails', (name, limit) => {
  expect(listBundleProblems({ ...BUNDLE, [name]: limit + 1 })).toEqual([
    expect.stringContaining(name),
  ]);
});

test.each(['/dev/base64.ts', '/test/renderApp.tsx', '/src/domain/board.test.ts'])(
  'the source %s fails',
  (sourcePath) => {
    expect(listBundleProblems({ ...BUNDLE, sourcePaths: ['/App.tsx', sourcePath] })).toEqual([
      expect.stringContaining(sourcePath),
    ]);
  },
);

test('a source map with another path format fails', () => {
  expect(listBundleProblems({ ...BUNDLE, sourcePaths: ['../App.tsx'] })).toHaveLength(1);
});
