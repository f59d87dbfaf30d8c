import { Children, type ReactNode, useDeferredValue } from 'react';

interface DeferredChildrenProps {
  /** How many children fill the first viewport. */
  initialCount: number;
  children: ReactNode;
}

/**
 * Shows its first children at once. React mounts the others in the background, where input can
 * interrupt it, so a long page opens as quickly as a short one.
 */
export function DeferredChildren({ initialCount, children }: DeferredChildrenProps): ReactNode {
  const count = useDeferredValue(Infinity, initialCount);
  return Children.toArray(children).slice(0, count);
}
