import { captureRef } from 'react-native-view-shot';
import { decodeBase64 } from '../base64';
import type { MemoryFiles } from '../memoryFiles';
import { createFakeViewCapture, type FakeViewCapture } from '../viewCapture.fake';

/** The library's web build redraws the DOM on a canvas, so details can differ from the screen. */
export function createBrowserViewCapture(files: MemoryFiles): FakeViewCapture {
  return createFakeViewCapture(files, async (viewRef, options) =>
    decodeBase64(await captureRef(viewRef, { ...options, result: 'base64' })),
  );
}
