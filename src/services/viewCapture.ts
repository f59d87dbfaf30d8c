import type { RefObject } from 'react';
import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export interface CaptureOptions {
  /** In pixels. The view is stretched to this size, so keep its aspect ratio. */
  width: number;
  height: number;
  format: 'jpg' | 'png';
}

export interface ViewCapture {
  /**
   * Returns the URI of an image with a random name. The view needs `collapsable={false}` and an
   * opaque background, and its images must have loaded.
   */
  captureView(viewRef: RefObject<View | null>, options: CaptureOptions): Promise<string>;
}

const JPEG_QUALITY = 0.92;

export function createDeviceViewCapture(): ViewCapture {
  return {
    async captureView(viewRef, { width, height, format }) {
      // iOS takes points and returns a path. Android takes pixels and returns a URI.
      const isIos = Platform.OS === 'ios';
      const pixelsPerUnit = isIos ? PixelRatio.get() : 1;
      const location = await captureRef(viewRef, {
        width: width / pixelsPerUnit,
        height: height / pixelsPerUnit,
        format,
        quality: JPEG_QUALITY,
        result: 'tmpfile',
      });
      return isIos ? `file://${encodeURI(location)}` : location;
    },
  };
}
