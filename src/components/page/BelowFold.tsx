import { useDeferredValue, type ReactNode } from 'react';

/** Mounts in the background, so that the first screenful is painted without waiting for it. */
export function BelowFold({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) && children;
}
