import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useBook, useCore } from './useCore';
import { useLocale } from './useLocale';

/** Every group by name, with those of its members who are on the phone. */
export function useGroups() {
  const groups = useStore(useCore().groups);
  const byId = useBook(book => book.byId);
  const { language } = useLocale();
  return useMemo(() => {
    const collator = new Intl.Collator(language);
    return groups
      .map(group => ({
        group,
        people: group.members.flatMap(
          ({ contactId }) => byId.get(contactId) ?? [],
        ),
      }))
      .sort((a, b) => collator.compare(a.group.name, b.group.name));
  }, [byId, groups, language]);
}
