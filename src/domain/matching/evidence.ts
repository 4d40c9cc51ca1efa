import { personName } from '../contact/names';
import { phoneKey, removeDiacritics } from '../contact/normalize';
import type { Contact } from '../contact/types';
import type { Range } from '../search/ranges';
import { pairsOf } from './collections';
import { findDifference, outerEdits } from './edits';
import { emailLine, isEmailLine, type Keyed } from './ruleKeys';
import { areSimilar } from './similarNames';
import { RULES, type Evidence, type MarkedName, type Rule } from './types';

const LETTER_WITH_MARKS = /\P{M}\p{M}*/gu;

/** The letters of each name that the other lacks, as positions. */
function differingLetters(a: string[], b: string[]): Range[][] {
  const difference = findDifference(a, b);
  const { start, endA, endB } = difference;
  const edits = outerEdits(a, b, difference);
  const rangesOf = (side: 'a' | 'b', end: number) =>
    edits
      ? [
          { start, end: start + edits.head[side] },
          { start: end - edits.tail[side], end },
        ]
      : [{ start, end }];
  return [rangesOf('a', endA), rangesOf('b', endB)];
}

function markNames(contacts: [Contact, Contact]): [MarkedName, MarkedName] {
  const shown = contacts.map(
    (contact): string[] => personName(contact).match(LETTER_WITH_MARKS) ?? [],
  );
  const [a, b] = shown.map(letters =>
    letters.map(letter => removeDiacritics(letter.toLowerCase())),
  );
  const [first, second] = differingLetters(a, b).map((ranges, side) => {
    const offset = (count: number) =>
      shown[side].slice(0, count).join('').length;
    return {
      contactId: contacts[side].id,
      text: shown[side].join(''),
      ranges: ranges
        .filter(({ start, end }) => start < end)
        .map(({ start, end }) => ({ start: offset(start), end: offset(end) })),
    };
  });
  return [first, second];
}

type Sides = readonly (readonly Keyed<Contact>[])[];

interface HeldValue {
  rule: 'name' | 'phone' | 'email';
  key: string;
  holders: Contact[];
  firstSide: number;
  lastSide: number;
}

/** The values that two sides hold, and the pairs of similar names on two sides. */
function matchesBetween(sides: Sides) {
  const names = new Map<string, HeldValue>();
  const lines = new Map<string, HeldValue>();
  const equal: HeldValue[] = [];

  function hold(
    rule: HeldValue['rule'],
    key: string,
    card: Contact,
    side: number,
  ) {
    const values = rule === 'name' ? names : lines;
    const held = values.get(key);
    if (!held) {
      values.set(key, {
        rule,
        key,
        holders: [card],
        firstSide: side,
        lastSide: side,
      });
      return;
    }
    if (held.lastSide === held.firstSide && side !== held.firstSide)
      equal.push(held);
    held.lastSide = side;
    if (held.holders.at(-1) !== card) held.holders.push(card);
  }
  sides.forEach((cards, side) => {
    for (const { card, name, lines: own } of cards) {
      if (name) hold('name', name, card, side);
      for (const line of own)
        hold(isEmailLine(line) ? 'email' : 'phone', line, card, side);
    }
  });

  const similar = pairsOf([...names.values()]).filter(
    ([a, b]) =>
      (a.firstSide !== b.lastSide || a.lastSide !== b.firstSide) &&
      areSimilar(a.key, b.key),
  );
  return { equal, similar };
}

function firstSpelling({ key, rule, holders: [card] }: HeldValue) {
  if (rule === 'name') return personName(card);
  const phone = card.phones.find(({ number }) => phoneKey(number) === key);
  const email = card.emails.find(({ address }) => emailLine(address) === key);
  return phone?.number ?? email?.address ?? key;
}

/** The rules that join the cards of one side with those of another. */
export function rulesBetween(sides: Sides): Rule[] {
  const { equal, similar } = matchesBetween(sides);
  return RULES.filter(rule =>
    rule === 'similarName'
      ? similar.length > 0
      : equal.some(held => held.rule === rule),
  );
}

/** The values by which they do. */
export function evidenceBetween(sides: Sides): Evidence[] {
  const { equal, similar } = matchesBetween(sides);
  return [
    ...equal.map(held => ({
      rule: held.rule,
      value: firstSpelling(held),
      contactIds: held.holders.map(contact => contact.id),
    })),
    ...similar.map(([a, b]) => ({
      rule: 'similarName' as const,
      names: markNames([a.holders[0], b.holders[b.holders.length - 1]]),
    })),
  ];
}
