import {
  type RefObject,
  useCallback,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useState,
} from 'react';
import type { View } from 'react-native';
import Toast from 'react-native-toast-message';
import { BOARD_SIZE } from '../domain/boardGeometry';
import { useImageShare } from './useImageShare';

/** Each image on the canvas reports `true` when it mounts, and `false` once shown or unmounted. */
export type ImageLoadListener = (imageId: string, isLoading: boolean) => void;

interface BoardShare {
  /** True from the request until the share sheet has closed. */
  isSharing: boolean;
  requestShare(): void;
  onImageLoadChange: ImageLoadListener;
}

const PIXELS_PER_UNIT = 4;
export const IMAGE_LOAD_TIMEOUT_MS = 15_000;

const SHARE_OPTIONS = {
  width: BOARD_SIZE.width * PIXELS_PER_UNIT,
  height: BOARD_SIZE.height * PIXELS_PER_UNIT,
  baseName: 'Zwoelfnacht-Visionboard',
  title: 'Visionboard teilen',
};

/** Shares the canvas as an image, once all of its images show. */
export function useBoardShare(canvasRef: RefObject<View | null>): BoardShare {
  const { shareImage } = useImageShare();
  const [status, setStatus] = useState<'idle' | 'waiting' | 'sharing'>('idle');
  const [loadingIds, setLoadingIds] = useState<readonly string[]>([]);
  const areImagesLoaded = loadingIds.length === 0;

  const onImageLoadChange = useCallback<ImageLoadListener>((imageId, isLoading) => {
    setLoadingIds((ids) => (isLoading ? [...ids, imageId] : ids.filter((id) => id !== imageId)));
  }, []);

  const shareCanvas = useEffectEvent(async () => {
    setStatus('sharing');
    await shareImage(canvasRef, SHARE_OPTIONS);
    setStatus('idle');
  });

  useEffect(() => {
    if (status !== 'waiting') return undefined;
    if (areImagesLoaded) {
      // The native view drops the selection frame with the next frame.
      const frame = requestAnimationFrame(() => void shareCanvas());
      return () => cancelAnimationFrame(frame);
    }
    const timer = setTimeout(() => {
      setStatus('idle');
      Toast.show({
        type: 'error',
        text1: 'Die Bilder sind noch nicht geladen. Versuch es noch einmal.',
      });
    }, IMAGE_LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status, areImagesLoaded]);

  return {
    isSharing: status !== 'idle',
    requestShare: () => setStatus('waiting'),
    onImageLoadChange,
  };
}

/** Reports `imageId` as loading. Returns the handler for the end of the load. */
export function useImageLoadReport(imageId: string, listener: ImageLoadListener): () => void {
  // A cached image can finish loading before a passive effect has run.
  useLayoutEffect(() => {
    listener(imageId, true);
    return () => listener(imageId, false);
  }, [imageId, listener]);
  return () => listener(imageId, false);
}
