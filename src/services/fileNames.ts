import * as v from 'valibot';
import { photoSchema } from '../types/photo';

export const PHOTO_VARIANTS = ['full', 'thumbnail'] as const;

export type PhotoVariant = (typeof PHOTO_VARIANTS)[number];

export function assertPlainFileName(fileName: string): void {
  if (!/^[^./\\][^/\\]*$/.test(fileName)) {
    throw new Error(`fileName "${fileName}" is empty, starts with a dot or contains a separator.`);
  }
}

/** Throws for an id that could name a path. An id has no dot, so two photos share no name. */
export function getPhotoFileName(photoId: string, variant: PhotoVariant): string {
  if (!v.is(photoSchema.entries.id, photoId)) {
    throw new Error(`photoId "${photoId}" must consist of letters, digits, "_" and "-".`);
  }
  return variant === 'full' ? `${photoId}.jpg` : `${photoId}.thumbnail.jpg`;
}
