import { useEffect, useRef, useState } from 'react';
import { useServices, useStores } from '../contexts/AppContext';
import type { ShareOptions } from '../services/sharing';

export interface FileShareRequest extends ShareOptions {
  /** Writes a temporary file and returns its URI. `signal` aborts when the component unmounts. */
  createFile(signal: AbortSignal): Promise<string>;
  /** Not called when the user cancels the share sheet. */
  onError(): void;
}

interface FileShare {
  isSharing: boolean;
  /** Never rejects. A call is ignored while another one is running. */
  shareFile(request: FileShareRequest): Promise<void>;
}

/** Creates a file and opens the share sheet for it, unless the user has left in the meantime. */
export function useFileShare(): FileShare {
  const { fileSystem, sharing } = useServices();
  const { temporaryFiles } = useStores();
  const [isSharing, setIsSharing] = useState(false);
  const runningShare = useRef<AbortController | null>(null);
  useEffect(() => () => runningShare.current?.abort(), []);

  async function shareFile({ createFile, onError, ...options }: FileShareRequest): Promise<void> {
    if (runningShare.current) return;
    runningShare.current = new AbortController();
    const { signal } = runningShare.current;
    setIsSharing(true);
    try {
      await temporaryFiles.runExport(fileSystem, async () => {
        const uri = await createFile(signal);
        if (!signal.aborted) await sharing.shareFile(uri, options);
      });
    } catch {
      if (!signal.aborted) onError();
    } finally {
      runningShare.current = null;
      setIsSharing(false);
    }
  }

  return { isSharing, shareFile };
}
