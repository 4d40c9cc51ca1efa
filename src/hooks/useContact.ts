import { useMemo, useState } from 'react';
import { createPersonFinder, refTo } from '../domain/contact/personRef';
import type { Contact } from '../domain/contact/types';
import { useBook } from './useCore';

/** The contact, followed through changes of its id. Undefined once it is deleted. */
export function useContact(contactId: string | undefined): Contact | undefined {
  const byId = useBook(book => book.byId);
  const [seen, setSeen] = useState<{ contactId?: string; contact?: Contact }>(
    {},
  );
  const known = seen.contactId === contactId ? seen.contact : undefined;
  const contact = useMemo(
    () =>
      known
        ? createPersonFinder(byId)(refTo(known))
        : byId.get(contactId ?? ''),
    [byId, contactId, known],
  );
  if (contact && contact !== known) setSeen({ contactId, contact });
  return contact;
}
