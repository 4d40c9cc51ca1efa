import type { Card } from './types';

// Han, kana and Hangul, with the ideographs beyond the basic plane.
const EAST_ASIAN_ONLY =
  /^[\u1100-\u11ff\u3005-\u3007\u3040-\u30ff\u3130-\u318f\u3400-\u9fff\uac00-\ud7af\uf900-\ufaff\uff66-\uff9f\u{20000}-\u{323af}\s]+$/u;
const JOINED_SCRIPT = /[\u0600-\u06ff]/;
const LETTER = /\p{L}/u;

export const isFamilyNameFirst = (card: Card) =>
  EAST_ASIAN_ONLY.test((card.familyName ?? '') + (card.givenName ?? ''));

/** The name as its script writes it, or '' when the card has none. */
export function personName(card: Card): string {
  const name = isFamilyNameFirst(card)
    ? [[card.familyName, card.middleName, card.givenName].join('')]
    : [card.givenName, card.middleName, card.familyName];
  return [card.namePrefix, ...name, card.nameSuffix]
    .filter(Boolean)
    .join(' ')
    .trim();
}

/** What a list calls the card, or '' when nothing on it can serve. */
export const displayName = (card: Card): string =>
  (card.isCompany && card.company) ||
  personName(card) ||
  card.nickname ||
  card.company ||
  card.emails[0]?.address ||
  card.phones[0]?.number ||
  '';

/** One or two letters for an avatar, or '' when the card has no name. */
export function initials(card: Card): string {
  const named = !card.isCompany && (card.givenName || card.familyName);
  const parts = !named
    ? [card.company ?? card.nickname]
    : isFamilyNameFirst(card)
      ? [card.familyName ?? card.givenName]
      : [card.givenName, card.familyName];
  const letters = parts.flatMap(part => LETTER.exec(part ?? '')?.[0] ?? []);
  // Two Arabic letters would join up and read as a word.
  const count = JOINED_SCRIPT.test(letters.join('')) ? 1 : 2;
  return letters.slice(0, count).join('').toUpperCase();
}
