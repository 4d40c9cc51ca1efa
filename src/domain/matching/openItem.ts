import type { Contact } from '../contact/types';
import type { KeptApart } from './differentPeople';
import { evidenceBetween } from './evidence';
import { withKeys } from './ruleKeys';
import type { Doubt, Evidence, ReviewItem } from './types';

/** A review item as it stands after the answers given since its scan. */
export interface OpenItem {
  id: string;
  contacts: Contact[];
  /** What "Different people" parts: the item's people, or the cards of its one person. */
  sides: Contact[][];
  evidence: Evidence[];
  doubts: Doubt[];
}

/** Undefined when nothing is left to decide. `today` follows a card into its merge. */
export function openItem(
  { id, people, contactIds, doubts, rules }: ReviewItem,
  today: (contactId: string) => Contact | undefined,
  keptApart: KeptApart<Contact>,
): OpenItem | undefined {
  const contacts: Contact[] = [];
  function admit(contactId: string) {
    const contact = today(contactId);
    if (!contact || contacts.includes(contact)) return [];
    if (keptApart([contact], contacts)) return [];
    contacts.push(contact);
    return [contact];
  }
  const sides = (people.length > 1 ? people : contactIds.map(one => [one]))
    .map(ids => ids.flatMap(admit))
    .filter(side => side.length > 0);
  if (sides.length < 2) return undefined;
  const evidence = evidenceBetween(sides.map(side => side.map(withKeys)));
  const matchIsGone = rules.length > 0 && evidence.length === 0;
  return matchIsGone ? undefined : { id, contacts, sides, evidence, doubts };
}
