import type { AccessContext } from '../domain/access';
import { useNow } from './useNow';
import { useSetting } from './useSettings';

export function useAccessContext(): AccessContext {
  return { now: useNow(), unlocked: useSetting('unlocked') };
}
