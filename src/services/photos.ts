import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import type { Photo } from '../types/photo';
import { deleteIfExists, ensureDirectory } from './deviceFiles';
import { getPhotoFileName, PHOTO_VARIANTS, type PhotoVariant } from './fileNames';
import { encodeJpeg } from './jpegEncoding';

export type PhotoSource = 'library' | 'camera';

export type PhotoPickResult =
  | { status: 'denied' }
  | { status: 'cancelled' }
  | {
      status: 'picked';
      photos: Photo[];
      /** Selected beyond the limit. */
      skippedCount: number;
      /** Could not be decoded or stored. */
      failedCount: number;
    };

/** A photo is two JPEG files, one for each variant. A backup holds both. */
export interface Photos {
  /** Asks for permission and stores at most `limit` photos. Rejects if the picker fails. */
  pick(source: PhotoSource, limit: number): Promise<PhotoPickResult>;
  /** Never store the result: the document directory's path changes between iOS updates. */
  getUri(photoId: string, variant: PhotoVariant): string;
  /** Deletes both variants and ignores missing files. */
  remove(photoIds: readonly string[]): Promise<void>;
  exists(photoId: string, variant: PhotoVariant): boolean;
  readBytes(photoId: string, variant: PhotoVariant): Promise<Uint8Array>;
  /** An interruption leaves no incomplete file under the photo's name. */
  writeBytes(photoId: string, variant: PhotoVariant, bytes: Uint8Array): Promise<void>;
  /** A downscaled JPEG, without a `data:` prefix. Rejects for a missing or unreadable photo. */
  readBase64ForPrint(photoId: string): Promise<string>;
}

const MAX_LONG_EDGE = { full: 1600, thumbnail: 400, print: 800 };
const IOS_PICKER_DISMISSAL_MS = 700;

function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'photos');
}

function getPhotoFile(photoId: string, variant: PhotoVariant): File {
  return new File(getPhotoDirectory(), getPhotoFileName(photoId, variant));
}

function deletePhoto(photoId: string): void {
  PHOTO_VARIANTS.forEach((variant) => deleteIfExists(getPhotoFile(photoId, variant)));
}

function discardCacheFile(uri: string): void {
  try {
    deleteIfExists(new File(uri));
  } catch {
    // The system empties the cache itself, so this failure must not cost the user a photo.
  }
}

async function storeVariant(sourceUri: string, id: string, variant: PhotoVariant): Promise<Photo> {
  const { uri, width, height } = await encodeJpeg(sourceUri, MAX_LONG_EDGE[variant]);
  try {
    ensureDirectory(getPhotoDirectory());
    await new File(uri).move(getPhotoFile(id, variant));
    return { id, width, height };
  } finally {
    discardCacheFile(uri);
  }
}

/** Returns null, and leaves no file, if the image cannot be decoded or stored. */
async function importPhoto(sourceUri: string): Promise<Photo | null> {
  const id = randomUUID();
  try {
    const photo = await storeVariant(sourceUri, id, 'full');
    await storeVariant(getPhotoFile(id, 'full').uri, id, 'thumbnail');
    return photo;
  } catch {
    deletePhoto(id);
    return null;
  }
}

function launchPicker(source: PhotoSource, limit: number): Promise<ImagePickerResult> {
  if (source === 'camera') return launchCameraAsync({ mediaTypes: 'images' });
  return launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
  });
}

/**
 * On iOS, expo-image-picker settles before its dismissal ends. Closing the presenting modal
 * earlier would leave an empty modal that takes all touches.
 */
async function waitForPickerDismissal(): Promise<void> {
  if (Platform.OS !== 'ios') return;
  await new Promise((resolve) => setTimeout(resolve, IOS_PICKER_DISMISSAL_MS));
}

export function createDevicePhotos(): Photos {
  return {
    async pick(source, limit) {
      const permission = await (source === 'camera'
        ? requestCameraPermissionsAsync()
        : requestMediaLibraryPermissionsAsync());
      if (!permission.granted) return { status: 'denied' };

      const result = await launchPicker(source, limit).finally(waitForPickerDismissal);
      if (result.canceled) return { status: 'cancelled' };

      // Android may ignore selectionLimit.
      const acceptedAssets = result.assets.slice(0, limit);
      const photos: Photo[] = [];
      try {
        // One at a time: a decoded 48-megapixel photo takes about 200 MB.
        for (const asset of acceptedAssets) {
          const photo = await importPhoto(asset.uri);
          if (photo) photos.push(photo);
        }
      } finally {
        // The picker's copies still hold the location data.
        result.assets.forEach((asset) => discardCacheFile(asset.uri));
      }
      return {
        status: 'picked',
        photos,
        skippedCount: result.assets.length - acceptedAssets.length,
        failedCount: acceptedAssets.length - photos.length,
      };
    },

    getUri: (photoId, variant) => getPhotoFile(photoId, variant).uri,

    async remove(photoIds) {
      photoIds.forEach(deletePhoto);
    },

    exists: (photoId, variant) => getPhotoFile(photoId, variant).exists,

    async readBytes(photoId, variant) {
      return getPhotoFile(photoId, variant).bytes();
    },

    async writeBytes(photoId, variant, bytes) {
      const destination = getPhotoFile(photoId, variant);
      // Within one directory a move is a rename, which is atomic.
      const partialUri = `${destination.uri}.partial`;
      ensureDirectory(getPhotoDirectory());
      try {
        const partialFile = new File(partialUri);
        partialFile.write(bytes);
        await partialFile.move(destination, { overwrite: true });
      } finally {
        // A moved File points to its destination, so the partial file is addressed anew.
        deleteIfExists(new File(partialUri));
      }
    },

    async readBase64ForPrint(photoId) {
      const { uri } = await encodeJpeg(getPhotoFile(photoId, 'full').uri, MAX_LONG_EDGE.print);
      try {
        return await new File(uri).base64();
      } finally {
        discardCacheFile(uri);
      }
    },
  };
}
