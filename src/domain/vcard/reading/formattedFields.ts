import { makeCard, TEXT_FIELDS } from '../../contact/card';
import { isFamilyNameFirst, personName } from '../../contact/names';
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

/** True when the name is the card's own, or has now become it. */
function settleName(card: Card, name: string, all: readonly Property[]) {
  const ownName = personName(card);
  if (ownName !== '') return name === ownName;
  // An N that is there but empty says that the nickname is all there is.
  const isNickname =
    name === card.nickname && all.some(({ head }) => head.name === 'N');
  if (name.trim() !== '' && !isNickname && !standsInForName(card, name)) {
    takeName(card, name.trim());
  }
  return true;
}

const named = (name: string, all: readonly Property[]) =>
  all.filter(({ head, value }) => head.name === name && value !== '');

function readNames(draft: Draft, all: readonly Property[]) {
  const names = named('FN', all);
  if (names[0] && settleName(draft.card, textOf(names[0]), all)) names.shift();
  if (names.length === 0) return;
  const repeats = repeatsOf(nameTexts(draft.card));
  for (const name of names) {
    if (!repeats(textOf(name))) keepAsExtra(draft, name);
  }
}

function readAddressLabels(draft: Draft, properties: Property[]) {
  if (properties.length === 0) return;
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

/** The usual FN, which needs no second look. */
export function isPlainName({ card }: Draft, { value }: Property) {
  const { givenName = '', familyName = '' } = card;
  return (
    value === givenName + ' ' + familyName ||
    value === familyName + givenName ||
    value === personName(card) ||
    value === card.phones[0]?.number
  );
}

/** Runs after all other properties are read. */
export function readFormattedFields(draft: Draft, all: readonly Property[]) {
  readNames(draft, all);
  readAddressLabels(draft, named('LABEL', all));
}
