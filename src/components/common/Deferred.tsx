import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

/**
 * Mounts `children` after their parent, in a render that React splits into short tasks. A
 * navigation or a store update would render them in one task.
 */
export function Deferred({ children }: PropsWithChildren): ReactNode {
  const isParentMounted = useDeferredValue(true, false);
  return isParentMounted ? children : null;
}
