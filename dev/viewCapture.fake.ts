import type { CaptureOptions, ViewCapture } from '../src/services/viewCapture';
import { addMemoryFile, type MemoryFiles } from './memoryFiles';
import { createSampleJpeg } from './sampleJpeg';

export interface FakeViewCapture extends ViewCapture {
  captures: CaptureOptions[];
  shouldFail: boolean;
}

type RenderView = (...parameters: Parameters<ViewCapture['captureView']>) => Promise<Uint8Array>;

export function createFakeViewCapture(
  files: MemoryFiles,
  renderView: RenderView = async () => createSampleJpeg('capture'),
): FakeViewCapture {
  const fake: FakeViewCapture = {
    captures: [],
    shouldFail: false,

    async captureView(viewRef, options) {
      if (fake.shouldFail) throw new Error('captureView failed because shouldFail is true.');
      fake.captures.push(options);
      return addMemoryFile(files, options.format, await renderView(viewRef, options));
    },
  };
  return fake;
}
