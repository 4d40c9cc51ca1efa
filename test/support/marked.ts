import { displayName } from '../../src/domain/contact/names';
import type { Card } from '../../src/domain/contact/types';
import type { Match, Range } from '../../src/domain/search/ranges';

const bracket = (text: string, ranges: Range[]) =>
  ranges.reduceRight(
    (all, { start, end }) =>
      `${all.slice(0, start)}[${all.slice(start, end)}]${all.slice(end)}`,
    text,
  );

/** A match as text, such as "[An]a Ruiz / [Ac]me". */
export const showMatch = (card: Card, { name, detail }: Match) =>
  bracket(displayName(card), name) +
  (detail ? ` / ${bracket(detail.text, detail.ranges)}` : '');
