import { useCallback, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import type { Contact } from '../../../domain/contact/types';
import { applyFilters, type Filters } from '../../../domain/listing/filters';
import { useCore } from '../../../hooks/useCore';
import { useToday } from '../../../hooks/useToday';
import { createdAt } from '../../../repositories/firstSeen';

export type Filtering = ReturnType<typeof useFiltering>;

/** The chosen filters, and who passes them. */
export function useFiltering(contacts: readonly Contact[]) {
  const [filters, setFilters] = useState<Filters>({});
  const firstSeen = useStore(useCore().firstSeen);
  const now = useToday();

  const change = useCallback(
    (changes: Filters) => setFilters(chosen => ({ ...chosen, ...changes })),
    [],
  );

  /** Who would pass after these changes. */
  const preview = useCallback(
    (changes?: Filters) =>
      applyFilters(
        contacts,
        { ...filters, ...changes },
        { now, createdAt: ({ id }) => createdAt(firstSeen, id) },
      ),
    [contacts, filters, firstSeen, now],
  );

  return useMemo(
    () => ({
      filters,
      preview,
      passed: preview(),
      isActive: Object.values(filters).some(Boolean),
      change,
      clear: () => setFilters({}),
    }),
    [change, filters, preview],
  );
}
