import fc from 'fast-check';
import { createCardScanner } from './cardScanner';

function scan(text, step = Infinity) {
  const scanner = createCardScanner();
  const bytes = Buffer.from(text, 'latin1');
  try {
    for (let at = 0; at < bytes.length; at += step) {
      scanner.write(bytes.subarray(at, at + step));
    }
    scanner.end();
    return scanner.cardStarts;
  } catch (error) {
    return error.code;
  }
}

const CARD =
  'BEGIN:VCARD\r\nNOTE:END:VCARD\r\n BEGIN:VCARD\r\n END:VCARD\r\nEND:VCARD\r\n';

it('takes no text inside a value for a boundary', () => {
  expect(scan(CARD + CARD)).toEqual([0, CARD.length]);
});

it.each([
  ['text before', `hello\n${CARD}`],
  ['text after', `${CARD}x`],
  ['a card without an end', `BEGIN:VCARD\nFN:a\n${CARD}`],
  ['a calendar', 'BEGIN:VCALENDAR\nEND:VCALENDAR\n'],
])('refuses %s', (_name, text) => {
  expect(scan(text)).toBe('notVCard');
});

it('judges a damaged file alike wherever the network cuts it', () => {
  const piece = fc.oneof(
    {
      arbitrary: fc.constantFrom(CARD, CARD.replaceAll('\r', ''), '\n'),
      weight: 8,
    },
    {
      arbitrary: fc.nat(CARD.length).map(end => CARD.slice(0, end)),
      weight: 1,
    },
    { arbitrary: fc.string(), weight: 1 },
  );
  fc.assert(
    fc.property(
      fc.array(piece),
      fc.integer({ min: 1, max: 80 }),
      (pieces, step) => {
        const whole = scan(pieces.join(''));
        expect(whole === 'notVCard' || Array.isArray(whole)).toBe(true);
        expect(scan(pieces.join(''), step)).toEqual(whole);
      },
    ),
    { numRuns: 1000 },
  );
});
