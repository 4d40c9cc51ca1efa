import fc from 'fast-check';
import { runPaced } from '../../services/pacing';
import { makeCard } from '../contact/card';
import { displayName } from '../contact/names';
import { pinyinFor } from '../search/pinyin';
import { sortCards } from './sorting';

async function sort(language, people, sortBy = 'givenName') {
  const cards = people.map(p =>
    makeCard(typeof p === 'string' ? { givenName: p } : p),
  );
  return runPaced(
    sortCards(cards, { language, sortBy }, await pinyinFor(cards)),
  );
}

async function outline(...args) {
  const { cards, sections } = await sort(...args);
  return sections
    .map(({ letter, start }, i) => {
      const members = cards.slice(start, sections[i + 1]?.start);
      return `${letter}:${members.map(displayName)}`;
    })
    .join(' ');
}

test.each([
  ['en', 'A:Ábel,adam,Ann N:Ñico,Nora O:Øle И:Иван ד:דוד #:3M'],
  ['de', 'O:Oda,Öhm,Otto S:Straße,Strasser'],
  ['es', 'M:Munz,Muñoz N:Nora Ñ:Ñico O:Olga'],
  ['tr', 'C:Cüneyt Ç:Çağla H:Hüma I:Işık İ:idil,İpek O:Ozan Ö:Ömer'],
  ['ru', 'Е:Егор,Ёлка,Ефим И:Ия Й:Йосеф A:Ann'],
  ['he', 'א:אבי ד:דוד A:Ann'],
  ['ar', 'ا:إبراهيم,أحمد,امل ب:بدر A:Ann'],
  ['ko', 'ㄱ:가희,각시,까치 ㄴ:나리 ㅎ:하나 A:Ann'],
  ['ja', 'あ:アイ,おと か:がく,かな,ケン 字:山田 A:Ann'],
  ['zh-Hans', 'A:Ann L:Lara,李明,林,Lucy Z:曾伟'],
  ['en', 'A:Ann 字:曾伟,李明'],
])('%s: %s', async (language, expected) => {
  const names = expected.split(' ').flatMap(part => part.slice(2).split(','));
  expect(await outline(language, names.reverse())).toBe(expected);
});

test('either name can lead, but East Asian names lead with the family', async () => {
  const people = [
    { givenName: 'Ann', familyName: 'Zorn', namePrefix: 'Dr.' },
    { givenName: 'Bo' },
    { givenName: 'Al', company: 'Cafe', isCompany: true },
    {
      givenName: '太郎',
      familyName: '山田',
      phoneticGivenName: 'たろう',
      phoneticFamilyName: 'やまだ',
    },
  ];
  expect(await outline('en', people)).toBe(
    'A:Dr. Ann Zorn B:Bo C:Cafe や:山田太郎',
  );
  expect(await outline('en', people, 'familyName')).toBe(
    'B:Bo C:Cafe Z:Dr. Ann Zorn や:山田太郎',
  );
});

test('decoration is skipped, and cards without a name come last', async () => {
  const people = [{}, '❤️ Mum', '"Al"', 'N\u0303ico'];
  expect(await outline('es', people)).toBe('A:"Al" M:❤️ Mum Ñ:N\u0303ico #:');
});

test('the index has one stop for a foreign script', async () => {
  const { sections } = await sort('en', ['Al', 'Bo', 'Анна', 'Борис', '1']);
  expect(sections.filter(s => s.inIndex).map(s => s.letter)).toEqual([
    ...'ABА#',
  ]);
});

test.each([
  ['fr', 'abcéèeçœoz'],
  ['de', 'aäoöuüsßz'],
  ['es', 'aánñoz'],
  ['tr', 'cçgğhıiIİoösşuü'],
  ['ru', 'аеёжийкя'],
  ['he', 'אכךלמםת'],
  ['ko', '가각간까나힣'],
  ['ja', 'あかがきカやゃん'],
])('the order in %s agrees with ICU', (language, letters) => {
  const { compare } = new Intl.Collator(language, { sensitivity: 'base' });
  const name = fc.string({ unit: fc.constantFrom(...letters), minLength: 1 });
  return fc.assert(
    fc.asyncProperty(fc.array(name), async names => {
      const sorted = (await sort(language, names)).cards.map(displayName);
      expect([...sorted].sort()).toEqual([...names].sort());
      expect(sorted).toEqual([...sorted].sort(compare));
    }),
  );
});
