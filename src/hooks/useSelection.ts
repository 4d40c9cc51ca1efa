import { useCallback, useState } from 'react';

export type Selection<Key = string> = ReturnType<typeof useSelection<Key>>;

/** Which rows of a list are ticked. */
export function useSelection<Key = string>(initial?: () => Iterable<Key>) {
  const [keys, setKeys] = useState<ReadonlySet<Key>>(
    () => new Set(initial?.()),
  );

  const setMany = useCallback((changed: Iterable<Key>, selected?: boolean) => {
    setKeys(current => {
      const next = new Set(current);
      for (const key of changed) {
        if (selected ?? !current.has(key)) next.add(key);
        else next.delete(key);
      }
      return next;
    });
  }, []);
  const toggle = useCallback((key: Key) => setMany([key]), [setMany]);

  return { keys, toggle, setMany };
}
