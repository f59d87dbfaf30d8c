import { getPhotoFileName, PHOTO_VARIANTS, type PhotoVariant } from '../src/services/fileNames';
import type { Photos } from '../src/services/photos';
import type { Photo } from '../src/types/photo';
import { decodeBase64, encodeBase64 } from './base64';
import { createSampleJpeg, SAMPLE_JPEG_SIZE } from './sampleJpeg';

/** Base64 contents by file name. A Map is one. */
export interface PhotoFiles {
  get(fileName: string): string | undefined;
  set(fileName: string, base64: string): void;
  delete(fileName: string): void;
  keys(): Iterable<string>;
}

export interface SamplePhoto {
  photo: Photo;
  base64: Record<PhotoVariant, string>;
}

export interface FakePhotos extends Photos {
  files: PhotoFiles;
  permission: 'granted' | 'denied';
  /** How many images the user selects in the library. 0 cancels the picker and the camera. */
  selectionCount: number;
  /** How many of the accepted images cannot be decoded. */
  unreadableCount: number;
  /** Makes `pick`, `writeBytes` and `remove` reject. */
  shouldFail: boolean;
  /** Stores a new photo without the picker. */
  createSamplePhoto(): Photo;
  /** The ids that have at least one file. */
  getStoredIds(): string[];
}

// Counted across instances, so that two fake devices never share an id.
let sampleCount = 0;

function createSmallSample(): SamplePhoto {
  sampleCount += 1;
  const id = `sample-${sampleCount}`;
  return {
    photo: { id, ...SAMPLE_JPEG_SIZE },
    base64: {
      full: encodeBase64(createSampleJpeg(id)),
      thumbnail: encodeBase64(createSampleJpeg(`${id} thumbnail`)),
    },
  };
}

export function createFakePhotos(
  files: PhotoFiles = new Map<string, string>(),
  createSample: () => SamplePhoto = createSmallSample,
): FakePhotos {
  function assertWorking(): void {
    if (fake.shouldFail) throw new Error('The photo operation failed because shouldFail is true.');
  }

  function findBase64(photoId: string, variant: PhotoVariant): string | undefined {
    return files.get(getPhotoFileName(photoId, variant));
  }

  function readBase64(photoId: string, variant: PhotoVariant): string {
    const base64 = findBase64(photoId, variant);
    if (base64 === undefined) throw new Error(`photoId "${photoId}" has no ${variant} file.`);
    return base64;
  }

  const fake: FakePhotos = {
    files,
    permission: 'granted',
    selectionCount: 1,
    unreadableCount: 0,
    shouldFail: false,

    createSamplePhoto() {
      const { photo, base64 } = createSample();
      for (const variant of PHOTO_VARIANTS) {
        files.set(getPhotoFileName(photo.id, variant), base64[variant]);
      }
      return photo;
    },

    getStoredIds: () => [...new Set([...files.keys()].map((name) => name.replace(/\..*/, '')))],

    async pick(source, limit) {
      if (fake.permission === 'denied') return { status: 'denied' };
      assertWorking();
      if (fake.selectionCount === 0) return { status: 'cancelled' };
      const selectedCount = source === 'camera' ? 1 : fake.selectionCount;
      const acceptedCount = Math.min(selectedCount, limit);
      const failedCount = Math.min(fake.unreadableCount, acceptedCount);
      return {
        status: 'picked',
        photos: Array.from({ length: acceptedCount - failedCount }, fake.createSamplePhoto),
        skippedCount: selectedCount - acceptedCount,
        failedCount,
      };
    },

    // The empty image of a missing photo fails to load, as a missing file does.
    getUri: (photoId, variant) => `data:image/jpeg;base64,${findBase64(photoId, variant) ?? ''}`,

    async remove(photoIds) {
      assertWorking();
      for (const photoId of photoIds) {
        PHOTO_VARIANTS.forEach((variant) => files.delete(getPhotoFileName(photoId, variant)));
      }
    },

    exists: (photoId, variant) => findBase64(photoId, variant) !== undefined,

    readBytes: async (photoId, variant) => decodeBase64(readBase64(photoId, variant)),

    async writeBytes(photoId, variant, bytes) {
      assertWorking();
      files.set(getPhotoFileName(photoId, variant), encodeBase64(bytes));
    },

    readBase64ForPrint: async (photoId) => readBase64(photoId, 'full'),
  };
  return fake;
}
