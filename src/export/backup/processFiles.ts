import { BackupError } from './backupError';

export interface TaskOptions {
  signal?: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress?(fraction: number): void;
}

const BYTES_PER_YIELD = 256 * 1024;
/** Opening a file takes time too, however small it is. */
const OVERHEAD_BYTES_PER_FILE = 4 * 1024;

/**
 * Runs `processFile`, which returns its byte count, on one file at a time. In between it frees the
 * JavaScript thread, reports progress and honours `signal`.
 */
export async function processFiles<File>(
  files: readonly File[],
  { signal, onProgress }: TaskOptions,
  processFile: (file: File) => number | Promise<number>,
): Promise<void> {
  let bytesSinceYield = 0;
  for (const [index, file] of files.entries()) {
    bytesSinceYield += OVERHEAD_BYTES_PER_FILE + (await processFile(file));
    if (bytesSinceYield >= BYTES_PER_YIELD) {
      bytesSinceYield = 0;
      onProgress?.((index + 1) / files.length);
      await new Promise((resolve) => setTimeout(resolve, 0));
    }
    if (signal?.aborted) throw new BackupError('cancelled', `Aborted after file ${index + 1}`);
  }
}

/** Maps the progress of one phase to the range from `start` to `end` of the whole task. */
export function scaleProgress(options: TaskOptions, start: number, end: number): TaskOptions {
  return {
    signal: options.signal,
    onProgress: (fraction) => options.onProgress?.(start + fraction * (end - start)),
  };
}
