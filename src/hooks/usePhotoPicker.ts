import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';
import { useServices } from '../contexts/AppContext';
import { formatCount } from '../domain/text';
import type { PhotoPickResult, PhotoSource } from '../services/photos';
import type { Photo } from '../types/photo';

interface PhotoPickerOptions {
  /** How many more photos fit. */
  remainingCount: number;
  /** The sentence that names the limit, for a user who has reached or exceeded it. */
  limitMessage: string;
  /**
   * Must store every photo or delete its files. It also runs after the screen has closed, so it
   * should read the stores and not the state of a render.
   */
  onPicked(photos: Photo[]): void;
}

export interface PhotoPicker {
  isDialogOpen: boolean;
  /** The source whose picker is open or whose photos are being stored. */
  busySource: PhotoSource | null;
  /** The source whose permission the last attempt was refused. */
  deniedSource: PhotoSource | null;
  openDialog(): void;
  closeDialog(): void;
  pickPhotos(source: PhotoSource): Promise<void>;
}

function reportOmittedPhotos(
  { skippedCount, failedCount }: Extract<PhotoPickResult, { status: 'picked' }>,
  limitMessage: string,
): void {
  const sentences = [
    skippedCount > 0 &&
      `${limitMessage} ${formatCount(skippedCount, 'Foto wurde', 'Fotos wurden')} nicht übernommen.`,
    failedCount > 0 &&
      `${formatCount(failedCount, 'Foto ließ', 'Fotos ließen')} sich nicht lesen oder speichern.`,
  ].filter(Boolean);
  if (sentences.length === 0) return;
  Toast.show({ type: failedCount > 0 ? 'error' : 'info', text1: sentences.join(' ') });
}

/** The state behind `PhotoSourceDialog` and `PhotoDeniedNotice`. */
export function usePhotoPicker({
  remainingCount,
  limitMessage,
  onPicked,
}: PhotoPickerOptions): PhotoPicker {
  const { photos } = useServices();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [busySource, setBusySource] = useState<PhotoSource | null>(null);
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);
  // A second tap can arrive before `busySource` has been rendered.
  const isPicking = useRef(false);

  function openDialog(): void {
    if (remainingCount <= 0) {
      Toast.show({ type: 'info', text1: limitMessage });
      return;
    }
    Keyboard.dismiss();
    setIsDialogOpen(true);
  }

  async function pickPhotos(source: PhotoSource): Promise<void> {
    if (isPicking.current) return;
    isPicking.current = true;
    setBusySource(source);
    const result = await photos.pick(source, remainingCount).catch(() => null);
    isPicking.current = false;
    setBusySource(null);
    // The dialog closes only now: iOS dismisses a picker together with the modal that presents it.
    setIsDialogOpen(false);
    setDeniedSource(result?.status === 'denied' ? source : null);

    if (result === null) {
      Toast.show({
        type: 'error',
        text1: 'Das Foto ließ sich nicht hinzufügen. Versuch es noch einmal.',
      });
    } else if (result.status === 'picked') {
      if (result.photos.length > 0) onPicked(result.photos);
      reportOmittedPhotos(result, limitMessage);
    }
  }

  return {
    isDialogOpen,
    busySource,
    deniedSource,
    openDialog,
    closeDialog: () => setIsDialogOpen(false),
    pickPhotos,
  };
}
