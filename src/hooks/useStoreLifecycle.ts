import { useStores } from '../contexts/AppContext';
import { useAppStateChange } from './useAppStateChange';
import { useClockTicks } from './useClockTicks';

const MINUTE_MS = 60_000;

/** Keeps the stores' time current, and saves typed text before the system may end the app. */
export function useStoreLifecycle(): void {
  const { time, pendingEdits, writeQueue } = useStores();
  useClockTicks(MINUTE_MS, () => time.getState().refresh());
  useAppStateChange((status) => {
    if (status !== 'active') pendingEdits.flushAll();
    writeQueue.retryNow();
  });
}
