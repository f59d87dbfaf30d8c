export type SaveState = 'saved' | 'saving' | 'failing';

export interface WriteQueue {
  /** `write` must store the complete value of `key`, since it may replace a waiting write. */
  enqueue(key: string, write: () => Promise<void>): void;
  /** Resolves once every write has succeeded, however many retries that takes. */
  waitUntilSaved(): Promise<void>;
  /** Skips the delay before the next retry. */
  retryNow(): void;
}

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/**
 * Runs writes strictly in order and retries a failed one before any later one. Storage therefore
 * always holds a state that the app has passed through, wherever the app is interrupted.
 */
export function createWriteQueue(onStateChange: (state: SaveState) => void): WriteQueue {
  const jobs: { key: string; write: () => Promise<void> }[] = [];
  const savedListeners: (() => void)[] = [];
  let isWriting = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function processJobs(): Promise<void> {
    if (isWriting || jobs.length === 0) return;
    clearTimeout(retryTimer);
    isWriting = true;
    try {
      for (let job = jobs[0]; job; job = jobs[0]) {
        await job.write();
        jobs.shift();
        failureCount = 0;
      }
    } catch {
      scheduleRetry();
    }
    isWriting = false;
    if (jobs.length > 0) return;
    // The listeners go first, because `onStateChange` may enqueue a write and wait for it.
    savedListeners.splice(0).forEach((listener) => listener());
    onStateChange('saved');
  }

  function scheduleRetry(): void {
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
    failureCount += 1;
    retryTimer = setTimeout(() => void processJobs(), delayMs);
    onStateChange('failing');
  }

  return {
    enqueue(key, write) {
      // Only the last job may be replaced: replacing an earlier one would reorder the writes.
      const isLastJobRunning = isWriting && jobs.length === 1;
      if (jobs.at(-1)?.key === key && !isLastJobRunning) jobs.pop();
      jobs.push({ key, write });
      if (failureCount === 0) onStateChange('saving');
      void processJobs();
    },
    waitUntilSaved: () =>
      new Promise((resolve) => (jobs.length === 0 ? resolve() : savedListeners.push(resolve))),
    retryNow: () => void processJobs(),
  };
}
