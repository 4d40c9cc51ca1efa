import { NAME_FIELDS } from '../contact/card';
import { isFamilyNameFirst, personName } from '../contact/names';
import { normalizeName, removeDiacritics } from '../contact/normalize';
import type { Card } from '../contact/types';

type NameField = (typeof NAME_FIELDS)[number];

/** More letters first, then accents, then capitals where they belong. */
export function nameFullness(card: Card) {
  const name = personName(card).replace(/[\s.]/g, '');
  const plain = removeDiacritics(name);
  const isCapitalized = /^\p{Lu}.*\p{Ll}/u.test(name);
  return 4 * plain.length + (plain === name ? 0 : 2) + Number(isCapitalized);
}

const wordsOf = (card: Card): string[] =>
  NAME_FIELDS.map(field => card[field] ?? '')
    .join(' ')
    .toLowerCase()
    .match(/[^\s.]+/g) ?? [];

/** "Ana Ruíz" holds "ana ruiz", "Ruiz Ana", "A. Ruiz" and "Ana": they add nothing to it. */
export function holdsName(kept: Card, other: Card) {
  if (personName(kept) === personName(other)) return true;
  const hasInitials = !isFamilyNameFirst(other);
  const known = wordsOf(kept)
    .flatMap(word => [word, removeDiacritics(word)])
    .flatMap(word => (hasInitials ? [word, word[0]] : word));
  return wordsOf(other).every(word => known.includes(word));
}

/**
 * The card that each part of the merged name comes from. The first card keeps its
 * parts, and gains missing ones only from a card with the same name: parts of two
 * names would make a third.
 */
export function nameSources(cards: readonly Card[]) {
  const sources = new Map<NameField, number>();
  const agreesOn = (card: Card, field: NameField) => {
    const source = sources.get(field);
    return (
      source === undefined ||
      normalizeName(cards[source][field] ?? '') ===
        normalizeName(card[field] ?? '')
    );
  };
  const [primary, ...others] = cards.map((card, source) => ({
    card,
    source,
    fullness: nameFullness(card),
  }));
  others.sort((a, b) => b.fullness - a.fullness);
  for (const { card, source } of [primary, ...others]) {
    if (!agreesOn(card, 'givenName') || !agreesOn(card, 'familyName')) continue;
    for (const field of NAME_FIELDS) {
      if (card[field] && !sources.has(field)) sources.set(field, source);
    }
  }
  return sources;
}
