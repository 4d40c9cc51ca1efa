import { makeCard } from '../../src/domain/contact/card';
import type { Card } from '../../src/domain/contact/types';

/** The same name and first number, typed again without the country code. */
const retyped = (card: Card, changes?: Partial<Card>) =>
  makeCard({
    givenName: card.givenName,
    familyName: card.familyName,
    phones: card.phones.slice(0, 1).map(({ label, number }) => ({
      label,
      number: number.replace(/^\+\d+ |\D/g, ''),
    })),
    ...changes,
  });

// In a short name, as in any Chinese or Korean one, one letter less is another name.
const withTypo = (name = '') =>
  name.length < 6 ? name : name.slice(0, 2) + name.slice(3);

const asInitial = (name = '') => (/^\p{Lu}/u.test(name) ? `${name[0]}.` : name);

/** The ways in which a named person with a mobile number comes to be saved twice. */
export const SECOND_CARDS: readonly ((card: Card) => Card)[] = [
  card => ({ ...card }),
  card => retyped(card),
  card => retyped(card, { givenName: asInitial(card.givenName) }),
  card => retyped(card, { familyName: withTypo(card.familyName) }),
  card =>
    retyped(card, { givenName: card.familyName, familyName: card.givenName }),
  card =>
    retyped(card, {
      emails: card.emails.map(({ address }) => ({
        label: 'other',
        address: address[0].toUpperCase() + address.slice(1),
      })),
      note: 'From the old phone',
    }),
  card => retyped(card, { givenName: undefined, familyName: undefined }),
];
