import { personName } from '../contact/names';
import {
  emailKey,
  nameKey,
  phoneKey,
  removeDiacritics,
} from '../contact/normalize';
import type { Contact } from '../contact/types';
import type { Range } from '../search/ranges';
import { pairsOf } from './collections';
import { findDifference, outerEdits } from './edits';
import { areSimilar } from './similarNames';
import type { Evidence, MarkedName } from './types';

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

/** The letters are marked on first use: of thousands of pairs, a screen shows a few. */
function similarNames(...contacts: [Contact, Contact]): Evidence {
  let names: [MarkedName, MarkedName] | undefined;
  return {
    rule: 'similarName',
    get names() {
      return (names ??= markNames(contacts));
    },
  };
}

interface HeldValue {
  rule: 'name' | 'phone' | 'email';
  key: string;
  value: string;
  holders: Contact[];
  firstSide: number;
  lastSide: number;
}

/** What joins the cards of one side with those of another. */
export function evidenceBetween(
  sides: readonly (readonly Contact[])[],
): Evidence[] {
  const values = new Map<string, HeldValue>();

  function read(contact: Contact, side: number) {
    function hold(rule: HeldValue['rule'], value: string, key?: string) {
      if (!key) return;
      let held = values.get(rule + key);
      if (!held) {
        held = {
          rule,
          key,
          value,
          holders: [],
          firstSide: side,
          lastSide: side,
        };
        values.set(rule + key, held);
      }
      held.lastSide = side;
      const { holders } = held;
      if (holders[holders.length - 1] !== contact) holders.push(contact);
    }
    hold('name', personName(contact), nameKey(contact));
    for (const { number } of contact.phones) {
      hold('phone', number, phoneKey(number));
    }
    for (const { address } of contact.emails) {
      hold('email', address, emailKey(address));
    }
  }
  sides.forEach((cards, side) => cards.forEach(card => read(card, side)));

  const all = [...values.values()];
  const equal = all
    .filter(held => held.firstSide !== held.lastSide)
    .map(({ rule, value, holders }) => ({
      rule,
      value,
      contactIds: holders.map(contact => contact.id),
    }));
  const similar = pairsOf(all.filter(held => held.rule === 'name'))
    .filter(([a, b]) => a.firstSide !== b.lastSide && areSimilar(a.key, b.key))
    .map(([a, b]) =>
      similarNames(a.holders[0], b.holders[b.holders.length - 1]),
    );
  return [...equal, ...similar];
}
