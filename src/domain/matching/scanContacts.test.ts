import fc from 'fast-check';
import {
  ACCOUNTS,
  finish,
  lookalikeCard,
  numbered,
} from '../../../test/support/matching';
import { showMatch } from '../../../test/support/marked';
import { card } from '../../../test/support/people';
import { pairsOf } from './collections';
import { wholeSetGroups } from './differentPeople';
import { findDuplicateSets } from './duplicateSets';
import { isClear, scanContacts } from './scanContacts';

const scan = (cards, { records = [], different = [] } = {}) =>
  finish(scanContacts(numbered(cards, records), ACCOUNTS, different));
const many = (length, make) => Array.from({ length }, (_, i) => make(i));
const sorted = groups => groups.map(ids => [...ids].sort().join()).sort();
const books = fc.array(lookalikeCard, { minLength: 4, maxLength: 12 });
const ana = card('Ana Ruiz', { mobile: '+34 600 111 222' });

test('lists contacts without a name, and those without phone and email', () => {
  expect(
    scan([
      card('', { mobile: '600111222' }),
      card('', { company: 'Acme' }),
      card('Bo', { email: 'bo@x.example' }),
      card(''),
    ]),
  ).toMatchObject({ noName: ['0', '3'], noPhoneOrEmail: ['1', '3'] });
});

test('leaves a messenger’s contacts alone', () => {
  const records = [{}, { readOnly: true }, { readOnly: true }];
  expect(scan([ana, ana, card('')], { records })).toEqual({
    items: [],
    noName: [],
    noPhoneOrEmail: [],
  });
});

test.each([
  ['work', 'cloud', ['workAccount']],
  ['work', 'work', []],
  ['local', 'cloud', []],
])('copies in %s and %s raise %j', (a, b, doubts) => {
  const records = [{ containerId: a }, { containerId: b }];
  expect(scan([ana, ana], { records }).items).toMatchObject([{ doubts }]);
});

test('says what the cards share', () => {
  const [item] = scan([ana, card('ana ruiz', { mobile: '600111222' })]).items;
  expect(item.rules).toEqual(['name', 'phone']);
  expect(item.evidence).toEqual([
    { rule: 'name', value: 'Ana Ruiz', contactIds: ['0', '1'] },
    { rule: 'phone', value: '+34 600 111 222', contactIds: ['0', '1'] },
  ]);
});

test.each([
  ['Jon Smith', 'John Smith', ['Jo[h]n Smith', 'Jon Smith']],
  ['Mama', 'Papa', ['[M]a[m]a', '[P]a[p]a']],
  ['Jose\u0301 Ruiz', 'JOSE Ruis', ['JOSE Rui[s]', 'Jose\u0301 Rui[z]']],
  ['太郎 山田', '花子 山田', ['山田[太郎]', '山田[花子]']],
])('marks where %s and %s differ', (a, b, marked) => {
  const [{ names }] = scan([card(a), card(b)]).items[0].evidence;
  expect(
    names
      .map(({ text, ranges }) =>
        showMatch(card('', { givenName: text }), { name: ranges }),
      )
      .sort(),
  ).toEqual(marked);
});

describe('large sets', () => {
  test('a chain of similar names becomes pairs', () => {
    const { items } = scan(many(900, i => card(`Guest ${100 + i}`)));
    expect(items.every(item => item.contactIds.length === 2)).toBe(true);
    expect(items.length).toBeLessThan(2 * 900);
    expect(wholeSetGroups(items, []).map(ids => ids.length)).toEqual([900]);
  });

  test('a switchboard becomes short lists', () => {
    const phones = [{ label: 'work', number: '911555666' }];
    const { items } = scan(
      many(5000, i => card(String.fromCharCode(0x4e00 + i), { phones })),
    );
    expect(items).toHaveLength(1000);
    expect(items.some(isClear)).toBe(false);
  });

  test('thousands of copies are one person', () => {
    const { items } = scan(many(5000, () => ana));
    expect(items.map(item => [item.contactIds.length, isClear(item)])).toEqual([
      [5000, true],
    ]);
  });

  test('progress only rises', () => {
    const contacts = numbered(many(500, i => card(`Guest ${i % 400}`)));
    const shares = [...scanContacts(contacts, [], [])].map(({ done, total }) =>
      Number((done / total).toFixed(6)),
    );
    expect(shares.length).toBeGreaterThan(10);
    expect(shares).toEqual([...shares].sort((a, b) => a - b));
    expect(shares.at(-1)).toBeLessThanOrEqual(1);
  });
});

describe('"Different people"', () => {
  test('ends a set that holds nothing else', () => {
    expect(scan([ana, ana], { different: [['1', '0']] }).items).toEqual([]);
  });

  test('leaves a third card to the user', () => {
    const { items } = scan([ana, ana, ana], { different: [['0', '1']] });
    expect(items).toMatchObject([
      { contactIds: ['0', '2'], doubts: ['fitsSeveralPeople'] },
      { contactIds: ['1', '2'], doubts: ['fitsSeveralPeople'] },
    ]);
  });

  test('never meet in an item or under either button', () => {
    const pairs = fc.subarray(pairsOf(['0', '1', '2', '3']));
    fc.assert(
      fc.property(books, pairs, (cards, different) => {
        const { items } = scan(cards, { different });
        const groups = items
          .map(item => item.contactIds)
          .concat(wholeSetGroups(items, different));
        expect(
          groups.filter(ids =>
            different.some(pair => pair.every(id => ids.includes(id))),
          ),
        ).toEqual([]);
      }),
    );
  });
});

test('the items explain themselves and add up to the sets', () => {
  fc.assert(
    fc.property(books, cards => {
      const { items } = scan(cards);
      const sets = finish(findDuplicateSets(numbered(cards)));
      expect(sorted(wholeSetGroups(items, []))).toEqual(
        sorted(sets.map(set => set.members.map(one => one.card.id))),
      );
      expect(items.filter(item => item.rules.length === 0)).toEqual([]);
      expect(new Set(items.map(item => item.id)).size).toBe(items.length);
      const clearIds = items.filter(isClear).flatMap(item => item.contactIds);
      expect(new Set(clearIds).size).toBe(clearIds.length);
    }),
    { numRuns: 300 },
  );
});

test('no clear item holds Mark and Mary, two suffixes or two birth years', () => {
  fc.assert(
    fc.property(books, cards => {
      for (const { contactIds } of scan(cards).items.filter(isClear)) {
        const count = read =>
          new Set(contactIds.map(id => read(cards[id])).filter(Boolean)).size;
        expect(count(one => one.givenName?.match(/^Mar./)?.[0])).toBeLessThan(
          2,
        );
        expect(count(one => one.nameSuffix)).toBeLessThan(2);
        expect(count(one => one.birthday?.year)).toBeLessThan(2);
      }
    }),
    { numRuns: 500 },
  );
});
