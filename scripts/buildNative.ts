import { NATIVE_DIRECTORY, runExpo } from './support/runExpo';

// The Hermes compiler has no build for Linux on Arm.
const canCompileBytecode = process.platform !== 'linux' || process.arch === 'x64';

runExpo([
  'export',
  ...['--platform', 'ios', '--platform', 'android'],
  ...['--output-dir', NATIVE_DIRECTORY, '--source-maps'],
  ...(canCompileBytecode ? [] : ['--no-bytecode']),
]);
