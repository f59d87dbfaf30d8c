import path from 'node:path';
import { PREVIEW_DIRECTORY, ROOT_DIRECTORY, runExpo } from './support/runExpo';

runExpo(['export', '--platform', 'web', '--output-dir', PREVIEW_DIRECTORY], {
  workingDirectory: path.join(ROOT_DIRECTORY, 'dev'),
});
