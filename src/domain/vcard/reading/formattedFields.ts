import { makeCard, TEXT_FIELDS } from '../../contact/card';
import {
  displayName,
  isFamilyNameFirst,
  personName,
} from '../../contact/names';
import { normalizeName, phoneDigits } from '../../contact/normalize';
import type { Card } from '../../contact/types';
import { ADDRESS_PARTS } from '../addresses';
import { add, keepAsExtra, labelOf, type Draft } from './draft';
import { textOf, type Property } from './property';

// FN and LABEL spell out what N and ADR hold in parts. They count when they say more.

const wordsOf = (text: string) =>
  normalizeName(text)
    .split(/[\s,.;()"]+/)
    .filter(Boolean);

/** Tells whether a text has only the words, or initials, of these others. */
function repeatsOf(texts: (string | undefined)[]) {
  const words = wordsOf(texts.join(' '));
  const known = new Set([...words, ...words.map(word => word[0])]);
  return (text: string) => wordsOf(text).every(word => known.has(word));
}

/** Exporters fill FN with a company, an email or a number when there is no name. */
const standsInForName = (card: Card, text: string) =>
  [card.company, ...card.emails.map(email => email.address)].some(
    other => other?.toLowerCase() === text.toLowerCase(),
  ) ||
  card.phones.some(({ number }) => number === text) ||
  (!/[^\d\s()+.-]/.test(text) &&
    card.phones
      .map(({ number }) => phoneDigits(number))
      .includes(phoneDigits(text)));

function takeName(card: Card, name: string) {
  const lastSpace = name.lastIndexOf(' ');
  const isOrderKnown =
    !name.includes(',') && !isFamilyNameFirst(makeCard({ givenName: name }));
  if (lastSpace > 0 && isOrderKnown) {
    card.givenName = name.slice(0, lastSpace).trim();
    card.familyName = name.slice(lastSpace + 1);
  } else {
    card.givenName = name;
  }
}

const nameTexts = (card: Card) => [
  ...TEXT_FIELDS.map(field => (field === 'note' ? '' : card[field])),
  [card.familyName, card.middleName, card.givenName].join(''),
  [card.givenName, card.familyName].join(''),
  ...card.emails.map(email => email.address),
  ...card.phones.map(phone => phone.number),
];

export function readFormattedNames(
  draft: Draft,
  properties: Property[],
  hasNameProperty: boolean,
) {
  const { card } = draft;
  let repeats: ReturnType<typeof repeatsOf> | undefined;
  for (let i = 0; i < properties.length; i++) {
    const name = textOf(properties[i]);
    if (i === 0) {
      const { givenName, familyName } = card;
      if (givenName && name === `${givenName} ${familyName}`) continue;
      if (hasNameProperty && name === displayName(card)) continue;
      if (personName(card) === '' && name.trim() !== '') {
        if (!standsInForName(card, name)) takeName(card, name.trim());
        continue;
      }
    }
    repeats ??= repeatsOf(nameTexts(card));
    if (!repeats(name)) keepAsExtra(draft, properties[i]);
  }
}

export function readAddressLabels(draft: Draft, properties: Property[]) {
  const { addresses } = draft.card;
  const labels = new Set(addresses.map(address => address.label));
  const repeats = repeatsOf([
    ...nameTexts(draft.card),
    ...addresses.flatMap(address => ADDRESS_PARTS.map(part => address[part])),
  ]);
  for (const property of properties) {
    const street = textOf(property);
    const label = labelOf(draft, property);
    if (repeats(street)) continue;
    if (labels.has(label)) keepAsExtra(draft, property);
    else add(draft, 'addresses', { label, street });
  }
}
