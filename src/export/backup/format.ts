import * as v from 'valibot';
import { listPhotoIds } from '../../domain/backupData';
import { getPhotoFileName, PHOTO_VARIANTS, type PhotoVariant } from '../../services/fileNames';
import type { BackupData } from '../../types/backup';
import { instantSchema } from '../../types/record';

export const MANIFEST_PATH = 'zwoelfnacht.json';

/** The part of the manifest that no later version may change. */
export const manifestHeaderSchema = v.object({
  /** The storage format version of the JSON entries. */
  version: v.pipe(v.number(), v.integer(), v.minValue(1)),
});

export const manifestSchema = v.object({
  ...manifestHeaderSchema.entries,
  createdAt: instantSchema,
  /** Set if the backup holds a single year. */
  year: v.nullable(v.number()),
  partitionNames: v.array(v.string()),
  /** Photo files that records name, but that could not be read on the device. */
  missingPhotoPaths: v.array(v.string()),
  /** Stored values that could not be read on the device. */
  unreadableValueCount: v.number(),
});

export type Manifest = v.InferOutput<typeof manifestSchema>;

export interface PhotoFile {
  photoId: string;
  variant: PhotoVariant;
  /** The path within the archive. */
  path: string;
}

export function getPartitionPath(partitionName: string): string {
  return `data/${partitionName}.json`;
}

/** Paths derive from validated photo ids, never from the names in an archive. */
export function listPhotoFiles(data: BackupData): PhotoFile[] {
  return listPhotoIds(data).flatMap((photoId) =>
    PHOTO_VARIANTS.map((variant) => ({
      photoId,
      variant,
      path: `photos/${getPhotoFileName(photoId, variant)}`,
    })),
  );
}

export function countMissingPhotos({ missingPhotoPaths }: Manifest): number {
  return new Set(missingPhotoPaths.map((path) => path.split('.')[0])).size;
}
