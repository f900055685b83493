import { type ReactNode, useDeferredValue } from 'react';

/** Updates its children at a lower priority, which keeps them out of the frame of a new shot. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children);
}
