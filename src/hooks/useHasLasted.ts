import { useEffect, useState } from 'react';

const NOTICEABLE_MS = 400;

/** True once a wait is long enough to show. A sign of a shorter one would only flash. */
export function useHasLasted() {
  const [hasLasted, setLasted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setLasted(true), NOTICEABLE_MS);
    return () => clearTimeout(timer);
  }, []);
  return hasLasted;
}
