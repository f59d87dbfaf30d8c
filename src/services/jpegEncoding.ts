import {
  ImageManipulator,
  SaveFormat,
  type ImageRef,
  type ImageResult,
} from 'expo-image-manipulator';

const JPEG_QUALITY = 0.8;

/**
 * Writes the image to a new JPEG in the cache, upright and at most `maxLongEdge` pixels long.
 * Only the pixels are encoded, so location and other metadata are dropped.
 */
export async function encodeJpeg(sourceUri: string, maxLongEdge: number): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(sourceUri);
  let original: ImageRef | undefined;
  let resized: ImageRef | undefined;
  try {
    // The size comes from the decoded image, because the picker may report 0.
    original = await context.renderAsync();
    const scale = maxLongEdge / Math.max(original.width, original.height);
    if (scale < 1) {
      context.resize({
        width: Math.max(1, Math.round(original.width * scale)),
        height: Math.max(1, Math.round(original.height * scale)),
      });
      resized = await context.renderAsync();
    }
    const image = resized ?? original;
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    // The garbage collector does not see the size of native bitmaps.
    resized?.release();
    original?.release();
    context.release();
  }
}
