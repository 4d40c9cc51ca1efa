import { nameKey } from '../contact/normalize';
import type { Card, Contact } from '../contact/types';
import { addTo } from './collections';
import { personOf } from './person';
import { findSimilarNames } from './similarNames';
import { stretch, visit, type Steps } from './steps';

/** A card on a switchboard matches the whole office. A few names say as much. */
const MOST_CONTACTS_NAMED = 5;

/** Finds the contacts that any duplicate rule joins directly to one of `cards`. */
export function* indexLookalikes(
  cards: readonly Card[],
  contacts: readonly Contact[],
): Steps<(card: Card) => Contact[]> {
  const byName = new Map<string, Contact[]>();
  const byLine = new Map<string, Contact[]>();
  function add(contact: Contact) {
    addTo(byName, nameKey(contact), contact);
    personOf(contact).lines.forEach(line => addTo(byLine, line, contact));
  }
  yield* stretch(0, 50, visit(contacts, add));
  byName.delete('');

  const allNames = new Set(byName.keys());
  yield* stretch(
    50,
    60,
    visit(cards, card => allNames.add(nameKey(card))),
  );
  const names = [...allNames];
  const isOnPhone = (name: number) => name < byName.size;
  const similar = new Map<string, string[]>();
  const handled = new WeakSet<readonly number[]>();
  // The phone's names come first, so each list of others starts with any that it has.
  function link(name: number, others: readonly number[]) {
    if (!isOnPhone(name)) {
      if (isOnPhone(others[0])) addTo(similar, names[name], names[others[0]]);
    } else if (!isOnPhone(others[others.length - 1]) && !handled.has(others)) {
      handled.add(others);
      others.forEach(other => addTo(similar, names[other], names[name]));
    }
  }
  yield* stretch(60, 100, findSimilarNames(names, link));

  const firstFew = (all: Contact[] = []) => all.slice(0, MOST_CONTACTS_NAMED);
  return card => {
    const name = nameKey(card);
    const found = [
      byName.get(name),
      ...Array.from(personOf(card).lines, line => byLine.get(line)),
      ...(similar.get(name) ?? []).map(other => byName.get(other)),
    ];
    return firstFew([...new Set(found.flatMap(all => firstFew(all)))]);
  };
}
