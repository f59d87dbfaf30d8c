import { strFromU8 } from 'fflate';
import { getNightImages, SCENES } from '../../content/images';
import { NIGHT_NUMBERS } from '../../domain/season';
import type { FileSystem } from '../../services/fileSystem';
import type { Photos } from '../../services/photos';
import { fontFamilies } from '../../theme';
import { fontAssets } from '../../theme/fontAssets';
import type { CyclePdfAssets, PdfAssets, PrintPhotos } from './pdfAssets';

type AssetReader = Pick<FileSystem, 'readAssetAsBase64'>;
type PhotoReader = Pick<Photos, 'readBase64ForPrint' | 'readBytes'>;

interface PhotoLoadOptions {
  signal: AbortSignal;
  /** Called before each photo, with its position counted from 1. */
  onProgress(photoNumber: number, photoCount: number): void;
}

/** Beyond this count all photos are printed from their thumbnails, at a quarter of the size. */
export const MAX_LARGE_PHOTO_COUNT = 48;

/**
 * The base64 characters of all photos together. The print service takes the markup as one string
 * and copies it several times, so this bounds the memory of an export.
 */
export const PHOTO_SIZE_BUDGET = 16_000_000;

async function readPhoto(
  photos: PhotoReader,
  photoId: string,
  size: PrintPhotos['size'],
): Promise<string> {
  if (size === 'large') return photos.readBase64ForPrint(photoId);
  const isLatin1 = true;
  return btoa(strFromU8(await photos.readBytes(photoId, 'thumbnail'), isLatin1));
}

/** Reads one photo at a time, so that at most one decoded bitmap exists. */
export async function loadPrintPhotos(
  photos: PhotoReader,
  photoIds: readonly string[],
  { signal, onProgress }: PhotoLoadOptions,
): Promise<PrintPhotos> {
  const size = photoIds.length > MAX_LARGE_PHOTO_COUNT ? 'small' : 'large';
  const base64ById = new Map<string, string>();
  let totalSize = 0;
  for (const [index, photoId] of photoIds.entries()) {
    if (signal.aborted) throw new Error('loadPrintPhotos was aborted through signal.');
    onProgress(index + 1, photoIds.length);
    // One unreadable photo must not cost the user the export. The markup names the gap.
    const base64 = await readPhoto(photos, photoId, size).catch(() => null);
    if (base64 === null) continue;
    totalSize += base64.length;
    if (totalSize > PHOTO_SIZE_BUDGET) break;
    base64ById.set(photoId, base64);
  }
  return { size, base64ById };
}

export async function loadPdfAssets(
  fileSystem: AssetReader,
  nights: readonly number[],
): Promise<PdfAssets> {
  const nightImages = new Map<number, string>();
  for (const night of nights) {
    nightImages.set(night, await fileSystem.readAssetAsBase64(getNightImages(night).scene));
  }
  const fonts = {
    sans: await fileSystem.readAssetAsBase64(fontAssets[fontFamilies.regular]),
    serif: await fileSystem.readAssetAsBase64(fontAssets[fontFamilies.serif]),
  };
  return { fonts, nightImages };
}

export async function loadCyclePdfAssets(
  { fileSystem, photos }: { fileSystem: AssetReader; photos: PhotoReader },
  photoIds: readonly string[],
  options: PhotoLoadOptions,
): Promise<CyclePdfAssets> {
  return {
    ...(await loadPdfAssets(fileSystem, NIGHT_NUMBERS)),
    coverImage: await fileSystem.readAssetAsBase64(SCENES.onboarding),
    photos: await loadPrintPhotos(photos, photoIds, options),
  };
}
