import type { RefObject } from 'react';
import type { View } from 'react-native';
import Toast from 'react-native-toast-message';
import { useServices } from '../contexts/AppContext';
import { useFileShare } from './useFileShare';

interface ImageShareOptions {
  /** In pixels, with the view's aspect ratio. */
  width: number;
  height: number;
  /** Without an extension: the image is a JPEG. */
  baseName: string;
  /** The title of the share sheet. */
  title: string;
}

interface ImageShare {
  isSharing: boolean;
  /**
   * The view needs `collapsable={false}` and an opaque background, and its images must have
   * loaded. Never rejects: a failure shows a toast.
   */
  shareImage(viewRef: RefObject<View | null>, options: ImageShareOptions): Promise<void>;
}

const ERROR_TEXT = 'Das Bild ließ sich nicht teilen. Versuch es noch einmal.';

export function useImageShare(): ImageShare {
  const { fileSystem, viewCapture } = useServices();
  const { isSharing, shareFile } = useFileShare();
  return {
    isSharing,
    shareImage: (viewRef, { width, height, baseName, title }) =>
      shareFile({
        mimeType: 'image/jpeg',
        title,
        async createFile() {
          const uri = await viewCapture.captureView(viewRef, { width, height, format: 'jpg' });
          return fileSystem.moveToTemporary(uri, `${baseName}.jpg`);
        },
        onError: () => Toast.show({ type: 'error', text1: ERROR_TEXT }),
      }),
  };
}
