import { useEffect, useState } from 'react';

/**
 * The text a moment later, so that a keystroke shows before a list redraws.
 * `useDeferredValue` cannot serve: FlashList breaks when a render is interrupted.
 */
export function useLagging(text: string): string {
  const [lagging, setLagging] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setLagging(text), 0);
    return () => clearTimeout(timer);
  }, [text]);
  return lagging;
}
