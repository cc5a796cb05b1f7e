import { useDeferredValue, type ReactNode } from 'react';

/**
 * Mounts `children` in an interruptible render after the first frame, so that the tap that opens a
 * tab shows its header without waiting for its body.
 */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
