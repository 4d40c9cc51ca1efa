import { isFamilyNameFirst, personName } from '../contact/names';
import type { Card } from '../contact/types';

const KANA_START = /^[\u3041-\u30fa\uff66-\uff9d]/;

function phoneticName(card: Card): string | undefined {
  const { phoneticGivenName: given, phoneticFamilyName: family } = card;
  if (!given && !family) return undefined;
  const parts = [given, card.phoneticMiddleName, family].filter(Boolean);
  return (isFamilyNameFirst(card) ? parts.reverse() : parts).join(' ');
}

/** A given name in kana follows the family name with no gap to show its start. */
export const hasUnspacedName = (card: Card) =>
  KANA_START.test(card.givenName ?? '');

/** What the card answers to beside the name that lists show. */
export const otherNames = (card: Card, shownName: string) =>
  [
    hasUnspacedName(card) && card.givenName,
    card.nickname,
    phoneticName(card),
    card.previousFamilyName,
    card.isCompany && personName(card),
    card.company === shownName && card.phoneticCompany,
  ].filter((name): name is string => !!name && name !== shownName);
