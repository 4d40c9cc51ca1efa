import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import type { Card } from '../domain/contact/types';

/** A slow job on a list of cards, done once for all the screens that show that list. */
export function createDerivation<Item extends Card, Value>(
  job: (cards: readonly Item[]) => Promise<Value>,
) {
  const started = new WeakMap<readonly Item[], Promise<Value>>();
  const finished = new WeakMap<readonly Item[], Value>();
  return {
    peek: (cards: readonly Item[]) => finished.get(cards),
    async run(cards: readonly Item[]) {
      const running = started.get(cards) ?? job(cards);
      started.set(cards, running);
      const value = await running;
      finished.set(cards, value);
      return value;
    },
  };
}

export type Derivation<Item extends Card, Value> = ReturnType<
  typeof createDerivation<Item, Value>
>;

/**
 * The job's result and the cards that it is for. While a new list is being
 * worked on, that is the last result, and at first nothing.
 */
export function useDerived<Item extends Card, Value>(
  derivation: Derivation<NoInfer<Item>, Value>,
  cards: readonly Item[],
) {
  const { showBoundary } = useErrorBoundary();
  const [latest, setLatest] = useState<{
    derivation: typeof derivation;
    cards: readonly Item[];
    value: Value;
  }>();
  const isCurrent = latest?.derivation === derivation && latest.cards === cards;
  const known = isCurrent ? undefined : derivation.peek(cards);
  if (known) setLatest({ derivation, cards, value: known });

  useEffect(() => {
    if (isCurrent) return undefined;
    let isWanted = true;
    const start = () =>
      derivation
        .run(cards)
        .then(
          value => isWanted && setLatest({ derivation, cards, value }),
          showBoundary,
        );
    // The screen draws first.
    const timer = setTimeout(start, 0);
    return () => {
      clearTimeout(timer);
      isWanted = false;
    };
  }, [derivation, cards, isCurrent, showBoundary]);

  return { latest, isCurrent };
}
