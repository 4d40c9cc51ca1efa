import { distance } from 'fastest-levenshtein';
import {
  emailKey,
  nameKey,
  phoneKey,
} from '../../src/domain/contact/normalize';
import type { Contact } from '../../src/domain/contact/types';

function overlap(a: unknown[], b: unknown[]) {
  for (let i = 0; i < a.length; i++) {
    for (let j = 0; j < b.length; j++) if (a[i] === b[j]) return true;
  }
  return false;
}

const namesMatch = (a: string, b: string) =>
  a === b
    ? a !== ''
    : a.length >= 4 &&
      b.length >= 4 &&
      a.length - b.length <= 2 &&
      b.length - a.length <= 2 &&
      distance(a, b) <= 2;

/** The ids in each duplicate set, found by comparing every two contacts. */
export function allPairsSets(contacts: readonly Contact[]): string[][] {
  const cards = contacts.map((contact, at) => ({
    name: nameKey(contact),
    phones: contact.phones
      .map(({ number }) => phoneKey(number))
      .filter(Boolean),
    emails: contact.emails
      .map(({ address }) => emailKey(address))
      .filter(Boolean),
    set: [at],
  }));
  cards.forEach((a, i) => {
    for (let j = 0; j < i; j++) {
      const b = cards[j];
      const match =
        namesMatch(a.name, b.name) ||
        overlap(a.phones, b.phones) ||
        overlap(a.emails, b.emails);
      if (!match || a.set === b.set) continue;
      const set = a.set.concat(b.set);
      for (const at of set) cards[at].set = set;
    }
  });
  return [...new Set(cards.map(card => card.set))]
    .filter(set => set.length > 1)
    .map(set => set.sort((a, b) => a - b).map(at => contacts[at].id));
}
