import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../contexts/AppContext';
import { useAppStateChange } from './useAppStateChange';

/**
 * Calls `onTick` at once, whenever the clock reaches a multiple of `intervalMs`, and on returning
 * to the foreground. An `intervalMs` of null pauses it.
 */
export function useClockTicks(intervalMs: number | null, onTick: (now: Date) => void): void {
  const { clock } = useServices();
  const handleTick = useEffectEvent(onTick);

  useEffect(() => {
    if (intervalMs === null) return undefined;
    let timer: ReturnType<typeof setTimeout>;
    const tick = (): void => {
      const now = clock.now();
      handleTick(now);
      timer = setTimeout(tick, intervalMs - (now.getTime() % intervalMs));
    };
    tick();
    return () => clearTimeout(timer);
  }, [clock, intervalMs]);

  useAppStateChange((status) => {
    if (status === 'active' && intervalMs !== null) onTick(clock.now());
  });
}
