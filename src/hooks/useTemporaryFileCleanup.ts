import { useEffect } from 'react';
import { useServices } from '../contexts/AppContext';

/** Removes the file that was shared before the last exit. Mount it once, at start-up. */
export function useTemporaryFileCleanup(): void {
  const { fileSystem } = useServices();
  useEffect(() => {
    // The system empties the cache itself, and the next share tries again.
    fileSystem.clearTemporaryFiles().catch(() => undefined);
  }, [fileSystem]);
}
