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
import { areSimilar } from './similarNames';
import type { Evidence, MarkedName } from './types';

const LETTER_WITH_MARKS = /\P{M}\p{M}*/gu;
/** How many letters an edit takes from each name: changed, removed or added. */
const EDITS = [
  [1, 1],
  [1, 0],
  [0, 1],
];

/** The letters of each name that the other lacks, as positions. */
function differingLetters(a: string[], b: string[]): [Range[], Range[]] {
  let start = 0;
  let [endA, endB] = [a.length, b.length];
  while (start < endA && a[start] === b[start]) start++;
  while (Math.min(endA, endB) > start && a[endA - 1] === b[endB - 1]) {
    endA--;
    endB--;
  }
  const ends = (head: number, tail: number, end: number) => [
    { start, end: start + head },
    { start: end - tail, end },
  ];
  // What is left starts and ends with an edit, and may be equal in between.
  for (const [headA, headB] of EDITS) {
    for (const [tailA, tailB] of EDITS) {
      if (start + headA >= endA - tailA) continue;
      const between = a.slice(start + headA, endA - tailA).join('');
      if (between === b.slice(start + headB, endB - tailB).join('')) {
        return [ends(headA, tailA, endA), ends(headB, tailB, endB)];
      }
    }
  }
  return [[{ start, end: endA }], [{ start, end: endB }]];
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
