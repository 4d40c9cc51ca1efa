import type { Card } from '../contact/types';

const CARDS_PER_STEP = 32;

/**
 * Derives a value from each card, in steps. A card that has not changed is the
 * same object at the next read, so `known` spares it the work.
 */
export function* derivePerCard<Item extends Card, Value>(
  cards: readonly Item[],
  known: WeakMap<Item, Value>,
  derive: (card: Item) => Value,
  collect: (value: Value, position: number) => void,
): Generator<void, void> {
  for (let position = 0; position < cards.length; position++) {
    const card = cards[position];
    let value = known.get(card);
    if (value === undefined) known.set(card, (value = derive(card)));
    collect(value, position);
    if (position % CARDS_PER_STEP === 0) yield;
  }
}
