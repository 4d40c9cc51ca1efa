import type { Contact } from '../contact/types';
import { addTo } from './collections';
import type { Keyed } from './ruleKeys';
import { findSimilarNames } from './similarNames';
import { stretch, visit, type Steps } from './steps';

/** A card on a switchboard matches the whole office. A few names say as much. */
const MOST_CONTACTS_NAMED = 5;

/** Finds the contacts that any duplicate rule joins directly to one of `cards`. */
export function* indexLookalikes(
  cards: readonly Keyed[],
  contacts: readonly Keyed<Contact>[],
): Steps<(card: Keyed) => Keyed<Contact>[]> {
  const byName = new Map<string, Keyed<Contact>[]>();
  const byLine = new Map<string, Keyed<Contact>[]>();
  const sought = new Set<string>();
  const seek = ({ lines }: Keyed) => lines.forEach(line => sought.add(line));
  function add(contact: Keyed<Contact>) {
    if (contact.name) addTo(byName, contact.name, contact);
    for (const line of contact.lines) {
      if (sought.has(line)) addTo(byLine, line, contact);
    }
  }
  yield* stretch(0, 10, visit(cards, seek));
  yield* stretch(10, 50, visit(contacts, add));

  const allNames = new Set(byName.keys());
  yield* stretch(
    50,
    60,
    visit(cards, card => allNames.add(card.name)),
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

  const firstFew = (all: Keyed<Contact>[] = []) =>
    all.slice(0, MOST_CONTACTS_NAMED);
  return ({ name, lines }) => {
    const found = [
      byName.get(name),
      ...lines.map(line => byLine.get(line)),
      ...(similar.get(name) ?? []).map(other => byName.get(other)),
    ];
    return firstFew([...new Set(found.flatMap(all => firstFew(all)))]);
  };
}
