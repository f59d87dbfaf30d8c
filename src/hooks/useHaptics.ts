import { useCallback } from 'react';
import { useServices, useStores } from '../contexts/AppContext';
import type { HapticKind } from '../services/haptics';

/** Returns a function that plays a haptic unless the user has switched them off. */
export function useHaptics(): (kind: HapticKind) => void {
  const { haptics } = useServices();
  const { settings } = useStores();
  return useCallback(
    (kind) => {
      if (settings.getState().settings.haptics) haptics.play(kind);
    },
    [haptics, settings],
  );
}
