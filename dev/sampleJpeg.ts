import { strToU8 } from 'fflate';
import { decodeBase64 } from './base64';

export const SAMPLE_JPEG_SIZE = { width: 32, height: 24 };

/** A moon on a blue ground. */
export const SAMPLE_JPEG_BASE64 =
  '/9j/2wBDABALDA4MChAODQ4SERATGCgaGBYWGDEjJR0oOjM9PDkzODdASFxOQERXRTc4UG1RV19iZ2hnPk1xeXBkeF' +
  'xlZ2P/2wBDARESEhgVGC8aGi9jQjhCY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2Nj' +
  'Y2NjY2P/wAARCAAYACADASIAAhEBAxEB/8QAFwABAQEBAAAAAAAAAAAAAAAAAAUDBv/EACAQAAEFAAEFAQAAAAAAAA' +
  'AAAAEAAgMEEQUGEhQxYSL/xAAXAQADAQAAAAAAAAAAAAAAAAAAAgME/8QAGhEBAQACAwAAAAAAAAAAAAAAABIBAhEh' +
  'Mf/aAAwDAQACEQMRAD8A5xERbElvienJuSq+QZmwsJIZ+e4uxS7lWSlakry53xnDno/VU4nqObjavjmFszASWa7C3V' +
  'LuWpLlqSxNnfIdOeh8UtbrNeGzPHTBERVKIiID/9k=';

const START_MARKER_LENGTH = 2;
const COMMENT_MARKER = [0xff, 0xfe];

/** A valid JPEG whose bytes differ for each `label` (at most 253 bytes), held in a comment. */
export function createSampleJpeg(label: string): Uint8Array {
  const image = decodeBase64(SAMPLE_JPEG_BASE64);
  const comment = strToU8(label);
  // The big-endian length counts its own two bytes.
  const segmentLength = [0, comment.length + 2];
  return Uint8Array.from([
    ...image.subarray(0, START_MARKER_LENGTH),
    ...COMMENT_MARKER,
    ...segmentLength,
    ...comment,
    ...image.subarray(START_MARKER_LENGTH),
  ]);
}
