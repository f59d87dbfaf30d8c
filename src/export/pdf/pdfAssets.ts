/** Everything that the markup inlines, each as base64. */
export interface PdfAssets {
  fonts: { sans: string; serif: string };
  /** WebP, by night number. */
  nightImages: ReadonlyMap<number, string>;
}

export interface PrintPhotos {
  size: 'large' | 'small';
  /** JPEG, by photo id. A photo that is unreadable or beyond the size budget is absent. */
  base64ById: ReadonlyMap<string, string>;
}

export interface CyclePdfAssets extends PdfAssets {
  /** WebP. */
  coverImage: string;
  photos: PrintPhotos;
}
