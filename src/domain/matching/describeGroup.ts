import { hashText } from '../contact/fingerprint';
import type { Contact, Container } from '../contact/types';
import { cautionsAbout } from './cautions';
import { inBoth, pairsOf } from './collections';
import { doubtsAbout, type SharedLines } from './doubts';
import { evidenceBetween } from './evidence';
import { isEmailLine, type Person } from './person';
import { areSimilar } from './similarNames';
import {
  RULES,
  type Doubt,
  type Evidence,
  type ReviewItem,
  type Rule,
} from './types';

/** The rules that two people meet, from values that are already normalized. */
function rulesBetween([a, b]: [Person, Person]) {
  const rules = inBoth(a.lines, b.lines).map((line): Rule =>
    isEmailLine(line) ? 'email' : 'phone',
  );
  for (const { matched: ours } of a.names) {
    for (const { matched: theirs } of b.names) {
      if (ours !== '' && ours === theirs) rules.push('name');
      else if (areSimilar(ours, theirs)) rules.push('similarName');
    }
  }
  return rules;
}

/** Evidence and doubts are worked out on first use: of thousands of items, a screen shows a few. */
export function describeGroup(
  group: readonly Person<Contact>[],
  setId: string,
  shared: SharedLines,
  containers: readonly Container[],
): ReviewItem {
  const sides = group.map(person => person.cards);
  const contacts = ([] as Contact[]).concat(...sides);
  const contactIds = contacts.map(contact => contact.id);
  let evidence: Evidence[] | undefined;
  let doubts: Doubt[] | undefined;
  const findEvidence = () =>
    (evidence ??= evidenceBetween(
      group.length > 1 ? sides : contacts.map(contact => [contact]),
    ));

  // A name of punctuation alone names no person, and yet it can match.
  const areNamedPeople =
    group.length > 1 && group.every(({ names }) => names.length > 0);
  const met = areNamedPeople
    ? pairsOf(group).flatMap(rulesBetween)
    : findEvidence().map(({ rule }) => rule);
  return {
    id: hashText([...contactIds].sort().join('\n')),
    setId,
    contactIds,
    people: sides.map(cards => cards.map(card => card.id)),
    rules: RULES.filter(rule => met.includes(rule)),
    get evidence() {
      return findEvidence();
    },
    get doubts() {
      return (doubts ??= [
        ...new Set(
          pairsOf(group).flatMap(([a, b]) => doubtsAbout(a, b, shared)),
        ),
        ...cautionsAbout(contacts, containers),
      ]);
    },
  };
}
