import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import {
  everyFieldCard,
  TINY_JPEG,
} from '../../../test/support/everyFieldCard';
import { readVCards } from '../../../test/support/readVCards';
import { isProblem } from '../problem';
import { createVCardReader } from './reader';
import { writeVCard } from './writer';

const NAMES = ['backup-1', 'phone-2.1', 'server-4.0'];
const fixture = name => readFileSync(`test/fixtures/vcards/${name}.vcf`);
const utf16 = text => Buffer.from(text, 'utf16le');

const SAVED_AS = {
  LF: text => text.replaceAll('\r\n', '\n'),
  CR: text => text.replaceAll('\r\n', '\r'),
  CRCRLF: text => text.replaceAll('\r\n', '\r\r\n'),
  'no last line end': text => text.trimEnd(),
  'a byte order mark': text => `\ufeff${text}`,
  'space around it': text => ` \n\n ${text} \n`,
  'space after each line': text => text.replaceAll('\r\n', ' \t\r\n'),
  'each line indented': text => `  ${text.replaceAll('\r\n', '\r\n  ')}`,
  'UTF-16': text => utf16(`\ufeff${text}`),
  'big-endian UTF-16 and no mark': text => utf16(text).swap16(),
};

function readInChunks(bytes, size) {
  const reader = createVCardReader();
  const entries = [];
  for (let at = 0; at < bytes.length; at += size) {
    entries.push(...reader.push(bytes.subarray(at, at + size)));
  }
  return [...entries, ...reader.end().entries];
}

test('a backup from the first release is read in full', () => {
  expect(readVCards(fixture('backup-1')).entries).toMatchObject([
    {
      card: everyFieldCard,
      marks: {
        favorite: { order: 1, choices: { text: '+34 600 111 222' } },
        groups: [{ name: 'Crew' }],
      },
      accounts: [{ type: 'cloud', name: 'iCloud' }],
    },
    {
      card: {
        givenName: 'Ana ',
        note: 'a\r\nb',
        extras: [{ name: 'TITLE', value: 'Mate' }],
      },
    },
  ]);
});

test('an old phone’s export is read', () => {
  expect(readVCards(fixture('phone-2.1')).entries).toMatchObject([
    {
      card: {
        familyName: 'Волкова',
        givenName: 'Вика',
        photo: { base64: TINY_JPEG },
      },
      notices: [],
    },
    { card: { familyName: '山田', note: 'Pier 4\nEND:VCARD' }, notices: [] },
  ]);
});

test('a vCard 4.0 is read', () => {
  expect(readVCards(fixture('server-4.0')).entries).toMatchObject([
    {
      card: {
        phones: [{ label: 'mobile', number: '+90-555-010-0199' }],
        addresses: [{ label: 'work', street: 'Liman Cd. 7', city: 'İzmir' }],
        birthday: { month: 5, day: 9 },
      },
      notices: [],
    },
  ]);
});

test.each(Object.keys(SAVED_AS))(
  'files saved with %s read the same, in chunks of any size',
  way => {
    for (const bytes of NAMES.map(fixture)) {
      const saved = Buffer.from(SAVED_AS[way](bytes.toString()));
      for (const size of [1, 2, 7, saved.length]) {
        expect(readInChunks(saved, size)).toEqual(readVCards(bytes).entries);
      }
    }
  },
);

describe('a damaged file', () => {
  const SPLINTERS = [
    ...[
      '',
      '\r',
      '\n',
      '\r\n ',
      ' ',
      ':',
      ';',
      ',',
      '=',
      '=\r\n',
      '"',
      '\\',
      '.',
    ],
    ...['\0', '\xff', '\xd0', '\nBEGIN:VCARD\n', '\nEND:VCARD\n', '\nAGENT:'],
    ...[
      ';BASE64',
      ';QUOTED-PRINTABLE',
      ';CHARSET=',
      ';CHARSET=utf-16',
      ';X-TIDYKIN-EXACT=',
    ],
    ...['\n__proto__:1\n', ';constructor', '\nitem1.'],
  ];
  const edit = fc.tuple(
    fc.noBias(fc.nat()),
    fc.nat(12),
    fc.constantFrom(...SPLINTERS),
  );
  const damaged = fc
    .tuple(
      fc.constantFrom(...NAMES.map(fixture)),
      fc.array(edit, { minLength: 1 }),
    )
    .map(([bytes, edits]) => {
      let text = bytes.toString('latin1');
      for (const [place, removed, added] of edits) {
        const at = place % text.length;
        text = text.slice(0, at) + added + text.slice(at + removed);
      }
      return Buffer.from(text, 'latin1');
    });

  function entriesOrRefusal(bytes, size) {
    try {
      return readInChunks(bytes, size).map(({ notices, ...entry }) => entry);
    } catch (error) {
      if (isProblem(error)) return error.code;
      throw error;
    }
  }

  test('is refused with a cause, or gives cards that can be backed up', () => {
    fc.assert(
      fc.property(damaged, fc.integer({ min: 1, max: 300 }), (bytes, size) => {
        const result = entriesOrRefusal(bytes, size);
        expect(entriesOrRefusal(bytes, bytes.length)).toEqual(result);
        if (typeof result === 'string') return;
        const backup = Buffer.from(result.map(writeVCard).join(''));
        expect(entriesOrRefusal(backup, size)).toEqual(result);
      }),
      { numRuns: 1000 },
    );
  });
});
