import { useCallback, useState } from 'react';
import { useStores } from '../contexts/AppContext';
import { waitForWriteAttempt } from '../stores/storageStatusStore';
import type { ReleaseMode } from '../types/cycle';
import { useCycleActions } from './useCycles';
import { useHaptics } from './useHaptics';

type ReleasePhase = 'idle' | 'storing' | ReleaseMode | 'done';

export interface WishRelease {
  /** `tear` and `burn` last while their animation runs. */
  phase: ReleasePhase;
  release(mode: ReleaseMode): void;
  finish(): void;
}

/** Stores the release first and animates afterwards, so an interruption cannot undo it. */
export function useWishRelease(year: number, night: number): WishRelease {
  const { storageStatus } = useStores();
  const actions = useCycleActions(year);
  const playHaptic = useHaptics();
  const [phase, setPhase] = useState<ReleasePhase>('idle');

  const release = useCallback(
    (mode: ReleaseMode) => {
      if (!actions.releaseWish(night, mode)) return;
      setPhase('storing');
      void waitForWriteAttempt(storageStatus).then(() => {
        playHaptic('heavy');
        setPhase(mode);
      });
    },
    [actions, night, storageStatus, playHaptic],
  );
  const finish = useCallback(() => setPhase('done'), []);

  return { phase, release, finish };
}
