import fc from 'fast-check';
import { showMatch } from '../../../test/support/marked';
import { runPaced } from '../../services/pacing';
import { makeCard } from '../contact/card';
import { pinyinFor } from './pinyin';
import { buildSearchIndex } from './searchIndex';

const person = (givenName, familyName, more) =>
  makeCard({ givenName, familyName, ...more });
const phone = number => ({ phones: [{ label: 'mobile', number }] });
const email = address => ({ emails: [{ label: 'home', address }] });

const indexOf = async cards =>
  runPaced(buildSearchIndex(cards, await pinyinFor(cards)));

async function search(cards, query) {
  const index = await indexOf(cards);
  return index
    .find(query)
    .map(at => showMatch(cards[at], index.mark(cards[at], query)));
}

const yamada = person('太郎', '山田', {
  phoneticGivenName: 'タロウ',
  phoneticFamilyName: 'ヤマダ',
});

test.each([
  ['ruiz an', person('Ana', 'Ruiz'), '[An]a [Ruiz]'],
  ['Ruiz,Ana', person('Ana', 'Ruiz'), '[Ana Ruiz]'],
  ['JOSE', person('José', 'Núñez'), '[José] Núñez'],
  ['josé', person('Jose\u0301', 'Paz'), '[Jose\u0301] Paz'],
  ['strauss', person('Jo', 'Strauß'), 'Jo [Strauß]'],
  ['isik', person('İpek', 'Işık'), 'İpek [Işık]'],
  ['ıpek', person('İpek', 'Işık'), '[İpek] Işık'],
  ['soren', person('Søren'), '[Søren]'],
  ['ｂｏｂ', person('Bob'), '[Bob]'],
  ['obri', person('Pat', 'O’Brien'), 'Pat [O’Bri]en'],
  ["o'b", person('Pat', 'Obrien'), 'Pat [Ob]rien'],
  ['lu', person('Jean-Luc'), 'Jean-[Lu]c'],
  ['son', person('Al', 'Johnson'), 'Al John[son]'],
  ['петр', person('Пётр'), '[Пётр]'],
  ['احمد', person('أَحْمَد'), '[أَحْمَد]'],
  ['فاطمه', person('فاطمة'), '[فاطمة]'],
  ['דוד', person('דָּוִד'), '[דָּוִד]'],
  ['민수', person('민수', '김'), '김[민수]'],
  ['ㄱㅁ', person('민수', '김'), '[김민]수'],
  ['임', person('민수', '이'), '[이민]수'],
  ['田', yamada, '山[田]太郎'],
  ['やまだ', yamada, '山田太郎 / [ヤマダ] タロウ'],
  ['ﾀﾛ', yamada, '山田太郎 / ヤマダ [タロ]ウ'],
  ['ming', person('明', '李'), '李[明]'],
  ['zx', person('小明', '曾'), '[曾小]明'],
  ['🐝', person('Bea 🐝'), 'Bea [🐝]'],
  ['bobb', person('Rob', 'Hale', { nickname: 'Bobby' }), 'Rob Hale / [Bobb]y'],
  ['hm al', person('Al', 'Poe', { company: 'H&M' }), '[Al] Poe / [H&M]'],
  [
    'x+b@mail.ex',
    person('Al', '', email('x+b@mail.example')),
    'Al / [x+b@mail.ex]ample',
  ],
  ['0011', person('Al', '', phone('(600) 111-222')), 'Al / (6[00) 11]1-222'],
  ['(600) 11-1', person('Al', '', phone('600111222')), 'Al / [600111]222'],
  ['٦٠٠', person('Al', '', phone('600111222')), 'Al / [600]111222'],
  ['+34 600 111 222', person('Al', '', phone('600111222')), 'Al / [600111222]'],
  [
    '07700',
    person('Al', '', phone('+44 7700 900123')),
    'Al / +44 [7700] 900123',
  ],
  [
    'al 900',
    person('Al', '', phone('+44 7700 900123')),
    '[Al] / +44 7700 [900]123',
  ],
])('%s finds and marks its card', async (query, card, marked) => {
  expect(await search([person('Quiq', 'Vuw'), card], query)).toEqual([marked]);
});

test.each([
  ['every word must match', 'ana lopez'],
  ['two letters inside a word mean nothing', 'ui'],
  ['the end of one name and the start of the next are no word', 'nar'],
  ['a word does not run from one field into the next', 'ruizacme'],
  ['digits do not run from one number into the next', '2255'],
  ['one letter does not match the domain of an address', 'm'],
])('%s', async (_, query) => {
  const ana = person('Ana', 'Ruiz', {
    company: 'Acme',
    phones: ['600 122', '555 010'].map(number => ({ label: '', number })),
    ...email('ana@mail.example'),
  });
  expect(await search([ana], query)).toEqual([]);
});

test('the best match comes first', async () => {
  const worstFirst = [
    person('Diana', 'Fox'),
    person('Zed', 'Fox', email('ana@mail.example')),
    person('Yan', 'Fox', { company: 'Ana Foods' }),
    person('Xia', 'Fox', { nickname: 'Ana' }),
    person('Luz', 'Anaya'),
    person('Anabel', 'Fox'),
    person('Luz', 'Santa Ana'),
    person('Ana', 'Fox'),
  ];
  expect((await indexOf(worstFirst)).find('ana')).toEqual([
    7, 6, 5, 4, 3, 2, 1, 0,
  ]);
});

test('a query with nothing to look for keeps everyone, in order', async () => {
  const index = await indexOf([person('B'), makeCard(), person('A')]);
  expect(index.find(' + ')).toEqual([0, 1, 2]);
});

test('the pinyin dictionary loads only for a Chinese name', async () => {
  expect(
    await pinyinFor([person('Ana'), yamada, person('민수', '김')]),
  ).toBeUndefined();
  expect(await pinyinFor([person('明', '李')])).toBeDefined();
});

test('the first word of a name in any script finds and marks it', () =>
  fc.assert(
    fc.asyncProperty(
      fc.string({ unit: 'grapheme', minLength: 1 }),
      async name => {
        const card = person(name);
        const index = await indexOf([card]);
        for (const word of name.match(/^\p{Lo}+|^\p{LC}+/gu) ?? []) {
          expect(index.find(word)).toEqual([0]);
          expect(index.mark(card, word).name[0].start).toBe(0);
        }
      },
    ),
  ));

test('results equal a plain scan, whatever was typed before', () => {
  const word = fc.stringMatching(/^[abc]{1,5}$/);
  const names = fc.array(fc.tuple(word, word), { maxLength: 30 });
  const queries = fc.array(fc.array(word, { minLength: 1, maxLength: 2 }));
  const holds = ([given, family], typed) =>
    (given + family).startsWith(typed) ||
    family.startsWith(typed) ||
    (typed.length >= 3 && `${given} ${family}`.includes(typed));
  return fc.assert(
    fc.asyncProperty(names, queries, async (book, typedInTurn) => {
      const index = await indexOf(book.map(name => person(...name)));
      for (const words of typedInTurn) {
        expect(index.find(words.join(' ')).sort((a, b) => a - b)).toEqual(
          [...book.keys()].filter(at => words.every(w => holds(book[at], w))),
        );
      }
    }),
  );
});
