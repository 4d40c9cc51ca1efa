import type { Contact } from './types';

/** A contact that has not changed is the same object at the next read. */
export function oncePerContact<Value>(derive: (contact: Contact) => Value) {
  const known = new WeakMap<Contact, Value>();
  return (contact: Contact) => {
    let value = known.get(contact);
    if (value === undefined) known.set(contact, (value = derive(contact)));
    return value;
  };
}
