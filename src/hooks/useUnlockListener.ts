import { useEffect, useEffectEvent } from 'react';
import { useStores } from '../contexts/AppContext';

/** Calls `listener` when the setting `unlocked` changes to true. */
export function useUnlockListener(listener: () => void): void {
  const store = useStores().settings;
  const handleUnlock = useEffectEvent(listener);
  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        if (state.settings.unlocked && !previousState.settings.unlocked) handleUnlock();
      }),
    [store],
  );
}
