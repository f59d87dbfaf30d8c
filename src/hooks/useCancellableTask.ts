import { useEffect, useRef, useState } from 'react';
import type { TaskOptions } from '../export/backup/processFiles';

export interface CancellableTask {
  /** From 0 to 100, or null while no task runs. */
  percent: number | null;
  /** Does nothing while another task runs. */
  run(task: (options: TaskOptions) => Promise<void>): Promise<void>;
  cancel(): void;
}

/** Runs one task at a time, and cancels it when the component unmounts. */
export function useCancellableTask(): CancellableTask {
  const [percent, setPercent] = useState<number | null>(null);
  const controller = useRef<AbortController>(null);
  useEffect(() => () => controller.current?.abort(), []);

  return {
    percent,
    async run(task) {
      if (controller.current) return;
      controller.current = new AbortController();
      setPercent(0);
      try {
        await task({
          signal: controller.current.signal,
          onProgress: (fraction) => setPercent(Math.floor(fraction * 100)),
        });
      } finally {
        controller.current = null;
        setPercent(null);
      }
    },
    cancel: () => controller.current?.abort(),
  };
}
