import type { FileSystem } from '../services/fileSystem';

/** Decides when the files of earlier exports can be deleted. */
export interface TemporaryFiles {
  /** Keeps all temporary files until the returned function is called. */
  retain(): () => void;
  /**
   * Runs `createAndShare`, and retains the files meanwhile. On Android the receiving app reads a
   * file after the share sheet has closed, so an export deletes earlier files instead of its own.
   */
  runExport(
    fileSystem: Pick<FileSystem, 'clearTemporaryFiles'>,
    createAndShare: () => Promise<void>,
  ): Promise<void>;
}

export function createTemporaryFiles(): TemporaryFiles {
  let retainCount = 0;

  function retain(): () => void {
    retainCount += 1;
    return () => {
      retainCount -= 1;
    };
  }

  return {
    retain,
    async runExport(fileSystem, createAndShare) {
      const canClear = retainCount === 0;
      const release = retain();
      try {
        if (canClear) await fileSystem.clearTemporaryFiles();
        await createAndShare();
      } finally {
        release();
      }
    },
  };
}
