import { useEffect, useMemo, useState } from 'react';

const AT_A_TIME = 2;

/** The first few items, then more at each turn, for a list that cannot recycle its rows. */
export function useFewAtATime<Item>(items: readonly Item[]): Item[] {
  const [limit, setLimit] = useState(AT_A_TIME);
  const hasMore = limit < items.length;
  useEffect(() => {
    if (!hasMore) return undefined;
    const turn = requestAnimationFrame(() => setLimit(limit + AT_A_TIME));
    return () => cancelAnimationFrame(turn);
  }, [hasMore, limit]);
  return useMemo(() => items.slice(0, limit), [items, limit]);
}
