import type { Contact, Container } from '../contact/types';
import { cautionsAbout } from './cautions';
import { pairsOf } from './collections';
import { doubtsAbout, type SharedLines } from './doubts';
import { evidenceBetween, rulesBetween } from './evidence';
import { absorb, personOf } from './person';
import type { Keyed } from './ruleKeys';
import type { Doubt, Evidence, ReviewItem } from './types';

/** The cards of each person in an item. */
type Group = readonly Keyed<Contact>[][];

function doubtsAmong(group: Group, shared: SharedLines): Doubt[] {
  if (group.length === 1) return [];
  const people = group.map(cards => cards.map(personOf).reduce(absorb));
  return [
    ...new Set(pairsOf(people).flatMap(([a, b]) => doubtsAbout(a, b, shared))),
  ];
}

/** Evidence and doubts are worked out on first use: of thousands of items, a screen shows a few. */
export function describeGroup(
  group: Group,
  shared: SharedLines,
  containers: readonly Container[],
): ReviewItem {
  const people = group.map(cards => cards.map(({ card }) => card.id));
  const contactIds = ([] as string[]).concat(...people);
  const sides = group.length > 1 ? group : group[0].map(card => [card]);
  let evidence: Evidence[] | undefined;
  let doubts: Doubt[] | undefined;
  return {
    id: [...contactIds].sort().join('\n'),
    contactIds,
    people,
    rules: rulesBetween(sides),
    get evidence() {
      return (evidence ??= evidenceBetween(sides));
    },
    get doubts() {
      return (doubts ??= [
        ...doubtsAmong(group, shared),
        ...cautionsAbout(
          group.flat().map(({ card }) => card),
          containers,
        ),
      ]);
    },
  };
}
