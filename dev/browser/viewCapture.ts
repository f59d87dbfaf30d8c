import { captureRef } from 'react-native-view-shot';
import { decodeBase64 } from '../base64';
import type { MemoryFiles } from '../memoryFiles';
import { createFakeViewCapture, type FakeViewCapture } from '../viewCapture.fake';

/** The library's web build redraws the DOM on a canvas, so details can differ from the screen. */
export function createBrowserViewCapture(files: MemoryFiles): FakeViewCapture {
  return createFakeViewCapture(files, async (viewRef, options) => {
    // A phone ignores the transform of the view's parent. The web build garbles the text under it.
    const { style } = (viewRef.current as unknown as Element).parentElement as HTMLElement;
    const { transform } = style;
    style.transform = 'none';
    try {
      return decodeBase64(await captureRef(viewRef, { ...options, result: 'base64' }));
    } finally {
      style.transform = transform;
    }
  });
}
