import { TINY_JPEG } from '../../../test/support/everyFieldCard';
import { readVCards } from '../../../test/support/readVCards';
import { makeCard } from '../contact/card';
import { MAX_CARD_BYTES, MAX_CARD_VALUES, MAX_CARDS } from './limits';
import { createVCardReader } from './reader';

const vcard = (...lines) =>
  ['BEGIN:VCARD', ...lines, 'END:VCARD', ''].join('\r\n');
const read = (text, encoding = 'utf8') =>
  readVCards(Buffer.from(text, encoding));
const entryOf = (...lines) => read(vcard(...lines)).entries[0];
const namesIn = text => read(text).entries.map(({ card }) => card.givenName);
const problem = (code, values = {}) =>
  expect.objectContaining({ code, values: expect.objectContaining(values) });

const photo = { kind: 'inline', base64: TINY_JPEG };
const may9 = { month: 5, day: 9 };
const phone = (label, number = '1') => ({ phones: [{ label, number }] });
const extra = (name, value) => ({ extras: [{ name, value }] });

describe('properties', () => {
  test.each([
    ['item1.TEL:1\nitem1.X-ABLabel:Boat', phone('Boat')],
    ['ITEM1.x-ablabel:_$!<Car>!$_\nitem1.tel:1', phone('car')],
    ['TEL;WORK;FAX:1', phone('workFax')],
    ['tel;type="voice,cell";pref=1:1', phone('mobile')],
    ['TEL;X-Boat:1', phone('Boat')],
    [
      'TEL;X-CUSTOM(CHARSET=UTF-8,ENCODING=QUOTED-PRINTABLE,=C3=96=6C):1',
      phone('Öl'),
    ],
    ['TEL;X-NOTE="a:b;c";TYPE=\n HOME:1', phone('home')],
    ['TEL;VALUE=uri:tel:+1-555;ext=7', phone('', '+1-555;7')],
    ['TEL ; TYPE = HOME : 1 ', phone('home')],
    ['BDAY:--0509', { birthday: may9 }],
    ['BDAY:--05-09', { birthday: may9 }],
    ['BDAY:0000-05-09', { birthday: may9 }],
    ['BDAY;X-APPLE-OMIT-YEAR=1604:1604-05-09', { birthday: may9 }],
    ['BDAY:19900509T230000Z', { birthday: { ...may9, year: 1990 } }],
    ['BDAY:9.5.1990', { birthday: { ...may9, year: 1990 } }],
    ['BDAY:5/29/1990', { birthday: { month: 5, day: 29, year: 1990 } }],
    ['NOTE;QUOTED-PRINTABLE:=D0=\n=BA', { note: 'к' }],
    ['NOTE;QUOTED-PRINTABLE:=D0=\n =BA', { note: 'к' }],
    ['NOTE;QUOTED-PRINTABLE:two=\n words', { note: 'two words' }],
    ['NOTE;QUOTED-PRINTABLE:a=0D=0A=\nEND:VCARD', { note: 'a\nEND:VCARD' }],
    ['NOTE;QUOTED-PRINTABLE:a=\n\nTEL:1', { note: 'a', ...phone('') }],
    ['NOTE;CHARSET=KOI8-R;ENCODING=QUOTED-PRINTABLE:=CB', { note: 'к' }],
    ['NOTE;ENCODING=BASE64:0Lo=', { note: 'к' }],
    ['NOTE:a\\, b\\; c\\\\n\\nEND:VCARD', { note: 'a, b; c\\n\nEND:VCARD' }],
    ['NOTE:a\n END:VCARD', { note: 'aEND:VCARD' }],
    ['NOTE:Ring twice\nafter 10:30', { note: 'Ring twice\nafter 10:30' }],
    ['NOTE:a\nNOTE:b', { note: 'a\nb' }],
    ['VERSION:2.1\nNOTE:C:\\new', { note: 'C:\\new' }],
    ['FN:Ana María Ruiz', { givenName: 'Ana María', familyName: 'Ruiz' }],
    ['N:;;;;\nFN:山田 太郎', { givenName: '山田 太郎' }],
    ['FN:Zo\nNICKNAME:Zo', { givenName: 'Zo', nickname: 'Zo' }],
    ['FN:Harbor\nORG:Harbor;', { company: 'Harbor' }],
    ['FN:555 0143\nTEL:555-0143', phone('', '555-0143')],
    ['FN:RUIZ\\, A.\nN:Ruiz;Ana', { givenName: 'Ana', familyName: 'Ruiz' }],
    ['N:;Ana\nFN:Aunt Ana', { givenName: 'Ana', ...extra('FN', 'Aunt Ana') }],
    [
      'ORG:A;B;C\nKIND:org',
      { company: 'A', department: 'B, C', isCompany: true },
    ],
    ['TITLE:Cook\nTITLE:Mate', { jobTitle: 'Cook', ...extra('TITLE', 'Mate') }],
    ['a.X-PET:Rex\na.X-ABLabel:Dog', extra('X-PET', 'Dog: Rex')],
    ['SOUND;X-IRMC-N:;;;;', {}],
    ['SOUND;X-IRMC-N:ヤマダ;;;;', { phoneticFamilyName: 'ヤマダ' }],
    ['PRODID:x\nREV:1\nUID:2\nX-ABUID:3\nROLE:\nTEL: \nADR:;; ;;;;', {}],
    [
      'LABEL;HOME:4 Quay Lane',
      { addresses: [{ label: 'home', street: '4 Quay Lane' }] },
    ],
    ['ADR:;;;Åre\nLABEL:Åre', { addresses: [{ label: '', city: 'Åre' }] }],
    [
      'ADR;TYPE=home;LABEL="4 Quay Lane\\nÅre^nSweden":;;;;;;',
      { addresses: [{ label: 'home', street: '4 Quay Lane\nÅre\nSweden' }] },
    ],
    ['X-MS-SPOUSE:Noa', { relations: [{ label: 'spouse', name: 'Noa' }] }],
    [
      'IMPP:xmpp:z@example.org',
      {
        messaging: [
          { label: '', service: 'Jabber', username: 'z@example.org' },
        ],
      },
    ],
    [
      'X-SOCIALPROFILE;type=flickr:x-apple:zo',
      { socialProfiles: [{ label: '', service: 'flickr', username: 'zo' }] },
    ],
    [
      'X-ANDROID-CUSTOM:vnd.android.cursor.item/nickname;Zo;1;;',
      { nickname: 'Zo' },
    ],
    [
      'X-ANDROID-CUSTOM:vnd.android.cursor.item/relation;Noa;14;;',
      { relations: [{ label: 'spouse', name: 'Noa' }] },
    ],
    [
      'X-ANDROID-CUSTOM:vnd.android.cursor.item/contact_event;--05-09;0;Launch',
      { dates: [{ label: 'Launch', date: may9 }] },
    ],
    [`PHOTO:data:image/jpeg;base64,${TINY_JPEG}`, { photo }],
    [`PHOTO;BASE64:\n${TINY_JPEG.replace(/.{64}/g, '$&\n')}\n`, { photo }],
    [`PHOTO;ENCODING=b:${TINY_JPEG.replace('=', '')}`, { photo }],
  ])('reads %j', (lines, fields) => {
    expect(entryOf(lines)).toEqual({
      card: makeCard(fields),
      position: 0,
      notices: [],
    });
  });

  test.each([
    ['PHOTO;ENCODING=b:/9j/#?', 'damagedPhoto', {}],
    [
      'PHOTO:https://a.example/1',
      'linkedPhoto',
      extra('PHOTO', 'https://a.example/1'),
    ],
    [`PHOTO;B:${TINY_JPEG}\nPHOTO;B:AAAA`, 'extraPhoto', { photo }],
    ['KEY;ENCODING=b:AAAA', 'attachment', {}],
    ['SOUND:data:audio/ogg;base64,AAAA', 'attachment', {}],
    ['BDAY:03/04/1990', 'unreadableDate', extra('BDAY', '03/04/1990')],
    ['BDAY:1990-02-30', 'unreadableDate', extra('BDAY', '1990-02-30')],
    [
      'loose words',
      'unreadableLine',
      extra('X-UNREADABLE-LINE', 'loose words'),
    ],
    [
      'NOTE;CHARSET=UTF-8;QUOTED-PRINTABLE:a=D0',
      'damagedText',
      { note: 'a\ufffd' },
    ],
  ])('keeps the rest of a card with %j, and says so', (line, kind, fields) => {
    const { card, notices } = entryOf(line, 'TEL:1');
    expect(card).toEqual(makeCard({ ...fields, ...phone('') }));
    expect(notices.map(notice => notice.kind)).toEqual([kind]);
  });

  test('makes groups of categories, but not of Google’s own', () => {
    expect(entryOf('CATEGORIES:myContacts').marks).toBeUndefined();
    expect(entryOf('CATEGORIES:Team,myContacts,starred,A\\,B').marks).toEqual({
      groups: [{ name: 'Team' }, { name: 'A,B' }],
      favorite: { order: expect.any(Number) },
    });
  });
});

