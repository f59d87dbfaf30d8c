import { useCallback, useEffect, useRef } from 'react';
import { useStores } from '../contexts/AppContext';

export const AUTOSAVE_DELAY_MS = 600;

interface Autosave {
  /** Runs `save` after a pause in typing, in place of any earlier one. */
  schedule(save: () => void): void;
  /** Runs the scheduled save now. */
  flush(): void;
}

/** A debounced save that also runs on unmount, on navigation and when the app stops being active. */
export function useAutosave(): Autosave {
  const { pendingEdits } = useStores();
  const pending = useRef<{ save: () => void; timer: ReturnType<typeof setTimeout> }>(null);

  const flush = useCallback(() => {
    if (!pending.current) return;
    const { save, timer } = pending.current;
    pending.current = null;
    clearTimeout(timer);
    save();
  }, []);

  const schedule = useCallback(
    (save: () => void) => {
      clearTimeout(pending.current?.timer);
      pending.current = { save, timer: setTimeout(flush, AUTOSAVE_DELAY_MS) };
    },
    [flush],
  );

  useEffect(() => {
    const unregister = pendingEdits.register(flush);
    return () => {
      unregister();
      flush();
    };
  }, [pendingEdits, flush]);

  return { schedule, flush };
}
