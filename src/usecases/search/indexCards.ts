import type { Card, Contact } from '../../domain/contact/types';
import { buildKeypadIndex } from '../../domain/keypad/keypadIndex';
import {
  sortCards,
  sortsByPinyin,
  type SortOrder,
} from '../../domain/listing/sorting';
import { pinyinFor } from '../../domain/search/pinyin';
import { buildSearchIndex } from '../../domain/search/searchIndex';
import type { Favorite } from '../../repositories/favorites';
import { runPaced } from '../../services/pacing';

export async function listInOrder<Item extends Card>(
  cards: readonly Item[],
  order: SortOrder,
) {
  const pinyin = sortsByPinyin(order) ? await pinyinFor(cards) : undefined;
  return runPaced(sortCards(cards, order, pinyin));
}

export const indexForSearch = async (cards: readonly Card[]) =>
  runPaced(buildSearchIndex(cards, await pinyinFor(cards)));

export const indexForKeypad = async (cards: readonly Card[]) =>
  runPaced(buildKeypadIndex(cards, await pinyinFor(cards)));

/** Where each favorite stands among these contacts, in the order of the Favorites tab. */
export function favoritePositions(
  contacts: readonly Contact[],
  favorites: readonly Favorite[],
): number[] {
  const positions = new Map(favorites.map(star => [star.contactId, -1]));
  contacts.forEach(({ id }, at) => positions.has(id) && positions.set(id, at));
  return [...positions.values()].filter(at => at >= 0);
}
