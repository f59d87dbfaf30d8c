import {
  createFakePhotos,
  type FakePhotos,
  type PhotoFiles,
  type SamplePhoto,
} from '../photos.fake';
import { drawLandscape } from './drawLandscape';

const KEY_PREFIX = 'preview-photo/';
const LANDSCAPE_SIZE = { width: 960, height: 720 };
const PORTRAIT_SIZE = { width: 720, height: 960 };
const THUMBNAIL_SCALE = 1 / 3;

const localStorageFiles: PhotoFiles = {
  get: (fileName) => localStorage.getItem(KEY_PREFIX + fileName) ?? undefined,
  set: (fileName, base64) => localStorage.setItem(KEY_PREFIX + fileName, base64),
  delete: (fileName) => localStorage.removeItem(KEY_PREFIX + fileName),
  keys: () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(KEY_PREFIX))
      .map((key) => key.slice(KEY_PREFIX.length)),
};

function drawSample(index: number): SamplePhoto {
  const { width, height } = index % 3 === 2 ? PORTRAIT_SIZE : LANDSCAPE_SIZE;
  return {
    photo: { id: crypto.randomUUID(), width, height },
    base64: {
      full: drawLandscape(index, width, height),
      thumbnail: drawLandscape(index, width * THUMBNAIL_SCALE, height * THUMBNAIL_SCALE),
    },
  };
}

/** Keeps the photos in localStorage, whose quota holds about 130 of them. */
export function createBrowserPhotos(): FakePhotos {
  let nextIndex = 0;
  return createFakePhotos(localStorageFiles, () => drawSample(nextIndex++));
}