describe('text', () => {
  const cardIn = line => read(vcard(line), 'latin1').entries[0].card;

  test('follows the charset that a property names', () => {
    expect(cardIn('N;CHARSET=windows-1252:Zo\xeb').familyName).toBe('Zoë');
    // These bytes are valid UTF-8 too.
    expect(cardIn('N;CHARSET=GBK:\xd0\xbb').familyName).toBe('谢');
    // The second byte is a backslash.
    expect(cardIn('N;CHARSET=SHIFT_JIS:\x94\x5c;a')).toMatchObject({
      familyName: '能',
      givenName: 'a',
    });
  });

  test('joins a character that a fold cuts in two', () => {
    expect(cardIn('NOTE:\xd0\r\n \xba').note).toBe('к');
  });

  test('is refused when it cannot be read', () => {
    expect(() => cardIn('N:Zo\xeb')).toThrow(
      problem('vcardUnreadableText', { line: 2 }),
    );
    expect(() => cardIn('N;CHARSET=EBCDIC:\xeb')).toThrow(
      problem('vcardUnknownCharset', { charset: 'EBCDIC' }),
    );
  });
});

describe('files', () => {
  const ana = vcard('FN:Ana');
  const zoe = vcard('FN:Zoë');

  test('that are cut off anywhere give their whole cards', () => {
    const bytes = Buffer.from(ana + zoe.trimEnd());
    for (let end = ana.length + 1; end < bytes.length; end++) {
      const { entries, cutOff } = readVCards(bytes.subarray(0, end));
      expect([entries.length, cutOff]).toEqual([1, true]);
    }
    expect(readVCards(bytes).cutOff).toBe(false);
    expect(readVCards(bytes.subarray(5)).cutOff).toBe(true);
  });

  test('that were joined or pasted into a mail give every card', () => {
    expect(namesIn(`${ana.trimEnd()}\ufeff${zoe}`)).toEqual(['Ana', 'Zoë']);
    expect(namesIn(`Hello:\n${ana}--\n${zoe}Bye`)).toEqual(['Ana', 'Zoë']);
  });

  test('keep a card that lacks its END apart from the next', () => {
    const { entries } = read(`BEGIN:VCARD\nFN:Ana\n${zoe}`);
    expect(entries).toMatchObject([
      { card: { givenName: 'Ana' }, notices: [{ kind: 'unfinishedCard' }] },
      { card: { givenName: 'Zoë' }, notices: [], position: 1 },
    ]);
  });

  test('keep an agent’s card out of its principal’s fields', () => {
    const { card } = entryOf('AGENT:', vcard('TEL:2'), 'TEL:1');
    expect(card).toEqual(
      makeCard({
        ...phone(''),
        ...extra('AGENT', 'BEGIN:VCARD\nTEL:2\nEND:VCARD'),
      }),
    );
  });

  test('that are blank have no cards', () => {
    expect(read('')).toEqual({ entries: [], cutOff: false });
    expect(read('\ufeff\r\n')).toEqual({ entries: [], cutOff: false });
  });

  test.each([
    ['notVCard', 'Name,Phone\nAna,1'],
    ['notVCard', 'BEGIN:VCALENDAR\nEND:VCALENDAR'],
    ['vcardNoWholeCard', 'BEGIN:VCARD\nFN:Ana'],
    ['vcardTooManyCards', vcard().repeat(MAX_CARDS + 1)],
    ['vcardCardTooLarge', vcard('TEL:1\n'.repeat(MAX_CARD_VALUES + 1))],
    ['vcardCardTooLarge', vcard(`TEL${';A'.repeat(MAX_CARD_VALUES + 1)}:1`)],
    ['vcardCardTooLarge', vcard(`CATEGORIES:${'a,'.repeat(MAX_CARD_VALUES)}`)],
  ])('are refused with %s (%#)', (code, text) => {
    expect(() => read(text)).toThrow(problem(code));
  });

  test.each([
    ['', 'notVCard'],
    ['BEGIN:VCARD\nNOTE:', 'vcardCardTooLarge'],
  ])('that go on without end after %j are refused', (start, code) => {
    const reader = createVCardReader();
    const chunk = Buffer.alloc(MAX_CARD_BYTES / 16, 'a');
    reader.push(Buffer.from(start));
    expect(() => {
      for (let i = 0; i <= 16; i++) reader.push(chunk);
    }).toThrow(problem(code));
  });
});
