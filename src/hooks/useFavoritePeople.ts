import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useBook, useCore } from './useCore';

/** The starred people who are on the phone, in the user's order. */
export function useFavoritePeople() {
  const favorites = useStore(useCore().favorites);
  const people = useBook(
    useShallow(book =>
      favorites.flatMap(({ contactId }) => book.byId.get(contactId) ?? []),
    ),
  );
  const loading = useBook(book => book.status === 'loading');
  const ids = useMemo(() => people.map(contact => contact.id), [people]);
  return {
    people,
    ids,
    waiting: loading && people.length === 0 && favorites.length > 0,
  };
}
