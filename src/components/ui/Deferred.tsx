import { useDeferredValue, type ReactNode } from 'react';

/** First draws its children after what is around it, in slices that let touches through. */
export function Deferred({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) && children;
}
