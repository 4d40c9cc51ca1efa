import type { Card, Contact } from './types';

/** A contact that has not changed is the same object at the next read. */
export function oncePerContact<Value, Item extends Card = Contact>(
  derive: (contact: Item) => Value,
) {
  const known = new WeakMap<Item, Value>();
  return (contact: Item) => {
    let value = known.get(contact);
    if (value === undefined) known.set(contact, (value = derive(contact)));
    return value;
  };
}
