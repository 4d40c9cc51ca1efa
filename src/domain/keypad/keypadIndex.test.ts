import fc from 'fast-check';
import { showMatch } from '../../../test/support/marked';
import { runPaced } from '../../services/pacing';
import { makeCard } from '../contact/card';
import { pinyinFor } from '../search/pinyin';
import { buildKeypadIndex } from './keypadIndex';
import { lettersOnKey } from './layouts';

const withNumber = (number, givenName = 'Al') => ({
  givenName,
  phones: [{ label: 'mobile', number }],
});

async function keypadOf(...fields) {
  const cards = fields.map(makeCard);
  const index = await runPaced(buildKeypadIndex(cards, await pinyinFor(cards)));
  const show = digits =>
    index
      .find(digits)
      .map(at => showMatch(cards[at], index.mark(cards[at], digits)));
  return { ...index, show };
}

const threeParts = { givenName: 'John', middleName: 'Fitz', familyName: 'Roe' };

test.each([
  ['262', { givenName: 'Bob' }, '[Bob]'],
  ['76', threeParts, 'John Fitz [Ro]e'],
  ['564634', threeParts, '[John Fi]tz Roe'],
  ['537', threeParts, '[J]ohn [F]itz [R]oe'],
  ['57', threeParts, '[J]ohn Fitz [R]oe'],
  ['7872877', { familyName: 'Strauß' }, '[Strauß]'],
  ['4745', { familyName: 'Işık' }, '[Işık]'],
  ['6274', { familyName: 'O’Brien' }, '[O’Bri]en'],
  ['2263', { company: 'Acme 24' }, '[Acme] 24'],
  ['2622', { givenName: 'Rob', nickname: 'Bobby' }, 'Rob / [Bobb]y'],
  ['4225', { givenName: 'Иван' }, '[Иван]'],
  ['5366', { givenName: 'Пётр' }, '[Пётр]'],
  ['222', { givenName: 'דוד' }, '[דוד]'],
  ['524', { familyName: 'כהן' }, '[כהן]'],
  ['3685', { givenName: 'أحمد' }, '[أحمد]'],
  ['83982', { givenName: 'فاطمة' }, '[فاطمة]'],
  ['408', { givenName: '민수', familyName: '김' }, '[김민수]'],
  ['08', { givenName: '민수', familyName: '김' }, '김[민수]'],
  ['329', { givenName: 'さくら', familyName: '山田' }, '山田[さくら]'],
  [
    '874',
    { familyName: '山田', phoneticFamilyName: 'ヤマダ' },
    '山田 / [ヤマダ]',
  ],
  ['546464', { givenName: '明', familyName: '李' }, '[李明]'],
  ['64', { givenName: '明', familyName: '李' }, '李[明]'],
  ['56', { givenName: '明', familyName: '李' }, '[李明]'],
  ['9364', { givenName: '偉', familyName: '曾' }, '[曾]偉'],
  ['934', { givenName: '偉', familyName: '曾' }, '曾[偉]'],
  ['0011', withNumber('+34 600 111 222'), 'Al / +34 6[00 11]1 222'],
  ['+34600111222', withNumber('600 111 222'), 'Al / [600 111 222]'],
  ['0612', withNumber('+33 6 12 34 56 78'), 'Al / +33 [6 12] 34 56 78'],
])('%s finds and marks its card', async (digits, fields, marked) => {
  const keypad = await keypadOf({ givenName: 'Zzz' }, fields);
  expect(keypad.show(digits)).toEqual([marked]);
});

test.each(['', '*#', '646', '5377'])('"%s" finds nobody', async digits => {
  expect((await keypadOf(threeParts)).find(digits)).toEqual([]);
});

test('names rank before initials and numbers, and favorites before all', async () => {
  const keypad = await keypadOf(
    withNumber('555 0262', 'Zed'),
    { givenName: 'Al', middleName: 'Mo', familyName: 'Cy' },
    { givenName: 'Zed', familyName: 'Cobb' },
    { givenName: 'Bobby' },
    { givenName: 'Bob' },
    { givenName: 'Zed' },
  );
  expect(keypad.find('262')).toEqual([4, 3, 2, 1, 0]);
  expect(keypad.find('262', [0, 2, 5])).toEqual([2, 0, 4, 3, 1]);
});

test('keys show the letters of the language beside the Latin ones', () => {
  expect(lettersOnKey('7', 'en')).toEqual({ latin: 'PQRS', local: '' });
  expect(lettersOnKey('2', 'ru')).toEqual({ latin: 'ABC', local: 'АБВГ' });
  expect(lettersOnKey('1', 'ja')).toEqual({ latin: '', local: 'あ' });
  expect(lettersOnKey('#', 'ko')).toEqual({ latin: '', local: '' });
});

test('digits find exactly the numbers that hold them, whatever was typed before', () => {
  const numbers = fc.array(fc.stringMatching(/^[123]{3,9}$/));
  const dialled = fc.array(fc.stringMatching(/^[123]{1,4}$/));
  return fc.assert(
    fc.asyncProperty(numbers, dialled, async (book, inTurn) => {
      const keypad = await keypadOf(...book.map(n => withNumber(n, 'Z')));
      for (const digits of inTurn) {
        expect(keypad.find(digits).map(at => book[at])).toEqual(
          book.filter(number => number.includes(digits)),
        );
      }
    }),
  );
});
