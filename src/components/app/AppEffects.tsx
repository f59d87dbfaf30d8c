import { useStoreLifecycle } from '../../hooks/useStoreLifecycle';

/** Runs what belongs to no screen. It renders nothing, so its updates re-render nothing else. */
export function AppEffects(): null {
  useStoreLifecycle();
  return null;
}
